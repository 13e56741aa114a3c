import { useMemo, useState } from "react";

import { cycleCell, findCell, setCellVoice } from "@/domain/composition/edits";
import { type GridPosition, locateStep } from "@/domain/composition/grid";
import type { CompositionContent } from "@/domain/composition/types";
import type { DrumVoice } from "@/domain/lesson/voices";
import { getNoteGain } from "@/domain/run/drumSounds";
import { useAudio } from "@/services/audio/useAudio";
import { editDraft } from "@/store/editorSlice";
import { useAppDispatch } from "@/store/hooks";

/** Its identity is stable, so that an edit renders only the cells that it changed. */
export type CellActions = {
  cycleCell: (position: GridPosition) => void;
  setVoice: (position: GridPosition, voice: DrumVoice) => void;
  openVoicePicker: (position: GridPosition) => void;
};

/** Edits cells and sounds the result. `onBarEdited` must be stable. */
export function useCellEditing(onBarEdited: (bar: number) => void) {
  const dispatch = useAppDispatch();
  const { playVoice, startAudio, hasAudioFailed } = useAudio();
  const [pickerPosition, setPickerPosition] = useState<GridPosition | null>(null);

  const actions = useMemo((): CellActions => {
    function editCell(
      position: GridPosition,
      edit: (content: CompositionContent) => CompositionContent,
    ) {
      const { content } = dispatch(editDraft(edit));
      const location = locateStep(content, position.step);
      const cell = findCell(content.cells, position);
      if (cell) void playVoice(cell.voice, getNoteGain({ ...location, ...cell }));
      onBarEdited(location.bar);
    }
    return {
      cycleCell: (position) => editCell(position, (content) => cycleCell(content, position)),
      setVoice: (position, voice) =>
        editCell(position, (content) => setCellVoice(content, position, voice)),
      openVoicePicker: setPickerPosition,
    };
  }, [dispatch, onBarEdited, playVoice]);

  return {
    actions,
    pickerPosition,
    closeVoicePicker: () => setPickerPosition(null),
    hasAudioFailed,
    startAudio,
  };
}
