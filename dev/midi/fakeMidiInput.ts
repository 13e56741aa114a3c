import { createEmitter } from "@/domain/events/emitter";
import type { MidiPacket, PacketFormat } from "@/domain/midi/types";
import type {
  BluetoothMidiInput,
  MidiSource,
  PortListener,
  ScanFailure,
  SourceList,
} from "@/services/midi/midiInput";

type FakeInputState = {
  sources: MidiSource[];
  failure: ScanFailure | null;
  isConnectionFailing: boolean;
};

type FakeMidiInput = BluetoothMidiInput & {
  getState(): FakeInputState;
  /** Disconnects each open port whose source is no longer available. */
  setState(changes: Partial<FakeInputState>): void;
  /** Delivers `packet` to each open port. */
  sendPacket(packet: MidiPacket): void;
};

export function createFakeMidiInput(packetFormat: PacketFormat): FakeMidiInput {
  const changes = createEmitter();
  const openPorts = new Set<{ sourceId: string; listener: PortListener }>();
  let state: FakeInputState = { sources: [], failure: null, isConnectionFailing: false };

  function getList(): SourceList {
    return { sources: state.failure ? [] : state.sources, failure: state.failure };
  }

  function isAvailable(sourceId: string): boolean {
    return getList().sources.some((source) => source.id === sourceId);
  }

  return {
    packetFormat,
    requestPermission: async () => {},
    watchSources(listener) {
      let isWatching = true;
      const reportList = () => isWatching && listener(getList());
      const unsubscribe = changes.subscribe(reportList);
      void Promise.resolve().then(reportList);
      return () => {
        isWatching = false;
        unsubscribe();
      };
    },
    async openPort(sourceId, listener) {
      if (state.isConnectionFailing || !isAvailable(sourceId)) {
        throw new Error(`Source ${sourceId} did not open.`);
      }
      const port = { sourceId, listener };
      openPorts.add(port);
      return { close: () => openPorts.delete(port) };
    },
    getState: () => state,
    setState(stateChanges) {
      state = { ...state, ...stateChanges };
      changes.emit();
      for (const { sourceId, listener } of [...openPorts]) {
        if (!isAvailable(sourceId)) listener.onDisconnect();
      }
    },
    sendPacket(packet) {
      for (const { listener } of openPorts) listener.onPacket(packet);
    },
  };
}
