import type { DrumVoice, VoiceSubstitutes } from "../lesson/voices";

export type MidiTransport = "usb" | "bluetooth";

/** The framing of a packet's bytes. A Bluetooth kit that iOS connected is a `byteStream`. */
export type PacketFormat = "byteStream" | "bleMidi";

export type MidiPacket = {
  bytes: readonly number[];
  /** On the timeline: the driver's timestamp of a `byteStream`, the arrival time of `bleMidi`. */
  timestampMs: number;
};

/** The two messages that affect grading. The parsers discard all others. */
export type MidiMessage =
  | { type: "noteOn"; note: number; velocity: number; timestampMs: number }
  | { type: "controlChange"; controller: number; value: number; timestampMs: number };

/** Identifies a kit across connections. Platform ids do not: Android assigns one per attachment. */
export type KitIdentity = { name: string; transport: MidiTransport };

/** Voices by MIDI note number. */
export type NoteMap = Record<number, DrumVoice>;

/** The values of controller 4 at both ends of the pedal's travel. Either may be the greater. */
type HiHatPedalRange = { closedValue: number; openValue: number };

export type PresetId = "generalMidi" | "roland" | "alesis" | "yamaha";

export type KitMapping = {
  presetId: PresetId;
  noteMap: NoteMap;
  substitutes: VoiceSubstitutes;
  /** Set only for a kit that sends one note for both open and closed hi-hat strokes. */
  hiHatPedalRange: HiHatPedalRange | null;
};

export type KitProfile = KitIdentity &
  KitMapping & {
    id: string;
    /** ISO 8601 instant in UTC. */
    updatedAt: string;
  };
