import { type AudioRoute, createAudioRouteMonitor } from "@/services/audioRoute/audioRoute";

export const FAKE_ROUTES = {
  speaker: { kind: "speaker", name: "Speaker", outputLatencyMs: null },
  bluetooth: { kind: "bluetooth", name: "Studio headphones", outputLatencyMs: 180 },
} satisfies Record<string, AudioRoute>;

export type FakeAudioRoute = ReturnType<typeof createFakeAudioRoute>;

/** Starts on the speaker; `setRoute` changes the route. */
export function createFakeAudioRoute() {
  return createAudioRouteMonitor(FAKE_ROUTES.speaker);
}
