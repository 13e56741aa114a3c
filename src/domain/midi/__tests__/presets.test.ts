import { createPresetMapping, detectPreset } from "../presets";

test.each([
  ["TD-17", "roland"],
  ["EFNOTE 5", "roland"],
  ["ALESIS Crimson II", "alesis"],
  ["Surge Mesh", "alesis"],
  ["dtx drums", "yamaha"],
  ["USB MIDI Interface", null],
])("the name %s selects the preset %s", (name, expectedPresetId) => {
  expect(detectPreset(name)).toBe(expectedPresetId);
});

test("an unknown name gets exactly the General MIDI map", () => {
  expect(createPresetMapping("USB MIDI Interface").noteMap).toEqual({
    36: "kick",
    38: "snare",
    40: "rimshot",
    37: "crossStick",
    42: "hhClosed",
    46: "hhOpen",
    44: "hhPedal",
    48: "tom1",
    45: "tom2",
    43: "floorTom",
    49: "crash",
    51: "ride",
    53: "rideBell",
  });
});

test("Roland adds the hi-hat edge to the General MIDI notes", () => {
  expect(createPresetMapping("TD-17").noteMap).toMatchObject({
    22: "hhClosed",
    26: "hhOpen",
    42: "hhClosed",
  });
});

test("Roland and Yamaha give notes 52 and 59 opposite cymbals", () => {
  expect(createPresetMapping("TD-17").noteMap).toMatchObject({ 52: "crash", 59: "ride" });
  expect(createPresetMapping("DTX402").noteMap).toMatchObject({ 52: "ride", 59: "crash" });
});

test("Alesis sends a half-open hi-hat and a foot splash", () => {
  expect(createPresetMapping("Alesis").noteMap).toMatchObject({ 23: "hhOpen", 21: "hhPedal" });
});

test("of the Alesis kits, only a Nitro or Surge has default substitutes", () => {
  expect(createPresetMapping("Alesis Nitro").substitutes).toEqual({
    crossStick: ["snare", "rimshot"],
    rideBell: ["ride"],
  });
  expect(createPresetMapping("Alesis Strike").substitutes).toEqual({});
});

test("a chosen brand overrides the name", () => {
  expect(createPresetMapping("Roland UM-ONE", "yamaha").noteMap[52]).toBe("ride");
});
