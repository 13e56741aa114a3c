import { AppState } from "react-native";

import { loadAudioOutputModule } from "@modules/audio-output/src";

import { type AudioRoute, type AudioRouteMonitor, createAudioRouteMonitor } from "./audioRoute";

/** Its subscriptions last as long as the app. */
export function createDeviceAudioRoute(native = loadAudioOutputModule()): AudioRouteMonitor {
  function readRoute(): AudioRoute {
    const { kind, name, outputLatencyMs } = native.getRoute();
    return { kind, name, outputLatencyMs: outputLatencyMs ?? null };
  }

  const monitor = createAudioRouteMonitor(readRoute());
  const updateRoute = () => monitor.setRoute(readRoute());
  native.addListener("onRouteChanged", updateRoute);
  // iOS sends a suspended app no event, and Android sends none for a choice among attached devices.
  AppState.addEventListener("change", updateRoute);
  return monitor;
}
