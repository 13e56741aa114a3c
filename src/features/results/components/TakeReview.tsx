import { useState } from "react";

import { findWorstBar } from "@/domain/coaching/barSummaries";
import type { Lesson } from "@/domain/lesson/types";
import type { RunResult } from "@/domain/run/result";

import { BarReviewCard } from "./BarReviewCard";
import { RepetitionsCard } from "./RepetitionsCard";

type TakeReviewProps = { lesson: Lesson; result: RunResult; worstBar: number };

/** The repetitions of a loop and the graded staff, which opens on the worst bar's worst pass. */
export function TakeReview({ lesson, result, worstBar }: TakeReviewProps) {
  const { playedBars, repetitions } = result;
  const [selectedIndex, setSelectedIndex] = useState(() => {
    const worstPass = findWorstBar(playedBars.filter(({ bar }) => bar === worstBar));
    return worstPass ? playedBars.indexOf(worstPass) : 0;
  });

  function selectRepetition(repetitionNumber: number) {
    setSelectedIndex(playedBars.findIndex((bar) => bar.repetitionNumber === repetitionNumber));
  }

  return (
    <>
      {result.options.loop && repetitions.length > 0 && (
        <RepetitionsCard
          repetitions={repetitions}
          writtenBpm={lesson.bpm}
          selectedNumber={playedBars[selectedIndex]?.repetitionNumber}
          onSelect={selectRepetition}
        />
      )}
      <BarReviewCard
        lesson={lesson}
        result={result}
        selectedIndex={selectedIndex}
        onSelect={setSelectedIndex}
      />
    </>
  );
}
