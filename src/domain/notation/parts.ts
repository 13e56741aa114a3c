import type { Note } from "../lesson/types";
import { isFootVoice } from "../lesson/voices";
import { type Bar, groupByTick, isHiHatOpenAfter } from "./bars";
import { engraveBeams, listBeamedEvents } from "./beams";
import { type Chord, engraveChord } from "./chords";
import { engraveRest, type RestLevel } from "./rests";
import { type RhythmGroup, spellRhythm } from "./rhythm";
import type { Part, Shape } from "./shapes";
import { getStem, type Stem } from "./stems";
import { engraveTriplet } from "./tuplets";

type SpelledPart = {
  part: Part;
  chordsByTick: Map<number, Chord>;
  groups: RhythmGroup[];
  stem: Stem;
};

/**
 * Engraves the hands and the feet. An empty part is omitted, unless both are empty. A beat in which
 * both parts have the same rest shows it once, in the middle of the staff.
 */
export function engraveParts(bar: Bar): Shape[] {
  const hands = spellPart(bar, "hands");
  const feet = spellPart(bar, "feet");
  const shapes: Shape[] = [];
  if (hands.chordsByTick.size === 0 || feet.chordsByTick.size === 0) {
    const onlyPart = feet.chordsByTick.size === 0 ? hands : feet;
    for (const group of onlyPart.groups) shapes.push(...engraveGroup(group, onlyPart, "center"));
    return shapes;
  }

  for (const group of hands.groups) {
    shapes.push(...engraveGroup(group, hands, isRestSharedWith(feet, group) ? "center" : "hands"));
  }
  for (const group of feet.groups) {
    if (!isRestSharedWith(hands, group)) shapes.push(...engraveGroup(group, feet, "feet"));
  }
  return shapes;
}

function spellPart(bar: Bar, part: Part): SpelledPart {
  const notes = bar.notes.filter((note) => isFootVoice(note.voice) === (part === "feet"));
  const chordsByTick = groupIntoChords(notes, bar.isHiHatOpen);
  const groups = spellRhythm([...chordsByTick.keys()], bar.timeSig);
  return { part, chordsByTick, groups, stem: getStem(part, notes) };
}

function groupIntoChords(notes: Note[], isHiHatInitiallyOpen: boolean): Map<number, Chord> {
  const chordsByTick = new Map<number, Chord>();
  let isHiHatOpen = isHiHatInitiallyOpen;
  for (const [tick, chordNotes] of groupByTick(notes)) {
    const wasHiHatOpen = isHiHatOpen;
    isHiHatOpen = isHiHatOpenAfter(chordNotes, wasHiHatOpen);
    chordsByTick.set(tick, { notes: chordNotes, isHiHatClosing: wasHiHatOpen && !isHiHatOpen });
  }
  return chordsByTick;
}

function isRestSharedWith(otherPart: SpelledPart, { events }: RhythmGroup): boolean {
  const rest = events[0];
  if (events.length > 1 || !rest?.isRest) return false;
  return otherPart.groups.some(
    ({ events: [other] }) =>
      other?.isRest && other.tick === rest.tick && other.durationTicks === rest.durationTicks,
  );
}

function engraveGroup(
  { events, isTriplet }: RhythmGroup,
  { part, chordsByTick, stem }: SpelledPart,
  restLevel: RestLevel,
): Shape[] {
  const beamedEvents = listBeamedEvents(events);
  const shapes = engraveBeams(beamedEvents, stem);
  for (const event of events) {
    const chord = chordsByTick.get(event.tick);
    if (chord) shapes.push(...engraveChord(chord, event, stem, beamedEvents.includes(event)));
    else shapes.push(...engraveRest(event, restLevel));
  }

  const [firstEvent] = events;
  if (isTriplet && firstEvent) {
    const isFullyBeamed = beamedEvents[0] === firstEvent && beamedEvents.at(-1) === events.at(-1);
    shapes.push(...engraveTriplet(firstEvent.tick, stem, shapes, !isFullyBeamed));
  }
  for (const shape of shapes) shape.part = part;
  return shapes;
}
