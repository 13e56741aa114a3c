/** Every latency term of one input on one audio route. */
export type Latency = {
  /** The measured delay from a scheduled sound to a hit played with it; null until calibrated. */
  calibrationMs: number | null;
  /** The platform's figure, which stands in for a missing calibration. */
  reportedOutputLatencyMs: number;
  /** The user's manual setting. */
  latencyOffsetMs: number;
};

type RouteLatency = Omit<Latency, "latencyOffsetMs">;

/** A calibration already contains the output latency, so the two are never added. */
function getRouteLatencyMs(latency: RouteLatency): number {
  return latency.calibrationMs ?? latency.reportedOutputLatencyMs;
}

/** Converts a source timestamp to the time that is compared with a note's scheduled time. */
export function getHitTimeMs(timestampMs: number, latency: Latency): number {
  return timestampMs - getRouteLatencyMs(latency) - latency.latencyOffsetMs;
}

/** Returns how long after its scheduled time a sound is heard. The cursor lags by this much. */
export function getCursorDelayMs(latency: RouteLatency): number {
  return Math.max(0, getRouteLatencyMs(latency));
}
