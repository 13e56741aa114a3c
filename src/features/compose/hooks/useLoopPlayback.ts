import { useEffect, useSyncExternalStore } from "react";
import { type SharedValue, useSharedValue } from "react-native-reanimated";

import type { Pattern } from "@/domain/lesson/types";
import { getPlayheadTick } from "@/domain/run/anchor";
import { getCursorDelayMs } from "@/domain/run/latency";
import { createObservable, type Observable } from "@/domain/run/observable";
import { useActiveInput } from "@/features/kit";
import { usePlayback } from "@/services/audio/usePlayback";
import { useServices } from "@/services/ServicesContext";

const PLAYHEAD_INTERVAL_MS = 16;

const NO_PLAYING_BAR = createObservable(null);

/** The tick being heard, from the start of bar 1, or null while stopped. It causes no render. */
export type PlayheadTick = SharedValue<number | null>;

/** Loops `pattern`, and follows each change to it without a gap. */
export function useLoopPlayback(pattern: Pattern) {
  const { clock } = useServices();
  const input = useActiveInput();
  const { playback, isPlaying, hasAudioFailed, startPlayback, stopPlayback } = usePlayback();
  const playheadTick: PlayheadTick = useSharedValue<number | null>(null);
  const bar: Observable<number | null> = playback?.bar ?? NO_PLAYING_BAR;
  const heardBar = useSyncExternalStore(bar.subscribe, bar.getSnapshot);

  useEffect(() => playback?.setPattern(pattern), [playback, pattern]);

  useEffect(() => {
    if (!playback) return;
    const stopTimer = clock.startInterval(() => {
      const anchor = playback.anchor.getSnapshot();
      playheadTick.set(anchor && getPlayheadTick(anchor, clock.getTimeMs()));
    }, PLAYHEAD_INTERVAL_MS);
    return () => {
      stopTimer();
      playheadTick.set(null);
    };
  }, [clock, playback, playheadTick]);

  function startLoop() {
    void startPlayback({ pattern, isLooping: true, cursorDelayMs: getCursorDelayMs(input) });
  }

  return {
    isPlaying,
    hasAudioFailed,
    playheadTick,
    // An edit can remove the bar that is being heard.
    playingBar: heardBar === null ? null : Math.min(heardBar, pattern.bars),
    startLoop,
    stopLoop: stopPlayback,
  };
}
