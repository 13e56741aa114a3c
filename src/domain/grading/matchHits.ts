import { DRUM_VOICES, type DrumVoice, type VoiceSubstitutes } from "../lesson/voices";
import { getOffsetMs, type PreparedHit } from "./kitInput";
import { GRADING_WINDOWS } from "./profiles";
import type { Profile } from "./types";

export type TimedNote = { voice: DrumVoice; timeMs: number };

export type MatchRules = { profile: Profile; substitutes: VoiceSubstitutes };

type Match<Note> = { note: Note; hit: PreparedHit; offsetMs: number };

const EASY_VOICE_GROUPS: Partial<Record<DrumVoice, "hiHat" | "tom">> = {
  hhClosed: "hiHat",
  hhOpen: "hiHat",
  tom1: "tom",
  tom2: "tom",
  floorTom: "tom",
};

/** Widens the search for pairs beyond the rounding of offsets. */
const SEARCH_MARGIN_MS = 1;

function isVoiceAccepted(noteVoice: DrumVoice, hit: PreparedHit, rules: MatchRules): boolean {
  if (noteVoice === hit.voice) return true;
  const group = rules.profile === "easy" ? EASY_VOICE_GROUPS[noteVoice] : undefined;
  if (group !== undefined && group === EASY_VOICE_GROUPS[hit.voice]) return true;
  return hit.source === "midi" && (rules.substitutes[noteVoice]?.includes(hit.voice) ?? false);
}

function listPairs<Note extends TimedNote>(
  notes: readonly Note[],
  hits: readonly PreparedHit[],
  rules: MatchRules,
): Match<Note>[] {
  const windowMs = GRADING_WINDOWS[rules.profile].earlyLateMs;
  const searchMs = windowMs + SEARCH_MARGIN_MS;
  const pairs: Match<Note>[] = [];
  let firstHitIndex = 0;
  for (const note of notes) {
    for (let hitIndex = firstHitIndex; hitIndex < hits.length; hitIndex += 1) {
      const hit = hits[hitIndex];
      if (!hit || hit.timeMs > note.timeMs + searchMs) break;
      if (hit.timeMs < note.timeMs - searchMs) {
        firstHitIndex = hitIndex + 1;
      } else if (isVoiceAccepted(note.voice, hit, rules)) {
        const offsetMs = getOffsetMs(hit.timeMs, note.timeMs);
        if (Math.abs(offsetMs) <= windowMs) pairs.push({ note, hit, offsetMs });
      }
    }
  }
  return pairs;
}

function comparePairs(first: Match<TimedNote>, second: Match<TimedNote>): number {
  return (
    Number(first.hit.isFalseTriggerCandidate) - Number(second.hit.isFalseTriggerCandidate) ||
    Math.abs(first.offsetMs) - Math.abs(second.offsetMs) ||
    first.note.timeMs - second.note.timeMs ||
    first.hit.timeMs - second.hit.timeMs ||
    Number(first.note.voice !== first.hit.voice) - Number(second.note.voice !== second.hit.voice) ||
    DRUM_VOICES.indexOf(first.note.voice) - DRUM_VOICES.indexOf(second.note.voice) ||
    DRUM_VOICES.indexOf(first.hit.voice) - DRUM_VOICES.indexOf(second.hit.voice) ||
    first.hit.arrivalIndex - second.hit.arrivalIndex
  );
}

/**
 * Pairs each note with at most one hit, closest pair first. Windows overlap on fast notes, where
 * matching in note order would let an omitted note take the hit of its neighbour, and so on
 * through the bar. `notes` and `hits` must be in order of `timeMs`.
 */
export function matchHits<Note extends TimedNote>(
  notes: readonly Note[],
  hits: readonly PreparedHit[],
  rules: MatchRules,
): { matchesByNote: Map<Note, Match<Note>>; unmatchedHits: PreparedHit[] } {
  const matchesByNote = new Map<Note, Match<Note>>();
  const matchedHits = new Set<PreparedHit>();
  for (const pair of listPairs(notes, hits, rules).sort(comparePairs)) {
    if (matchesByNote.has(pair.note) || matchedHits.has(pair.hit)) continue;
    matchesByNote.set(pair.note, pair);
    matchedHits.add(pair.hit);
  }
  return { matchesByNote, unmatchedHits: hits.filter((hit) => !matchedHits.has(hit)) };
}
