import type { PreparedHit } from "../grading/kitInput";
import { matchHits, type TimedNote } from "../grading/matchHits";
import { gradeOffset, GRADING_WINDOWS } from "../grading/profiles";
import type { HitEvent } from "../grading/types";
import type { VoiceSubstitutes } from "../lesson/voices";
import { createHitLog } from "./hitLog";
import type { RunPlan } from "./plan";
import type { PlayedBar } from "./result";
import {
  countBars,
  getBarIndex,
  getBarNumber,
  getBarTimeMs,
  getNearestBarIndex,
  getTickInBar,
  type Timeline,
} from "./timeline";

/** How much later than its timestamp a hit may reach JavaScript without changing the score. */
const DELIVERY_ALLOWANCE_MS = 100;

/** How far a source's timestamp may be ahead of the clock. */
const TIMESTAMP_LEAD_MS = 5;

/** Live grades older than this are not revised. */
const REVISION_WINDOW_MS = 1000;

/** Live matching starts this much earlier, so that no pair is cut at the revised span's edge. */
const MATCH_CONTEXT_MS = 1000;

/** Keeps a hit whose rounded offset is exactly the window's limit. */
const ROUNDING_MARGIN_MS = 0.001;

type GradedBar = Pick<PlayedBar, "notes" | "extras" | "falseTriggerCount"> & {
  barIndex: number;
  hits: PreparedHit[];
};

type ScheduledNote = TimedNote & { tick: number; bar: GradedBar };

/** A bar's provisional grades. They replace its earlier ones from `fromTick` on. */
export type BarRevision = Pick<GradedBar, "barIndex" | "notes" | "extras"> & { fromTick: number };

/** Grades the hits of one timeline. Every time has had latency subtracted; see `getHitTimeMs`. */
type Grader = {
  /** Matches the last two seconds again, for the live display. */
  gradeHit: (hit: HitEvent, hitTimeMs: number, nowMs: number) => BarRevision[];
  /** Returns no revision unless a note has become missed. */
  gradeMisses: (nowMs: number) => BarRevision[];
  /** Returns the index of the first bar that a hit still to be delivered could change. */
  getUnsettledBarIndex: (nowMs: number) => number;
  /** Returns the final grades of the settled bars before `endBarIndex`. */
  commitBars: (endBarIndex: number) => PlayedBar[];
  /** Ends grading. `partialBars` holds what was reached of the interrupted bar. */
  interrupt: (nowMs: number) => { completedBars: PlayedBar[]; partialBars: PlayedBar[] };
};

export function createGrader(
  plan: RunPlan,
  timeline: Timeline,
  getSubstitutes: () => VoiceSubstitutes,
): Grader {
  const { profile } = plan.options;
  const windowMs = GRADING_WINDOWS[profile].earlyLateMs + ROUNDING_MARGIN_MS;
  const barCount = countBars(plan.range);
  const hitLog = createHitLog(plan.writtenVoices);
  let uncommittedBarIndex = timeline.startBarIndex;
  /** No note before this time is waiting for a grade. */
  let pendingFromMs = timeline.startTimeMs;

  function getEarliestHitTimeMs(): number {
    return getBarTimeMs(timeline, uncommittedBarIndex) - windowMs;
  }

  /** Every hit that could match a note before the returned time has been delivered. */
  function getSettledTimeMs(nowMs: number): number {
    return nowMs - windowMs - DELIVERY_ALLOWANCE_MS;
  }

  function listNotes(bars: GradedBar[], fromMs: number, toMs: number): ScheduledNote[] {
    const notes: ScheduledNote[] = [];
    for (const bar of bars) {
      const barTimeMs = getBarTimeMs(timeline, bar.barIndex);
      for (const { tick, voice } of plan.gradedNotesByBar[bar.barIndex % barCount] ?? []) {
        const timeMs = barTimeMs + tick * timeline.tickDurationMs;
        if (timeMs >= fromMs && timeMs <= toMs) notes.push({ voice, timeMs, tick, bar });
      }
    }
    return notes;
  }

  function getOpenBarIndex(timeMs: number): number {
    return Math.max(uncommittedBarIndex, getNearestBarIndex(timeline, timeMs));
  }

  function addUnmatchedHit(bar: GradedBar, hit: PreparedHit) {
    const barIndex = getBarIndex(timeline, hit.timeMs);
    if (barIndex < timeline.startBarIndex) return;
    bar.hits.push(hit);
    if (barIndex >= timeline.endBarIndex || plan.accompanimentVoices.includes(hit.voice)) return;
    if (hit.isFalseTriggerCandidate) {
      bar.falseTriggerCount += 1;
    } else {
      // The tick is negative only if a closer hit displaced this one after its own bar was final.
      const tick = Math.max(0, getTickInBar(timeline, bar.barIndex, hit.timeMs));
      bar.extras.push({ tick, voice: hit.voice });
    }
  }

  /** Grades the hits from `fromMs` to `toMs`. Only a note before `missedBeforeMs` can be missed. */
  function gradeSpan(fromMs: number, toMs: number, missedBeforeMs: number) {
    const firstBarIndex = getOpenBarIndex(fromMs);
    const bars: GradedBar[] = [];
    for (let index = firstBarIndex; index <= getOpenBarIndex(toMs + windowMs); index += 1) {
      bars.push({ barIndex: index, notes: [], extras: [], hits: [], falseTriggerCount: 0 });
    }
    const notes = listNotes(bars, fromMs, toMs + windowMs);
    const rules = { profile, substitutes: getSubstitutes() };
    const hits = hitLog.listHits(fromMs, toMs);
    const { matchesByNote, unmatchedHits } = matchHits(notes, hits, rules);
    let firstPendingMs = toMs + windowMs;

    for (const note of notes) {
      const { tick, voice, bar } = note;
      const match = matchesByNote.get(note);
      if (match) {
        const { hit, offsetMs } = match;
        const grade = gradeOffset(offsetMs, profile);
        bar.notes.push({ tick, voice, grade, offsetMs, velocity: hit.velocity });
        bar.hits.push(hit);
      } else if (note.timeMs < missedBeforeMs) {
        bar.notes.push({ tick, voice, grade: "missed", offsetMs: null, velocity: null });
      } else {
        firstPendingMs = Math.min(firstPendingMs, note.timeMs);
      }
    }
    for (const hit of unmatchedHits) {
      const bar = bars[getOpenBarIndex(hit.timeMs) - firstBarIndex];
      if (bar) addUnmatchedHit(bar, hit);
    }
    return { bars, firstPendingMs };
  }

  /** Regrades what can have changed from `changeTimeMs` on. */
  function reviseGrades(changeTimeMs: number, nowMs: number): BarRevision[] {
    const revisedFromMs = Math.min(changeTimeMs, pendingFromMs) - REVISION_WINDOW_MS;
    const fromMs = Math.max(getEarliestHitTimeMs(), revisedFromMs - MATCH_CONTEXT_MS);
    const span = gradeSpan(fromMs, nowMs + TIMESTAMP_LEAD_MS, getSettledTimeMs(nowMs));
    pendingFromMs = span.firstPendingMs;
    return span.bars.map(({ barIndex, notes, extras }) => {
      const fromTick = getTickInBar(timeline, barIndex, revisedFromMs);
      return { barIndex, notes, extras, fromTick };
    });
  }

  function createPlayedBar(bar: GradedBar): PlayedBar {
    const { barIndex, notes, extras, falseTriggerCount } = bar;
    return {
      bar: getBarNumber(plan.range, barIndex),
      repetitionNumber: Math.floor(barIndex / barCount) + 1,
      tempoPct: timeline.tempoPct,
      notes,
      extras,
      falseTriggerCount,
      hits: bar.hits.map(({ voice, velocity, source, timeMs, isFalseTriggerCandidate }) => {
        const tick = getTickInBar(timeline, barIndex, timeMs);
        return { voice, velocity, source, tick, isFalseTriggerCandidate };
      }),
    };
  }

  return {
    gradeHit(hit, hitTimeMs, nowMs) {
      hitLog.addHit(hit, hitTimeMs);
      return reviseGrades(hitTimeMs, nowMs);
    },

    gradeMisses: (nowMs) =>
      pendingFromMs < getSettledTimeMs(nowMs) ? reviseGrades(nowMs, nowMs) : [],

    getUnsettledBarIndex: (nowMs) => getBarIndex(timeline, getSettledTimeMs(nowMs)),

    commitBars(endBarIndex) {
      // Later hits are left out even if they have arrived, so delivery delay cannot affect a score.
      const barlineTimeMs = getBarTimeMs(timeline, endBarIndex);
      const span = gradeSpan(getEarliestHitTimeMs(), barlineTimeMs + windowMs, barlineTimeMs);
      const bars = span.bars.filter((bar) => bar.barIndex < endBarIndex);
      uncommittedBarIndex = endBarIndex;
      hitLog.consumeHits(bars.flatMap((bar) => bar.hits));
      hitLog.dropHitsBefore(getEarliestHitTimeMs());
      return bars.map(createPlayedBar);
    },

    interrupt(nowMs) {
      const barIndex = Math.max(uncommittedBarIndex, getBarIndex(timeline, nowMs));
      const missedBeforeMs = Math.max(getBarTimeMs(timeline, barIndex), nowMs - windowMs);
      const { bars } = gradeSpan(getEarliestHitTimeMs(), nowMs + TIMESTAMP_LEAD_MS, missedBeforeMs);
      return {
        completedBars: bars.filter((bar) => bar.barIndex < barIndex).map(createPlayedBar),
        partialBars: bars
          .filter((bar) => bar.barIndex >= barIndex && bar.notes.length + bar.hits.length > 0)
          .map(createPlayedBar),
      };
    },
  };
}
