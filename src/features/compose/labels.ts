import { type BarFormat, getCount, locateStep } from "@/domain/composition/grid";
import type { CompositionContent, Resolution } from "@/domain/composition/types";
import { formatCount } from "@/domain/text/formatCount";

export const RESOLUTION_LABELS: Record<Resolution, string> = {
  eighth: "8ths",
  sixteenth: "16ths",
  triplet: "Triplets",
};

export const WRITE_FAILURE_MESSAGE =
  "This device couldn’t store the change. Free up some space and try again.";

/** Returns, for example, "92 BPM · 4/4 · 2 bars". */
export function describeGroove({ bpm, timeSig, bars }: CompositionContent): string {
  return `${bpm} BPM · ${timeSig} · ${formatCount(bars, "bar")}`;
}

/** Returns, for example, "bar 1, count 2 &". */
export function describeStep(format: BarFormat, step: number): string {
  const { number, syllable } = getCount(format, step);
  const count = syllable ? `${number} ${syllable}` : number;
  return `bar ${locateStep(format, step).bar}, count ${count}`;
}
