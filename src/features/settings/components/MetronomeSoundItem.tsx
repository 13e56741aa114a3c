import { AudioFailureNotice } from "@/components/audio/AudioFailureNotice";
import { IconButton, SegmentedControl } from "@/components/ui";
import type { Pattern } from "@/domain/lesson/types";
import { DEFAULT_SETTINGS, type MetronomeSound } from "@/domain/settings/settings";
import { usePlayback } from "@/services/audio/usePlayback";

import { ControlItem } from "./ControlItem";

const SOUND_OPTIONS: { value: MetronomeSound; label: string }[] = [
  { value: "woodblock", label: "Block" },
  { value: "stickClick", label: "Sticks" },
  { value: "cowbell", label: "Cowbell" },
];

const EMPTY_BAR: Pattern = { bpm: 110, timeSig: "4/4", bars: 1, notes: [] };

type MetronomeSoundItemProps = { sound: MetronomeSound; onChange: (sound: MetronomeSound) => void };

export function MetronomeSoundItem({ sound, onChange }: MetronomeSoundItemProps) {
  const { isPlaying, hasAudioFailed, startPlayback, stopPlayback } = usePlayback();

  function playPreview(metronomeSound: MetronomeSound) {
    // The default volume, so that the preview is heard even when the Player's click is at 0.
    startPlayback({ pattern: EMPTY_BAR, click: { ...DEFAULT_SETTINGS, metronomeSound } });
  }

  function selectSound(nextSound: MetronomeSound) {
    onChange(nextSound);
    playPreview(nextSound);
  }

  return (
    <ControlItem
      icon="pulse-outline"
      title="Metronome sound"
      trailing={
        isPlaying ? (
          <IconButton icon="stop" label="Stop preview" variant="brass" onPress={stopPlayback} />
        ) : (
          <IconButton icon="play" label="Preview metronome" onPress={() => playPreview(sound)} />
        )
      }
    >
      <SegmentedControl
        label="Metronome sound"
        options={SOUND_OPTIONS}
        value={sound}
        onChange={selectSound}
      />
      {hasAudioFailed && <AudioFailureNotice onRetry={() => playPreview(sound)} />}
    </ControlItem>
  );
}
