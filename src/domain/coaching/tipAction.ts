import { isProfileAvailable } from "../entitlement/freeTier";
import { PROFILES } from "../grading/profiles";
import { STAR_ACCURACIES } from "../grading/score";
import { listOffsets } from "../grading/statistics";
import type { Lesson } from "../lesson/types";
import { findMaximum } from "../math/comparisons";
import { getMean } from "../math/mean";
import type { RunResult } from "../run/result";
import { FULL_TEMPO_PCT } from "../run/tempo";
import type { RunOptions } from "../run/types";
import { type BarSummary, getWorstBarNumber, summarizeBars } from "./barSummaries";
import { getDrillRange, getDrillTempoPct, isolateVoice } from "./drills";
import type { Fault, Tip } from "./types";

const NEXT_TEMPO_INCREASE_PCT = 10;

/** The faults that are easier to fix while the app plays the other drums. */
const SINGLE_VOICE_FAULTS: Fault["kind"][] = ["missed", "wrongVoice", "inconsistent"];

export type TipAction =
  | { type: "drill" | "nextTempo" | "nextProfile" | "wholeLesson" | "retry"; options: RunOptions }
  | { type: "calibrate" | "connectKit" | "nextLesson" };

type LessonAccess = { isPro: boolean; isNextLessonUnlocked: boolean };

/** `isCalibrated` is the input's present state, which can have changed since the run. */
type TipContext = LessonAccess & { isCalibrated: boolean };

function findMostAffectedBar(fault: Fault, bars: readonly BarSummary[]): BarSummary | undefined {
  const listNotes = (bar: BarSummary) => bar.notes.filter((note) => note.voice === fault.voice);
  const listVoiceOffsets = (bar: BarSummary) => listOffsets(listNotes(bar));
  switch (fault.kind) {
    case "missed":
    case "wrongVoice":
      return findMaximum(bars, (bar) => listNotes(bar).length - listVoiceOffsets(bar).length);
    case "extra":
      return findMaximum(bars, (bar) => bar.extras.length);
    case "early":
    case "late":
      return findMaximum(bars, (bar) => getMean(listVoiceOffsets(bar)) * Math.sign(fault.offsetMs));
    case "inconsistent":
      return findMaximum(bars, (bar) => getMean(listVoiceOffsets(bar).map(Math.abs)));
    default:
      return undefined;
  }
}

/** Returns the number of the bar in which `fault` shows most. */
export function findFocusBar(fault: Fault, result: RunResult): number {
  if ("bar" in fault) return fault.bar;
  return (
    findMostAffectedBar(fault, summarizeBars(result.playedBars))?.bar ?? getWorstBarNumber(result)
  );
}

/** Returns the options that loop `bar` with the run's profile, drums and last tempo. */
export function createBarLoop(lesson: Lesson, result: RunResult, bar: number): RunOptions {
  const { profile, practisedVoices } = result.options;
  return { profile, practisedVoices, tempoPct: result.tempoPct, loop: getDrillRange(lesson, bar) };
}

function createFaultDrill(lesson: Lesson, result: RunResult, fault: Fault): RunOptions {
  const tempoPct = getDrillTempoPct(result.tempoPct);
  const { profile, practisedVoices } = result.options;
  if (fault.kind === "lowAccuracy") {
    return { profile, practisedVoices, tempoPct, loop: result.options.loop };
  }
  const loop = getDrillRange(lesson, findFocusBar(fault, result));
  const isIsolated = SINGLE_VOICE_FAULTS.includes(fault.kind);
  return {
    profile,
    tempoPct,
    loop,
    practisedVoices: isIsolated ? isolateVoice(lesson, loop, fault.voice) : practisedVoices,
  };
}

function chooseNextStep(result: RunResult, access: LessonAccess): TipAction {
  const { profile, loop, practisedVoices } = result.options;
  const tempoPct = Math.min(FULL_TEMPO_PCT, result.tempoPct + NEXT_TEMPO_INCREASE_PCT);
  if (result.tempoPct < FULL_TEMPO_PCT) {
    return { type: "nextTempo", options: { profile, tempoPct, loop, practisedVoices } };
  }
  const wholeLesson: TipAction = { type: "wholeLesson", options: { profile, tempoPct } };
  if (result.failureReason !== null) return wholeLesson;

  const nextProfile = PROFILES[PROFILES.indexOf(profile) + 1];
  const hasEveryStar = result.stars === STAR_ACCURACIES.length;
  if (hasEveryStar && nextProfile && isProfileAvailable(nextProfile, access.isPro)) {
    return { type: "nextProfile", options: { profile: nextProfile, tempoPct } };
  }
  return access.isNextLessonUnlocked ? { type: "nextLesson" } : wholeLesson;
}

/** Chooses what one tap on the tip starts. */
export function chooseTipAction(
  lesson: Lesson,
  result: RunResult,
  tip: Tip,
  context: TipContext,
): TipAction {
  switch (tip.kind) {
    case "noInput":
      return { type: "connectKit" };
    case "uncalibratedLatency":
      return context.isCalibrated
        ? { type: "retry", options: result.options }
        : { type: "calibrate" };
    case "noFault":
      return chooseNextStep(result, context);
    default:
      return { type: "drill", options: createFaultDrill(lesson, result, tip) };
  }
}
