import { memo } from "react";
import { StyleSheet } from "react-native";
import Svg, { Circle } from "react-native-svg";

import { useTheme } from "@/theme";

import type { KitPiece } from "../kitPieces";

const LUG_ANGLES = [0, 1, 2, 3, 4, 5].map((index) => ((index + 0.5) * Math.PI) / 3);
const GROOVE_RADII = [42, 34, 26];

type KitPieceShapeProps = { kind: KitPiece["kind"]; hasLabel: boolean };

/** Fills its parent. Heads are white and cymbals brass in both color schemes. */
export const KitPieceShape = memo(function KitPieceShape({ kind, hasLabel }: KitPieceShapeProps) {
  const { colors, scheme } = useTheme();
  const rimColor = scheme === "dark" ? colors.muted : colors.borderStrong;
  return (
    <Svg
      viewBox="-50 -50 100 100"
      width="100%"
      height="100%"
      style={StyleSheet.absoluteFill}
      aria-hidden
    >
      {kind === "cymbal" ? (
        <>
          <Circle r={50} fill={colors.brass} />
          {GROOVE_RADII.map((radius) => (
            <Circle
              key={radius}
              r={radius}
              fill="none"
              stroke={colors.brassDeep}
              strokeOpacity={0.6}
            />
          ))}
          {!hasLabel && <Circle r={13} fill={colors.brassDeep} />}
          {!hasLabel && <Circle r={3} fill={colors.onBrass} />}
        </>
      ) : (
        <>
          {LUG_ANGLES.map((angle) => (
            <Circle
              key={angle}
              cx={46 * Math.cos(angle)}
              cy={46 * Math.sin(angle)}
              r={4}
              fill={rimColor}
            />
          ))}
          <Circle r={44.5} fill={colors.onHero} stroke={rimColor} strokeWidth={4} />
          <Circle r={37} fill={colors.onHeroMuted} fillOpacity={0.4} />
        </>
      )}
    </Svg>
  );
});
