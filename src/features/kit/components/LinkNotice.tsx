import { Notice } from "@/components/ui";
import { useServices } from "@/services/ServicesContext";

import { useKitState } from "../hooks/useKitState";
import { FAILURE_TEXT } from "../kitText";

/** Explains a lost or failed connection and offers to retry it. Empty in any other state. */
export function LinkNotice() {
  const { kit } = useServices();
  const { link, scanFailure } = useKitState();

  if (link.status === "lost") {
    return (
      <Notice
        tone="warning"
        title={`${link.source.name} disconnected`}
        message="It reconnects by itself as soon as it’s back. Your set-up is kept."
      />
    );
  }
  if (link.status === "searching") {
    return (
      <Notice title={`Looking for ${link.source.name}…`} message={FAILURE_TEXT.notFound.message} />
    );
  }
  if (link.status !== "failed" || link.failure === scanFailure) return null;
  return (
    <Notice
      tone="danger"
      title={`Couldn’t connect to ${link.source.name}`}
      message={FAILURE_TEXT[link.failure].message}
      action={{ label: "Try again", onPress: kit.reconnect }}
    />
  );
}
