import {
  type BleError,
  BleErrorCode,
  type BleManager,
  type Device,
  ScanMode,
  State,
} from "react-native-ble-plx";

import type { Unsubscribe } from "@/domain/events/emitter";

import { hasRuntimePermissions } from "./bluetoothPermission";
import type { MidiSource, ScanFailure, SourceList } from "./midiInput";

export const MIDI_SERVICE_UUID = "03b80e5a-ede8-4b33-a751-6ce34ec4c700";

const FAILURES_BY_STATE: Partial<Record<State, ScanFailure>> = {
  [State.PoweredOff]: "bluetoothOff",
  [State.Unauthorized]: "permissionDenied",
  [State.Unsupported]: "unsupported",
};

const FAILURES_BY_ERROR_CODE: Partial<Record<BleErrorCode, ScanFailure>> = {
  [BleErrorCode.BluetoothPoweredOff]: "bluetoothOff",
  [BleErrorCode.BluetoothUnauthorized]: "permissionDenied",
  [BleErrorCode.BluetoothUnsupported]: "unsupported",
  [BleErrorCode.LocationServicesDisabled]: "locationOff",
};

/** Scans for the MIDI service whenever the adapter is on, until unsubscribed. */
export function scanForSources(
  manager: BleManager,
  listener: (list: SourceList) => void,
): Unsubscribe {
  let sources: MidiSource[] = [];
  let isWatching = true;

  function reportEmptyList(failure: ScanFailure | null) {
    sources = [];
    if (isWatching) listener({ sources, failure });
  }

  function reportError(error: BleError) {
    reportEmptyList(FAILURES_BY_ERROR_CODE[error.errorCode] ?? "scanFailed");
  }

  function reportDevice({ id, localName, name }: Device) {
    // A device advertises repeatedly, and its name can come in a later packet than its service.
    const listed = sources.find((source) => source.id === id);
    const sourceName = (localName ?? name)?.trim() || (listed?.name ?? "Bluetooth kit");
    if (listed?.name === sourceName) return;
    const others = sources.filter((source) => source !== listed);
    sources = [...others, { id, name: sourceName, transport: "bluetooth" }];
    listener({ sources, failure: null });
  }

  async function applyState(state: State) {
    const isPermitted = await hasRuntimePermissions();
    reportEmptyList(isPermitted ? (FAILURES_BY_STATE[state] ?? null) : "permissionDenied");
    if (!isWatching) return;
    // The library keeps the listener of a scan that the adapter ended, until this call.
    void manager.stopDeviceScan();
    if (!isPermitted || state !== State.PoweredOn) return;
    await manager
      .startDeviceScan([MIDI_SERVICE_UUID], { scanMode: ScanMode.Balanced }, (error, device) => {
        if (error) reportError(error);
        else if (device) reportDevice(device);
      })
      .catch(reportError);
  }

  const states = manager.onStateChange(applyState, true);
  return () => {
    isWatching = false;
    states.remove();
    void manager.stopDeviceScan();
  };
}
