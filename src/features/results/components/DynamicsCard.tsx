import { Card, Column, IconBadge, Row, Text } from "@/components/ui";
import {
  DISTINCT_ACCENT_RATIO,
  DISTINCT_GHOST_RATIO,
  type DynamicContrast,
  type Dynamics,
} from "@/domain/coaching/dynamics";

function formatForce(velocityRatio: number): string {
  const differencePct = Math.round(Math.abs(velocityRatio - 1) * 100);
  return `${differencePct}% ${velocityRatio < 1 ? "softer" : "harder"}`;
}

type ContrastRowProps = { title: string; contrast: DynamicContrast; targetRatio: number };

function ContrastRow({ title, contrast, targetRatio }: ContrastRowProps) {
  const { velocityRatio, isDistinct } = contrast;
  const isLevel = Math.round(velocityRatio * 100) === 100;
  const measurement = isLevel
    ? "The same as your other notes."
    : `${formatForce(velocityRatio)} than your other notes.`;
  return (
    <Row gap="md">
      <IconBadge
        icon={isDistinct ? "checkmark" : "volume-medium"}
        tone={isDistinct ? "success" : "warning"}
      />
      <Column flex={1}>
        <Text weight="semibold">{title}</Text>
        <Text variant="bodySmall" color="muted">
          {isDistinct ? measurement : `${measurement} Aim for ${formatForce(targetRatio)}.`}
        </Text>
      </Column>
    </Row>
  );
}

export function DynamicsCard({ dynamics: { accents, ghosts } }: { dynamics: Dynamics }) {
  if (!accents && !ghosts) return null;
  return (
    <Card
      title="Dynamics"
      titleAccessory={
        <Text variant="caption" color="muted">
          Not scored
        </Text>
      }
    >
      {accents && (
        <ContrastRow
          title={accents.isDistinct ? "Your accents stand out" : "Your accents need more"}
          contrast={accents}
          targetRatio={DISTINCT_ACCENT_RATIO}
        />
      )}
      {ghosts && (
        <ContrastRow
          title={ghosts.isDistinct ? "Your ghost notes stay low" : "Your ghost notes are too loud"}
          contrast={ghosts}
          targetRatio={DISTINCT_GHOST_RATIO}
        />
      )}
    </Card>
  );
}
