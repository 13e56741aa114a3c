import { listDrumSounds } from "./drumSounds";
import { listClicks } from "./metronome";
import type { RunPlan } from "./plan";
import type { BarSound } from "./scheduler";
import { getBarNumber, type Timeline } from "./timeline";
import type { SoundOptions } from "./types";

/**
 * Returns the click and guide drums of one bar. The count-in sounds even with the metronome off,
 * and the voices that are not practised sound even with the guide off.
 */
export function listRunSounds(
  plan: RunPlan,
  timeline: Timeline,
  sound: SoundOptions,
  barIndex: number,
): BarSound[] {
  const clicks = listClicks(plan.pattern.timeSig, sound);
  if (barIndex < timeline.startBarIndex) return clicks;

  const guideNotes = sound.isGuideOn
    ? plan.pattern.notes
    : plan.pattern.notes.filter((note) => plan.accompanimentVoices.includes(note.voice));
  const drums = listDrumSounds(guideNotes, getBarNumber(plan.range, barIndex), sound.guideVolume);
  const isGapBar = sound.isGapClickOn && barIndex % 2 === 1;
  return sound.isMetronomeOn && !isGapBar ? clicks.concat(drums) : drums;
}
