import type { BarGrades } from "../grading/types";
import { METERS } from "../lesson/meter";
import { createObservable, type MutableObservable } from "./observable";
import type { RunPlan } from "./plan";
import { countBars, getBarNumber } from "./timeline";
import type { Run } from "./types";

export const NO_GRADES: BarGrades = { notes: [], extras: [] };

/** A cleared pass is kept for this many bars, because a phone shows it as the previous bar. */
const RETAINED_BAR_COUNT = 3;

/** The grades that the staff shows, by bar number and by pass. */
export type BarDisplay = Pick<Run, "getBarGrades" | "getPassGrades"> & {
  /** Makes playhead indexes count from the first bar of the repetition that holds `barIndex`. */
  setOrigin: (barIndex: number) => void;
  setGrades: (barIndex: number, grades: BarGrades) => void;
  /** Clears a loop's previous grades ahead of `positionBars`, a fractional bar index. */
  setPosition: (positionBars: number) => void;
  reset: (plan: RunPlan) => void;
};

export function hasEqualGrades(first: BarGrades, second: BarGrades): boolean {
  return (
    first.notes.length === second.notes.length &&
    first.extras.length === second.extras.length &&
    first.notes.every(({ tick, voice, offsetMs }, index) => {
      const other = second.notes[index];
      return tick === other?.tick && voice === other.voice && offsetMs === other.offsetMs;
    }) &&
    first.extras.every(({ tick, voice }, index) => {
      const other = second.extras[index];
      return tick === other?.tick && voice === other.voice;
    })
  );
}

/**
 * Returns the fractional bar index before which a loop's grades are hidden. A bar clears half a
 * bar before it is played again. A one-bar loop would then never show its last grades, so it
 * clears in quarters, each one a quarter of a bar before the cursor returns to it.
 */
function getClearedUntilBars(positionBars: number, barCount: number): number {
  const upcomingBars =
    barCount === 1 ? (Math.floor(positionBars * 4) + 2) / 4 : Math.floor(positionBars + 0.5) + 1;
  return upcomingBars - barCount;
}

export function createBarDisplay(initialPlan: RunPlan): BarDisplay {
  const observablesByBar = new Map<number, MutableObservable<BarGrades>>();
  const observablesByPlayheadIndex = new Map<number, MutableObservable<BarGrades>>();
  const gradesByBarIndex = new Map<number, BarGrades>();
  const { ticksPerBar } = METERS[initialPlan.pattern.timeSig];
  let plan = initialPlan;
  let clearedUntilBars = -Infinity;
  let originBarIndex = 0;

  function getBarGrades(bar: number): MutableObservable<BarGrades> {
    const observable = observablesByBar.get(bar) ?? createObservable(NO_GRADES, hasEqualGrades);
    observablesByBar.set(bar, observable);
    return observable;
  }

  function readPass(playheadIndex: number): BarGrades {
    return gradesByBarIndex.get(originBarIndex + playheadIndex) ?? NO_GRADES;
  }

  function getPassGrades(playheadIndex: number): MutableObservable<BarGrades> {
    const observable =
      observablesByPlayheadIndex.get(playheadIndex) ??
      createObservable(readPass(playheadIndex), hasEqualGrades);
    observablesByPlayheadIndex.set(playheadIndex, observable);
    return observable;
  }

  function setOrigin(barIndex: number) {
    originBarIndex = plan.isLooping ? barIndex - (barIndex % countBars(plan.range)) : 0;
    observablesByPlayheadIndex.forEach((pass, index) => pass.setSnapshot(readPass(index)));
  }

  function publishBar(bar: number) {
    let shown = NO_GRADES;
    gradesByBarIndex.forEach(({ notes, extras }, barIndex) => {
      if (getBarNumber(plan.range, barIndex) !== bar) return;
      const fromTick = (clearedUntilBars - barIndex) * ticksPerBar;
      // The newer pass has the earlier ticks: what remains of the older one is ahead of the cursor.
      shown = {
        notes: notes.filter((note) => note.tick >= fromTick).concat(shown.notes),
        extras: extras.filter((extra) => extra.tick >= fromTick).concat(shown.extras),
      };
    });
    getBarGrades(bar).setSnapshot(shown);
  }

  return {
    getBarGrades,
    getPassGrades,
    setOrigin,

    setGrades(barIndex, grades) {
      gradesByBarIndex.set(barIndex, grades);
      observablesByPlayheadIndex.get(barIndex - originBarIndex)?.setSnapshot(grades);
      publishBar(getBarNumber(plan.range, barIndex));
    },

    setPosition(positionBars) {
      if (!plan.isLooping) return;
      const untilBars = getClearedUntilBars(positionBars, countBars(plan.range));
      if (untilBars === clearedUntilBars) return;
      clearedUntilBars = untilBars;
      gradesByBarIndex.forEach((_, barIndex) => {
        if (barIndex >= untilBars) return;
        if (barIndex + 1 + RETAINED_BAR_COUNT <= untilBars) {
          gradesByBarIndex.delete(barIndex);
          observablesByPlayheadIndex.delete(barIndex - originBarIndex);
        }
        publishBar(getBarNumber(plan.range, barIndex));
      });
    },

    reset(nextPlan) {
      plan = nextPlan;
      clearedUntilBars = -Infinity;
      gradesByBarIndex.clear();
      observablesByBar.forEach((observable) => observable.setSnapshot(NO_GRADES));
      setOrigin(0);
    },
  };
}
