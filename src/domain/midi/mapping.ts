import type { DrumVoice } from "../lesson/voices";
import type { KitIdentity, KitMapping } from "./types";

export const MAX_NOTE = 127;

/** Returns null unless `text` is a whole number from 0 to `MAX_NOTE`. */
export function parseNoteNumber(text: string): number | null {
  const note = Number(text);
  return /^\d+$/.test(text.trim()) && note <= MAX_NOTE ? note : null;
}

export function getKitId({ transport, name }: KitIdentity): string {
  return `${transport}:${name}`;
}

export type HiHatStroke = "hhClosed" | "hhOpen";

export function isHiHatStroke(voice: DrumVoice | null | undefined): voice is HiHatStroke {
  return voice === "hhClosed" || voice === "hhOpen";
}

/** `pedalValue` is the latest value of controller 4. Returns null for a stray note. */
export function mapNote(
  { noteMap, hiHatPedalRange }: KitMapping,
  note: number,
  pedalValue: number | null,
): DrumVoice | null {
  const voice = noteMap[note] ?? null;
  if (!isHiHatStroke(voice) || hiHatPedalRange === null || pedalValue === null) return voice;

  const closedDistance = Math.abs(pedalValue - hiHatPedalRange.closedValue);
  const openDistance = Math.abs(pedalValue - hiHatPedalRange.openValue);
  return closedDistance <= openDistance ? "hhClosed" : "hhOpen";
}

/** Returns the notes that can play `voice`, in ascending order. */
export function listNotes({ noteMap, hiHatPedalRange }: KitMapping, voice: DrumVoice): number[] {
  const isSetByPedal = hiHatPedalRange !== null && isHiHatStroke(voice);
  return Object.keys(noteMap)
    .map(Number)
    .filter((note) => (isSetByPedal ? isHiHatStroke(noteMap[note]) : noteMap[note] === voice));
}

/** Maps `note` to `voice`. The kit then has that voice, so its substitutes are removed. */
export function assignNote(mapping: KitMapping, note: number, voice: DrumVoice): KitMapping {
  return { ...removeSubstitutes(mapping, voice), noteMap: { ...mapping.noteMap, [note]: voice } };
}

export function unassignNote(mapping: KitMapping, note: number): KitMapping {
  const noteMap = { ...mapping.noteMap };
  delete noteMap[note];
  return { ...mapping, noteMap };
}

export function addSubstitute(
  mapping: KitMapping,
  voice: DrumVoice,
  substitute: DrumVoice,
): KitMapping {
  const others = mapping.substitutes[voice]?.filter((other) => other !== substitute) ?? [];
  return { ...mapping, substitutes: { ...mapping.substitutes, [voice]: [substitute, ...others] } };
}

export function removeSubstitutes(mapping: KitMapping, voice: DrumVoice): KitMapping {
  const substitutes = { ...mapping.substitutes };
  delete substitutes[voice];
  return { ...mapping, substitutes };
}

/** True when some pad plays `voice`, itself or as a substitute. */
export function isVoicePlayable(mapping: KitMapping, voice: DrumVoice): boolean {
  const acceptedVoices = [voice, ...(mapping.substitutes[voice] ?? [])];
  return acceptedVoices.some((accepted) => listNotes(mapping, accepted).length > 0);
}
