import type { DrumVoice } from "../lesson/voices";
import type { KitIdentity, KitMapping } from "./types";

export function getKitId({ transport, name }: KitIdentity): string {
  return `${transport}:${name}`;
}

/** `pedalValue` is the latest value of controller 4. Returns null for a stray note. */
export function mapNote(
  { noteMap, hiHatPedalRange }: KitMapping,
  note: number,
  pedalValue: number | null,
): DrumVoice | null {
  const voice = noteMap[note] ?? null;
  const isHiHatStroke = voice === "hhClosed" || voice === "hhOpen";
  if (!isHiHatStroke || hiHatPedalRange === null || pedalValue === null) return voice;

  const closedDistance = Math.abs(pedalValue - hiHatPedalRange.closedValue);
  const openDistance = Math.abs(pedalValue - hiHatPedalRange.openValue);
  return closedDistance <= openDistance ? "hhClosed" : "hhOpen";
}

/** Returns the notes of `voice` in ascending order. */
export function listNotes({ noteMap }: KitMapping, voice: DrumVoice): number[] {
  return Object.keys(noteMap)
    .map(Number)
    .filter((note) => noteMap[note] === voice);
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
