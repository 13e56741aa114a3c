import { BEAM_GAP, BEAM_THICKNESS, PARTIAL_BEAM_LENGTH } from "./dimensions";
import { type RhythmEvent, TICKS_PER_EIGHTH } from "./rhythm";
import { createRectangle, type Shape } from "./shapes";
import type { Stem } from "./stems";

/** Returns the chords of a beat that share a beam: two or more, with no quarter between them. */
export function listBeamedEvents(events: RhythmEvent[]): RhythmEvent[] {
  let beamedEvents: RhythmEvent[] = [];
  for (const event of events) {
    if (event.isRest) continue;
    if (event.value !== "quarter") beamedEvents.push(event);
    else if (beamedEvents.length < 2) beamedEvents = [];
  }
  return beamedEvents.length < 2 ? [] : beamedEvents;
}

export function engraveBeams(events: RhythmEvent[], stem: Stem): Shape[] {
  const first = events[0];
  const last = events[events.length - 1];
  if (!first || !last) return [];

  const beams = [createBeam(0, first.tick, last.tick, stem)];
  let runStartTick: number | null = null;
  events.forEach((event, index) => {
    if (event.value !== "sixteenth") return;
    runStartTick ??= event.tick;
    if (events[index + 1]?.value === "sixteenth") return;

    const beam = createBeam(1, runStartTick, event.tick, stem);
    if (runStartTick === event.tick) {
      // A partial beam points into the group, or toward the eighth that its note belongs to.
      const isPointingRight =
        event === first || (event !== last && event.tick % TICKS_PER_EIGHTH === 0);
      if (isPointingRight) beam.right = stem.left + PARTIAL_BEAM_LENGTH;
      else beam.left = stem.right - PARTIAL_BEAM_LENGTH;
    }
    beams.push(beam);
    runStartTick = null;
  });
  return beams;
}

function createBeam(level: 0 | 1, startTick: number, endTick: number, stem: Stem): Shape {
  const inset = level * (BEAM_THICKNESS + BEAM_GAP);
  const top = stem.isUp ? stem.tipY + inset : stem.tipY - inset - BEAM_THICKNESS;
  const box = { left: stem.left, top, right: stem.right, bottom: top + BEAM_THICKNESS };
  return createRectangle("beam", startTick, box, endTick);
}
