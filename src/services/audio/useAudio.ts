import { useCallback, useState } from "react";

import type { DrumVoice } from "@/domain/lesson/voices";

import { useServices } from "../ServicesContext";

export function useAudio() {
  const { audio } = useServices();
  const [hasAudioFailed, setHasAudioFailed] = useState(false);

  /** Resolves to whether the output is running. A failure also sets `hasAudioFailed`. */
  const startAudio = useCallback(async () => {
    const isRunning = await audio.start().then(
      () => true,
      () => false,
    );
    setHasAudioFailed(!isRunning);
    return isRunning;
  }, [audio]);

  const playVoice = useCallback(
    async (voice: DrumVoice, gain = 1) => {
      if (await startAudio()) audio.playSample(voice, gain);
    },
    [audio, startAudio],
  );

  return { hasAudioFailed, startAudio, playVoice };
}
