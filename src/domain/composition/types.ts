import type { TimeSignature } from "../lesson/meter";
import type { DrumVoice } from "../lesson/voices";

export const RESOLUTIONS = ["eighth", "sixteenth", "triplet"] as const;

export type Resolution = (typeof RESOLUTIONS)[number];

export type Cell = {
  /** Index from 0, across all bars. */
  step: number;
  voice: DrumVoice;
  accent: boolean;
};

/** The part of a composition that the user edits. */
export type CompositionContent = {
  name: string;
  bpm: number;
  timeSig: TimeSignature;
  bars: number;
  resolution: Resolution;
  cells: Cell[];
};

/** Instants are ISO 8601 in UTC. */
export type Composition = CompositionContent & {
  id: string;
  createdAt: string;
  updatedAt: string;
  deletedAt?: string;
};
