import type { Unsubscribe } from "@/domain/events/emitter";
import type { KitIdentity, MidiPacket, PacketFormat } from "@/domain/midi/types";

/** `id` is the platform's, and is valid only while the source is listed. */
export type MidiSource = KitIdentity & { id: string };

export type ScanFailure =
  "permissionDenied" | "bluetoothOff" | "locationOff" | "unsupported" | "scanFailed";

export type SourceList = {
  sources: MidiSource[];
  /** Why the transport cannot look for sources. */
  failure: ScanFailure | null;
};

export type PortListener = {
  onPacket(packet: MidiPacket): void;
  /** The source went away. Not called after `MidiPort.close`. */
  onDisconnect(): void;
};

export type MidiPort = { close(): void };

/** One route by which MIDI reaches the app. `KitConnection` decodes its packets into hits. */
export interface MidiInput {
  readonly packetFormat: PacketFormat;
  /**
   * Looks for sources until unsubscribed. `listener` gets the first list after this call returns,
   * and a new one after each change.
   */
  watchSources(listener: (list: SourceList) => void): Unsubscribe;
  /** Rejects when the source cannot be opened. */
  openPort(sourceId: string, listener: PortListener): Promise<MidiPort>;
}

export interface BluetoothMidiInput extends MidiInput {
  /** Shows the system prompt if one is due. `watchSources` reports a denial. */
  requestPermission(): Promise<void>;
}

export type MidiInputs = {
  /** The operating system's MIDI service: USB kits and, on iOS, Bluetooth kits that it connected. */
  system: MidiInput;
  bluetooth: BluetoothMidiInput;
};
