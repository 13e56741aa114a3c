import { View } from "react-native";

import { Row, Text, useMeasuredSize } from "@/components/ui";
import { listPageBars } from "@/domain/composition/grid";
import type { Pattern } from "@/domain/lesson/types";
import { getBar, splitIntoBars } from "@/domain/notation/bars";
import { createStylesHook, radii, spacing } from "@/theme";

import type { PlayheadTick } from "../hooks/useLoopPlayback";
import { EditorStaffBar } from "./EditorStaffBar";

const MIN_BAR_WIDTH = 260;
const MAX_BAR_WIDTH = 560;

type EditorStaffProps = {
  pattern: Pattern;
  /** The bar to show. Its neighbors join it where they fit. */
  currentBar: number;
  playheadTick: PlayheadTick;
};

/** Fills its parent. */
export function EditorStaff({ pattern, currentBar, playheadTick }: EditorStaffProps) {
  const styles = useStyles();
  const { width, height, onLayout } = useMeasuredSize();
  const bars = splitIntoBars(pattern);
  const barsPerLine = Math.min(pattern.bars, Math.max(1, Math.floor(width / MIN_BAR_WIDTH)));
  const barNumbers = height > 0 ? listPageBars(currentBar, barsPerLine, pattern.bars) : [];

  return (
    <Row
      justify={barsPerLine === 1 ? "center" : "flex-start"}
      onLayout={onLayout}
      style={styles.line}
    >
      {barNumbers.map((barNumber, index) => (
        <View key={barNumber} style={barsPerLine > 1 && barNumber === currentBar && styles.current}>
          <EditorStaffBar
            bar={getBar(bars, barNumber)}
            width={Math.min(MAX_BAR_WIDTH, width / barsPerLine)}
            height={height}
            hasClef={index === 0}
            playheadTick={playheadTick}
          />
          {pattern.bars > 1 && (
            <Text variant="tabLabel" color="muted" aria-hidden style={styles.barNumber}>
              {barNumber}
            </Text>
          )}
        </View>
      ))}
    </Row>
  );
}

const useStyles = createStylesHook((colors) => ({
  // Out of the flow, so that the drawn bars never determine the measured size.
  line: {
    position: "absolute",
    top: spacing.xs,
    bottom: spacing.xs,
    left: spacing.md,
    right: spacing.md,
  },
  current: { borderRadius: radii.sm, backgroundColor: colors.inset },
  barNumber: { position: "absolute", top: spacing.xxs, left: spacing.xs },
}));
