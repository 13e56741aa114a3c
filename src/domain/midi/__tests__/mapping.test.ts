import {
  addSubstitute,
  assignNote,
  isVoicePlayable,
  listNotes,
  mapNote,
  parseNoteNumber,
  unassignNote,
} from "../mapping";
import { createPresetMapping } from "../presets";

const MAPPING = createPresetMapping("Unknown kit");

test("controller 4 is ignored unless the pedal's range was learned", () => {
  expect(mapNote(MAPPING, 42, 0)).toBe("hhClosed");
});

test.each([
  [{ closedValue: 90, openValue: 0 }, 70, "hhClosed"],
  [{ closedValue: 90, openValue: 0 }, 20, "hhOpen"],
  [{ closedValue: 0, openValue: 127 }, 20, "hhClosed"],
  [{ closedValue: 0, openValue: 127 }, 100, "hhOpen"],
])(
  "with the pedal range %j, a hi-hat stroke at %i is %s",
  (hiHatPedalRange, pedalValue, expectedVoice) => {
    expect(mapNote({ ...MAPPING, hiHatPedalRange }, 42, pedalValue)).toBe(expectedVoice);
  },
);

test("the pedal's position does not affect other drums", () => {
  const hiHatPedalRange = { closedValue: 90, openValue: 0 };

  expect(mapNote({ ...MAPPING, hiHatPedalRange }, 38, 0)).toBe("snare");
});

test("several notes can map to one voice", () => {
  expect(listNotes(assignNote(MAPPING, 50, "tom1"), "tom1")).toEqual([48, 50]);
});

test("giving a voice a note removes its substitutes", () => {
  const mapping = assignNote(createPresetMapping("Nitro"), 60, "rideBell");

  expect(Object.keys(mapping.substitutes)).toEqual(["crossStick"]);
});

test("a substitute is added to the preset's", () => {
  const mapping = addSubstitute(createPresetMapping("Nitro"), "rideBell", "crash");

  expect(mapping.substitutes.rideBell).toEqual(["crash", "ride"]);
});

test("a voice without a note is playable only with a substitute", () => {
  const mapping = unassignNote(MAPPING, 45);

  expect(isVoicePlayable(mapping, "tom2")).toBe(false);
  expect(isVoicePlayable(addSubstitute(mapping, "tom2", "tom1"), "tom2")).toBe(true);
});

test.each([
  ["0", 0],
  [" 38 ", 38],
  ["127", 127],
  ["128", null],
  ["", null],
  ["-1", null],
  ["3.5", null],
  ["1e1", null],
])("the text %j is the note number %s", (text, expectedNote) => {
  expect(parseNoteNumber(text)).toBe(expectedNote);
});
