import { View } from "react-native";

import { Column, Row, Text, useMeasuredSize } from "@/components/ui";
import type { Pattern } from "@/domain/lesson/types";
import { getBar, splitIntoBars } from "@/domain/notation/bars";
import { createStylesHook, radii, spacing } from "@/theme";

import type { PlayheadTick } from "../hooks/useLoopPlayback";
import { EditorStaffBar } from "./EditorStaffBar";
import { getLineFitOptions, layoutStaff } from "./staffLayout";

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
  const { lines, barWidth, lineHeight } = layoutStaff(currentBar, pattern.bars, { width, height });
  const hasNeighbors = lines.flat().length > 1;

  function renderBars(barNumbers: number[]) {
    const lineBars = barNumbers.map((barNumber) => getBar(bars, barNumber));
    const options = getLineFitOptions(lineBars, barWidth, lineHeight);
    return lineBars.map((bar, index) => (
      <Column
        key={bar.number}
        justify="center"
        style={[
          { height: lineHeight },
          hasNeighbors && bar.number === currentBar && styles.current,
        ]}
      >
        <EditorStaffBar
          bar={bar}
          options={{ ...options, hasClef: index === 0 }}
          playheadTick={playheadTick}
        />
        {pattern.bars > 1 && (
          <Text
            variant="tabLabel"
            color="muted"
            allowFontScaling={false}
            aria-hidden
            style={styles.barNumber}
          >
            {bar.number}
          </Text>
        )}
      </Column>
    ));
  }

  return (
    <Column align="center" justify="center" onLayout={onLayout} style={styles.area}>
      <View>
        {height > 0 && lines.map((line, index) => <Row key={index}>{renderBars(line)}</Row>)}
      </View>
    </Column>
  );
}

const useStyles = createStylesHook((colors) => ({
  // Out of the flow, so that the drawn bars never determine the measured size.
  area: {
    position: "absolute",
    top: spacing.xxs,
    bottom: spacing.xxs,
    left: spacing.md,
    right: spacing.md,
  },
  current: { borderRadius: radii.sm, backgroundColor: colors.inset },
  barNumber: { position: "absolute", bottom: 0, left: spacing.xxs },
}));
