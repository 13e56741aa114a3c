import { SENDER_PERIOD_MS } from "@/domain/midi/bleParser";

/** Frames one MIDI message as a BLE-MIDI notification sent at `senderMs`, which is not negative. */
export function encodeBlePacket(message: readonly number[], senderMs: number): number[] {
  const timestamp = Math.floor(senderMs) % SENDER_PERIOD_MS;
  return [0x80 | (timestamp >> 7), 0x80 | (timestamp & 0x7f), ...message];
}
