export const TICKS_PER_QUARTER = 480;

export const TIME_SIGNATURES = ["4/4", "3/4", "6/8"] as const;

export type TimeSignature = (typeof TIME_SIGNATURES)[number];

type Meter = { beatsPerBar: number; ticksPerBeat: number; ticksPerBar: number };

/** The beat of 6/8 is the dotted quarter. */
export const METERS: Record<TimeSignature, Meter> = {
  "4/4": { beatsPerBar: 4, ticksPerBeat: 480, ticksPerBar: 1920 },
  "3/4": { beatsPerBar: 3, ticksPerBeat: 480, ticksPerBar: 1440 },
  "6/8": { beatsPerBar: 2, ticksPerBeat: 720, ticksPerBar: 1440 },
};

export function getTickDurationMs(timeSig: TimeSignature, bpm: number): number {
  return 60_000 / bpm / METERS[timeSig].ticksPerBeat;
}
