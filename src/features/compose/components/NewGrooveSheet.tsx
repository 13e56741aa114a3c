import { Button, Column, Row, Sheet, Text, Touchable } from "@/components/ui";
import { STARTER_GROOVES } from "@/content/starterGrooves";
import { BLANK_CONTENT } from "@/domain/composition/draft";
import type { CompositionContent } from "@/domain/composition/types";
import { useServices } from "@/services/ServicesContext";

import { useOpenDraft } from "../hooks/useOpenDraft";
import { describeGroove } from "../labels";
import { GroovePreview } from "./GroovePreview";

type NewGrooveSheetProps = { onOpened: () => void; onClose: () => void };

export function NewGrooveSheet({ onOpened, onClose }: NewGrooveSheetProps) {
  const { createId } = useServices();
  const { requestDraft, discardStep } = useOpenDraft(onOpened);
  const startFrom = (content: CompositionContent) => requestDraft({ id: createId(), content });

  if (discardStep) return <Sheet {...discardStep} />;
  return (
    <Sheet isVisible title="Start a new groove" onClose={onClose}>
      <Button label="Empty grid" icon="grid-outline" onPress={() => startFrom(BLANK_CONTENT)} />
      <Text variant="overline" color="muted">
        Or make a starter your own
      </Text>
      {STARTER_GROOVES.map((starter) => (
        <Touchable
          key={starter.name}
          aria-label={`${starter.name}, ${describeGroove(starter)}`}
          onPress={() => startFrom(starter)}
        >
          <Column gap="xs">
            <Row justify="space-between" align="baseline" isWrapping>
              <Text variant="rowTitle">{starter.name}</Text>
              <Text variant="caption" color="muted">
                {describeGroove(starter)}
              </Text>
            </Row>
            <GroovePreview content={starter} height={60} />
          </Column>
        </Touchable>
      ))}
    </Sheet>
  );
}
