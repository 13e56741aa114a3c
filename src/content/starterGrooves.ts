import { convertToCells } from "@/domain/composition/conversion";
import type { CompositionContent } from "@/domain/composition/types";
import { parseSteps } from "@/domain/lesson/stepNotation";

type StarterDefinition = Omit<CompositionContent, "bars" | "cells"> & {
  /** In the step notation of docs/lessons.md. */
  steps: string;
};

function defineStarter({ steps, ...settings }: StarterDefinition): CompositionContent {
  const { bars, notes } = parseSteps(settings.name, settings.timeSig, steps);
  const cells = convertToCells(notes, { ...settings, bars });
  if (cells.length !== notes.length) {
    throw new Error(`Starter ${settings.name} has notes outside resolution ${settings.resolution}`);
  }
  return { ...settings, bars, cells };
}

export const STARTER_GROOVES: CompositionContent[] = [
  defineStarter({
    name: "Straight rock",
    bpm: 92,
    timeSig: "4/4",
    resolution: "sixteenth",
    steps: `
      hhOpen   | .. .. .. .. | .. .. .. .x |
      hhClosed | Xx xx xx xx | Xx xx xx x. |
      snare    | .. x. .. x. | .. x. .. x. |
      kick     | x. .x x. .. | x. .x .x .. |`,
  }),
  defineStarter({
    name: "Disco",
    bpm: 116,
    timeSig: "4/4",
    resolution: "eighth",
    steps: `
      hhOpen   | .x .x .x .x |
      hhClosed | x. x. x. x. |
      snare    | .. x. .. x. |
      kick     | x. x. x. x. |`,
  }),
  defineStarter({
    name: "Funk",
    bpm: 96,
    timeSig: "4/4",
    resolution: "sixteenth",
    steps: `
      hhClosed | x.x. x.x. x.x. x.x. |
      snare    | .... X..x .x.. X... |
      kick     | x..x .... ..x. .x.. |`,
  }),
  defineStarter({
    name: "Blues shuffle",
    bpm: 100,
    timeSig: "4/4",
    resolution: "triplet",
    steps: `
      ride    | x.x x.x x.x x.x |
      snare   | ... x.. ... x.. |
      kick    | x.. ... x.. ... |
      hhPedal | ... x.. ... x.. |`,
  }),
  defineStarter({
    name: "Bossa nova",
    bpm: 120,
    timeSig: "4/4",
    resolution: "eighth",
    steps: `
      hhClosed   | xx xx xx xx | xx xx xx xx |
      crossStick | x. .x .. x. | .. x. .x .. |
      kick       | x. .x x. .x | x. .x x. .x |`,
  }),
  defineStarter({
    name: "Slow ballad",
    bpm: 54,
    timeSig: "6/8",
    resolution: "eighth",
    steps: `
      hhClosed | xxx xxx |
      snare    | ... x.. |
      kick     | x.. ..x |`,
  }),
];
