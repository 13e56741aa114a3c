import { TICKS_PER_QUARTER, type TimeSignature } from "../lesson/meter";
import { parseSteps } from "../lesson/stepNotation";
import type { DrumVoice } from "../lesson/voices";
import { getBar, splitIntoBars } from "./bars";
import { engraveOpening, engraveStaffLines } from "./barSigns";
import { STAFF_HEIGHT } from "./dimensions";
import { engraveBar } from "./engraveBar";
import { type Box, getBounds, moveShape, type Shape } from "./shapes";

const MIN_SIDE = 9;
const MARGIN = 0.5;
const STICKING_BASELINE_Y = STAFF_HEIGHT + 1.6;

type ExcerptOptions = {
  timeSig?: TimeSignature;
  /** Keeps only the shapes of this tick, in place of the whole first beat. */
  tick?: number;
};

/** Engraves one bar of step notation and returns the shapes of its first beat. */
function engraveExcerpt(steps: string, { timeSig = "4/4", tick }: ExcerptOptions = {}): Shape[] {
  const bar = getBar(splitIntoBars({ timeSig, ...parseSteps("symbol", timeSig, steps) }), 1);
  const { music, sticking, minTickWidth } = engraveBar(bar, { hasSticking: true });
  return [...music, ...sticking.map((shape) => moveShape(shape, 0, 0, STICKING_BASELINE_Y))]
    .filter((shape) => (tick === undefined ? shape.tick < TICKS_PER_QUARTER : shape.tick === tick))
    .map((shape) => moveShape(shape, shape.tick * minTickWidth, shape.endTick * minTickWidth));
}

function engraveVoice(voice: DrumVoice): Shape[] {
  return engraveExcerpt(`${voice} | x . . . |`);
}

function engraveMeter(timeSig: TimeSignature): Shape[] {
  return engraveOpening({ number: 1, timeSig }, { hasClef: true, hasTimeSignature: true }).shapes;
}

const EXAMPLES = {
  kick: () => engraveVoice("kick"),
  snare: () => engraveVoice("snare"),
  rimshot: () => engraveVoice("rimshot"),
  crossStick: () => engraveVoice("crossStick"),
  hhClosed: () => engraveVoice("hhClosed"),
  hhOpen: () => engraveVoice("hhOpen"),
  hhPedal: () => engraveVoice("hhPedal"),
  tom1: () => engraveVoice("tom1"),
  tom2: () => engraveVoice("tom2"),
  floorTom: () => engraveVoice("floorTom"),
  crash: () => engraveVoice("crash"),
  ride: () => engraveVoice("ride"),
  rideBell: () => engraveVoice("rideBell"),
  "4/4": () => engraveMeter("4/4"),
  "3/4": () => engraveMeter("3/4"),
  "6/8": () => engraveMeter("6/8"),
  percussionClef: () => engraveOpening({ number: 1, timeSig: "4/4" }, { hasClef: true }).shapes,
  quarterNote: () => engraveExcerpt("snare | x . . . |"),
  eighthNote: () => engraveExcerpt("snare | .x . . . |", { tick: 240 }),
  eighthNotes: () => engraveExcerpt("snare | xx . . . |"),
  sixteenthNote: () => engraveExcerpt("snare | ...x . . . |", { tick: 360 }),
  sixteenthNotes: () => engraveExcerpt("snare | xxxx . . . |"),
  eighthAndSixteenths: () => engraveExcerpt("snare | x.xx . . . |"),
  sixteenthsAndEighth: () => engraveExcerpt("snare | xxx. . . . |"),
  sixteenthEighthSixteenth: () => engraveExcerpt("snare | xx.x . . . |"),
  dottedEighth: () => engraveExcerpt("snare | x..x . . . |"),
  dottedQuarter: () => engraveExcerpt("snare | x . |", { timeSig: "6/8" }),
  triplet: () => engraveExcerpt("snare | xxx . . . |"),
  tripletBracket: () => engraveExcerpt("snare | ..x . . . |"),
  shuffle: () => engraveExcerpt("snare | x.x . . . |"),
  wholeRest: () => engraveExcerpt("snare | . . . . |", { tick: 960 }),
  halfRest: () => engraveExcerpt("snare | . . x . |"),
  quarterRest: () => engraveExcerpt("snare | . x . . |"),
  eighthRest: () => engraveExcerpt("snare | .x . . . |", { tick: 0 }),
  sixteenthRest: () => engraveExcerpt("snare | .xxx . . . |", { tick: 0 }),
  dottedEighthRest: () => engraveExcerpt("snare | ...x . . . |", { tick: 0 }),
  dottedQuarterRest: () => engraveExcerpt("snare | . x |", { timeSig: "6/8" }),
  sharedStem: () => engraveExcerpt("hhClosed | x . . . |\nsnare | x . . . |"),
  accent: () => engraveExcerpt("snare | X . . . |"),
  ghostNote: () => engraveExcerpt("snare | g . . . |"),
  sticking: () => engraveExcerpt("snare | rl . . . |"),
  hiHatClosing: () => engraveExcerpt("hhOpen | x. . . . |\nhhClosed | .x . . . |"),
};

/** Anything on the staff that can be shown on its own. Every voice and time signature is one. */
export type NotationSymbol = keyof typeof EXAMPLES;

/** Returns `symbol` on a short staff, centered in the square `bounds`. */
export function layoutSymbol(symbol: NotationSymbol): { shapes: Shape[]; bounds: Box } {
  const example = EXAMPLES[symbol]();
  const { left, right } = getBounds(example);
  const { top, bottom } = getBounds([...example, ...engraveStaffLines(0)]);
  const side = Math.max(MIN_SIDE, right - left + 2 * MARGIN, bottom - top + MARGIN);
  const shift = (side - left - right) / 2;
  const boundsTop = (top + bottom - side) / 2;
  return {
    shapes: [...engraveStaffLines(side), ...example.map((shape) => moveShape(shape, shift, shift))],
    bounds: { left: 0, top: boundsTop, right: side, bottom: boundsTop + side },
  };
}
