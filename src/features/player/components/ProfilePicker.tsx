import { SegmentedControl } from "@/components/ui";
import { isProfileAvailable } from "@/domain/entitlement/freeTier";
import { PROFILE_LABELS } from "@/domain/grading/labels";
import { PROFILES } from "@/domain/grading/profiles";
import type { Profile } from "@/domain/grading/types";
import { useProGate } from "@/features/billing";
import { selectIsPro } from "@/store/entitlementSlice";
import { useAppSelector } from "@/store/hooks";

import type { Player } from "../hooks/usePlayer";

export function ProfilePicker({ player }: { player: Player }) {
  const isPro = useAppSelector(selectIsPro);
  const requirePro = useProGate();
  const segments = PROFILES.map((profile) => {
    const segment = { value: profile, label: PROFILE_LABELS[profile] };
    if (isProfileAvailable(profile, isPro)) return segment;
    return {
      ...segment,
      icon: "lock-closed" as const,
      accessibilityLabel: `${segment.label}, needs Pro`,
    };
  });

  function selectProfile(profile: Profile) {
    const applyProfile = () => player.changeOptions({ profile });
    if (isProfileAvailable(profile, isPro)) applyProfile();
    else requirePro("expert", applyProfile);
  }

  return (
    <SegmentedControl
      label="Practice profile"
      options={segments}
      value={player.options.profile}
      onChange={selectProfile}
    />
  );
}
