import { setFlagsFromString } from "node:v8";
import { runInNewContext } from "node:vm";

import { createSeededRandom } from "@dev/seededRandom";

import { createKitDecoder } from "../kitDecoder";
import { createPresetMapping } from "../presets";
import type { KitMapping, MidiPacket, PacketFormat } from "../types";
import { parseHexBytes } from "./hexBytes";

const MAPPING = createPresetMapping("Unknown kit");
const FORMATS: PacketFormat[] = ["byteStream", "bleMidi"];

function decodeHex(format: PacketFormat, hex: string, mapping: KitMapping = MAPPING) {
  return createKitDecoder(format).decodePacket(
    { bytes: parseHexBytes(hex), timestampMs: 500 },
    mapping,
  );
}

function* generateRandomPackets(packetCount: number): Generator<MidiPacket> {
  const random = createSeededRandom(1);
  const getInteger = (limit: number) => Math.floor(random.getUniform() * limit);
  for (let index = 0; index < packetCount; index++) {
    yield {
      bytes: Array.from({ length: getInteger(21) }, () => getInteger(256)),
      timestampMs: index,
    };
  }
}

function measureHeapBytes(): number {
  setFlagsFromString("--expose-gc");
  runInNewContext("gc")();
  return process.memoryUsage().heapUsed;
}

test("a mapped note becomes a hit with the driver's timestamp", () => {
  const [note] = decodeHex("byteStream", "99 26 64");

  expect(note?.hit).toEqual({ voice: "snare", velocity: 100, timestampMs: 500, source: "midi" });
});

test("an unmapped note is a stray", () => {
  expect(decodeHex("byteStream", "99 3C 64")).toEqual([{ note: 60, pedalValue: null, hit: null }]);
});

test("a message may be split over packets", () => {
  const decoder = createKitDecoder("byteStream");
  decoder.decodePacket({ bytes: [0x99, 38], timestampMs: 1 }, MAPPING);

  expect(decoder.decodePacket({ bytes: [100], timestampMs: 2 }, MAPPING)).toHaveLength(1);
});

test("a note carries the latest value of controller 4, and of no other controller", () => {
  const [note] = decodeHex("byteStream", "B9 04 10 04 5A 10 7F 99 2A 64");

  expect(note?.pedalValue).toBe(90);
});

test("the notes of one Bluetooth packet keep their spacing and end at its arrival", () => {
  const notes = decodeHex("bleMidi", "80 81 99 24 64 8B 26 64");

  expect(notes.map(({ hit }) => hit?.timestampMs)).toEqual([490, 500]);
});

test("a Bluetooth note without a timestamp gets its arrival time", () => {
  const decoder = createKitDecoder("bleMidi");
  decoder.decodePacket({ bytes: parseHexBytes("80 81 99 24 64"), timestampMs: 0 }, MAPPING);

  const [note] = decoder.decodePacket(
    { bytes: parseHexBytes("80 26 64"), timestampMs: 40 },
    MAPPING,
  );

  expect(note?.hit?.timestampMs).toBe(40);
});

test.each(FORMATS)("random %s packets give only well-formed hits", (format) => {
  const decoder = createKitDecoder(format);
  const hits = [...generateRandomPackets(20_000)].flatMap((packet) =>
    decoder
      .decodePacket(packet, MAPPING)
      .flatMap(({ hit }) => (hit ? { ...hit, arrivalMs: packet.timestampMs } : [])),
  );

  const wellFormedHits = hits.filter(
    (hit) => hit.velocity >= 1 && hit.velocity <= 127 && hit.timestampMs <= hit.arrivalMs,
  );
  expect(hits.length).toBeGreaterThan(10);
  expect(wellFormedHits).toEqual(hits);
});

test.each(FORMATS)("the %s decoder does not retain random packets", (format) => {
  const decoder = createKitDecoder(format);
  const initialHeapBytes = measureHeapBytes();

  for (const packet of generateRandomPackets(300_000)) decoder.decodePacket(packet, MAPPING);

  expect(measureHeapBytes() - initialHeapBytes).toBeLessThan(1_000_000);
  expect(decoder.decodePacket({ bytes: [], timestampMs: 0 }, MAPPING)).toEqual([]);
});
