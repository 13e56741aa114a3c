import { ListSection, SwitchItem } from "@/components/ui";

import { DefaultProfileItem } from "./DefaultProfileItem";
import { MetronomeSoundItem } from "./MetronomeSoundItem";
import type { SectionProps } from "./sectionProps";

export function PracticeSection({ settings, onChange }: SectionProps) {
  return (
    <ListSection title="Practice">
      <DefaultProfileItem
        profile={settings.defaultProfile}
        onChange={(defaultProfile) => onChange({ defaultProfile })}
      />
      <MetronomeSoundItem
        sound={settings.metronomeSound}
        onChange={(metronomeSound) => onChange({ metronomeSound })}
      />
      <SwitchItem
        icon="hand-left-outline"
        title="Hands-free control"
        subtitle="Hit the crash twice to start or retry, the ride twice to move on"
        isOn={settings.isHandsFreeOn}
        onChange={(isHandsFreeOn) => onChange({ isHandsFreeOn })}
      />
    </ListSection>
  );
}
