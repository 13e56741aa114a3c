import { isBarInRange } from "../lesson/barRange";
import type { BarRange, Lesson, Note } from "../lesson/types";
import { type DrumVoice, listVoices } from "../lesson/voices";
import { MIN_TEMPO_PCT } from "../run/tempo";

type DrillLesson = Pick<Lesson, "bars" | "notes" | "phraseBars">;

const MAX_DRILL_TEMPO_PCT = 70;
const DRILL_TEMPO_REDUCTION_PCT = 10;
const MIN_FILL_NOTES = 2;

const TIMEKEEPING_VOICES: DrumVoice[] = ["hhClosed", "hhOpen", "ride", "rideBell"];
const TOM_VOICES: DrumVoice[] = ["tom1", "tom2", "floorTom"];
const FILL_VOICES: DrumVoice[] = ["snare", "rimshot", ...TOM_VOICES];

/** Voices that form one line, which would make no musical sense with some of them left out. */
const VOICE_FAMILIES: DrumVoice[][] = [
  ["snare", "rimshot", "crossStick"],
  ["hhClosed", "hhOpen", "hhPedal"],
  ["ride", "rideBell"],
  TOM_VOICES,
];

function isTimekeeping(note: Note): boolean {
  return TIMEKEEPING_VOICES.includes(note.voice);
}

/**
 * A fill is a run of snare or tom notes after the bar's last hi-hat or ride note. A snare exercise
 * has such runs in every bar, so a fill must also use a tom, interrupt a groove or land on a crash.
 */
function hasFillWithLanding({ notes }: DrillLesson, bar: number): boolean {
  const barNotes = notes.filter((note) => note.bar === bar);
  const grooveEndTick = Math.max(-1, ...barNotes.filter(isTimekeeping).map((note) => note.tick));
  const fill = barNotes.filter(
    ({ tick, voice }) => tick > grooveEndTick && FILL_VOICES.includes(voice),
  );
  const landing = notes.filter((note) => note.bar === bar + 1 && note.tick === 0);
  if (fill.length < MIN_FILL_NOTES || landing.length === 0) return false;
  return (
    fill.some((note) => TOM_VOICES.includes(note.voice)) ||
    notes.some(isTimekeeping) ||
    landing.some((note) => note.voice === "crash")
  );
}

/** Returns the bars to loop in order to practise `bar`: whole phrases, with a fill's landing. */
export function getDrillRange(lesson: DrillLesson, bar: number): BarRange {
  const { phraseBars = 1 } = lesson;
  const endBar = hasFillWithLanding(lesson, bar) ? bar + 1 : bar;
  return {
    firstBar: bar - ((bar - 1) % phraseBars),
    lastBar: Math.min(lesson.bars, Math.ceil(endBar / phraseBars) * phraseBars),
  };
}

export function getDrillTempoPct(playedTempoPct: number): number {
  const reducedPct = Math.min(MAX_DRILL_TEMPO_PCT, playedTempoPct - DRILL_TEMPO_REDUCTION_PCT);
  return Math.max(MIN_TEMPO_PCT, reducedPct);
}

/** Returns the voices of `range` that form a line with `voice`; undefined if that is all of them. */
export function isolateVoice(
  lesson: DrillLesson,
  range: BarRange,
  voice: DrumVoice,
): DrumVoice[] | undefined {
  const family = VOICE_FAMILIES.find((voices) => voices.includes(voice)) ?? [voice];
  const rangeVoices = listVoices(lesson.notes.filter(({ bar }) => isBarInRange(bar, range)));
  const isolatedVoices = rangeVoices.filter((candidate) => family.includes(candidate));
  return isolatedVoices.length < rangeVoices.length ? isolatedVoices : undefined;
}
