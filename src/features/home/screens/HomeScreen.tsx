import { AdaptiveColumns, Screen } from "@/components/ui";
import { LESSON_IDS } from "@/content/catalog";
import { MyGroovesCard } from "@/features/compose";
import { Celebration } from "@/features/courses";
import { StreakCard, WeakestDrumCard } from "@/features/progress";
import { selectSubscriptionStatus } from "@/store/entitlementSlice";
import { useAppSelector } from "@/store/hooks";
import { selectProgressByLesson } from "@/store/lessonProgressSlice";
import { useWindowLayout } from "@/theme";

import { CurrentCourseCard } from "../components/CurrentCourseCard";
import { GettingStartedCard } from "../components/GettingStartedCard";
import { HomeHeader } from "../components/HomeHeader";
import { NextLessonCard } from "../components/NextLessonCard";
import { ReviewLessonCard } from "../components/ReviewLessonCard";
import { SubscriptionNotice } from "../components/SubscriptionNotice";
import { getHomeState } from "../homeState";

export function HomeScreen() {
  const { isTablet } = useWindowLayout();
  const status = useAppSelector(selectSubscriptionStatus);
  const state = getHomeState(useAppSelector(selectProgressByLesson), status);

  const lessonCards = (
    <>
      <SubscriptionNotice status={status} />
      {state.kind === "allPassed" ? (
        <Celebration
          overline="Every course finished"
          title={`All ${LESSON_IDS.length} lessons passed`}
          message="From a pulse to sixteenth-note fills. Now try them on Expert, or write a groove of your own."
          lessonIds={LESSON_IDS}
        />
      ) : (
        <NextLessonCard {...state} />
      )}
      {state.kind !== "nextLesson" && <ReviewLessonCard />}
    </>
  );

  const practiceCards = (
    <>
      {state.kind === "firstLaunch" && <GettingStartedCard />}
      <StreakCard />
      <WeakestDrumCard />
      <MyGroovesCard />
    </>
  );

  const courseCard = (
    <CurrentCourseCard courseId={state.lesson.courseId} hasLessonList={isTablet} />
  );

  return (
    <Screen>
      <HomeHeader />
      {isTablet ? (
        <AdaptiveColumns
          first={
            <>
              {lessonCards}
              {practiceCards}
            </>
          }
          second={courseCard}
        />
      ) : (
        <AdaptiveColumns
          first={lessonCards}
          second={
            <>
              {practiceCards}
              {courseCard}
            </>
          }
        />
      )}
    </Screen>
  );
}
