import { SegmentedControl } from "@/components/ui";
import { getPlayableProfile, isProfileAvailable } from "@/domain/entitlement/freeTier";
import { PROFILE_LABELS } from "@/domain/grading/labels";
import { GRADING_WINDOWS, PROFILES } from "@/domain/grading/profiles";
import type { Profile } from "@/domain/grading/types";
import { useProGate } from "@/features/billing";
import { selectIsPro } from "@/store/entitlementSlice";
import { useAppSelector } from "@/store/hooks";

import { ControlItem } from "./ControlItem";

type DefaultProfileItemProps = { profile: Profile; onChange: (profile: Profile) => void };

export function DefaultProfileItem({ profile, onChange }: DefaultProfileItemProps) {
  const isPro = useAppSelector(selectIsPro);
  const runWithPro = useProGate();
  const playableProfile = getPlayableProfile(profile, isPro);
  const options = PROFILES.map((value) => ({
    value,
    label: PROFILE_LABELS[value],
    ...(!isProfileAvailable(value, isPro) && {
      icon: "lock-closed" as const,
      accessibilityLabel: `${PROFILE_LABELS[value]}, needs Pro`,
    }),
  }));

  function selectProfile(nextProfile: Profile) {
    if (isProfileAvailable(nextProfile, isPro)) onChange(nextProfile);
    else runWithPro("expert", () => onChange(nextProfile));
  }

  return (
    <ControlItem
      icon="speedometer-outline"
      title="Default profile"
      subtitle={`Perfect is within ${GRADING_WINDOWS[playableProfile].perfectMs} ms`}
    >
      <SegmentedControl
        label="Default profile"
        options={options}
        value={playableProfile}
        onChange={selectProfile}
      />
    </ControlItem>
  );
}
