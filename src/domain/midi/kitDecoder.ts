import type { HitEvent } from "../grading/types";
import { createBleParser } from "./bleParser";
import { mapNote } from "./mapping";
import { createSenderClock, unwrapDifferenceMs } from "./senderClock";
import { createStreamParser } from "./streamParser";
import type { KitMapping, MidiMessage, MidiPacket, PacketFormat } from "./types";

export const HI_HAT_CONTROLLER = 4;

/** One note-on from a kit. */
export type KitNote = {
  note: number;
  /** The latest value of controller 4; null until the kit sends one. */
  pedalValue: number | null;
  /** Null for a stray note, which the mapping lacks. */
  hit: HitEvent | null;
};

type KitDecoder = { decodePacket(packet: MidiPacket, mapping: KitMapping): KitNote[] };

/** Returns the packet's messages with timestamps on the timeline. */
type PacketParser = (packet: MidiPacket) => MidiMessage[];

/** Turns packets into hits and stray notes. It is stateful: create one for each connection. */
export function createKitDecoder(format: PacketFormat): KitDecoder {
  const parsePacket = format === "bleMidi" ? createBlePacketParser() : createStreamPacketParser();
  let pedalValue: number | null = null;

  return {
    decodePacket(packet, mapping) {
      const notes: KitNote[] = [];
      for (const message of parsePacket(packet)) {
        if (message.type === "noteOn") {
          const { note, velocity, timestampMs } = message;
          const voice = mapNote(mapping, note, pedalValue);
          const hit: HitEvent | null = voice && { voice, velocity, timestampMs, source: "midi" };
          notes.push({ note, pedalValue, hit });
        } else if (message.controller === HI_HAT_CONTROLLER) {
          pedalValue = message.value;
        }
      }
      return notes;
    },
  };
}

function createStreamPacketParser(): PacketParser {
  const parser = createStreamParser();
  return ({ bytes, timestampMs }) => {
    const messages: MidiMessage[] = [];
    for (const byte of bytes) {
      const message = parser.parseByte(byte, timestampMs);
      if (message) messages.push(message);
    }
    return messages;
  };
}

function createBlePacketParser(): PacketParser {
  const parser = createBleParser();
  const senderClock = createSenderClock();
  return ({ bytes, timestampMs: arrivalMs }) => {
    const { messages, lastSenderMs } = parser.parsePacket(bytes);
    if (lastSenderMs === null) {
      return messages.map((message) => ({ ...message, timestampMs: arrivalMs }));
    }
    // The last timestamp waited least for the radio, so it is the best sample of the clock offset.
    const lastMs = senderClock.mapTimestamp(lastSenderMs, arrivalMs);
    return messages.map((message) => ({
      ...message,
      timestampMs: lastMs - Math.max(0, unwrapDifferenceMs(lastSenderMs - message.timestampMs)),
    }));
  };
}
