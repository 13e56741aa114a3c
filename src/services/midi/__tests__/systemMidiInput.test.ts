import type { NativeMidiSource } from "@modules/usb-midi/src";
import { createSimulatedClock } from "@test/simulatedClock";

import { createSystemMidiInput } from "../systemMidiInput";
import { createFakeUsbMidiModule } from "./fakeUsbMidiModule";

const KIT: NativeMidiSource = { id: "7", name: "TD-17", transport: "usb" };
const NOW_MS = 5000;
const HOST_NOW_MS = 905_000;
const SNARE_BYTES = [0x99, 38, 100];

jest.useFakeTimers();
const flushPromises = () => jest.advanceTimersByTimeAsync(0);

function createInput() {
  const system = createFakeUsbMidiModule(() => HOST_NOW_MS);
  system.setSources([KIT]);
  const input = createSystemMidiInput(createSimulatedClock({ startTimeMs: NOW_MS }), system.native);
  return {
    input,
    system,
    onList: jest.fn(),
    listener: { onPacket: jest.fn(), onDisconnect: jest.fn() },
  };
}

describe("watchSources", () => {
  test("lists a kit that is already attached", async () => {
    const { input, onList } = createInput();

    input.watchSources(onList);
    await flushPromises();

    expect(onList).toHaveBeenLastCalledWith({ sources: [KIT], failure: null });
  });

  test("follows hot-plugging", async () => {
    const { input, system, onList } = createInput();
    input.watchSources(onList);

    system.setSources([]);
    await flushPromises();

    expect(onList).toHaveBeenLastCalledWith({ sources: [], failure: null });
  });

  test("gives a Bluetooth kit that iOS connected its advertised name", async () => {
    const { input, system, onList } = createInput();
    system.setSources([{ id: "8", name: "TD-17 Bluetooth", transport: "bluetooth" }]);

    input.watchSources(onList);
    await flushPromises();

    expect(onList.mock.lastCall[0].sources).toEqual([
      { id: "8", name: "TD-17", transport: "bluetooth" },
    ]);
  });

  test("reports a failure of the MIDI service", async () => {
    const { input, system, onList } = createInput();
    jest.spyOn(system.native, "listSources").mockRejectedValue(new Error("No MIDI server."));

    input.watchSources(onList);
    await flushPromises();

    expect(onList).toHaveBeenLastCalledWith({ sources: [], failure: "scanFailed" });
  });

  test("reports nothing once unsubscribed", async () => {
    const { input, onList } = createInput();

    input.watchSources(onList)();
    await flushPromises();

    expect(onList).not.toHaveBeenCalled();
  });
});

describe("openPort", () => {
  test("moves the driver's timestamp onto the timeline", async () => {
    const { input, system, listener } = createInput();
    await input.openPort(KIT.id, listener);

    system.emitPacket(SNARE_BYTES, HOST_NOW_MS - 30);

    expect(listener.onPacket).toHaveBeenCalledWith({
      bytes: SNARE_BYTES,
      timestampMs: NOW_MS - 30,
    });
  });

  test("uses the arrival time when the driver's timestamp is 0", async () => {
    const { input, system, listener } = createInput();
    await input.openPort(KIT.id, listener);

    system.emitPacket(SNARE_BYTES, 0);

    expect(listener.onPacket).toHaveBeenCalledWith({ bytes: SNARE_BYTES, timestampMs: NOW_MS });
  });

  test("rejects for a source that is gone", async () => {
    const { input, listener } = createInput();

    await expect(input.openPort("9", listener)).rejects.toThrow("Source 9");
  });

  test("reports that its kit was unplugged", async () => {
    const { input, system, listener } = createInput();
    await input.openPort(KIT.id, listener);

    system.setSources([]);
    await flushPromises();

    expect(listener.onDisconnect).toHaveBeenCalledTimes(1);
  });

  test("stays open when another device is plugged in", async () => {
    const { input, system, listener } = createInput();
    await input.openPort(KIT.id, listener);

    system.setSources([KIT, { ...KIT, id: "8" }]);
    await flushPromises();

    expect(listener.onDisconnect).not.toHaveBeenCalled();
  });

  test("releases the source when closed", async () => {
    const { input, system, listener } = createInput();
    const port = await input.openPort(KIT.id, listener);

    port.close();

    expect(system.getOpenSourceId()).toBeNull();
  });

  test("leaves a newer port open when an older one is closed", async () => {
    const { input, system, listener } = createInput();
    system.setSources([KIT, { ...KIT, id: "8" }]);
    const olderPort = await input.openPort(KIT.id, listener);
    await input.openPort("8", listener);

    olderPort.close();

    expect(system.getOpenSourceId()).toBe("8");
  });
});
