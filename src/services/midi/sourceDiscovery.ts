import type { Unsubscribe } from "@/domain/events/emitter";
import { getKitId } from "@/domain/midi/mapping";

import type { MidiInputs, MidiSource, ScanFailure, SourceList } from "./midiInput";

export const SCAN_TIMEOUT_MS = 8000;

const EMPTY_LIST: SourceList = { sources: [], failure: null };

/** A source together with the input that lists it. */
export type KitSource = MidiSource & { input: keyof MidiInputs };

export type DiscoveryState = {
  sources: KitSource[];
  /** True during a scan that the user asked for. */
  isScanning: boolean;
  scanFailure: ScanFailure | null;
};

/**
 * Merges the sources of both inputs. The radio scans only during `startScan` or a background scan;
 * what it found stays listed until it scans again.
 */
export function createSourceDiscovery(inputs: MidiInputs, onChange: () => void) {
  const lists = { system: EMPTY_LIST, bluetooth: EMPTY_LIST };
  let stopBluetoothWatch: Unsubscribe | null = null;
  let scanTimer: ReturnType<typeof setTimeout> | undefined;
  let isScanRequested = false;
  let isBackgroundScanOn = false;

  function listSources(input: keyof MidiInputs): KitSource[] {
    return lists[input].sources.map((source) => ({ ...source, input }));
  }

  function getState(): DiscoveryState {
    const systemSources = listSources("system");
    const systemKitIds = systemSources.map(getKitId);
    const otherSources = listSources("bluetooth").filter(
      (source) => !systemKitIds.includes(getKitId(source)),
    );
    const scanFailure = lists.bluetooth.failure;
    return {
      sources: [...systemSources, ...otherSources],
      isScanning: isScanRequested && scanFailure === null,
      scanFailure,
    };
  }

  function restartBluetoothWatch() {
    stopBluetoothWatch?.();
    lists.bluetooth = EMPTY_LIST;
    stopBluetoothWatch = inputs.bluetooth.watchSources((list) => {
      lists.bluetooth = list;
      // A failed scan has no timeout, so that it continues when Bluetooth is switched on.
      clearTimeout(scanTimer);
      if (isScanRequested && !list.failure) scanTimer = setTimeout(stopScan, SCAN_TIMEOUT_MS);
      onChange();
    });
  }

  function stopUnusedBluetoothWatch() {
    if (isScanRequested || isBackgroundScanOn) return;
    stopBluetoothWatch?.();
    stopBluetoothWatch = null;
  }

  async function startScan() {
    isScanRequested = true;
    lists.bluetooth = EMPTY_LIST;
    clearTimeout(scanTimer);
    onChange();
    await inputs.bluetooth.requestPermission();
    if (isScanRequested) restartBluetoothWatch();
  }

  function stopScan() {
    if (!isScanRequested) return;
    isScanRequested = false;
    clearTimeout(scanTimer);
    stopUnusedBluetoothWatch();
    onChange();
  }

  function setBackgroundScan(isOn: boolean) {
    if (isOn === isBackgroundScanOn) return;
    isBackgroundScanOn = isOn;
    if (isOn) restartBluetoothWatch();
    else stopUnusedBluetoothWatch();
  }

  function watchSystemSources(): Unsubscribe {
    return inputs.system.watchSources((list) => {
      lists.system = list;
      onChange();
    });
  }

  return { getState, startScan, stopScan, setBackgroundScan, watchSystemSources };
}
