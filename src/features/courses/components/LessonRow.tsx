import { View } from "react-native";

import { Column, Icon, Stars, Text, Touchable } from "@/components/ui";
import type { CatalogLesson } from "@/content/types";
import { getLessonState, isProLocked } from "@/domain/lesson/progression";
import type { LessonState } from "@/domain/progress/types";
import { ProBadge } from "@/features/billing";
import { selectIsPro } from "@/store/entitlementSlice";
import { useAppSelector } from "@/store/hooks";
import { selectProgressByLesson } from "@/store/lessonProgressSlice";
import { createStylesHook, radii, sizes, spacing } from "@/theme";

type RowState = LessonState | "proLocked";

type LessonRowProps = {
  lesson: CatalogLesson;
  /** The first locked lesson of a course says what opens it, in place of its tempo and focus. */
  isNextToUnlock: boolean;
  onPress: () => void;
};

export function LessonRow({ lesson, isNextToUnlock, onPress }: LessonRowProps) {
  const styles = useStyles();
  const isPro = useAppSelector(selectIsPro);
  const lessonState = useAppSelector((root) =>
    getLessonState(lesson, selectProgressByLesson(root)),
  );
  const state: RowState = isProLocked(lesson, isPro) ? "proLocked" : lessonState;
  // A lesson that was passed before a subscription lapsed keeps its tick and its stars.
  const isPassed = lessonState === "passed";
  const starCount = useAppSelector(
    (root) => selectProgressByLesson(root)[lesson.id]?.bestStars ?? 0,
  );

  const subtitle =
    state === "locked" && isNextToUnlock
      ? `Pass lesson ${lesson.order - 1} to unlock`
      : `${lesson.bpm} BPM · ${lesson.focus}`;
  const passedLabel = `passed, ${starCount} of 3 stars`;
  const stateLabels: Record<RowState, string> = {
    passed: passedLabel,
    unlocked: "unlocked",
    locked: "locked",
    proLocked: isPassed ? `${passedLabel}, needs Pro` : "needs Pro",
  };

  return (
    <Touchable
      feedback="highlight"
      aria-label={`Lesson ${lesson.order}, ${lesson.title}, ${stateLabels[state]}`}
      accessibilityHint={subtitle}
      onPress={onPress}
      style={[styles.row, state === "unlocked" && styles.unlockedRow]}
    >
      {isPassed ? (
        <View style={[styles.disc, styles.passedDisc]}>
          <Icon name="checkmark" size={18} color="perfect" />
        </View>
      ) : (
        <View style={[styles.disc, state === "unlocked" && styles.primaryDisc]}>
          <Text variant="label" color={state === "unlocked" ? "onPrimary" : "muted"}>
            {lesson.order}
          </Text>
        </View>
      )}
      <Column flex={1}>
        <Text
          variant="rowTitle"
          color={state === "locked" || state === "proLocked" ? "muted" : "heading"}
        >
          {lesson.title}
        </Text>
        <Text variant="caption" color="muted">
          {subtitle}
        </Text>
      </Column>
      <Column align="center" gap="xxs">
        {isPassed && <Stars count={starCount} />}
        {state === "proLocked" && <ProBadge />}
        {state === "locked" && <Icon name="lock-closed" size={17} color="muted" />}
        {state === "unlocked" && <Icon name="play-circle" size={32} color="primary" />}
      </Column>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    minHeight: sizes.listItem,
    paddingHorizontal: spacing.md + spacing.xxs,
    paddingVertical: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  unlockedRow: { backgroundColor: colors.primaryTint },
  disc: {
    width: 34,
    height: 34,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.full,
    backgroundColor: colors.inset,
  },
  passedDisc: { backgroundColor: colors.perfectTint },
  primaryDisc: { backgroundColor: colors.primary },
}));
