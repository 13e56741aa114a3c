import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle } from "react-native-svg";

import { CALIBRATION_HIT_COUNT } from "@/domain/midi/calibration";
import { type ColorName, useTheme, useWindowLayout } from "@/theme";

const DOT_ANGLES = Array.from(
  { length: CALIBRATION_HIT_COUNT },
  (_, index) => (2 * Math.PI * index) / CALIBRATION_HIT_COUNT,
);

type CalibrationDialProps = { hitCount: number; color: ColorName; children: ReactNode };

/** A ring with one dot for each hit. It never shows the beat, because calibration is by ear. */
export function CalibrationDial({ hitCount, color, children }: CalibrationDialProps) {
  const { colors } = useTheme();
  const size = useWindowLayout().isTablet ? 240 : 164;
  return (
    <View style={[styles.dial, { width: size, height: size }]}>
      <Svg viewBox="-50 -50 100 100" width={size} height={size} aria-hidden>
        <Circle r={37} fill={colors.inset} />
        {DOT_ANGLES.map((angle, index) => (
          <Circle
            key={angle}
            cx={45.5 * Math.sin(angle)}
            cy={-45.5 * Math.cos(angle)}
            r={4}
            fill={colors[index < hitCount ? color : "starEmpty"]}
          />
        ))}
      </Svg>
      <View style={[StyleSheet.absoluteFill, styles.dial]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({ dial: { alignItems: "center", justifyContent: "center" } });
