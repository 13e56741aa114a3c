import { Button, Sheet, Text } from "@/components/ui";

export function NothingToPractiseSheet({ onClose }: { onClose: () => void }) {
  return (
    <Sheet
      isVisible
      title="Nothing to practise yet"
      onClose={onClose}
      footer={<Button label="Got it" onPress={onClose} />}
    >
      <Text variant="bodyLarge" color="muted">
        This groove has no notes, so there’s nothing to score. Write at least one on the grid first.
      </Text>
    </Sheet>
  );
}
