import { View } from "react-native";

import { createStylesHook, radii } from "@/theme";

import { BEAT_GAP, type GridLayout } from "./gridLayout";

const BARLINE_WIDTH = 2;

/** A line in the gap between each two bars of a page. */
export function Barlines({ layout }: { layout: GridLayout }) {
  const styles = useStyles();
  return layout.columns
    .filter((column) => column.isAfterBarline)
    .map(({ step, left }) => <View key={step} style={[styles.barline, { left }]} />);
}

const useStyles = createStylesHook((colors) => ({
  barline: {
    position: "absolute",
    top: 0,
    bottom: 0,
    width: BARLINE_WIDTH,
    marginLeft: -(BEAT_GAP + BARLINE_WIDTH) / 2,
    borderRadius: radii.full,
    backgroundColor: colors.borderStrong,
  },
}));
