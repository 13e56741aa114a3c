import { AudioFailureNotice } from "@/components/audio/AudioFailureNotice";
import { Notice } from "@/components/ui";
import type { PauseReason } from "@/domain/run/types";

import type { Player } from "../hooks/usePlayer";

const PAUSE_MESSAGES: Partial<Record<PauseReason, string>> = {
  interruption: "Paused because a call or another app took the sound. Your score so far is kept.",
  routeChange: "Paused because the sound moved to another device. Your score so far is kept.",
  background: "Paused while you were away. Your score so far is kept.",
  idle: "Paused after two passes without a hit. The silence doesn’t count against you.",
  flood:
    "Paused because your kit sent far more notes than anyone could play. Switch off MIDI Thru on its module, or unplug it and plug it back in. Your score so far is kept.",
};

/** Every failure, and the reason for a pause that the user did not ask for. */
export function PlayerNotices({ player }: { player: Player }) {
  const { storage, pauseReason } = player;
  const pauseMessage = pauseReason && PAUSE_MESSAGES[pauseReason];
  return (
    <>
      {player.hasAudioFailed && <AudioFailureNotice onRetry={player.startAudio} />}
      {storage.hasSaveFailed && !storage.isExitBlocked && (
        <Notice
          tone="danger"
          title="Your practice isn’t saved yet"
          message="This device may be out of space."
          action={{ label: "Try again", onPress: storage.retrySave }}
        />
      )}
      {player.visibleSheet === null && <SettingsFailureNotice player={player} />}
      {pauseMessage && <Notice icon="pause-circle" message={pauseMessage} />}
    </>
  );
}

export function SettingsFailureNotice({ player }: { player: Player }) {
  if (!player.hasSettingsChangeFailed) return null;
  return <Notice tone="danger" message="That setting couldn’t be saved. Try changing it again." />;
}
