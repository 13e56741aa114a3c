import { createStreamParser, isChannelStatus, isDataByte, SYSEX_START } from "./streamParser";
import type { MidiMessage } from "./types";

/** BLE-MIDI timestamps have 13 bits: 6 in the packet header and 7 in each timestamp byte. */
export const SENDER_PERIOD_MS = 8192;
const LOW_PART_PERIOD_MS = 128;
const HIGH_PART_MASK = 0x3f;
const LOW_PART_MASK = 0x7f;

type BlePacketContent = {
  /** Each `timestampMs` is on the sender's clock, modulo `SENDER_PERIOD_MS`. */
  messages: MidiMessage[];
  /** The last timestamp of any message, discarded ones included. Null if the packet has none. */
  lastSenderMs: number | null;
};

type BleParser = { parsePacket(bytes: readonly number[]): BlePacketContent };

/** Removes the BLE-MIDI 1.0 framing from notifications and parses the bytes inside. */
export function createBleParser(): BleParser {
  const streamParser = createStreamParser();
  let runningStatus: number | null = null;
  let senderMs = 0;

  function parsePacket([header, ...body]: readonly number[]): BlePacketContent {
    const messages: MidiMessage[] = [];
    if (header === undefined || isDataByte(header)) return { messages, lastSenderMs: null };

    let highPart = header & HIGH_PART_MASK;
    let lowPart: number | null = null;
    // Timestamp and status bytes both have bit 7 set; a status is the one after a timestamp.
    let isAfterTimestamp = false;

    for (const byte of body) {
      if (!isAfterTimestamp && !isDataByte(byte)) {
        const nextLowPart = byte & LOW_PART_MASK;
        if (lowPart !== null && nextLowPart < lowPart) highPart += 1;
        lowPart = nextLowPart;
        senderMs = (highPart * LOW_PART_PERIOD_MS + lowPart) % SENDER_PERIOD_MS;
        isAfterTimestamp = true;
        continue;
      }

      if (isChannelStatus(byte)) runningStatus = byte;
      if (byte === SYSEX_START) runningStatus = null;
      // Unlike a byte stream, BLE-MIDI keeps running status across system common messages.
      if (isAfterTimestamp && isDataByte(byte) && runningStatus !== null) {
        streamParser.parseByte(runningStatus, senderMs);
      }
      const message = streamParser.parseByte(byte, senderMs);
      if (message) messages.push(message);
      isAfterTimestamp = false;
    }
    return { messages, lastSenderMs: lowPart === null ? null : senderMs };
  }

  return { parsePacket };
}
