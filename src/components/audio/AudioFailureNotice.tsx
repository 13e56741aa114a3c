import { Notice } from "@/components/ui";

export function AudioFailureNotice({ onRetry }: { onRetry: () => void }) {
  return (
    <Notice
      tone="danger"
      icon="volume-mute"
      title="The sound couldn’t start"
      message="End any call or other app that is using the speaker."
      action={{ label: "Try again", onPress: onRetry }}
    />
  );
}
