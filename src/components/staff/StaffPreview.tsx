import { StyleSheet, View } from "react-native";

import { useMeasuredSize } from "@/components/ui";
import type { Pattern } from "@/domain/lesson/types";
import { getBar, splitIntoBars } from "@/domain/notation/bars";
import type { CaptionOptions } from "@/domain/notation/engraveBar";

import { FittedBar } from "./FittedBar";

/** Keeps a bar with few symbols from being drawn much larger than a full groove beside it. */
const MUSIC_RANGE = { top: -3, bottom: 6 };

type StaffPreviewProps = CaptionOptions & {
  pattern: Omit<Pattern, "bpm">;
  height: number;
  bar?: number;
  color?: string;
  hasClef?: boolean;
  /** Without a label, screen readers skip the preview. */
  accessibilityLabel?: string;
};

/** One bar across the width of its parent. */
export function StaffPreview({
  pattern,
  bar = 1,
  accessibilityLabel,
  ...options
}: StaffPreviewProps) {
  const { width, onLayout } = useMeasuredSize();
  const isLabelled = accessibilityLabel !== undefined;
  return (
    <View
      accessible={isLabelled}
      role={isLabelled ? "img" : undefined}
      aria-label={accessibilityLabel}
      onLayout={onLayout}
      style={{ height: options.height, alignSelf: "stretch" }}
    >
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <FittedBar
          {...options}
          bar={getBar(splitIntoBars(pattern), bar)}
          width={width}
          minMusicRange={MUSIC_RANGE}
        />
      </View>
    </View>
  );
}
