import { useCallback, useEffect, useState } from "react";

import type { HitEvent } from "@/domain/grading/types";
import {
  addCalibrationHit,
  CALIBRATION_BPM,
  type CalibrationHit,
  type CalibrationResult,
  measureCalibration,
} from "@/domain/midi/calibration";
import type { Playback } from "@/domain/run/playback";
import { usePlayback } from "@/services/audio/usePlayback";
import { useServices } from "@/services/ServicesContext";
import { useAppSelector } from "@/store/hooks";
import { selectSettings } from "@/store/settingsSlice";

export type CalibrationPhase =
  CalibrationResult | { status: "ready" | "listening" | "interrupted" };

type Attempt = { playback: Playback; hits: CalibrationHit[] };

/** Plays the click and measures hits against it. Kit hits arrive by themselves; pads call `addHit`. */
export function useCalibration() {
  const { kit } = useServices();
  const { metronomeSound } = useAppSelector(selectSettings);
  const { playback, hasAudioFailed, startPlayback, stopPlayback } = usePlayback();
  const [attempt, setAttempt] = useState<Attempt | null>(null);
  const phase = getPhase(attempt, playback);
  const isListening = phase.status === "listening";

  function startClick() {
    return startPlayback({
      pattern: { bpm: CALIBRATION_BPM, timeSig: "4/4", bars: 1, notes: [] },
      click: { metronomeSound, metronomeSubdivision: "beat", clickVolume: 1 },
      isLooping: true,
    });
  }

  async function startAttempt() {
    const click = await startClick();
    setAttempt(click && { playback: click, hits: [] });
  }

  function cancelAttempt() {
    stopPlayback();
    setAttempt(null);
  }

  const addHit = useCallback(({ voice, timestampMs }: HitEvent) => {
    // A foot that keeps time on the pedal is not what the user was asked to play.
    if (voice === "hhPedal") return;
    setAttempt(
      (current) =>
        current && {
          ...current,
          hits: addCalibrationHit(current.hits, timestampMs - current.playback.startTimeMs),
        },
    );
  }, []);

  useEffect(() => {
    if (!isListening) return;
    const unsubscribe = kit.subscribeToHits(addHit);
    return () => {
      unsubscribe();
      stopPlayback();
    };
  }, [isListening, kit, addHit, stopPlayback]);

  const isTestClickOn = playback !== null && playback !== attempt?.playback;
  return {
    phase,
    hits: attempt?.hits ?? [],
    hasAudioFailed,
    isTestClickOn,
    toggleTestClick: () => (isTestClickOn ? stopPlayback() : void startClick()),
    startAttempt,
    cancelAttempt,
    addHit,
  };
}

function getPhase(attempt: Attempt | null, playback: Playback | null): CalibrationPhase {
  if (attempt === null) return { status: "ready" };
  return (
    measureCalibration(attempt.hits) ?? {
      status: playback === attempt.playback ? "listening" : "interrupted",
    }
  );
}
