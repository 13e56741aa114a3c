import { ListItem, ListSection } from "@/components/ui";
import { useActiveInput } from "@/features/kit";
import { useStackNavigation } from "@/routes";

import { LatencyOffsetItem } from "./LatencyOffsetItem";
import type { SectionProps } from "./sectionProps";

export function KitSection({ settings, onChange }: SectionProps) {
  const navigation = useStackNavigation();
  const { kind, name, calibrationMs } = useActiveInput();
  return (
    <ListSection title="Kit and timing">
      <ListItem
        icon="bluetooth-outline"
        title="Drum kit"
        subtitle={kind === "kit" ? `Connected · ${name}` : "Connect by USB or Bluetooth"}
        onPress={() => navigation.navigate("KitConnect")}
      />
      <ListItem
        icon="bookmarks-outline"
        title="Saved kits"
        subtitle="Which pad plays which drum"
        onPress={() => navigation.navigate("SavedKits")}
      />
      <ListItem
        icon="ear-outline"
        title="Calibration"
        subtitle={
          calibrationMs === null ? "Not measured yet" : `${Math.round(calibrationMs)} ms · ${name}`
        }
        onPress={() => navigation.navigate("Calibration")}
      />
      <LatencyOffsetItem
        offsetMs={settings.latencyOffsetMs}
        onChange={(latencyOffsetMs) => onChange({ latencyOffsetMs })}
      />
    </ListSection>
  );
}
