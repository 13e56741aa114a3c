import { useEffect, useEffectEvent, useRef } from "react";

import type { PadsHandle } from "@/components/pads/Pads";
import { listVoices } from "@/domain/lesson/voices";
import { getCursorDelayMs } from "@/domain/run/latency";
import { useActiveInput } from "@/features/kit";
import { type StackParams, useStackNavigation } from "@/routes";
import { useAudio } from "@/services/audio/useAudio";
import { usePlayback } from "@/services/audio/usePlayback";
import { useSettings } from "@/store/useSettings";

import { useAutomaticPause } from "./useAutomaticPause";
import { useHandsFree } from "./useHandsFree";
import { type SheetName, usePlayerSheets } from "./usePlayerSheets";
import { useRun } from "./useRun";
import { useRunOptions } from "./useRunOptions";
import { useRunStorage } from "./useRunStorage";
import { useSnapshot } from "./useSnapshot";

export type Player = ReturnType<typeof usePlayer>;

/**
 * The state and commands that every layout of the Player shares, so that rotation loses nothing.
 * None of it changes with a hit or a bar: the views that show those subscribe to `run`.
 */
export function usePlayer({ lesson, drill, isAutoStart }: StackParams["Player"]) {
  const navigation = useStackNavigation();
  const input = useActiveInput();
  const { settings, changeSettings, hasChangeFailed } = useSettings();
  const { options, changeOptions } = useRunOptions(drill);
  const { run, latency } = useRun(lesson, options);
  const storage = useRunStorage(lesson, run);
  const { visibleSheet, setVisibleSheet, closeSheet } = usePlayerSheets(lesson.id);
  const { hasAudioFailed, startAudio, playVoice } = useAudio();
  const { playback: listenPlayback, startPlayback, stopPlayback } = usePlayback();
  const status = useSnapshot(run.position, "status");
  const pauseReason = useSnapshot(run.position, "pauseReason");
  const padsRef = useRef<PadsHandle>(null);
  const isRunning = status === "countIn" || status === "playing";

  async function runWithAudio(command: () => void) {
    if (!(await startAudio()) || !navigation.isFocused()) return;
    stopPlayback();
    command();
  }

  /** Reads the status after the audio has started, so that a double tap starts one attempt. */
  function startOrResumeRun() {
    closeSheet();
    void runWithAudio(() =>
      run.position.getSnapshot().status === "ready" ? run.start() : run.resume(),
    );
  }

  function startListening() {
    run.pause("user");
    void startPlayback({
      pattern: lesson,
      tempoPct: options.tempoPct,
      range: options.loop,
      isLooping: options.loop !== undefined,
      click: settings.isMetronomeOn ? settings : undefined,
      cursorDelayMs: getCursorDelayMs(latency),
    });
  }

  function openSheet(name: SheetName) {
    run.pause("user");
    stopPlayback();
    setVisibleSheet(name);
  }

  const handleMount = useEffectEvent(() => {
    if (isAutoStart && visibleSheet === null) startOrResumeRun();
    else void startAudio();
  });
  useEffect(() => handleMount(), []);
  // Listen keeps the options that it started with, so a change of options ends it.
  useEffect(() => stopPlayback, [options, stopPlayback]);
  useAutomaticPause(run);
  useHandsFree((gesture) => {
    if (gesture === "crash" && !isRunning) startOrResumeRun();
  });

  return {
    lesson,
    run,
    status,
    isRunning,
    pauseReason,
    hasKit: input.kind === "kit",
    hasPads: input.kind === "pads" && pauseReason !== "disconnection",
    padVoices: options.practisedVoices ?? listVoices(lesson.notes),
    padsRef,
    isCalibrated: input.calibrationMs !== null,
    options,
    isLooping: options.loop !== undefined || options.isSpeedBuilderOn === true,
    changeOptions,
    settings,
    changeSettings,
    hasSettingsChangeFailed: hasChangeFailed,
    storage,
    visibleSheet,
    openSheet,
    closeSheet,
    hasAudioFailed,
    startAudio,
    playVoice,
    listenPlayback,
    startListening: () => void runWithAudio(startListening),
    stopListening: stopPlayback,
    startOrResumeRun,
    restartRun: () => void runWithAudio(run.start),
    pauseRun: () => run.pause("user"),
  };
}
