import type { DrumVoice } from "../../lesson/voices";
import {
  applyStroke,
  type DrumCheckState,
  getNextVoice,
  INITIAL_CHECK,
  moveHeardNote,
  selectVoice,
} from "../drumCheck";
import { listNotes } from "../mapping";
import { createPresetMapping } from "../presets";

const INITIAL_STATE = { check: INITIAL_CHECK, mapping: createPresetMapping("Unknown kit") };

function askFor(voice: DrumVoice, state: DrumCheckState = INITIAL_STATE): DrumCheckState {
  return { ...state, check: selectVoice(state.check, voice) };
}

function playNote(state: DrumCheckState, note: number, pedalValue: number | null = null) {
  return applyStroke(state, { note, pedalValue });
}

test("the expected note checks the voice and changes no mapping", () => {
  const { check, mapping } = playNote(askFor("kick"), 36);

  expect(check).toMatchObject({ checkedVoices: ["kick"], heard: { outcome: "matched" } });
  expect(mapping).toBe(INITIAL_STATE.mapping);
});

test("each unmapped zone is added to the voice", () => {
  const { mapping } = playNote(playNote(askFor("tom1"), 60), 61);

  expect(listNotes(mapping, "tom1")).toEqual([48, 60, 61]);
});

test("a note of another voice is a conflict that changes no mapping", () => {
  const { check, mapping } = playNote(askFor("tom1"), 38);

  expect(check.heard).toMatchObject({ outcome: "conflict", currentVoice: "snare" });
  expect(mapping).toBe(INITIAL_STATE.mapping);
});

test("resolving a conflict moves the note", () => {
  const { mapping } = moveHeardNote(playNote(askFor("tom1"), 38));

  expect(mapping.noteMap[38]).toBe("tom1");
});

test("once a voice is checked, playing the next one moves on", () => {
  const { check } = playNote(playNote(askFor("kick"), 36), 38);

  expect(check).toMatchObject({ voice: "snare", checkedVoices: ["kick", "snare"] });
});

test("closing the pedal for a hi-hat stroke is no conflict", () => {
  expect(playNote(askFor("hhClosed"), 44).check.heard).toBeNull();
});

test("playing a voice that the preset substitutes removes the substitute", () => {
  const state = askFor("rideBell", { ...INITIAL_STATE, mapping: createPresetMapping("Nitro") });

  expect(playNote(state, 53).mapping.substitutes.rideBell).toBeUndefined();
});

describe("getNextVoice", () => {
  test("skips checked voices", () => {
    expect(getNextVoice(askFor("kick", playNote(askFor("snare"), 38)))).toBe("hhClosed");
  });

  test("is null after the last voice", () => {
    expect(getNextVoice(askFor("rideBell"))).toBeNull();
  });

  test("returns to a voice that lost its only note", () => {
    expect(getNextVoice(moveHeardNote(playNote(askFor("rideBell"), 51)))).toBe("ride");
  });
});

describe("a hi-hat that sends one note for both strokes", () => {
  function playBothStrokes(closedValue: number | null, openValue: number | null) {
    const afterClosed = playNote(askFor("hhClosed"), 8, closedValue);
    return playNote(askFor("hhOpen", afterClosed), 8, openValue);
  }

  test.each([
    [127, 0],
    [5, 80],
  ])("is learned with closed at %i and open at %i", (closedValue, openValue) => {
    expect(playBothStrokes(closedValue, openValue).mapping.hiHatPedalRange).toEqual({
      closedValue,
      openValue,
    });
  });

  test("is a conflict when the pedal has not moved", () => {
    expect(playBothStrokes(127, 120).check.heard?.outcome).toBe("conflict");
  });

  test("is a conflict without controller 4", () => {
    expect(playBothStrokes(null, null).check.heard?.outcome).toBe("conflict");
  });

  test("is learned from a second closed stroke when the first had no pedal value", () => {
    const state = playBothStrokes(null, 0);

    expect(state.check).toMatchObject({ voice: "hhClosed", heard: { outcome: "pedalUnknown" } });
    expect(playNote(state, 8, 127).mapping.hiHatPedalRange).toEqual({
      closedValue: 127,
      openValue: 0,
    });
  });

  test("keeps its range when a later stroke is half open", () => {
    const { mapping } = playNote(playBothStrokes(127, 0), 8, 50);

    expect(mapping.hiHatPedalRange).toEqual({ closedValue: 127, openValue: 0 });
  });

  test("is read by note again once the open stroke has a note of its own", () => {
    expect(playNote(playBothStrokes(90, 60), 46, 0).mapping.hiHatPedalRange).toBeNull();
  });
});
