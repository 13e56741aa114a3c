import { useMemo } from "react";
import { StyleSheet, View } from "react-native";

import { DrumTimingChart } from "@/components/timing/DrumTimingChart";
import { Card, Header, Screen } from "@/components/ui";
import { getCourse } from "@/content/catalog";
import { getWorstBarNumber } from "@/domain/coaching/barSummaries";
import { measureDynamics } from "@/domain/coaching/dynamics";
import { chooseTip } from "@/domain/coaching/tip";
import { chooseTipAction, createBarLoop } from "@/domain/coaching/tipAction";
import { isCourseFinished } from "@/domain/lesson/progression";
import { CourseCelebration } from "@/features/courses";
import { useActiveInput } from "@/features/kit";
import { useHandsFree } from "@/features/player";
import type { ScreenProps } from "@/routes";
import { selectIsPro } from "@/store/entitlementSlice";
import { useAppSelector } from "@/store/hooks";
import { selectProgressByLesson } from "@/store/lessonProgressSlice";

import { CountsCard } from "../components/CountsCard";
import { DriftCard } from "../components/DriftCard";
import { DynamicsCard } from "../components/DynamicsCard";
import { InputNotices } from "../components/InputNotices";
import { ResultActions } from "../components/ResultActions";
import { ResultLayout } from "../components/ResultLayout";
import { ScoreCard } from "../components/ScoreCard";
import { TakeReview } from "../components/TakeReview";
import { TipCard } from "../components/TipCard";
import { usePadTapGuard } from "../hooks/usePadTapGuard";
import { useResultNavigation } from "../hooks/useResultNavigation";
import { describeTip } from "../tipText";

export function ResultsScreen({ route }: ScreenProps<"Results">) {
  const { lesson, result, previousProgress } = route.params;
  const navigation = useResultNavigation(lesson, result);
  const { isNextLessonUnlocked } = navigation;
  const isPro = useAppSelector(selectIsPro);
  const progressByLesson = useAppSelector(selectProgressByLesson);
  const isCalibrated = useActiveInput().calibrationMs !== null;
  const isIgnoringTaps = usePadTapGuard(result);
  const { tip, worstBar, dynamics } = useMemo(
    () => ({
      tip: chooseTip(lesson, result),
      worstBar: getWorstBarNumber(result),
      dynamics: measureDynamics(lesson, result.playedBars),
    }),
    [lesson, result],
  );
  const tipAction = chooseTipAction(lesson, result, tip, {
    isPro,
    isNextLessonUnlocked,
    isCalibrated,
  });
  const isFirstPass = result.failureReason === null && previousProgress?.state !== "passed";
  const course = lesson.courseId === undefined ? undefined : getCourse(lesson.courseId);
  const hasHits = result.hitCount > 0;

  useHandsFree((gesture) =>
    gesture === "crash" ? navigation.retryRun() : navigation.openNextLesson(),
  );

  const loopWorstBar = () => navigation.startDrill(createBarLoop(lesson, result, worstBar));

  const score = (
    <>
      <ScoreCard result={result} previousProgress={previousProgress} />
      <CountsCard counts={result.counts} />
    </>
  );
  const celebration = isFirstPass && course && isCourseFinished(course, progressByLesson) && (
    <CourseCelebration course={course} />
  );
  const tipCard = (
    <TipCard
      text={describeTip(lesson, result, tip, tipAction)}
      action={tipAction}
      hasFault={tip.kind !== "noFault"}
      onAction={() => navigation.runTipAction(tipAction)}
    />
  );
  const details = (
    <>
      {hasHits && (
        <Card title="Timing by drum">
          <DrumTimingChart timings={result.perDrum} />
        </Card>
      )}
      <DynamicsCard dynamics={dynamics} />
      <InputNotices result={result} onOpenKit={navigation.openDrumCheck} />
    </>
  );
  const review = hasHits && (
    <>
      <DriftCard result={result} timeSig={lesson.timeSig} worstBar={worstBar} />
      <TakeReview key={result.id} lesson={lesson} result={result} worstBar={worstBar} />
    </>
  );

  return (
    <View style={[styles.frame, isIgnoringTaps && styles.untouchable]}>
      <Screen
        width={hasHits ? "page" : "reading"}
        header={<Header title={lesson.title} onBack={navigation.goBack} />}
        footer={
          <ResultActions
            navigation={navigation}
            onLoopWorstBar={hasHits ? loopWorstBar : undefined}
          />
        }
      >
        <ResultLayout
          score={score}
          celebration={celebration}
          tip={tipCard}
          details={details}
          review={review}
        />
      </Screen>
    </View>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1 }, untouchable: { pointerEvents: "none" } });
