import { countGrades, getAccuracy, sumCounts } from "../grading/score";
import type { BarGrades, GradeCounts } from "../grading/types";
import { type BarDisplay, hasEqualGrades, NO_GRADES } from "./barDisplay";
import type { BarRevision } from "./grader";
import type { MutableObservable } from "./observable";
import type { RunPlan } from "./plan";
import { getBarNumber } from "./timeline";
import type { LastGrade, RunReadouts } from "./types";

/** Tracks the grades of one attempt as they come in, and publishes them. */
export type LiveScore = {
  applyRevisions: (revisions: readonly BarRevision[]) => void;
  /** Replaces the oldest provisional bars with their final grades. */
  commitBars: (bars: readonly BarGrades[]) => void;
  /** Removes the grades of an interrupted bar, which is graded anew. */
  discardProvisionalBars: () => void;
  /** Clears the staff, and scores only `committedBars`, the start of those committed so far. */
  rewindTo: (committedBars: readonly BarGrades[]) => void;
  /** Records the accuracy of the bars before `endBarIndex`. */
  settleBars: (endBarIndex: number) => void;
  /** Returns the same array until an accuracy changes. */
  getBarAccuracies: () => readonly (number | null)[];
};

type CountedBar = { grades: BarGrades; counts: GradeCounts; trailingStreakCount: number };

function countBar(grades: BarGrades): CountedBar {
  let trailingStreakCount = 0;
  for (const note of grades.notes) {
    trailingStreakCount = note.grade === "missed" ? 0 : trailingStreakCount + 1;
  }
  return { grades, counts: countGrades([grades]), trailingStreakCount };
}

function extendStreak(streakCount: number, bar: CountedBar): number {
  return bar.trailingStreakCount + (bar.counts.missed === 0 ? streakCount : 0);
}

function applyRevision(grades: BarGrades, { notes, extras, fromTick }: BarRevision): BarGrades {
  const isKept = ({ tick }: { tick: number }) => tick < fromTick;
  const isRevised = ({ tick }: { tick: number }) => tick >= fromTick;
  return {
    notes: grades.notes.filter(isKept).concat(notes.filter(isRevised)),
    extras: grades.extras.filter(isKept).concat(extras.filter(isRevised)),
  };
}

/** Prefers a match to an extra hit: a closer hit produces both, and it is the match. */
function findNewGrade(previous: BarGrades, next: BarGrades): LastGrade | undefined {
  const newNotes = next.notes.filter(
    ({ tick, voice, offsetMs }) =>
      !previous.notes.some(
        (note) => note.tick === tick && note.voice === voice && note.offsetMs === offsetMs,
      ),
  );
  const newExtra = next.extras.find(
    ({ tick, voice }) =>
      !previous.extras.some((extra) => extra.tick === tick && extra.voice === voice),
  );
  const newMatch = newNotes.find((note) => note.grade !== "missed");
  if (newExtra && !newMatch) return { grade: "extra", voice: newExtra.voice, offsetMs: null };
  const note = newMatch ?? newNotes[0];
  return note && { grade: note.grade, voice: note.voice, offsetMs: note.offsetMs };
}

export function createBarAccuracies(plan: RunPlan): (number | null)[] {
  return Array.from({ length: plan.pattern.bars }, () => null);
}

export function createLiveScore(
  plan: RunPlan,
  display: BarDisplay,
  readouts: MutableObservable<RunReadouts>,
): LiveScore {
  /** Consecutive bars, the first of which has the index `committedBarCount`. */
  let provisionalBars: CountedBar[] = [];
  let committedBarCount = 0;
  let committedCounts = sumCounts([]);
  let committedStreakCount = 0;
  let settledBarCount = 0;
  let barAccuracies = createBarAccuracies(plan);
  let lastGrade: LastGrade | null = null;

  function publishReadouts() {
    const counts = sumCounts(provisionalBars.map((bar) => bar.counts).concat(committedCounts));
    const streakCount = provisionalBars.reduce(extendStreak, committedStreakCount);
    readouts.setSnapshot({ accuracy: getAccuracy(counts), streakCount, lastGrade });
  }

  function setBarAccuracy(barIndex: number, { counts }: CountedBar) {
    const index = getBarNumber(plan.range, barIndex) - 1;
    const accuracy = getAccuracy(counts);
    if (barAccuracies[index] === accuracy) return;
    barAccuracies = [...barAccuracies];
    barAccuracies[index] = accuracy;
  }

  function discardProvisionalBars() {
    provisionalBars.forEach((_, index) => display.setGrades(committedBarCount + index, NO_GRADES));
    provisionalBars = [];
    settledBarCount = committedBarCount;
    lastGrade = null;
    publishReadouts();
  }

  return {
    applyRevisions(revisions) {
      if (revisions.length === 0) return;
      for (const revision of revisions) {
        const index = revision.barIndex - committedBarCount;
        while (provisionalBars.length <= index) provisionalBars.push(countBar(NO_GRADES));
        const previous = provisionalBars[index]?.grades ?? NO_GRADES;
        const grades = applyRevision(previous, revision);
        if (hasEqualGrades(previous, grades)) continue;
        provisionalBars[index] = countBar(grades);
        lastGrade = findNewGrade(previous, grades) ?? lastGrade;
        display.setGrades(revision.barIndex, grades);
      }
      publishReadouts();
    },

    commitBars(bars) {
      for (const grades of bars) {
        const bar = countBar(grades);
        committedCounts = sumCounts([committedCounts, bar.counts]);
        committedStreakCount = extendStreak(committedStreakCount, bar);
        setBarAccuracy(committedBarCount, bar);
        display.setGrades(committedBarCount, grades);
        committedBarCount += 1;
      }
      provisionalBars = provisionalBars.slice(bars.length);
      settledBarCount = committedBarCount;
      publishReadouts();
    },

    discardProvisionalBars,

    rewindTo(committedBars) {
      display.reset(plan);
      committedBarCount = committedBars.length;
      committedCounts = countGrades(committedBars);
      barAccuracies = createBarAccuracies(plan);
      discardProvisionalBars();
    },

    settleBars(endBarIndex) {
      for (; settledBarCount < endBarIndex; settledBarCount += 1) {
        const bar = provisionalBars[settledBarCount - committedBarCount];
        if (bar) setBarAccuracy(settledBarCount, bar);
      }
    },

    getBarAccuracies: () => barAccuracies,
  };
}
