import { getTakeSection, TAKE_COUNT_IN_BARS } from "@/domain/coaching/take";
import type { Pattern } from "@/domain/lesson/types";
import { getCursorDelayMs } from "@/domain/run/latency";
import type { PlayedBar } from "@/domain/run/result";
import { useActiveInput } from "@/features/kit";
import { usePlayback } from "@/services/audio/usePlayback";
import { useAppSelector } from "@/store/hooks";
import { selectSettings } from "@/store/settingsSlice";

/** Plays recorded hits against the click, and reports the index of each played bar as it is heard. */
export function useTakePlayback(
  pattern: Pattern,
  playedBars: readonly PlayedBar[],
  onBarHeard: (index: number) => void,
) {
  const { isPlaying, hasAudioFailed, startPlayback, stopPlayback } = usePlayback();
  const settings = useAppSelector(selectSettings);
  const input = useActiveInput();

  async function playTake(startIndex: number) {
    const section = getTakeSection(pattern, playedBars, startIndex);
    if (!section) return;
    const playback = await startPlayback({
      pattern: section.pattern,
      click: settings,
      cursorDelayMs: getCursorDelayMs(input),
      onEnd: () => void playTake(section.endIndex),
    });
    if (!playback) return;
    onBarHeard(startIndex);
    playback.bar.subscribe(() => {
      onBarHeard(startIndex + playback.bar.getSnapshot() - 1 - TAKE_COUNT_IN_BARS);
    });
  }

  return { isPlaying, hasAudioFailed, playTake, stopTake: stopPlayback };
}
