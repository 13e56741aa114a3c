import { useState } from "react";

import {
  Button,
  Chip,
  Column,
  Confirmation,
  ListItem,
  Row,
  Sheet,
  Text,
  TextField,
} from "@/components/ui";
import { type DrumVoice, VOICE_LABELS } from "@/domain/lesson/voices";
import {
  addSubstitute,
  assignNote,
  listNotes,
  MAX_NOTE,
  parseNoteNumber,
  removeSubstitutes,
  unassignNote,
} from "@/domain/midi/mapping";
import type { KitMapping } from "@/domain/midi/types";

import { describeSubstitutes } from "../kitText";
import { SubstitutePicker } from "./SubstitutePicker";

type VoiceEditorSheetProps = {
  voice: DrumVoice;
  mapping: KitMapping;
  onChange: (mapping: KitMapping) => void;
  onClose: () => void;
};

type Page =
  { name: "notes" | "substitute" } | { name: "conflict"; note: number; currentVoice: DrumVoice };

/** Edits one voice's notes and substitute by hand, which needs no connected kit. */
export function VoiceEditorSheet({ voice, mapping, onChange, onClose }: VoiceEditorSheetProps) {
  const [page, setPage] = useState<Page>({ name: "notes" });
  const label = VOICE_LABELS[voice];
  const notes = listNotes(mapping, voice);
  const substitutesText = describeSubstitutes(mapping, voice);

  function applyChange(nextMapping: KitMapping) {
    onChange(nextMapping);
    setPage({ name: "notes" });
  }

  function addNote(note: number) {
    const currentVoice = mapping.noteMap[note];
    if (currentVoice && currentVoice !== voice) setPage({ name: "conflict", note, currentVoice });
    else applyChange(assignNote(mapping, note, voice));
  }

  return (
    <Sheet
      isVisible
      title={page.name === "substitute" ? `Instead of ${label}` : label}
      onClose={onClose}
    >
      {page.name === "conflict" && (
        <Confirmation
          message={`Note ${page.note} is already ${VOICE_LABELS[page.currentVoice]}.`}
          confirmLabel={`Use for ${label}`}
          cancelLabel={`Keep as ${VOICE_LABELS[page.currentVoice]}`}
          onConfirm={() => applyChange(assignNote(mapping, page.note, voice))}
          onCancel={() => setPage({ name: "notes" })}
        />
      )}
      {page.name === "substitute" && (
        <SubstitutePicker
          voice={voice}
          mapping={mapping}
          onPick={(substitute) => applyChange(addSubstitute(mapping, voice, substitute))}
        />
      )}
      {page.name === "notes" && (
        <>
          <Column>
            <Text color="muted">
              {notes.length > 0
                ? "These notes play it. Tap one to remove it."
                : "No note plays it yet."}
            </Text>
            <Row gap="xs" isWrapping>
              {notes.map((note) => (
                <Chip
                  key={note}
                  label={`Note ${note}`}
                  icon="close-circle"
                  accessibilityLabel={`Remove note ${note}`}
                  onPress={() => onChange(unassignNote(mapping, note))}
                />
              ))}
            </Row>
          </Column>
          <NoteForm onAdd={addNote} />
          {substitutesText ? (
            <ListItem
              isFlush
              icon="swap-horizontal"
              title={substitutesText}
              trailing={
                <Button
                  label="Remove"
                  variant="text"
                  accessibilityLabel="Remove substitute"
                  onPress={() => onChange(removeSubstitutes(mapping, voice))}
                />
              }
            />
          ) : (
            <ListItem
              isFlush
              icon="swap-horizontal"
              title="I don’t have it"
              subtitle="Play its notes on another drum"
              onPress={() => setPage({ name: "substitute" })}
            />
          )}
        </>
      )}
    </Sheet>
  );
}

function NoteForm({ onAdd }: { onAdd: (note: number) => void }) {
  const [text, setText] = useState("");
  const [isInvalid, setIsInvalid] = useState(false);

  function submitNote() {
    const note = parseNoteNumber(text);
    setIsInvalid(note === null);
    if (note === null) return;
    setText("");
    onAdd(note);
  }

  return (
    <Column gap="sm">
      <TextField
        label="MIDI note number"
        value={text}
        onChangeText={setText}
        onSubmitEditing={submitNote}
        inputMode="numeric"
        returnKeyType="done"
        placeholder={`0 to ${MAX_NOTE}`}
        error={isInvalid ? `Enter a whole number from 0 to ${MAX_NOTE}.` : undefined}
      />
      <Button label="Add note" variant="secondary" size="medium" icon="add" onPress={submitNote} />
    </Column>
  );
}
