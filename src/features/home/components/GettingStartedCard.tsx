import { Card, Column, ListItem } from "@/components/ui";
import { PASS_ACCURACY } from "@/domain/grading/score";

export function GettingStartedCard() {
  return (
    <Card title="How it works">
      <Column>
        <ListItem
          isFlush
          icon="apps-outline"
          title="Play on your kit, or on the pads"
          subtitle="USB, Bluetooth or just this screen"
        />
        <ListItem
          isFlush
          icon="musical-notes-outline"
          title="Learn to read as you go"
          subtitle="Each new symbol is explained"
        />
        <ListItem
          isFlush
          icon="star-outline"
          title={`Score ${PASS_ACCURACY}% to move on`}
          subtitle="Every hit is graded as you play"
        />
      </Column>
    </Card>
  );
}
