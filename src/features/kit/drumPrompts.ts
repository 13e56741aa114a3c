import type { DrumVoice } from "@/domain/lesson/voices";

type DrumPrompt = {
  title: string;
  hint: string;
  /** The substitutes that a drummer would choose first. */
  usualSubstitutes: DrumVoice[];
};

const TOM_HINT = "Hit the head, then the rim if it has one";

export const DRUM_PROMPTS: Record<DrumVoice, DrumPrompt> = {
  kick: {
    title: "Play your kick",
    hint: "Use both pedals if you have two",
    usualSubstitutes: ["floorTom"],
  },
  snare: {
    title: "Hit your snare",
    hint: "Hit the middle of the head",
    usualSubstitutes: ["tom1"],
  },
  rimshot: {
    title: "Play a rimshot",
    hint: "Hit the snare’s head and rim together",
    usualSubstitutes: ["snare"],
  },
  crossStick: {
    title: "Play a cross-stick",
    hint: "Rest the stick on the snare and tap the rim",
    usualSubstitutes: ["rimshot", "snare"],
  },
  hhClosed: {
    title: "Hit your hi-hat",
    hint: "Pedal down: hit the top, then the edge",
    usualSubstitutes: ["hhOpen", "ride"],
  },
  hhOpen: {
    title: "Hit the open hi-hat",
    hint: "Foot off: hit the top, then the edge",
    usualSubstitutes: ["hhClosed", "ride"],
  },
  hhPedal: {
    title: "Press the hi-hat pedal",
    hint: "Close it firmly, with your foot only",
    usualSubstitutes: ["hhClosed"],
  },
  tom1: { title: "Hit your first tom", hint: TOM_HINT, usualSubstitutes: ["tom2", "floorTom"] },
  tom2: { title: "Hit your second tom", hint: TOM_HINT, usualSubstitutes: ["tom1", "floorTom"] },
  floorTom: { title: "Hit your floor tom", hint: TOM_HINT, usualSubstitutes: ["tom2", "tom1"] },
  crash: {
    title: "Hit your crash",
    hint: "Hit the top and the edge of every crash",
    usualSubstitutes: ["ride", "hhOpen"],
  },
  ride: {
    title: "Hit your ride",
    hint: "Hit the top, then the edge",
    usualSubstitutes: ["crash", "hhClosed"],
  },
  rideBell: {
    title: "Hit the ride bell",
    hint: "Hit the dome in the middle of the ride",
    usualSubstitutes: ["ride"],
  },
};
