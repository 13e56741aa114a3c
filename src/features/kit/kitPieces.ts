import type { DrumVoice } from "@/domain/lesson/voices";

/** The coordinate space of the kit drawing, which shows the kit from above. */
export const DRAWING_SIZE = { width: 336, height: 212 };

export type KitPiece = {
  label: string;
  kind: "drum" | "cymbal";
  /** The first is the piece's main voice. */
  voices: [DrumVoice, ...DrumVoice[]];
  x: number;
  y: number;
  radius: number;
};

export const KIT_PIECES: KitPiece[] = [
  { label: "Crash", kind: "cymbal", voices: ["crash"], x: 62, y: 46, radius: 37 },
  { label: "Tom 1", kind: "drum", voices: ["tom1"], x: 132, y: 78, radius: 30 },
  { label: "Tom 2", kind: "drum", voices: ["tom2"], x: 201, y: 78, radius: 31 },
  { label: "Ride", kind: "cymbal", voices: ["ride", "rideBell"], x: 283, y: 64, radius: 44 },
  {
    label: "Hi-hat",
    kind: "cymbal",
    voices: ["hhClosed", "hhOpen", "hhPedal"],
    x: 37,
    y: 116,
    radius: 30,
  },
  {
    label: "Snare",
    kind: "drum",
    voices: ["snare", "rimshot", "crossStick"],
    x: 96,
    y: 158,
    radius: 35,
  },
  { label: "Kick", kind: "drum", voices: ["kick"], x: 171, y: 170, radius: 32 },
  { label: "Floor", kind: "drum", voices: ["floorTom"], x: 251, y: 161, radius: 38 },
];
