import { formatAccuracy, PROFILE_LABELS } from "@/domain/grading/labels";
import { PASS_ACCURACY } from "@/domain/grading/score";
import type { LessonProgress } from "@/domain/progress/types";
import type { FailureReason, RunResult } from "@/domain/run/result";

type OutcomeText = { headline: string; explanation: string | null };

function explainFailure(reason: FailureReason, tempoPct: number): string {
  switch (reason) {
    case "partialBars":
      return "You looped part of it. To pass, play every bar at full tempo.";
    case "partialVoices":
      return "The app played some of the drums. To pass, play them all at full tempo.";
    case "reducedTempo":
      return `You played at ${tempoPct}% tempo. To pass, play it at full tempo.`;
    case "stoppedEarly":
      return "You stopped early. To pass, play to the end at full tempo.";
    case "lowAccuracy":
      return `To pass, score ${PASS_ACCURACY}% or more.`;
  }
}

/** Says whether the run passed and, if it did not, why. */
export function describeOutcome(result: RunResult, previousProgress?: LessonProgress): OutcomeText {
  const { accuracy, qualifyingAccuracy, failureReason, tempoPct } = result;
  if (result.hitCount === 0) {
    return { headline: "Nothing played", explanation: "A run without hits is not saved." };
  }
  const isNewBest = (qualifyingAccuracy ?? 0) > (previousProgress?.bestAccuracy ?? 0);
  const profileLabel = PROFILE_LABELS[result.options.profile];
  if (failureReason !== null) {
    const explanation = explainFailure(failureReason, tempoPct);
    // A drill on a passed lesson does not take the pass away.
    const outcome = previousProgress?.state === "passed" ? "Practice run" : "Not passed";
    return { headline: `${outcome} on ${profileLabel}`, explanation };
  }
  return {
    headline: `Passed on ${profileLabel}${isNewBest ? " · new best" : ""}`,
    explanation:
      qualifyingAccuracy !== null && qualifyingAccuracy !== accuracy
        ? `Your best repetition at full tempo scored ${formatAccuracy(qualifyingAccuracy)}.`
        : null,
  };
}
