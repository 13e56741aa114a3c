import { useMemo, useSyncExternalStore } from "react";

import type { VoiceSubstitutes } from "@/domain/lesson/voices";
import { getKitId } from "@/domain/midi/mapping";
import { type AudioRoute, getRouteId } from "@/services/audioRoute/audioRoute";
import { useServices } from "@/services/ServicesContext";
import { useAppSelector } from "@/store/hooks";
import { selectCalibrationMs, selectKitProfile } from "@/store/kitSlice";

import { useConnectedSource } from "./useKitState";

const PADS_INPUT_ID = "pads";
const NO_SUBSTITUTES: VoiceSubstitutes = {};

export type ActiveInput = {
  id: string;
  kind: "kit" | "pads";
  name: string;
  substitutes: VoiceSubstitutes;
  route: AudioRoute;
  /** Null until this input is calibrated on this route. */
  calibrationMs: number | null;
  /** The platform's figure for the route; 0 where it reports none. */
  reportedOutputLatencyMs: number;
};

/** Returns the connected kit, or else the pads, with its latency on the current audio route. */
export function useActiveInput(): ActiveInput {
  const { audioRoute } = useServices();
  const route = useSyncExternalStore(audioRoute.subscribe, audioRoute.getRoute);
  const source = useConnectedSource();
  const id = source ? getKitId(source) : PADS_INPUT_ID;
  const substitutes = useAppSelector(
    (state) => selectKitProfile(state, id)?.substitutes ?? NO_SUBSTITUTES,
  );
  const calibrationMs = useAppSelector((state) =>
    selectCalibrationMs(state, id, getRouteId(route)),
  );

  return useMemo(
    () => ({
      id,
      kind: source ? "kit" : "pads",
      name: source?.name ?? "On-screen pads",
      substitutes,
      route,
      calibrationMs,
      reportedOutputLatencyMs: route.outputLatencyMs ?? 0,
    }),
    [id, source, substitutes, route, calibrationMs],
  );
}
