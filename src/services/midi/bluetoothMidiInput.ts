import { toByteArray } from "base64-js";
import {
  BleATTErrorCode,
  type BleError,
  BleErrorCode,
  BleManager,
  ConnectionPriority,
  type Device,
  State,
} from "react-native-ble-plx";

import type { Clock } from "@/domain/run/ports";

import { requestRuntimePermissions } from "./bluetoothPermission";
import { MIDI_SERVICE_UUID, scanForSources } from "./bluetoothScan";
import type { BluetoothMidiInput, MidiPort, PortListener } from "./midiInput";

const MIDI_CHARACTERISTIC_UUID = "7772e5db-3868-4112-a1a9-f2669d106bf3";
const CONNECTION_TIMEOUT_MS = 10_000;
/** Long enough for the user to answer the system's pairing dialog. */
export const SETUP_TIMEOUT_MS = 30_000;
export const PAIRING_RETRY_DELAY_MS = 2000;

/** BLE-MIDI over GATT, through react-native-ble-plx. */
export function createBluetoothMidiInput(clock: Clock): BluetoothMidiInput {
  let manager: BleManager | undefined;

  /** Creating the manager shows the iOS permission prompt, so it waits until Bluetooth is used. */
  function getManager(): BleManager {
    manager ??= new BleManager();
    return manager;
  }

  return {
    packetFormat: "bleMidi",
    async requestPermission() {
      await requestRuntimePermissions();
      await waitForKnownState(getManager());
    },
    watchSources: (listener) => scanForSources(getManager(), listener),
    async openPort(sourceId, listener) {
      const device = await getManager().connectToDevice(sourceId, {
        timeout: CONNECTION_TIMEOUT_MS,
      });
      // Cancelling the connection rejects whichever operation is pending.
      const setupTimer = setTimeout(() => cancelConnection(device), SETUP_TIMEOUT_MS);
      try {
        await device.discoverAllServicesAndCharacteristics();
        // Shortens Android's connection interval to about 15 ms. A kit that refuses still works.
        await Promise.allSettled([device.requestConnectionPriority(ConnectionPriority.High)]);
        await readUntilPaired(device);
        return monitorPackets(device, listener, clock);
      } catch (error) {
        cancelConnection(device);
        throw error;
      } finally {
        clearTimeout(setupTimer);
      }
    },
  };
}

/** On iOS the state is `Unknown` until the user has answered the permission prompt. */
function waitForKnownState(manager: BleManager): Promise<void> {
  return new Promise((resolve) => {
    const states = manager.onStateChange((state) => {
      if (state === State.Unknown) return;
      states.remove();
      resolve();
    }, true);
  });
}

/** BLE-MIDI starts with one read. On a kit that needs encryption, it opens the pairing dialog. */
async function readUntilPaired(device: Device): Promise<void> {
  const error = await device
    .readCharacteristicForService(MIDI_SERVICE_UUID, MIDI_CHARACTERISTIC_UUID)
    .then(
      () => null,
      (readError: BleError) => readError,
    );
  if (error === null) return;

  const isPairing =
    error.attErrorCode === BleATTErrorCode.InsufficientAuthentication ||
    error.attErrorCode === BleATTErrorCode.InsufficientEncryption;
  if (isPairing) {
    await new Promise((resolve) => setTimeout(resolve, PAIRING_RETRY_DELAY_MS));
    return readUntilPaired(device);
  }
  // A kit that only refuses the read can still send notifications.
  if (error.errorCode !== BleErrorCode.CharacteristicReadFailed) throw error;
}

function monitorPackets(device: Device, listener: PortListener, clock: Clock): MidiPort {
  let isOpen = true;

  function reportDisconnection() {
    // Removing the monitor also calls it with an error, `OperationCancelled`.
    if (!isOpen) return;
    isOpen = false;
    listener.onDisconnect();
  }

  const disconnections = device.onDisconnected(reportDisconnection);
  const notifications = device.monitorCharacteristicForService(
    MIDI_SERVICE_UUID,
    MIDI_CHARACTERISTIC_UUID,
    (error, characteristic) => {
      const timestampMs = clock.getTimeMs();
      if (error) reportDisconnection();
      if (!isOpen || !characteristic?.value) return;
      listener.onPacket({ bytes: Array.from(toByteArray(characteristic.value)), timestampMs });
    },
  );
  return {
    close() {
      isOpen = false;
      disconnections.remove();
      notifications.remove();
      cancelConnection(device);
    },
  };
}

/** The library rejects when the device is already disconnected, which is the intended state. */
function cancelConnection(device: Device) {
  void Promise.allSettled([device.cancelConnection()]);
}
