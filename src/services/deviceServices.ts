import { loadStoreBillingModule } from "@modules/store-billing/src";
import { randomUUID } from "expo-crypto";

import { createRun } from "@/domain/run/run";

import { createDeviceAudioEngine } from "./audio/deviceAudioEngine";
import { createDeviceAudioRoute } from "./audioRoute/deviceAudioRoute";
import { createStoreBilling } from "./billing/storeBilling";
import { deviceClock } from "./clock";
import { createDeviceFileSharer } from "./fileSharer";
import { createBluetoothMidiInput } from "./midi/bluetoothMidiInput";
import { createKitConnection } from "./midi/kitConnection";
import { createSystemMidiInput } from "./midi/systemMidiInput";
import { setNativeAppearance } from "./nativeAppearance";
import { createDeviceNetwork } from "./network";
import type { Services } from "./services";
import { openDeviceSqlDriver } from "./sqlite";
import { createDeviceTokenStore } from "./tokenStore";

export function createDeviceServices(apiUrl: string): Services {
  return {
    apiUrl,
    clock: deviceClock,
    createId: randomUUID,
    createRun,
    audio: createDeviceAudioEngine(deviceClock),
    audioRoute: createDeviceAudioRoute(),
    kit: createKitConnection({
      system: createSystemMidiInput(deviceClock),
      bluetooth: createBluetoothMidiInput(deviceClock),
    }),
    billing: createStoreBilling(loadStoreBillingModule()),
    openSqlDriver: openDeviceSqlDriver,
    tokenStore: createDeviceTokenStore(),
    network: createDeviceNetwork(apiUrl),
    fileSharer: createDeviceFileSharer(),
    setNativeAppearance,
  };
}
