import { createEmitter, type Unsubscribe } from "@/domain/events/emitter";
import { createObservable, isShallowEqual } from "@/domain/run/observable";

export type AudioRouteKind = "speaker" | "wired" | "usb" | "bluetooth" | "other";

/** The output through which the app is heard. */
export type AudioRoute = {
  kind: AudioRouteKind;
  /** The platform's name of the device, such as "AirPods Pro". */
  name: string;
  /** Null where the platform reports none. */
  outputLatencyMs: number | null;
};

export interface AudioRouteMonitor {
  /** Returns the same object until the route or its latency changes. */
  getRoute(): AudioRoute;
  /** Reports a change of route or of its latency. */
  subscribe(listener: () => void): Unsubscribe;
  /** Reports only that sound moved to another device. */
  subscribeToDeviceChanges(listener: () => void): Unsubscribe;
}

export function getRouteId({ kind, name }: AudioRoute): string {
  return `${kind}:${name}`;
}

export function createAudioRouteMonitor(
  initialRoute: AudioRoute,
): AudioRouteMonitor & { setRoute(route: AudioRoute): void } {
  const route = createObservable(initialRoute, isShallowEqual);
  const deviceChanges = createEmitter();
  return {
    getRoute: route.getSnapshot,
    subscribe: route.subscribe,
    subscribeToDeviceChanges: deviceChanges.subscribe,
    setRoute(nextRoute) {
      const hasDeviceChanged = getRouteId(nextRoute) !== getRouteId(route.getSnapshot());
      route.setSnapshot(nextRoute);
      if (hasDeviceChanged) deviceChanges.emit();
    },
  };
}
