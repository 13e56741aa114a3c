import { memo } from "react";
import { type AccessibilityActionEvent, Pressable, View } from "react-native";
import { Pressable as GesturePressable } from "react-native-gesture-handler";

import { Text } from "@/components/ui";
import type { GridRow } from "@/domain/composition/grid";
import { type DrumVoice, VOICE_LABELS } from "@/domain/lesson/voices";
import { createStylesHook, radii, spacing } from "@/theme";

import type { CellActions } from "../hooks/useCellEditing";

const ACCENT_MARK = ">";

const VOICE_MARKS: Partial<Record<DrumVoice, string>> = {
  rimshot: "RIM",
  crossStick: "X-ST",
  rideBell: "BELL",
};

/** A narrower cell shows only the first letter of its mark. */
const MIN_FULL_MARK_WIDTH = 36;

/** Every prop is a primitive or has a stable identity, which `memo` relies on. */
type GridCellProps = {
  row: GridRow;
  step: number;
  stepLabel: string;
  /** Undefined while the cell is off. */
  voice: DrumVoice | undefined;
  isAccent: boolean;
  isShaded: boolean;
  left: number;
  width: number;
  actions: CellActions;
};

function describeState({ row, voice, isAccent }: GridCellProps): string {
  if (!voice) return "off";
  if (voice === row[0]) return isAccent ? "accent" : "on";
  return isAccent ? `${VOICE_LABELS[voice]}, accent` : VOICE_LABELS[voice];
}

export const GridCell = memo(function GridCell(props: GridCellProps) {
  const { row, step, stepLabel, voice, isAccent, isShaded, left, width, actions } = props;
  const styles = useStyles();
  const position = { row, step };
  const fullMark = voice && VOICE_MARKS[voice];
  const mark = width < MIN_FULL_MARK_WIDTH ? fullMark?.charAt(0) : fullMark;

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent) {
    const pickedVoice = row.find((name) => name === nativeEvent.actionName);
    if (pickedVoice) actions.setVoice(position, pickedVoice);
  }

  const voicePickerProps = row.length > 1 && {
    onLongPress: () => actions.openVoicePicker(position),
    accessibilityActions: row.map((name) => ({ name, label: VOICE_LABELS[name] })),
    onAccessibilityAction: handleAccessibilityAction,
  };

  // A `GesturePressable` attaches native handlers, which for every cell would slow the opening.
  const CellPressable = voicePickerProps ? GesturePressable : Pressable;

  return (
    <CellPressable
      role="button"
      // `GesturePressable` passes its props straight to a native view, which ignores `aria-label`.
      accessibilityLabel={`${VOICE_LABELS[row[0]]}, ${stepLabel}: ${describeState(props)}`}
      onPress={() => actions.cycleCell(position)}
      style={({ pressed }) => [styles.touchTarget, { left, width }, pressed && styles.pressed]}
      {...voicePickerProps}
    >
      <View
        aria-hidden
        style={[
          styles.face,
          isShaded && styles.shaded,
          voice && styles.on,
          isAccent && styles.accent,
        ]}
      >
        {isAccent && (
          <Text
            variant={mark ? "tabLabel" : "title"}
            weight="bold"
            color="onBrass"
            allowFontScaling={false}
            style={mark && styles.accentOverMark}
          >
            {ACCENT_MARK}
          </Text>
        )}
        {mark && (
          <Text
            variant="tabLabel"
            weight="bold"
            color={isAccent ? "onBrass" : "onPrimary"}
            allowFontScaling={false}
            numberOfLines={1}
          >
            {mark}
          </Text>
        )}
      </View>
    </CellPressable>
  );
});

const useStyles = createStylesHook((colors) => ({
  // The gap between faces is padding, so that every point of a row belongs to a cell.
  touchTarget: { position: "absolute", top: 0, bottom: 0, padding: spacing.xxs },
  pressed: { padding: spacing.xs },
  face: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.sm + spacing.xxs,
    backgroundColor: colors.inset,
  },
  shaded: { backgroundColor: colors.border },
  on: { backgroundColor: colors.primary },
  accent: { backgroundColor: colors.brass },
  accentOverMark: { marginBottom: -spacing.xs },
}));
