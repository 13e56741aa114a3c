import { SegmentedControl } from "@/components/ui";
import { isProfileAvailable } from "@/domain/entitlement/freeTier";
import { PROFILE_LABELS } from "@/domain/grading/labels";
import { PROFILES } from "@/domain/grading/profiles";
import type { Profile } from "@/domain/grading/types";
import { selectIsPro } from "@/store/entitlementSlice";
import { useAppSelector } from "@/store/hooks";

import { useProGate } from "../hooks/useProGate";

type ProfilePickerProps = {
  /** The accessible name of the group. */
  label: string;
  value: Profile;
  onChange: (profile: Profile) => void;
};

/** Without Pro, Expert shows a lock, and is selected only after a purchase on the Paywall. */
export function ProfilePicker({ label, value, onChange }: ProfilePickerProps) {
  const isPro = useAppSelector(selectIsPro);
  const runWithPro = useProGate();
  const options = PROFILES.map((profile) => {
    const option = { value: profile, label: PROFILE_LABELS[profile] };
    if (isProfileAvailable(profile, isPro)) return option;
    return {
      ...option,
      icon: "lock-closed" as const,
      accessibilityLabel: `${option.label}, needs Pro`,
    };
  });

  function selectProfile(profile: Profile) {
    if (isProfileAvailable(profile, isPro)) onChange(profile);
    else runWithPro("expert", () => onChange(profile));
  }

  return (
    <SegmentedControl label={label} options={options} value={value} onChange={selectProfile} />
  );
}
