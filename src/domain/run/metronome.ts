import { METERS, type TimeSignature } from "../lesson/meter";
import type { DeviceSettings, MetronomeSound, MetronomeSubdivision } from "../settings/settings";
import type { ClickSample } from "./ports";
import type { BarSound } from "./scheduler";

export type ClickOptions = Pick<
  DeviceSettings,
  "metronomeSound" | "metronomeSubdivision" | "clickVolume"
>;

const CLICK_SAMPLES: Record<MetronomeSound, { downbeat: ClickSample; other: ClickSample }> = {
  woodblock: { downbeat: "woodblockHigh", other: "woodblockLow" },
  stickClick: { downbeat: "stickClick", other: "stickClick" },
  cowbell: { downbeat: "cowbell", other: "cowbell" },
};

const BEAT_GAIN = 0.6;
const SUBDIVISION_GAIN = 0.3;

const SIMPLE_CLICKS_PER_BEAT: Record<MetronomeSubdivision, number> = {
  beat: 1,
  eighth: 2,
  triplet: 3,
  sixteenth: 4,
};

/** The dotted-quarter beat of 6/8 always has its three eighth notes. */
const COMPOUND_CLICKS_PER_BEAT: Record<MetronomeSubdivision, number> = {
  beat: 3,
  eighth: 3,
  triplet: 3,
  sixteenth: 6,
};

/** Returns the clicks of one bar. */
export function listClicks(timeSig: TimeSignature, options: ClickOptions): BarSound[] {
  const { beatsPerBar, ticksPerBeat } = METERS[timeSig];
  const { metronomeSound, metronomeSubdivision, clickVolume } = options;
  const samples = CLICK_SAMPLES[metronomeSound];
  const subdivisions = timeSig === "6/8" ? COMPOUND_CLICKS_PER_BEAT : SIMPLE_CLICKS_PER_BEAT;
  const clicksPerBeat = subdivisions[metronomeSubdivision];

  return Array.from({ length: beatsPerBar * clicksPerBeat }, (_, index) => {
    const tick = (index * ticksPerBeat) / clicksPerBeat;
    if (index === 0) return { tick, sample: samples.downbeat, gain: clickVolume };
    const gain = index % clicksPerBeat === 0 ? BEAT_GAIN : SUBDIVISION_GAIN;
    return { tick, sample: samples.other, gain: gain * clickVolume };
  });
}
