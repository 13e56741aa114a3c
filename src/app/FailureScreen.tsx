import { Button, EmptyState, Screen } from "@/components/ui";

type FailureScreenProps = { title: string; message: string; onRetry: () => void };

export function FailureScreen({ title, message, onRetry }: FailureScreenProps) {
  return (
    <Screen width="form">
      <EmptyState icon="alert-circle-outline" tone="danger" title={title} message={message}>
        <Button label="Try again" onPress={onRetry} />
      </EmptyState>
    </Screen>
  );
}
