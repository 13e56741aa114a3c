import { METERS, TICKS_PER_QUARTER, type TimeSignature } from "../lesson/meter";

export const TICKS_PER_SIXTEENTH = TICKS_PER_QUARTER / 4;
export const TICKS_PER_TRIPLET = TICKS_PER_QUARTER / 3;
export const TICKS_PER_EIGHTH = TICKS_PER_QUARTER / 2;

export type NoteValue = "whole" | "half" | "quarter" | "eighth" | "sixteenth";

/** A written chord or rest of one part. */
export type RhythmEvent = {
  tick: number;
  durationTicks: number;
  value: NoteValue;
  isDotted: boolean;
  isRest: boolean;
};

/** The events of one beat, or the single rest that replaces several empty beats. */
export type RhythmGroup = { events: RhythmEvent[]; isTriplet: boolean };

const SPELLINGS_BY_DURATION = new Map<number, Pick<RhythmEvent, "value" | "isDotted">>([
  [TICKS_PER_SIXTEENTH, { value: "sixteenth", isDotted: false }],
  [TICKS_PER_TRIPLET, { value: "eighth", isDotted: false }],
  [TICKS_PER_EIGHTH, { value: "eighth", isDotted: false }],
  [TICKS_PER_TRIPLET * 2, { value: "quarter", isDotted: false }],
  [TICKS_PER_EIGHTH * 1.5, { value: "eighth", isDotted: true }],
  [TICKS_PER_QUARTER, { value: "quarter", isDotted: false }],
  [TICKS_PER_QUARTER * 1.5, { value: "quarter", isDotted: true }],
  [TICKS_PER_QUARTER * 2, { value: "half", isDotted: false }],
]);

/** Spells one part of a bar as chords and rests. `onsetTicks` is ascending, without duplicates. */
export function spellRhythm(onsetTicks: number[], timeSig: TimeSignature): RhythmGroup[] {
  const { ticksPerBar, ticksPerBeat } = METERS[timeSig];
  if (onsetTicks.length === 0) {
    const rest: RhythmEvent = {
      tick: 0,
      durationTicks: ticksPerBar,
      value: "whole",
      isDotted: false,
      isRest: true,
    };
    return [{ events: [rest], isTriplet: false }];
  }

  const listOnsets = (startTick: number, durationTicks: number) =>
    onsetTicks.filter((tick) => tick >= startTick && tick < startTick + durationTicks);
  const ticksPerHalf = TICKS_PER_QUARTER * 2;
  const groups: RhythmGroup[] = [];
  for (let tick = 0; tick < ticksPerBar;) {
    const canTakeHalfRest = timeSig === "4/4" && tick % ticksPerHalf === 0;
    if (canTakeHalfRest && listOnsets(tick, ticksPerHalf).length === 0) {
      groups.push({ events: [createRest(tick, ticksPerHalf)], isTriplet: false });
      tick += ticksPerHalf;
    } else {
      groups.push(spellBeat(listOnsets(tick, ticksPerBeat), tick, ticksPerBeat));
      tick += ticksPerBeat;
    }
  }
  return groups;
}

function spellBeat(onsetTicks: number[], startTick: number, ticksPerBeat: number): RhythmGroup {
  const [firstOnsetTick] = onsetTicks;
  if (firstOnsetTick === undefined) {
    return { events: [createRest(startTick, ticksPerBeat)], isTriplet: false };
  }

  const isOnGrid = (stepTicks: number) => onsetTicks.every((tick) => tick % stepTicks === 0);
  const isTriplet = !isOnGrid(TICKS_PER_SIXTEENTH);
  if (isTriplet && (ticksPerBeat !== TICKS_PER_QUARTER || !isOnGrid(TICKS_PER_TRIPLET))) {
    throw new Error(`Onset ticks ${onsetTicks.join(", ")} fit neither sixteenths nor triplets`);
  }

  const events = spellLeadingRests(startTick, firstOnsetTick, ticksPerBeat);
  onsetTicks.forEach((tick, index) => {
    const endTick = onsetTicks[index + 1] ?? startTick + ticksPerBeat;
    const chordEndTick = tick + getWrittenDurationTicks(endTick - tick, tick === startTick);
    events.push(createEvent(tick, chordEndTick - tick, false));
    if (chordEndTick < endTick) events.push(createRest(chordEndTick, endTick - chordEndTick));
  });
  return { events, isTriplet };
}

/** A simple beat opens with at most one rest. A 6/8 beat shows each of its eighths. */
function spellLeadingRests(
  startTick: number,
  endTick: number,
  ticksPerBeat: number,
): RhythmEvent[] {
  const maxRestTicks = ticksPerBeat === TICKS_PER_QUARTER ? ticksPerBeat : TICKS_PER_EIGHTH;
  const rests: RhythmEvent[] = [];
  for (let tick = startTick; tick < endTick; tick += maxRestTicks) {
    rests.push(createRest(tick, Math.min(maxRestTicks, endTick - tick)));
  }
  return rests;
}

/** A chord fills `availableTicks`, except in the two cases where a rest follows it. */
function getWrittenDurationTicks(availableTicks: number, isOnBeat: boolean): number {
  // Five sixteenths of a 6/8 beat would need a tie. The chord ends on the beat's last eighth.
  if (availableTicks === TICKS_PER_SIXTEENTH * 5) {
    return isOnBeat ? TICKS_PER_QUARTER : TICKS_PER_EIGHTH * 1.5;
  }
  // A shuffle is written as a beamed triplet with a rest in the middle.
  if (availableTicks === TICKS_PER_TRIPLET * 2 && isOnBeat) return TICKS_PER_TRIPLET;
  return availableTicks;
}

function createRest(tick: number, durationTicks: number): RhythmEvent {
  return createEvent(tick, durationTicks, true);
}

function createEvent(tick: number, durationTicks: number, isRest: boolean): RhythmEvent {
  const spelling = SPELLINGS_BY_DURATION.get(durationTicks);
  if (!spelling) throw new Error(`No note value has durationTicks ${durationTicks}`);
  return { tick, durationTicks, value: spelling.value, isDotted: spelling.isDotted, isRest };
}
