import * as fc from "fast-check";

import { createStreamParser } from "../streamParser";
import { parseHexBytes } from "./hexBytes";

function parseBytes(bytes: number[]) {
  const parser = createStreamParser();
  return bytes.flatMap((byte) => parser.parseByte(byte, 0) ?? []);
}

function parseNotes(hex: string): number[] {
  return parseBytes(parseHexBytes(hex)).flatMap((message) =>
    message.type === "noteOn" ? message.note : [],
  );
}

test("a note-on has its note, its velocity and the timestamp of its last byte", () => {
  const parser = createStreamParser();
  parser.parseByte(0x99, 10);
  parser.parseByte(38, 10);

  expect(parser.parseByte(100, 11)).toEqual({
    type: "noteOn",
    note: 38,
    velocity: 100,
    timestampMs: 11,
  });
});

test("a control change has its controller and value", () => {
  expect(parseBytes([0xb9, 4, 90])).toEqual([
    { type: "controlChange", controller: 4, value: 90, timestampMs: 0 },
  ]);
});

test.each([
  ["a note-on counts on any channel", "90 24 64 9F 26 64", [36, 38]],
  ["running status repeats the note-on", "99 24 64 26 64", [36, 38]],
  ["velocity 0 is a note-off", "99 26 00", []],
  ["a note-off is no note", "89 26 40", []],
  ["aftertouch is no note", "A9 31 7F D9 26 64", []],
  ["real-time bytes may interrupt a message", "99 F8 26 FE 64", [38]],
  ["SysEx data is no note", "99 24 64 F0 26 64 F7", [36]],
  ["SysEx cancels running status", "99 24 64 F0 41 F7 26 64", [36]],
  ["a system common message cancels running status", "99 24 64 F2 26 64", [36]],
  ["a status byte ends an unterminated SysEx", "F0 41 10 99 26 64", [38]],
  ["a status byte discards a truncated message", "99 24 99 26 64", [38]],
  ["data bytes before any status are discarded", "24 64 10 99 26 64", [38]],
])("%s", (_title, hex, expectedNotes) => {
  expect(parseNotes(hex)).toEqual(expectedNotes);
});

test("random bytes never corrupt the next message", async () => {
  await fc.assert(
    fc.property(fc.uint8Array({ maxLength: 200, size: "max" }), (noise) => {
      const messages = parseBytes([...noise, 0x99, 38, 100]);
      expect(messages.at(-1)).toMatchObject({ type: "noteOn", note: 38, velocity: 100 });
    }),
    { seed: 1, numRuns: 500 },
  );
});
