import { EventEmitter } from "node:events";

import type { NativeMidiPacket, NativeMidiSource, UsbMidiModule } from "@modules/usb-midi/src";

/** Like the native module, it has at most one open source, and only that one emits packets. */
export function createFakeUsbMidiModule(getHostTimeMs: () => number) {
  const events = new EventEmitter();
  let sources: NativeMidiSource[] = [];
  let openSourceId: string | null = null;

  const native: UsbMidiModule = {
    getHostTimeMs,
    listSources: async () => sources,
    async openSource(sourceId) {
      openSourceId = sources.some(({ id }) => id === sourceId) ? sourceId : null;
      if (openSourceId === null) throw new Error(`Source ${sourceId} is not online.`);
    },
    async closeSource() {
      openSourceId = null;
    },
    addListener(event: string, listener: (packet: NativeMidiPacket) => void) {
      events.on(event, listener);
      return { remove: () => events.off(event, listener) };
    },
  };

  return {
    native,
    getOpenSourceId: () => openSourceId,
    setSources(nextSources: NativeMidiSource[]) {
      sources = nextSources;
      events.emit("onSourcesChanged");
    },
    emitPacket(bytes: number[], hostTimeMs: number) {
      if (openSourceId) events.emit("onPacket", { sourceId: openSourceId, bytes, hostTimeMs });
    },
  };
}
