import { View } from "react-native";

import { StaffSheet } from "@/components/staff";
import { AdaptiveColumns, Card, Column, Header, Screen, Text } from "@/components/ui";
import { getCourse, getLesson } from "@/content/catalog";
import type { CatalogLesson } from "@/content/types";
import { getLessonState, isProLocked } from "@/domain/lesson/progression";
import type { ProgressByLesson } from "@/domain/progress/types";
import type { ScreenProps } from "@/routes";
import { selectIsPro } from "@/store/entitlementSlice";
import { useAppSelector } from "@/store/hooks";
import { selectProgressByLesson } from "@/store/lessonProgressSlice";
import { useWindowLayout } from "@/theme";

import { LessonActions } from "../components/LessonActions";
import { LessonIntroduction } from "../components/LessonIntroduction";
import { LessonPager } from "../components/LessonPager";
import { LockNotice } from "../components/LockNotice";
import { useActiveBarScroll } from "../hooks/useActiveBarScroll";
import { useLessonPlayback } from "../hooks/useLessonPlayback";
import { useOpenLesson } from "../hooks/useOpenLesson";
import { formatLessonDetails } from "../lessonLabels";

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
  const { scrollRef, contentRef, activeBarRef } = useActiveBarScroll(playback.activeBar);
  const openLesson = useOpenLesson("replace");
  const needsPro = isProLocked(lesson, useAppSelector(selectIsPro));
  const lessonToPlay = findOpenLesson(lesson, useAppSelector(selectProgressByLesson));
  const { hasTwoColumns, isLandscape } = useWindowLayout();
  const isSideBySide = hasTwoColumns && isLandscape;

  const mainAction = needsPro
    ? {
        label: "Unlock with Pro",
        onPress: () => navigation.navigate("Paywall", { reason: "lesson" }),
      }
    : { label: `Play lesson ${lessonToPlay.order}`, onPress: () => openLesson(lessonToPlay) };

  const pager = (
    <LessonPager lesson={lesson} onSelect={(lessonId) => navigation.setParams({ lessonId })} />
  );
  const heading = (
    <>
      <Column>
        <Text variant="overline" color="muted">
          Preview · {getCourse(lesson.courseId).title}
        </Text>
        <Text variant="display" role="heading">
          {lesson.title}
        </Text>
        <Text color="muted">{formatLessonDetails(lesson)}</Text>
      </Column>
      <LockNotice lesson={lesson} isLocked={lessonToPlay !== lesson} needsPro={needsPro} />
    </>
  );
  const staff = (
    <Card>
      <StaffSheet
        pattern={lesson}
        activeBar={playback.activeBar}
        activeBarRef={activeBarRef}
        hasSticking
      />
    </Card>
  );
  const introduction = (
    <Card title="About this lesson">
      <LessonIntroduction lesson={lesson} />
    </Card>
  );

  return (
    <Screen
      scrollRef={scrollRef}
      header={<Header onBack={navigation.goBack} trailing={pager} />}
      footer={<LessonActions playback={playback} mainAction={mainAction} />}
    >
      <View ref={contentRef} collapsable={false}>
        <AdaptiveColumns
          isStacked={!isSideBySide}
          first={
            <>
              {heading}
              {isSideBySide ? introduction : staff}
            </>
          }
          second={isSideBySide ? staff : introduction}
        />
      </View>
    </Screen>
  );
}
