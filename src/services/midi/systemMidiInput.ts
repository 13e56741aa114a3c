import type { Unsubscribe } from "@/domain/events/emitter";
import type { Clock } from "@/domain/run/ports";
import { loadUsbMidiModule, type UsbMidiModule } from "@modules/usb-midi/src";

import { resolveTimestamp } from "../sourceTimestamp";
import type { MidiInput, MidiSource, SourceList } from "./midiInput";

const CLOCK_SAMPLE_COUNT = 5;

/** MIDI from CoreMIDI or android.media.midi, through the local usb-midi module. */
export function createSystemMidiInput(clock: Clock, native = loadUsbMidiModule()): MidiInput {
  // The module has one open source, which only the latest port may close.
  let portNumber = 0;

  function watchSources(listener: (list: SourceList) => void): Unsubscribe {
    let isWatching = true;
    async function reportSources() {
      const list = await native.listSources().then(
        (sources): SourceList => ({ sources: sources.map(normalizeSourceName), failure: null }),
        (): SourceList => ({ sources: [], failure: "scanFailed" }),
      );
      if (isWatching) listener(list);
    }
    const subscription = native.addListener("onSourcesChanged", reportSources);
    void reportSources();
    return () => {
      isWatching = false;
      subscription.remove();
    };
  }

  return {
    packetFormat: "byteStream",
    watchSources,
    async openPort(sourceId, listener) {
      const ownPortNumber = ++portNumber;
      await native.openSource(sourceId);

      const hostOffsetMs = measureHostOffsetMs(clock, native);
      const packets = native.addListener("onPacket", (packet) => {
        if (packet.sourceId !== sourceId) return;
        const timestampMs = resolveTimestamp(packet.hostTimeMs + hostOffsetMs, clock.getTimeMs());
        listener.onPacket({ bytes: packet.bytes, timestampMs });
      });
      const stopWatching = watchSources(({ sources }) => {
        if (!sources.some((source) => source.id === sourceId)) listener.onDisconnect();
      });
      return {
        close() {
          packets.remove();
          stopWatching();
          if (ownPortNumber === portNumber) void native.closeSource();
        },
      };
    },
  };
}

/** CoreMIDI appends "Bluetooth" to a kit's advertised name; both routes must give one name. */
function normalizeSourceName(source: MidiSource): MidiSource {
  const name =
    source.transport === "bluetooth" ? source.name.replace(/ Bluetooth$/, "") : source.name;
  return { ...source, name: name.trim() || "MIDI kit" };
}

/**
 * Returns timeline time minus host time, from the call that took least long. The two clocks tick
 * together, but React Native does not guarantee the origin of `performance.now()`.
 */
function measureHostOffsetMs(clock: Clock, native: UsbMidiModule): number {
  const samples = Array.from({ length: CLOCK_SAMPLE_COUNT }, () => {
    const startMs = clock.getTimeMs();
    const hostTimeMs = native.getHostTimeMs();
    const endMs = clock.getTimeMs();
    return { durationMs: endMs - startMs, offsetMs: (startMs + endMs) / 2 - hostTimeMs };
  });
  return samples.reduce((best, next) => (next.durationMs < best.durationMs ? next : best)).offsetMs;
}
