import { createPresetMapping } from "@/domain/midi/presets";
import type { KitIdentity } from "@/domain/midi/types";
import { createScriptedKit } from "@dev/midi/scriptedKit";
import { createSimulatedClock } from "@test/simulatedClock";

import { RECONNECT_TIMEOUT_MS, RETRY_DELAY_MS } from "../kitConnection";
import { SCAN_TIMEOUT_MS } from "../sourceDiscovery";

const USB_KIT: KitIdentity = { name: "TD-17", transport: "usb" };
const BLUETOOTH_KIT: KitIdentity = { name: "TD-17", transport: "bluetooth" };

jest.useFakeTimers();
const flushPromises = () => jest.advanceTimersByTimeAsync(0);

function startConnection() {
  const kit = createScriptedKit(createSimulatedClock({ startTimeMs: 1000 }));
  const { connection } = kit;
  const voices: string[] = [];
  connection.subscribeToHits((hit) => voices.push(hit.voice));
  connection.start();
  return { kit, connection, voices, getLink: () => connection.getState().link };
}

async function loseKit(identity: KitIdentity) {
  const started = startConnection();
  await started.kit.connect(identity);
  started.connection.setAutoConnectSource(started.kit.plugIn(identity));
  started.kit.unplug();
  await flushPromises();
  return started;
}

describe("hits", () => {
  test.each([USB_KIT, BLUETOOTH_KIT])(
    "over $transport are decoded with the kit's preset",
    async (identity) => {
      const { kit, voices } = startConnection();
      await kit.connect(identity);

      kit.sendNote(22);

      expect(voices).toEqual(["hhClosed"]);
    },
  );

  test("follow a changed profile at once", async () => {
    const { kit, connection, voices } = startConnection();
    await kit.connect(USB_KIT);

    connection.setProfiles([
      {
        ...USB_KIT,
        ...createPresetMapping("TD-17"),
        id: "usb:TD-17",
        updatedAt: "",
        noteMap: { 22: "ride" },
      },
    ]);
    kit.sendNote(22);

    expect(voices).toEqual(["ride"]);
  });

  test("arrive once, from the system, after iOS takes over a Bluetooth kit", async () => {
    const { kit, voices, getLink } = startConnection();
    await kit.connect(BLUETOOTH_KIT);

    kit.inputs.system.setState({ sources: [{ ...BLUETOOTH_KIT, id: "system-1" }] });
    await flushPromises();
    kit.hitDrum("snare");

    expect(voices).toEqual(["snare"]);
    expect(getLink()).toMatchObject({ status: "connected", source: { input: "system" } });
  });
});

describe("a scan", () => {
  test("is needed before a Bluetooth kit is listed", async () => {
    const { kit, connection } = startConnection();

    kit.plugIn(BLUETOOTH_KIT);
    await flushPromises();

    expect(connection.getState().sources).toEqual([]);
  });

  test("times out and keeps what it found", async () => {
    const { kit, connection } = startConnection();
    const source = kit.plugIn(BLUETOOTH_KIT);

    await connection.startScan();
    await jest.advanceTimersByTimeAsync(SCAN_TIMEOUT_MS);

    expect(connection.getState()).toMatchObject({ isScanning: false, sources: [source] });
  });

  test("continues when Bluetooth is switched on after the timeout would have passed", async () => {
    const { kit, connection } = startConnection();
    kit.setScanFailure("bluetoothOff");
    await connection.startScan();
    await jest.advanceTimersByTimeAsync(2 * SCAN_TIMEOUT_MS);

    kit.setScanFailure(null);

    expect(connection.getState()).toMatchObject({ isScanning: true, scanFailure: null });
  });

  test("lists a kit that both inputs see once, as the system's", async () => {
    const { kit, connection } = startConnection();
    kit.plugIn(BLUETOOTH_KIT);
    kit.inputs.system.setState({ sources: [{ ...BLUETOOTH_KIT, id: "system-1" }] });

    await connection.startScan();
    await flushPromises();

    expect(connection.getState().sources.map(({ id }) => id)).toEqual(["system-1"]);
  });
});

describe("the last kit", () => {
  test.each([USB_KIT, BLUETOOTH_KIT])(
    "reconnects when it reappears over $transport",
    async (identity) => {
      const { kit, getLink } = await loseKit(identity);
      expect(getLink().status).toBe("lost");

      kit.plugIn(identity);
      await flushPromises();

      expect(getLink().status).toBe("connected");
    },
  );

  test("reconnects over USB under a new platform id", async () => {
    const { kit, getLink } = await loseKit(USB_KIT);

    kit.inputs.system.setState({ sources: [{ ...USB_KIT, id: "second-attachment" }] });
    await flushPromises();

    expect(getLink().status).toBe("connected");
  });

  test("is not confused with another Bluetooth kit of the same name", async () => {
    const { kit, getLink } = await loseKit(BLUETOOTH_KIT);

    kit.inputs.bluetooth.setState({ sources: [{ ...BLUETOOTH_KIT, id: "other-device" }] });
    await flushPromises();

    expect(getLink().status).toBe("lost");
  });

  test("is retried after a delay when the connection fails", async () => {
    const { kit, getLink } = await loseKit(USB_KIT);
    kit.setConnectionFailing(true);
    kit.plugIn(USB_KIT);
    await flushPromises();

    kit.setConnectionFailing(false);
    await jest.advanceTimersByTimeAsync(RETRY_DELAY_MS - 1);
    expect(getLink()).toMatchObject({ status: "failed", failure: "connectionFailed" });

    await jest.advanceTimersByTimeAsync(1);
    expect(getLink().status).toBe("connected");
  });

  test("stays disconnected after disconnect", async () => {
    const { kit, connection, getLink } = await loseKit(USB_KIT);

    connection.disconnect();
    kit.plugIn(USB_KIT);
    await flushPromises();

    expect(getLink().status).toBe("idle");
  });
});

describe("reconnect", () => {
  test("fails when the kit does not reappear in time", async () => {
    const { connection, getLink } = await loseKit(USB_KIT);

    connection.reconnect();
    await jest.advanceTimersByTimeAsync(RECONNECT_TIMEOUT_MS);

    expect(getLink()).toMatchObject({ status: "failed", failure: "notFound" });
  });

  test("fails at once while Bluetooth is off", async () => {
    const { kit, connection, getLink } = await loseKit(BLUETOOTH_KIT);
    kit.setScanFailure("bluetoothOff");

    connection.reconnect();
    await flushPromises();

    expect(getLink()).toMatchObject({ status: "failed", failure: "bluetoothOff" });
  });

  test("starts a new scan in place of one that failed", async () => {
    const { kit, connection } = await loseKit(BLUETOOTH_KIT);
    kit.setScanFailure("locationOff");
    const watchSources = jest.spyOn(kit.inputs.bluetooth, "watchSources");

    connection.reconnect();

    expect(watchSources).toHaveBeenCalledTimes(1);
  });
});

test("a port that opens after disconnect delivers no hit", async () => {
  const { kit, connection, voices, getLink } = startConnection();

  const connecting = kit.connect(USB_KIT);
  connection.disconnect();
  await connecting;
  kit.hitDrum("snare");

  expect(getLink().status).toBe("idle");
  expect(voices).toEqual([]);
});

test("each connection and each loss is reported once", async () => {
  const { kit, connection } = startConnection();
  const changes: string[] = [];
  connection.subscribeToLinkChanges((change) => changes.push(change));

  await kit.connect(USB_KIT);
  kit.unplug();

  expect(changes).toEqual(["connected", "disconnected"]);
});
