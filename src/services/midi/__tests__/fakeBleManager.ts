import { fromByteArray } from "base64-js";
import { type BleError, BleErrorCode, State } from "react-native-ble-plx";

import { createEmitter } from "@/domain/events/emitter";

type FakeBleError = Pick<BleError, "errorCode"> & Partial<Pick<BleError, "attErrorCode">>;
type Advertisement = { id: string; name: string | null; localName: string | null };
type Listener<Value> = (error: FakeBleError | null, value: Value | null) => void;

/** The parts of the library's `Device` that the adapter uses. `operations` logs their order. */
function createFakeDevice() {
  const disconnections = createEmitter();
  let monitor: Listener<{ value: string | null }> | null = null;

  async function performOperation(name: string) {
    device.operations.push(name);
    if (!device.isConnected) throw { errorCode: BleErrorCode.DeviceNotConnected };
  }

  const device = {
    isConnected: false,
    operations: [] as string[],
    discoverAllServicesAndCharacteristics: jest.fn(() => performOperation("discover")),
    requestConnectionPriority: jest.fn(() => performOperation("priority")),
    readCharacteristicForService: jest.fn(() => performOperation("read")),
    monitorCharacteristicForService(
      _service: string,
      _characteristic: string,
      listener: NonNullable<typeof monitor>,
    ) {
      device.operations.push("monitor");
      monitor = listener;
      return { remove: () => listener({ errorCode: BleErrorCode.OperationCancelled }, null) };
    },
    onDisconnected: (listener: () => void) => ({ remove: disconnections.subscribe(listener) }),
    async cancelConnection() {
      await performOperation("cancel");
      device.isConnected = false;
    },
    emitValue(bytes: number[] | null) {
      monitor?.(null, { value: bytes && fromByteArray(Uint8Array.from(bytes)) });
    },
    /** The library reports a lost link both to the monitor and as a disconnection. */
    dropLink() {
      device.isConnected = false;
      monitor?.({ errorCode: BleErrorCode.DeviceDisconnected }, null);
      disconnections.emit();
    },
  };
  return device;
}

/** The parts of the library's `BleManager` that the adapter uses, with one device in range. */
export function createFakeBleManager() {
  const stateChanges = createEmitter<State>();
  const device = createFakeDevice();
  let state = State.PoweredOn;
  let scanListener: Listener<Advertisement> | null = null;

  return {
    device,
    onStateChange(listener: (state: State) => void, shouldEmitCurrent: boolean) {
      if (shouldEmitCurrent) void Promise.resolve(state).then(listener);
      return { remove: stateChanges.subscribe(listener) };
    },
    startDeviceScan: jest.fn(
      async (_services: string[], _options: object, listener: Listener<Advertisement>) => {
        scanListener = listener;
      },
    ),
    async stopDeviceScan() {
      scanListener = null;
    },
    connectToDevice: jest.fn(async () => {
      device.isConnected = true;
      return device;
    }),
    isScanning: () => scanListener !== null,
    setState(nextState: State) {
      state = nextState;
      stateChanges.emit(state);
    },
    emitAdvertisement: (advertisement: Advertisement) => scanListener?.(null, advertisement),
    emitScanError: (errorCode: BleErrorCode) => scanListener?.({ errorCode }, null),
  };
}
