import { DRUM_VOICES, type DrumVoice, type VoiceSubstitutes } from "../lesson/voices";
import type { KitMapping, NoteMap, PresetId } from "./types";

/** The General MIDI notes, which every preset includes. */
export const DEFAULT_NOTES: Record<DrumVoice, number> = {
  kick: 36,
  snare: 38,
  rimshot: 40,
  crossStick: 37,
  hhClosed: 42,
  hhOpen: 46,
  hhPedal: 44,
  tom1: 48,
  tom2: 45,
  floorTom: 43,
  crash: 49,
  ride: 51,
  rideBell: 53,
};

type Preset = {
  label: string;
  /** Lower-case parts of a source name that select the preset. */
  keywords: string[];
  addedNotes: Partial<Record<DrumVoice, number[]>>;
};

export const PRESET_IDS: PresetId[] = ["roland", "alesis", "yamaha", "generalMidi"];

export const PRESETS: Record<PresetId, Preset> = {
  roland: {
    label: "Roland",
    keywords: ["roland", "td-", "efnote"],
    addedNotes: {
      hhClosed: [22],
      hhOpen: [26],
      tom1: [50],
      tom2: [47],
      floorTom: [58, 41, 39],
      crash: [55, 57, 52],
      ride: [59],
    },
  },
  alesis: {
    label: "Alesis",
    keywords: ["alesis", "nitro", "surge"],
    addedNotes: {
      hhOpen: [23],
      hhPedal: [21],
      tom1: [50],
      tom2: [47],
      floorTom: [58, 41, 39],
      crash: [55, 57],
      ride: [59],
    },
  },
  yamaha: {
    label: "Yamaha",
    keywords: ["yamaha", "dtx"],
    addedNotes: {
      kick: [33, 35],
      snare: [31],
      rimshot: [34],
      crossStick: [27],
      hhClosed: [79],
      hhOpen: [78],
      hhPedal: [83],
      tom2: [47],
      crash: [55, 57, 59],
      ride: [52],
    },
  },
  generalMidi: { label: "General MIDI", keywords: [], addedNotes: {} },
};

/** The Alesis Nitro and Surge have no cross-stick zone and no ride bell. */
const NITRO_KEYWORDS = ["nitro", "surge"];
const NITRO_SUBSTITUTES: VoiceSubstitutes = {
  crossStick: ["snare", "rimshot"],
  rideBell: ["ride"],
};

function hasKeyword(sourceName: string, keywords: string[]): boolean {
  return keywords.some((keyword) => sourceName.toLowerCase().includes(keyword));
}

/** Returns null when `sourceName` names no known brand. */
export function detectPreset(sourceName: string): PresetId | null {
  return PRESET_IDS.find((id) => hasKeyword(sourceName, PRESETS[id].keywords)) ?? null;
}

/** Returns the factory mapping of a kit. `presetId` overrides the brand in `sourceName`. */
export function createPresetMapping(
  sourceName: string,
  presetId: PresetId = detectPreset(sourceName) ?? "generalMidi",
): KitMapping {
  const noteMap: NoteMap = {};
  for (const voice of DRUM_VOICES) {
    noteMap[DEFAULT_NOTES[voice]] = voice;
    for (const note of PRESETS[presetId].addedNotes[voice] ?? []) noteMap[note] = voice;
  }
  const substitutes = hasKeyword(sourceName, NITRO_KEYWORDS) ? NITRO_SUBSTITUTES : {};
  return { presetId, noteMap, substitutes, hiHatPedalRange: null };
}
