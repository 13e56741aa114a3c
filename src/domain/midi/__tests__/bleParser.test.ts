import * as fc from "fast-check";

import { createBleParser } from "../bleParser";
import { parseHexBytes } from "./hexBytes";

/** Returns "note@senderMs" for each note-on of the packets, which " / " separates. */
function parseNotes(packets: string): string[] {
  const parser = createBleParser();
  return packets
    .split(" / ")
    .flatMap((packet) => parser.parsePacket(parseHexBytes(packet)).messages)
    .flatMap((message) =>
      message.type === "noteOn" ? `${message.note}@${message.timestampMs}` : [],
    );
}

test.each([
  ["header and timestamp byte give the time", "A0 C8 99 26 64", ["38@4168"]],
  [
    "running status without a timestamp keeps the time",
    "A0 C8 99 24 7F 31 70",
    ["36@4168", "49@4168"],
  ],
  [
    "a lower timestamp byte carries into the header",
    "81 FE 99 26 64 82 2A 50",
    ["38@254", "42@258"],
  ],
  ["the time wraps at 8192 ms", "BF FF 99 26 64 81 99 24 64", ["38@8191", "36@1"]],
  ["a real-time message keeps running status", "80 81 99 26 64 82 F8 83 24 64", ["38@1", "36@3"]],
  [
    "a system common message keeps running status",
    "80 81 99 26 64 82 F3 01 83 24 64",
    ["38@1", "36@3"],
  ],
  ["running status is tolerated across packets", "80 81 99 26 64 / 80 85 24 64", ["38@1", "36@5"]],
  ["a timestamp byte may equal a status byte", "80 F7 99 26 64", ["38@119"]],
  ["a SysEx continuation holds no notes", "80 81 F0 41 10 / 80 26 64 82 F7 83 99 26 64", ["38@3"]],
  [
    "a real-time message may interrupt SysEx",
    "80 81 99 24 64 81 F0 41 82 F8 26 64 83 F7",
    ["36@1"],
  ],
  ["a truncated message does not shift the next one", "80 81 99 24 / 80 85 26 64", ["38@5"]],
  ["a packet without a header is discarded", "26 81 99 26 64", []],
])("%s", (_title, packets, expectedNotes) => {
  expect(parseNotes(packets)).toEqual(expectedNotes);
});

test("an empty packet has no message and no timestamp", () => {
  expect(createBleParser().parsePacket([])).toEqual({ messages: [], lastSenderMs: null });
});

test("a discarded message still gives the packet its last timestamp", () => {
  const { lastSenderMs } = createBleParser().parsePacket(parseHexBytes("80 81 99 26 64 8A FE"));

  expect(lastSenderMs).toBe(10);
});

test("random packets never corrupt the next one", async () => {
  await fc.assert(
    fc.property(fc.array(fc.uint8Array({ maxLength: 20 })), (noisePackets) => {
      const parser = createBleParser();
      for (const noise of noisePackets) parser.parsePacket([0x80, ...noise]);

      expect(parser.parsePacket(parseHexBytes("80 85 99 26 64")).messages).toEqual([
        { type: "noteOn", note: 38, velocity: 100, timestampMs: 5 },
      ]);
    }),
    { seed: 1, numRuns: 500 },
  );
});
