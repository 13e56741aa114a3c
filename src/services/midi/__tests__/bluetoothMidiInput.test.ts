import { PermissionsAndroid, Platform } from "react-native";
import {
  BleATTErrorCode,
  BleErrorCode,
  BleManager,
  ConnectionPriority,
  State,
} from "react-native-ble-plx";

import { createSimulatedClock } from "@test/simulatedClock";

import {
  createBluetoothMidiInput,
  PAIRING_RETRY_DELAY_MS,
  SETUP_TIMEOUT_MS,
} from "../bluetoothMidiInput";
import { createFakeBleManager } from "./fakeBleManager";

jest.mock("react-native-ble-plx", () => ({
  ...jest.requireActual("react-native-ble-plx"),
  BleManager: jest.fn(),
}));
jest.useFakeTimers();
afterEach(() => jest.restoreAllMocks());

const NOW_MS = 5000;
const PAIRING_ERROR = {
  errorCode: BleErrorCode.CharacteristicReadFailed,
  attErrorCode: BleATTErrorCode.InsufficientEncryption,
};

const flushPromises = () => jest.advanceTimersByTimeAsync(0);

function createInput() {
  const manager = createFakeBleManager();
  (BleManager as jest.Mock).mockReset().mockReturnValue(manager);
  jest.spyOn(PermissionsAndroid, "check").mockResolvedValue(true);
  const input = createBluetoothMidiInput(createSimulatedClock({ startTimeMs: NOW_MS }));
  const listener = { onPacket: jest.fn(), onDisconnect: jest.fn() };
  return { input, manager, device: manager.device, listener };
}

async function startScan({ input, manager } = createInput()) {
  const onList = jest.fn();
  const stopWatching = input.watchSources(onList);
  await flushPromises();
  return { manager, stopWatching, getList: () => onList.mock.lastCall[0] };
}

function simulateAndroid(apiLevel: number) {
  jest.replaceProperty(Platform, "OS", "android");
  jest.spyOn(Platform, "Version", "get").mockReturnValue(apiLevel);
}

describe("permission", () => {
  test("no manager, and so no iOS prompt, exists before Bluetooth is used", () => {
    createInput();

    expect(BleManager).not.toHaveBeenCalled();
  });

  test("the request lasts until the iOS prompt is answered", async () => {
    jest.replaceProperty(Platform, "OS", "ios");
    const { input, manager } = createInput();
    const onAnswered = jest.fn();
    manager.setState(State.Unknown);

    void input.requestPermission().then(onAnswered);
    await flushPromises();
    expect(onAnswered).not.toHaveBeenCalled();

    manager.setState(State.Unauthorized);
    await flushPromises();
    expect(onAnswered).toHaveBeenCalled();
  });

  test.each([
    [30, ["android.permission.ACCESS_FINE_LOCATION"]],
    [31, ["android.permission.BLUETOOTH_SCAN", "android.permission.BLUETOOTH_CONNECT"]],
  ])("Android API level %i requests %j", async (apiLevel, expectedPermissions) => {
    simulateAndroid(apiLevel);
    const requestMultiple = jest
      .spyOn(PermissionsAndroid, "requestMultiple")
      .mockImplementation(jest.fn());

    await createInput().input.requestPermission();

    expect(requestMultiple).toHaveBeenCalledWith(expectedPermissions);
  });

  test("a denial on Android is reported, and no scan starts", async () => {
    simulateAndroid(33);
    const created = createInput();
    jest.spyOn(PermissionsAndroid, "check").mockResolvedValue(false);

    const { manager, getList } = await startScan(created);

    expect(getList().failure).toBe("permissionDenied");
    expect(manager.isScanning()).toBe(false);
  });
});

describe("watchSources", () => {
  test("scans for the MIDI service only", async () => {
    const { manager } = await startScan();

    expect(manager.startDeviceScan.mock.lastCall?.[0]).toEqual([
      "03b80e5a-ede8-4b33-a751-6ce34ec4c700",
    ]);
  });

  test("lists a kit once, under the name from any of its advertisements", async () => {
    const { manager, getList } = await startScan();

    for (const localName of [null, "TD-17", null])
      manager.emitAdvertisement({ id: "A", name: null, localName });

    expect(getList().sources).toEqual([{ id: "A", name: "TD-17", transport: "bluetooth" }]);
  });

  test.each([
    [State.PoweredOff, "bluetoothOff"],
    [State.Unauthorized, "permissionDenied"],
    [State.Unsupported, "unsupported"],
    [State.Resetting, null],
  ])("stops scanning in the adapter state %s and reports %s", async (state, expectedFailure) => {
    const { manager, getList } = await startScan();

    manager.setState(state);
    await flushPromises();

    expect(getList()).toEqual({ sources: [], failure: expectedFailure });
    expect(manager.isScanning()).toBe(false);
  });

  test("scans as soon as Bluetooth is switched on", async () => {
    const created = createInput();
    created.manager.setState(State.PoweredOff);
    const { manager, getList } = await startScan(created);

    manager.setState(State.PoweredOn);
    await flushPromises();

    expect(getList().failure).toBeNull();
    expect(manager.isScanning()).toBe(true);
  });

  test.each([
    [BleErrorCode.LocationServicesDisabled, "locationOff"],
    [BleErrorCode.BluetoothUnauthorized, "permissionDenied"],
    [BleErrorCode.ScanStartFailed, "scanFailed"],
  ])("reports the scan error %i as %s", async (errorCode, expectedFailure) => {
    const { manager, getList } = await startScan();

    manager.emitScanError(errorCode);

    expect(getList().failure).toBe(expectedFailure);
  });

  test("stops the scan when unsubscribed", async () => {
    const { manager, stopWatching } = await startScan();

    stopWatching();

    expect(manager.isScanning()).toBe(false);
  });

  test("starts no scan when unsubscribed during the permission check", async () => {
    const { input, manager } = createInput();

    input.watchSources(jest.fn())();
    await flushPromises();

    expect(manager.isScanning()).toBe(false);
  });
});

describe("openPort", () => {
  test("discovers, requests high priority and reads once before it monitors", async () => {
    const { input, device, listener } = createInput();

    await input.openPort("A", listener);

    expect(device.operations).toEqual(["discover", "priority", "read", "monitor"]);
    expect(device.requestConnectionPriority).toHaveBeenCalledWith(ConnectionPriority.High);
  });

  test("delivers each notification that has a value, with its arrival time", async () => {
    const { input, device, listener } = createInput();
    const bytes = [0x80, 0x81, 0x99, 38, 100];
    await input.openPort("A", listener);

    for (const value of [null, [], bytes]) device.emitValue(value);

    expect(listener.onPacket.mock.calls).toEqual([[{ bytes, timestampMs: NOW_MS }]]);
  });

  test("rejects when the connection times out", async () => {
    const { input, manager, listener } = createInput();
    const timeoutError = { errorCode: BleErrorCode.OperationTimedOut };
    manager.connectToDevice.mockRejectedValue(timeoutError);

    await expect(input.openPort("A", listener)).rejects.toBe(timeoutError);
    expect(manager.connectToDevice).toHaveBeenCalledWith("A", { timeout: 10_000 });
  });

  test("releases the device when service discovery fails", async () => {
    const { input, device, listener } = createInput();
    const discoveryError = { errorCode: BleErrorCode.ServicesDiscoveryFailed };
    device.discoverAllServicesAndCharacteristics.mockRejectedValue(discoveryError);

    await expect(input.openPort("A", listener)).rejects.toBe(discoveryError);
    expect(device.isConnected).toBe(false);
  });

  test("opens although the kit refuses high priority and the read", async () => {
    const { input, device, listener } = createInput();
    device.requestConnectionPriority.mockRejectedValue({ errorCode: BleErrorCode.UnknownError });
    device.readCharacteristicForService.mockRejectedValue({
      errorCode: BleErrorCode.CharacteristicReadFailed,
    });

    await input.openPort("A", listener);

    expect(device.operations).toContain("monitor");
  });

  test("reads again while the user answers the pairing dialog", async () => {
    const { input, device, listener } = createInput();
    device.readCharacteristicForService.mockRejectedValueOnce(PAIRING_ERROR);

    await Promise.all([
      input.openPort("A", listener),
      jest.advanceTimersByTimeAsync(PAIRING_RETRY_DELAY_MS),
    ]);

    expect(device.readCharacteristicForService).toHaveBeenCalledTimes(2);
  });

  test("rejects when pairing does not finish in time", async () => {
    const { input, device, listener } = createInput();
    device.readCharacteristicForService.mockImplementation(() =>
      Promise.reject(
        device.isConnected ? PAIRING_ERROR : { errorCode: BleErrorCode.DeviceNotConnected },
      ),
    );

    const [opening] = await Promise.allSettled([
      input.openPort("A", listener),
      jest.advanceTimersByTimeAsync(SETUP_TIMEOUT_MS + PAIRING_RETRY_DELAY_MS),
    ]);

    expect(opening.status).toBe("rejected");
  });

  test("reports a lost link once", async () => {
    const { input, device, listener } = createInput();
    await input.openPort("A", listener);

    device.dropLink();

    expect(listener.onDisconnect).toHaveBeenCalledTimes(1);
  });

  test("disconnects when closed, without reporting a lost link", async () => {
    const { input, device, listener } = createInput();
    const port = await input.openPort("A", listener);

    port.close();
    await flushPromises();

    expect(device.isConnected).toBe(false);
    expect(listener.onDisconnect).not.toHaveBeenCalled();
  });
});
