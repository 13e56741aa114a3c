import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useEffect, useRef, useState } from "react";

import {
  type Playback,
  type PlaybackOptions,
  startPlayback as startPatternPlayback,
} from "@/domain/run/playback";

import { useServices } from "../ServicesContext";
import { useAudio } from "./useAudio";

/** One ungraded playback at a time. It stops on blur, on unmount and on an audio interruption. */
export function usePlayback() {
  const { audio, clock } = useServices();
  const { hasAudioFailed, startAudio } = useAudio();
  const [playback, setPlayback] = useState<Playback | null>(null);
  // The latest request. Its identity reveals a stop or a newer request while the audio starts.
  const requestRef = useRef<{ playback?: Playback }>(null);

  const stopPlayback = useCallback(() => {
    requestRef.current?.playback?.stop();
    requestRef.current = null;
    setPlayback(null);
  }, []);

  /** Resolves to null if the audio failed to start, or if the request was cancelled meanwhile. */
  const startPlayback = useCallback(
    async (options: PlaybackOptions): Promise<Playback | null> => {
      stopPlayback();
      const request: { playback?: Playback } = {};
      requestRef.current = request;
      if (!(await startAudio()) || requestRef.current !== request) return null;

      request.playback = startPatternPlayback(clock, audio, {
        ...options,
        onEnd() {
          stopPlayback();
          options.onEnd?.();
        },
      });
      setPlayback(request.playback);
      return request.playback;
    },
    [audio, clock, startAudio, stopPlayback],
  );

  useEffect(() => audio.subscribeToInterruptions(stopPlayback), [audio, stopPlayback]);
  useFocusEffect(useCallback(() => stopPlayback, [stopPlayback]));

  return { playback, isPlaying: playback !== null, hasAudioFailed, startPlayback, stopPlayback };
}
