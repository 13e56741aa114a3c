import type { MidiMessage } from "./types";

export const NOTE_ON = 0x90;
export const CONTROL_CHANGE = 0xb0;
const PROGRAM_CHANGE = 0xc0;
const CHANNEL_PRESSURE = 0xd0;
export const SYSEX_START = 0xf0;
const FIRST_REAL_TIME_STATUS = 0xf8;
const COMMAND_MASK = 0xf0;

export function isDataByte(byte: number): boolean {
  return byte < 0x80;
}

export function isChannelStatus(byte: number): boolean {
  return !isDataByte(byte) && byte < SYSEX_START;
}

type StreamParser = {
  /** Returns the message that `byte` completes, stamped with `timestampMs`. */
  parseByte(byte: number, timestampMs: number): MidiMessage | null;
};

/**
 * Parses a MIDI 1.0 byte stream on any channel. State is kept between calls, for running status
 * and split messages. A status byte discards an incomplete message before it.
 */
export function createStreamParser(): StreamParser {
  // Null while data bytes are discarded: in SysEx, system common and one-data-byte messages.
  let command: number | null = null;
  let firstDataByte: number | null = null;

  return {
    parseByte(byte, timestampMs) {
      if (byte >= FIRST_REAL_TIME_STATUS) return null;
      if (!isDataByte(byte)) {
        command = getTwoByteCommand(byte);
        firstDataByte = null;
        return null;
      }
      if (command === null) return null;
      if (firstDataByte === null) {
        firstDataByte = byte;
        return null;
      }
      const message = createMessage(command, firstDataByte, byte, timestampMs);
      firstDataByte = null;
      return message;
    },
  };
}

function getTwoByteCommand(status: number): number | null {
  if (!isChannelStatus(status)) return null;
  const command = status & COMMAND_MASK;
  return command === PROGRAM_CHANGE || command === CHANNEL_PRESSURE ? null : command;
}

function createMessage(
  command: number,
  firstByte: number,
  secondByte: number,
  timestampMs: number,
): MidiMessage | null {
  // A note-on with velocity 0 is a note-off.
  if (command === NOTE_ON && secondByte > 0) {
    return { type: "noteOn", note: firstByte, velocity: secondByte, timestampMs };
  }
  if (command === CONTROL_CHANGE) {
    return { type: "controlChange", controller: firstByte, value: secondByte, timestampMs };
  }
  return null;
}
