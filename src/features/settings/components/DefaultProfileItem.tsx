import { getPlayableProfile } from "@/domain/entitlement/freeTier";
import { GRADING_WINDOWS } from "@/domain/grading/profiles";
import type { Profile } from "@/domain/grading/types";
import { ProfileFieldRefusal } from "@/features/auth";
import { ProfilePicker } from "@/features/billing";
import { selectIsPro } from "@/store/entitlementSlice";
import { useAppSelector } from "@/store/hooks";

import { ControlItem } from "./ControlItem";

type DefaultProfileItemProps = { profile: Profile; onChange: (profile: Profile) => void };

export function DefaultProfileItem({ profile, onChange }: DefaultProfileItemProps) {
  const playableProfile = getPlayableProfile(profile, useAppSelector(selectIsPro));
  return (
    <ControlItem
      icon="speedometer-outline"
      title="Default profile"
      subtitle={`Perfect is within ${GRADING_WINDOWS[playableProfile].perfectMs} ms`}
    >
      <ProfilePicker label="Default profile" value={playableProfile} onChange={onChange} />
      <ProfileFieldRefusal field="defaultProfile" />
    </ControlItem>
  );
}
