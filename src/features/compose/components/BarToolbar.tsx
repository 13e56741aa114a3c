import { useEffect, useRef } from "react";
import { ScrollView, type ScrollViewInstance, View } from "react-native";

import { Icon, IconButton, Row, Text, Touchable, useMeasuredSize } from "@/components/ui";
import { changeFormat } from "@/domain/composition/edits";
import { listBarNumbers, MAX_BAR_COUNT } from "@/domain/composition/grid";
import { editDraft, redoDraftEdit, selectEditHistory, undoDraftEdit } from "@/store/editorSlice";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { createStylesHook, radii, sizes, spacing } from "@/theme";

type BarToolbarProps = {
  barCount: number;
  selectedBar: number;
  /** The bars on the grid. */
  pageBars: number[];
  playingBar: number | null;
  onShowBar: (bar: number) => void;
  onOpenBarActions: () => void;
};

/** A button for each bar, which also turns the grid's pages, and the editing commands. */
export function BarToolbar({
  barCount,
  selectedBar,
  pageBars,
  playingBar,
  onShowBar,
  onOpenBarActions,
}: BarToolbarProps) {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const { undoStack, redoStack } = useAppSelector(selectEditHistory);
  const barsRef = useRef<ScrollViewInstance>(null);
  const { width: viewportWidth, onLayout } = useMeasuredSize();

  useEffect(() => {
    const centeredX = (selectedBar - 0.5) * sizes.touchTarget - viewportWidth / 2;
    if (viewportWidth > 0)
      barsRef.current?.scrollTo({ x: Math.max(0, centeredX), animated: false });
  }, [selectedBar, viewportWidth]);

  function addBar() {
    dispatch(editDraft((content) => changeFormat(content, { bars: barCount + 1 })));
    onShowBar(barCount + 1);
  }

  return (
    <Row>
      <Text variant="overline" color="muted" aria-hidden style={styles.label}>
        Bar
      </Text>
      <ScrollView
        ref={barsRef}
        onLayout={onLayout}
        horizontal
        showsHorizontalScrollIndicator={false}
      >
        <Row role="radiogroup" aria-label="Bar to edit">
          {listBarNumbers(barCount).map((bar) => (
            <Touchable
              key={bar}
              role="radio"
              aria-label={`Bar ${bar}`}
              aria-checked={bar === selectedBar}
              onPress={() => onShowBar(bar)}
              style={styles.touchTarget}
            >
              <View
                style={[
                  styles.bar,
                  pageBars.includes(bar) && styles.onPage,
                  bar === selectedBar && styles.selected,
                  bar === playingBar && styles.playing,
                ]}
              >
                <Text variant="label" color={bar === selectedBar ? "onPrimary" : "heading"}>
                  {bar}
                </Text>
              </View>
            </Touchable>
          ))}
        </Row>
        {barCount < MAX_BAR_COUNT && (
          <Touchable aria-label="Add a bar" onPress={addBar} style={styles.touchTarget}>
            <View style={[styles.bar, styles.newBar]}>
              <Icon name="add" size={18} color="muted" />
            </View>
          </Touchable>
        )}
      </ScrollView>
      <IconButton
        icon="copy-outline"
        label={`Copy or clear bar ${selectedBar}`}
        variant="plain"
        onPress={onOpenBarActions}
      />
      <IconButton
        icon="arrow-undo-outline"
        label="Undo"
        variant="plain"
        isDisabled={undoStack.length === 0}
        onPress={() => dispatch(undoDraftEdit())}
      />
      <IconButton
        icon="arrow-redo-outline"
        label="Redo"
        variant="plain"
        isDisabled={redoStack.length === 0}
        onPress={() => dispatch(redoDraftEdit())}
      />
    </Row>
  );
}

const useStyles = createStylesHook((colors) => ({
  label: { marginHorizontal: spacing.xs },
  touchTarget: { width: sizes.touchTarget, height: sizes.touchTarget, padding: spacing.xs },
  bar: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.control,
  },
  onPage: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
  selected: { backgroundColor: colors.primary },
  playing: { borderWidth: 3, borderColor: colors.brass },
  newBar: {
    borderStyle: "dashed",
    borderColor: colors.borderStrong,
    backgroundColor: colors.screen,
  },
}));
