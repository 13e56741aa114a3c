import type { DrumVoice } from "../lesson/voices";
import {
  assignNote,
  type HiHatStroke,
  isHiHatStroke,
  isVoicePlayable,
  mapNote,
  removeSubstitutes,
} from "./mapping";
import type { KitMapping } from "./types";

/** The drums that every kit has come first. */
export const CHECK_ORDER: DrumVoice[] = [
  "kick",
  "snare",
  "hhClosed",
  "tom1",
  "tom2",
  "floorTom",
  "crash",
  "ride",
  "hhOpen",
  "hhPedal",
  "rimshot",
  "crossStick",
  "rideBell",
];

/** Values of controller 4 that differ by less than this are one pedal position. */
const MIN_PEDAL_TRAVEL = 24;

type Stroke = { note: number; pedalValue: number | null };

type AcceptedOutcome = "matched" | "added" | "moved" | "pedalLearned";

type HeardStroke = Stroke &
  (
    | { outcome: AcceptedOutcome }
    /** Open and closed share a note, but the kit had sent no pedal value before the other stroke. */
    | { outcome: "pedalUnknown" }
    | { outcome: "conflict"; currentVoice: DrumVoice }
  );

/** The progress of confirming a kit's mapping, one voice at a time. */
export type DrumCheck = {
  /** The voice that the user is asked to play. */
  voice: DrumVoice;
  checkedVoices: DrumVoice[];
  /** The latest stroke since `voice` was selected. */
  heard: HeardStroke | null;
  hiHatStrokes: Partial<Record<HiHatStroke, Stroke>>;
};

export type DrumCheckState = { check: DrumCheck; mapping: KitMapping };

export const INITIAL_CHECK: DrumCheck = {
  voice: "kick",
  checkedVoices: [],
  heard: null,
  hiHatStrokes: {},
};

/** Asks for `voice`, and unchecks it so that it is checked anew. */
export function selectVoice(check: DrumCheck, voice: DrumVoice): DrumCheck {
  const checkedVoices = check.checkedVoices.filter((checked) => checked !== voice);
  return { ...check, voice, checkedVoices, heard: null };
}

/** Returns the next unchecked voice, then any that lost its only note, and null at the end. */
export function getNextVoice({ check, mapping }: DrumCheckState): DrumVoice | null {
  const laterVoices = CHECK_ORDER.slice(CHECK_ORDER.indexOf(check.voice) + 1);
  return (
    laterVoices.find((voice) => !check.checkedVoices.includes(voice)) ??
    CHECK_ORDER.find((voice) => !isVoicePlayable(mapping, voice)) ??
    null
  );
}

/** Applies a note-on. A note of another voice changes no mapping until `moveHeardNote`. */
export function applyStroke(state: DrumCheckState, stroke: Stroke): DrumCheckState {
  const { check, mapping } = state;
  const playedVoice = mapNote(mapping, stroke.note, stroke.pedalValue);
  // Playing the next drum moves on, so that the user need not put the sticks down.
  const isVoiceChecked = check.checkedVoices.includes(check.voice);
  if (isVoiceChecked && playedVoice !== null && playedVoice === getNextVoice(state)) {
    return applyStroke({ check: selectVoice(check, playedVoice), mapping }, stroke);
  }
  // Closing the hi-hat for a stroke sends the pedal's own note.
  const isIncidentalPedal = playedVoice === "hhPedal" && isHiHatStroke(check.voice);
  if (isIncidentalPedal) return state;

  if (playedVoice === null) {
    return acceptStroke(check, assignNote(mapping, stroke.note, check.voice), stroke, "added");
  }
  const learned = learnPedalRange(state, stroke);
  if (learned) return learned;
  if (playedVoice === check.voice) {
    const matched = mapping.substitutes[check.voice]
      ? removeSubstitutes(mapping, check.voice)
      : mapping;
    return acceptStroke(
      check,
      dropUnneededPedalRange({ check, mapping: matched }, stroke),
      stroke,
      "matched",
    );
  }

  const conflict: HeardStroke = { ...stroke, outcome: "conflict", currentVoice: playedVoice };
  return { check: { ...check, heard: conflict }, mapping };
}

/** Resolves a conflict in favor of the voice being checked. */
export function moveHeardNote({ check, mapping }: DrumCheckState): DrumCheckState {
  if (check.heard === null) return { check, mapping };
  return acceptStroke(
    check,
    assignNote(mapping, check.heard.note, check.voice),
    check.heard,
    "moved",
  );
}

function acceptStroke(
  check: DrumCheck,
  mapping: KitMapping,
  { note, pedalValue }: Stroke,
  outcome: AcceptedOutcome,
): DrumCheckState {
  const { voice, checkedVoices, hiHatStrokes } = check;
  return {
    mapping,
    check: {
      voice,
      checkedVoices: checkedVoices.includes(voice) ? checkedVoices : [...checkedVoices, voice],
      heard: { note, pedalValue, outcome },
      hiHatStrokes: isHiHatStroke(voice)
        ? { ...hiHatStrokes, [voice]: { note, pedalValue } }
        : hiHatStrokes,
    },
  };
}

/** Returns the accepted closed stroke while the open hi-hat is checked, and the reverse. */
function getOppositeStroke({
  voice,
  hiHatStrokes,
}: DrumCheck): (Stroke & { voice: HiHatStroke }) | null {
  if (!isHiHatStroke(voice)) return null;
  const oppositeVoice = voice === "hhOpen" ? "hhClosed" : "hhOpen";
  const stroke = hiHatStrokes[oppositeVoice];
  return stroke ? { ...stroke, voice: oppositeVoice } : null;
}

/** Returns null unless open and closed strokes share a note and differ in controller 4. */
function learnPedalRange(
  { check, mapping }: DrumCheckState,
  stroke: Stroke,
): DrumCheckState | null {
  const opposite = getOppositeStroke(check);
  if (opposite?.note !== stroke.note || stroke.pedalValue === null) return null;
  const isAlreadyLearned =
    mapping.hiHatPedalRange !== null &&
    mapNote(mapping, stroke.note, stroke.pedalValue) === check.voice;
  if (isAlreadyLearned) return null;
  if (opposite.pedalValue === null) {
    const heard: HeardStroke = { ...stroke, outcome: "pedalUnknown" };
    return {
      check: {
        ...selectVoice(check, opposite.voice),
        heard,
        hiHatStrokes: { [check.voice]: stroke },
      },
      mapping,
    };
  }
  if (Math.abs(stroke.pedalValue - opposite.pedalValue) < MIN_PEDAL_TRAVEL) return null;

  const hiHatPedalRange =
    check.voice === "hhOpen"
      ? { closedValue: opposite.pedalValue, openValue: stroke.pedalValue }
      : { closedValue: stroke.pedalValue, openValue: opposite.pedalValue };
  return acceptStroke(check, { ...mapping, hiHatPedalRange }, stroke, "pedalLearned");
}

/** A kit with a note for each stroke is read by note, which is more reliable than controller 4. */
function dropUnneededPedalRange({ check, mapping }: DrumCheckState, stroke: Stroke): KitMapping {
  const opposite = getOppositeStroke(check);
  const hasOwnNotes =
    opposite !== null &&
    mapping.noteMap[opposite.note] === opposite.voice &&
    mapping.noteMap[stroke.note] === check.voice;
  return hasOwnNotes && mapping.hiHatPedalRange ? { ...mapping, hiHatPedalRange: null } : mapping;
}
