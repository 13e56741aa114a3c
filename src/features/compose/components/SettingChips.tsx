import { ScrollView, StyleSheet } from "react-native";

import { Chip } from "@/components/ui";
import type { PageStepCount } from "@/domain/composition/grid";
import type { CompositionContent } from "@/domain/composition/types";
import { formatCount } from "@/domain/text/formatCount";
import { spacing } from "@/theme";

import { RESOLUTION_LABELS } from "../labels";

type SettingChipsProps = {
  content: CompositionContent;
  pageStepCount: PageStepCount;
  onOpenTempo: () => void;
  onOpenFormat: () => void;
};

export function SettingChips({
  content,
  pageStepCount,
  onOpenTempo,
  onOpenFormat,
}: SettingChipsProps) {
  const chips = [
    { name: "Tempo", label: `${content.bpm} BPM`, onPress: onOpenTempo },
    { name: "Time signature", label: content.timeSig, onPress: onOpenFormat },
    { name: "Note value", label: RESOLUTION_LABELS[content.resolution], onPress: onOpenFormat },
    { name: "Length", label: formatCount(content.bars, "bar"), onPress: onOpenFormat },
    { name: "Page size", label: `${pageStepCount} steps`, onPress: onOpenFormat },
  ];
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.chips}
    >
      {chips.map(({ name, label, onPress }) => (
        <Chip key={name} label={label} accessibilityLabel={`${name}: ${label}`} onPress={onPress} />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: spacing.xs + spacing.xxs },
});
