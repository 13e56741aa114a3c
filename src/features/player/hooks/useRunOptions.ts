import { useCallback, useMemo, useState } from "react";

import { getPlayableProfile } from "@/domain/entitlement/freeTier";
import type { Drill } from "@/domain/run/drill";
import { clampStartTempo } from "@/domain/run/speedBuilder";
import { FULL_TEMPO_PCT } from "@/domain/run/tempo";
import type { RunOptions } from "@/domain/run/types";
import { selectIsPro } from "@/store/entitlementSlice";
import { useAppSelector } from "@/store/hooks";
import { selectSettings } from "@/store/settingsSlice";

/** Holds the user's choices, and derives from them the options that a run is allowed to use. */
export function useRunOptions(initialDrill: Drill = {}) {
  const { defaultProfile } = useAppSelector(selectSettings);
  const isPro = useAppSelector(selectIsPro);
  // The default is read once: a change that syncs from another device must not restart a run.
  const [initialProfile] = useState(defaultProfile);
  const [drill, setDrill] = useState(initialDrill);
  // A lapse must not restart a run either, so it applies from the next change of options.
  const [wasProAtLastChange, setWasProAtLastChange] = useState(isPro);
  const hasProProfiles = isPro || wasProAtLastChange;

  const options = useMemo((): RunOptions => {
    const { tempoPct = FULL_TEMPO_PCT, profile = initialProfile } = drill;
    return {
      ...drill,
      profile: getPlayableProfile(profile, hasProProfiles),
      tempoPct: drill.isSpeedBuilderOn ? clampStartTempo(tempoPct) : tempoPct,
    };
  }, [drill, initialProfile, hasProProfiles]);

  const changeOptions = useCallback(
    (changes: Drill) => {
      setDrill((current) => ({ ...current, ...changes }));
      setWasProAtLastChange(isPro);
    },
    [isPro],
  );

  return { options, changeOptions };
}
