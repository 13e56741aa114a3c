import Svg, { Ellipse, Path, Rect } from "react-native-svg";

import { Button, Column, EmptyState } from "@/components/ui";
import { FIRST_LESSON } from "@/content/catalog";
import { useOpenLesson } from "@/features/courses";
import { useTheme, useWindowLayout } from "@/theme";

export function EmptyProgress() {
  const openLesson = useOpenLesson();
  const { isLandscapePhone } = useWindowLayout();
  return (
    <EmptyState
      title="Your progress starts here"
      message="Play one lesson to see your accuracy, the timing of each drum and your practice streak."
      illustration={!isLandscapePhone && <RisingNotes />}
    >
      <Button
        label="Start lesson 1"
        icon="play"
        variant="brass"
        onPress={() => openLesson(FIRST_LESSON)}
      />
    </EmptyState>
  );
}

const NOTE_CENTERS = [
  { x: 54, y: 126 },
  { x: 104, y: 108 },
  { x: 154, y: 99 },
  { x: 204, y: 72 },
];

/** Four beamed notes that climb a staff like the points of a chart. */
function RisingNotes() {
  const { colors } = useTheme();
  return (
    <Column align="center" aria-hidden>
      <Svg width={264} height={164} viewBox="0 0 264 164">
        <Rect
          x={0.5}
          y={0.5}
          width={263}
          height={163}
          rx={20}
          fill={colors.card}
          stroke={colors.border}
        />
        <Path
          d="M20 63H244M20 81H244M20 99H244M20 117H244M20 135H244"
          stroke={colors.border}
          strokeWidth={1.5}
        />
        <Path
          d="M62.5 124V68M112.5 106V52M162.5 97V36M212.5 70V21"
          stroke={colors.primary}
          strokeWidth={3}
        />
        <Path d="M61 64L214 17V26L61 73Z" fill={colors.primary} />
        {NOTE_CENTERS.map(({ x, y }, index) => (
          <Ellipse
            key={x}
            cx={x}
            cy={y}
            rx={9}
            ry={6.5}
            transform={`rotate(-22 ${x} ${y})`}
            fill={index === NOTE_CENTERS.length - 1 ? colors.brass : colors.primary}
            stroke={colors.primary}
            strokeWidth={3}
          />
        ))}
      </Svg>
    </Column>
  );
}
