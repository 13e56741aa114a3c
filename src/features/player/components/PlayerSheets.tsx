import { AudioFailureNotice } from "@/components/audio/AudioFailureNotice";
import { DrumKey } from "@/components/staff";
import { Confirmation, Sheet } from "@/components/ui";
import { findLesson } from "@/content/catalog";
import { listVoices } from "@/domain/lesson/voices";
import { LessonIntroductionSheet } from "@/features/courses";

import type { Player } from "../hooks/usePlayer";
import { PracticeOptionsSheet } from "./PracticeOptionsSheet";

export function PlayerSheets({ player }: { player: Player }) {
  const { lesson, storage, visibleSheet, closeSheet } = player;
  const catalogLesson = findLesson(lesson.id);
  return (
    <>
      {catalogLesson && (
        <LessonIntroductionSheet
          lesson={catalogLesson}
          isVisible={visibleSheet === "introduction"}
          onClose={closeSheet}
        />
      )}
      <PracticeOptionsSheet player={player} />
      <Sheet isVisible={visibleSheet === "drumKey"} title="Drum key" onClose={closeSheet}>
        {player.hasAudioFailed && <AudioFailureNotice onRetry={player.startAudio} />}
        <DrumKey voices={listVoices(lesson.notes)} onPlayVoice={player.playVoice} />
      </Sheet>
      <Sheet
        isVisible={storage.isExitBlocked}
        title="This run isn’t saved yet"
        onClose={storage.cancelExit}
      >
        <Confirmation
          message="It couldn’t be stored, perhaps because this device is out of space. Free some up and try again."
          confirmLabel="Try again"
          cancelLabel="Leave without saving"
          isLoading={storage.isExiting}
          onConfirm={storage.retrySave}
          onCancel={storage.exitWithoutSaving}
        />
      </Sheet>
    </>
  );
}
