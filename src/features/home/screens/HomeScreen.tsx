import {
  AdaptiveColumns,
  Card,
  Column,
  IconButton,
  LargeHeader,
  Row,
  Screen,
} from "@/components/ui";
import { getCourse, LESSON_IDS } from "@/content/catalog";
import { formatLongDate } from "@/domain/progress/dates";
import { Celebration, CourseSummary } from "@/features/courses";
import { KitChip } from "@/features/kit";
import { StreakCard, useToday, WeakestDrumCard } from "@/features/progress";
import { useStackNavigation } from "@/routes";
import { selectSubscription } from "@/store/entitlementSlice";
import { useAppSelector } from "@/store/hooks";
import { selectProgressByLesson } from "@/store/lessonProgressSlice";

import { GettingStartedCard } from "../components/GettingStartedCard";
import { NextLessonCard } from "../components/NextLessonCard";
import { ReviewLessonCard } from "../components/ReviewLessonCard";
import { SubscriptionNotice } from "../components/SubscriptionNotice";
import { getHomeState } from "../homeState";

export function HomeScreen() {
  const navigation = useStackNavigation();
  const today = useToday();
  const { status } = useAppSelector(selectSubscription);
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
      {state.kind !== "allPassed" && (
        <Card isFlush>
          <CourseSummary
            course={getCourse(state.lesson.courseId)}
            icon="chevron-forward"
            onPress={() => navigation.navigate("Tabs", { screen: "Courses" })}
          />
        </Card>
      )}
    </>
  );

  return (
    <Screen>
      <Column>
        <LargeHeader
          eyebrow={formatLongDate(today)}
          title="Ready to play?"
          trailing={
            <IconButton
              icon="settings-outline"
              label="Settings"
              onPress={() => navigation.navigate("Settings")}
            />
          }
        />
        <Row>
          <KitChip />
        </Row>
      </Column>
      <AdaptiveColumns first={lessonCards} second={practiceCards} />
    </Screen>
  );
}
