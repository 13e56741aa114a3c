import { type PressableProps, View } from "react-native";

import { StaffPreview } from "@/components/staff";
import { Column, Icon, type IconName, ProgressBar, Row, Text, Touchable } from "@/components/ui";
import { getLesson, getPreviewLesson } from "@/content/catalog";
import type { CatalogCourse } from "@/content/types";
import { countPassedLessons, isCourseFinished, isProLocked } from "@/domain/lesson/progression";
import type { ProgressByLesson } from "@/domain/progress/types";
import { ProBadge } from "@/features/billing";
import { selectIsPro } from "@/store/entitlementSlice";
import { useAppSelector } from "@/store/hooks";
import { selectProgressByLesson } from "@/store/lessonProgressSlice";
import { createStylesHook, radii, spacing } from "@/theme";

import { formatStarTotal } from "../lessonLabels";

type CourseSummaryProps = Pick<PressableProps, "onPress" | "aria-expanded"> & {
  course: CatalogCourse;
  /** Shows what a press does. */
  icon: IconName;
};

function formatCourseStatus(course: CatalogCourse, progressByLesson: ProgressByLesson): string {
  const lessonCount = course.lessonIds.length;
  const passedCount = countPassedLessons(course, progressByLesson);
  if (passedCount === 0) return `${lessonCount} lessons · ${course.focus}`;
  if (passedCount < lessonCount) return `${passedCount} of ${lessonCount} passed`;
  return `Finished · ${formatStarTotal(course.lessonIds, progressByLesson)}`;
}

/** A pressable row with a course's notation preview and progress. */
export function CourseSummary({ course, icon, ...pressableProps }: CourseSummaryProps) {
  const styles = useStyles();
  const isPro = useAppSelector(selectIsPro);
  const progressByLesson = useAppSelector(selectProgressByLesson);
  const previewLesson = getPreviewLesson(course);
  const passedCount = countPassedLessons(course, progressByLesson);
  const isFinished = isCourseFinished(course, progressByLesson);
  const needsPro = course.lessonIds.every((lessonId) => isProLocked(getLesson(lessonId), isPro));
  const status = formatCourseStatus(course, progressByLesson);

  return (
    <Touchable
      feedback="highlight"
      aria-label={`Course ${course.order}, ${course.title}, ${status}${needsPro ? ", needs Pro" : ""}`}
      style={styles.summary}
      {...pressableProps}
    >
      <View style={[styles.thumbnail, isFinished && styles.finishedThumbnail]}>
        <StaffPreview pattern={previewLesson} bar={previewLesson.previewBar} height={60} />
      </View>
      <Column flex={1} gap="xxs">
        <Row gap="sm">
          <Row flex={1} gap="sm" isWrapping>
            <Text variant="overline" color="muted">
              Course {course.order}
            </Text>
            {isFinished && <Icon name="trophy" size={15} color="brassDeep" />}
            {needsPro && <ProBadge />}
          </Row>
          <Icon name={icon} size={16} color="muted" />
        </Row>
        <Text variant="titleSmall">{course.title}</Text>
        <Text variant="caption" color="muted">
          {status}
        </Text>
        {passedCount > 0 && (
          <View style={styles.progress}>
            <ProgressBar
              value={passedCount}
              max={course.lessonIds.length}
              label="Lessons passed"
              color={isFinished ? "brass" : "primary"}
            />
          </View>
        )}
      </Column>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  summary: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    padding: spacing.md + spacing.xxs,
  },
  thumbnail: {
    width: "36%",
    maxWidth: 160,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.md,
    backgroundColor: colors.inset,
  },
  progress: { marginTop: spacing.xxs },
  finishedThumbnail: { backgroundColor: colors.brassTint },
}));
