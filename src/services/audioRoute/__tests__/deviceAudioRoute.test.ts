import { createEmitter } from "@/domain/events/emitter";
import type { NativeAudioRoute } from "@modules/audio-output/src";

import { createDeviceAudioRoute } from "../deviceAudioRoute";

const SPEAKER: NativeAudioRoute = { kind: "speaker", name: "Speaker", outputLatencyMs: 18 };

function createMonitor(initialRoute = SPEAKER) {
  const events = createEmitter();
  let nativeRoute = initialRoute;
  const monitor = createDeviceAudioRoute({
    getRoute: () => ({ ...nativeRoute }),
    addListener: (_event, listener) => ({ remove: events.subscribe(listener) }),
  });
  const onDeviceChange = jest.fn();
  monitor.subscribeToDeviceChanges(onDeviceChange);

  function emitRoute(route: NativeAudioRoute) {
    nativeRoute = route;
    events.emit();
  }
  return { monitor, onDeviceChange, emitRoute };
}

test("the output latency is null where the platform reports none", () => {
  const { monitor } = createMonitor({ kind: "speaker", name: "Phone" });

  expect(monitor.getRoute().outputLatencyMs).toBeNull();
});

test("another device is reported with its route", () => {
  const { monitor, onDeviceChange, emitRoute } = createMonitor();
  const headphones: NativeAudioRoute = {
    kind: "bluetooth",
    name: "Headphones",
    outputLatencyMs: 180,
  };

  emitRoute(headphones);

  expect(onDeviceChange).toHaveBeenCalledTimes(1);
  expect(monitor.getRoute()).toEqual(headphones);
});

test("a new latency on the same device is no device change", () => {
  const { monitor, onDeviceChange, emitRoute } = createMonitor();

  emitRoute({ ...SPEAKER, outputLatencyMs: 9 });

  expect(onDeviceChange).not.toHaveBeenCalled();
  expect(monitor.getRoute().outputLatencyMs).toBe(9);
});

test("an event without a change keeps the route object", () => {
  const { monitor, emitRoute } = createMonitor();
  const route = monitor.getRoute();

  emitRoute(SPEAKER);

  expect(monitor.getRoute()).toBe(route);
});
