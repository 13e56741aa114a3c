import { Button, Chip, Column, Row, Sheet, Text } from "@/components/ui";
import { clearBar, copyBar, listBarCells } from "@/domain/composition/edits";
import { listBarNumbers, MAX_BAR_COUNT } from "@/domain/composition/grid";
import { editDraft, selectDraftContent } from "@/store/editorSlice";
import { useAppDispatch, useAppSelector } from "@/store/hooks";

import { GroovePreview } from "./GroovePreview";

type BarSheetProps = { bar: number; onShowBar: (bar: number) => void; onClose: () => void };

export function BarSheet({ bar, onShowBar, onClose }: BarSheetProps) {
  const dispatch = useAppDispatch();
  const content = useAppSelector(selectDraftContent);
  const otherBars = listBarNumbers(content.bars).filter((other) => other !== bar);

  function copyTo(targetBar: number) {
    dispatch(editDraft((current) => copyBar(current, bar, targetBar)));
    onShowBar(targetBar);
    onClose();
  }

  function clearNotes() {
    dispatch(editDraft((current) => clearBar(current, bar)));
    onClose();
  }

  return (
    <Sheet isVisible title={`Bar ${bar}`} onClose={onClose}>
      <GroovePreview content={content} bar={bar} />
      {otherBars.length > 0 && (
        <Column gap="xxs">
          <Text variant="overline" color="muted">
            Copy over another bar
          </Text>
          <Row gap="xs" isWrapping>
            {otherBars.map((targetBar) => (
              <Chip
                key={targetBar}
                label={`Bar ${targetBar}`}
                accessibilityLabel={`Copy over bar ${targetBar}`}
                onPress={() => copyTo(targetBar)}
              />
            ))}
          </Row>
        </Column>
      )}
      <Column gap="sm">
        {content.bars < MAX_BAR_COUNT && (
          <Button
            label="Copy to a new bar"
            icon="duplicate-outline"
            onPress={() => copyTo(content.bars + 1)}
          />
        )}
        <Button
          label="Clear this bar"
          icon="trash-outline"
          variant="secondary"
          isDisabled={listBarCells(content, bar).length === 0}
          onPress={clearNotes}
        />
      </Column>
    </Sheet>
  );
}
