import { StaffSheet } from "@/components/staff";
import {
  AdaptiveColumns,
  Card,
  Column,
  Header,
  IconButton,
  Row,
  Screen,
  Text,
} from "@/components/ui";
import { getCourse, getLesson } from "@/content/catalog";
import type { CatalogLesson } from "@/content/types";
import { getLessonState, isProLocked } from "@/domain/lesson/progression";
import type { ProgressByLesson } from "@/domain/progress/types";
import type { ScreenProps } from "@/routes";
import { selectIsPro } from "@/store/entitlementSlice";
import { useAppSelector } from "@/store/hooks";
import { selectProgressByLesson } from "@/store/lessonProgressSlice";

import { LessonActions } from "../components/LessonActions";
import { LessonIntroduction } from "../components/LessonIntroduction";
import { LockNotice } from "../components/LockNotice";
import { useLessonPlayback } from "../hooks/useLessonPlayback";
import { useOpenLesson } from "../hooks/useOpenLesson";
import { formatCoursePosition, formatLessonDetails } from "../lessonLabels";

/** Returns `lesson` unless it is locked, and otherwise its nearest prerequisite that is not. */
function findOpenLesson(lesson: CatalogLesson, progressByLesson: ProgressByLesson): CatalogLesson {
  return lesson.prerequisiteId && getLessonState(lesson, progressByLesson) === "locked"
    ? findOpenLesson(getLesson(lesson.prerequisiteId), progressByLesson)
    : lesson;
}

export function LessonPreviewScreen(props: ScreenProps<"LessonPreview">) {
  // The key stops the playback and resets the scroll position when the lesson changes.
  return <LessonPreview key={props.route.params.lessonId} {...props} />;
}

function LessonPreview({ navigation, route }: ScreenProps<"LessonPreview">) {
  const lesson = getLesson(route.params.lessonId);
  const playback = useLessonPlayback(lesson);
  const openLesson = useOpenLesson("replace");
  const needsPro = isProLocked(lesson, useAppSelector(selectIsPro));
  const lessonToPlay = findOpenLesson(lesson, useAppSelector(selectProgressByLesson));
  const { lessonIds } = getCourse(lesson.courseId);
  const lessonIndex = lessonIds.indexOf(lesson.id);

  const mainAction = needsPro
    ? {
        label: "Unlock with Pro",
        onPress: () => navigation.navigate("Paywall", { reason: "lesson" }),
      }
    : { label: `Play lesson ${lessonToPlay.order}`, onPress: () => openLesson(lessonToPlay) };

  function getPagingProps(lessonId: string | undefined) {
    return { isDisabled: !lessonId, onPress: () => navigation.setParams({ lessonId }) };
  }

  const pager = (
    <Row gap="sm">
      <IconButton
        icon="chevron-up"
        label="Preview the previous lesson"
        {...getPagingProps(lessonIds[lessonIndex - 1])}
      />
      <IconButton
        icon="chevron-down"
        label="Preview the next lesson"
        {...getPagingProps(lessonIds[lessonIndex + 1])}
      />
    </Row>
  );

  return (
    <Screen
      header={<Header onBack={navigation.goBack} trailing={pager} />}
      footer={<LessonActions playback={playback} mainAction={mainAction} />}
    >
      <Column>
        <Text variant="overline" color="muted">
          {formatCoursePosition(lesson)}
        </Text>
        <Text variant="display" role="heading">
          {lesson.title}
        </Text>
        <Text color="muted">{formatLessonDetails(lesson)}</Text>
      </Column>
      <LockNotice lesson={lesson} isLocked={lessonToPlay !== lesson} needsPro={needsPro} />
      <AdaptiveColumns
        first={
          <Card>
            <StaffSheet pattern={lesson} activeBar={playback.activeBar} hasSticking />
          </Card>
        }
        second={
          <Card title="About this lesson">
            <LessonIntroduction lesson={lesson} />
          </Card>
        }
      />
    </Screen>
  );
}
