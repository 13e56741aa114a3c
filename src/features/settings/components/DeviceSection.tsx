import { ListSection, SegmentedControl, SwitchItem } from "@/components/ui";
import type { Appearance } from "@/domain/settings/settings";

import { ControlItem } from "./ControlItem";
import type { SectionProps } from "./sectionProps";

const APPEARANCE_OPTIONS: { value: Appearance; label: string }[] = [
  { value: "system", label: "System" },
  { value: "light", label: "Light" },
  { value: "dark", label: "Dark" },
];

export function DeviceSection({ settings, onChange }: SectionProps) {
  return (
    <ListSection title="Look and feel">
      <ControlItem icon="contrast-outline" title="Appearance" subtitle="The player is always dark">
        <SegmentedControl
          label="Appearance"
          options={APPEARANCE_OPTIONS}
          value={settings.appearance}
          onChange={(appearance) => onChange({ appearance })}
        />
      </ControlItem>
      <SwitchItem
        icon="phone-portrait-outline"
        title="Haptics"
        subtitle="Feel each hit on the pads"
        isOn={settings.isHapticsOn}
        onChange={(isHapticsOn) => onChange({ isHapticsOn })}
      />
    </ListSection>
  );
}
