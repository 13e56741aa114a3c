import Constants from "expo-constants";
import { randomUUID } from "expo-crypto";
import { Platform } from "react-native";

import { createDeviceAudioEngine } from "@/services/audio/deviceAudioEngine";
import { deviceClock } from "@/services/clock";
import { createDeviceServices } from "@/services/deviceServices";
import type { Services } from "@/services/services";
import { openDeviceSqlDriver } from "@/services/sqlite";

import { createDevBilling } from "./billing/devBilling";
import { createBrowserFileSharer } from "./browser/fileSharer";
import { createBrowserNetwork } from "./browser/network";
import { createBrowserTokenStore } from "./browser/tokenStore";
import { createKitStandIns } from "./kitStandIns";

const API_PORT = 8080;

export type StandIns = ReturnType<typeof createDevServices>["standIns"];

/** The development server runs on the computer that serves the bundle. */
function getApiUrl(): string {
  const host =
    Platform.OS === "web" ? location.hostname : Constants.expoConfig?.hostUri?.split(":")[0];
  return (
    window.stickwiseOptions?.apiUrl ??
    process.env.EXPO_PUBLIC_API_URL ??
    `http://${host}:${API_PORT}`
  );
}

/** A phone keeps every real adapter but billing. A browser also gets the scripted kit. */
export function createDevServices() {
  const apiUrl = getApiUrl();
  const standIns = { ...createKitStandIns(deviceClock), billing: createDevBilling(apiUrl) };
  const services: Services =
    Platform.OS === "web"
      ? {
          ...standIns,
          apiUrl,
          clock: deviceClock,
          createId: randomUUID,
          audio: standIns.scriptedKit.observeAudio(createDeviceAudioEngine(deviceClock)),
          openSqlDriver: openDeviceSqlDriver,
          tokenStore: createBrowserTokenStore(),
          network: createBrowserNetwork(),
          fileSharer: createBrowserFileSharer(),
          setNativeAppearance: () => {},
        }
      : { ...createDeviceServices(apiUrl), billing: standIns.billing };
  return { services, standIns };
}
