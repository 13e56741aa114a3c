import { View } from "react-native";

import { StaffPreview } from "@/components/staff";
import { convertToPattern } from "@/domain/composition/conversion";
import type { CompositionContent } from "@/domain/composition/types";
import { createStylesHook, radii, spacing } from "@/theme";

type GroovePreviewProps = {
  content: CompositionContent;
  /** Default: the first bar that has a note. */
  bar?: number;
  height?: number;
};

export function GroovePreview({ content, bar, height = 76 }: GroovePreviewProps) {
  const styles = useStyles();
  const pattern = convertToPattern(content);
  return (
    <View style={styles.preview}>
      <StaffPreview pattern={pattern} bar={bar ?? pattern.notes[0]?.bar} height={height} hasClef />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  preview: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.md,
    backgroundColor: colors.inset,
  },
}));
