import type { TimeSignature } from "../lesson/meter";
import type { Note, Pattern } from "../lesson/types";

/** Everything that determines how the notes of one bar are engraved. */
export type Bar = {
  number: number;
  timeSig: TimeSignature;
  /** In ascending order of tick. */
  notes: Note[];
  /** True when the last stick hi-hat note before this bar was open. */
  isHiHatOpen: boolean;
};

export function splitIntoBars({ timeSig, bars: barCount, notes }: Omit<Pattern, "bpm">): Bar[] {
  const notesByBar = Array.from({ length: barCount }, (): Note[] => []);
  for (const note of notes) notesByBar[note.bar - 1]?.push(note);

  let isHiHatOpen = false;
  return notesByBar.map((barNotes, index) => {
    barNotes.sort((first, second) => first.tick - second.tick);
    const bar = { number: index + 1, timeSig, notes: barNotes, isHiHatOpen };
    isHiHatOpen = isHiHatOpenAfter(barNotes, isHiHatOpen);
    return bar;
  });
}

/** Returns the item for bar `number` (from 1) of a list that has one item a bar. */
export function getBar<Item>(bars: Item[], number: number): Item {
  const bar = bars[number - 1];
  if (!bar) throw new RangeError(`Bar number ${number} is outside 1 to ${bars.length}`);
  return bar;
}

/** `notes` is in ascending order of tick. An open and a closed note on one tick count as open. */
export function isHiHatOpenAfter(notes: Note[], wasOpen: boolean): boolean {
  let lastOpenTick = wasOpen ? -1 : -Infinity;
  let lastClosedTick = -1;
  for (const { voice, tick } of notes) {
    if (voice === "hhOpen") lastOpenTick = tick;
    if (voice === "hhClosed") lastClosedTick = tick;
  }
  return lastOpenTick >= lastClosedTick;
}

/** The map iterates in order of each tick's first occurrence in `items`. */
export function groupByTick<Item extends { tick: number }>(items: Item[]): Map<number, Item[]> {
  const groups = new Map<number, Item[]>();
  for (const item of items) {
    const group = groups.get(item.tick);
    if (group) group.push(item);
    else groups.set(item.tick, [item]);
  }
  return groups;
}
