import { Notice } from "@/components/ui";
import type { Subscription } from "@/domain/entitlement/entitlement";

/** Explains why a former subscriber's Pro lessons are locked. */
export function SubscriptionNotice({ status }: Pick<Subscription, "status">) {
  switch (status) {
    case "lapsed":
      return (
        <Notice
          tone="warning"
          icon="time-outline"
          title="Your Pro subscription has ended"
          message="Your stars and grooves are safe, and the free lessons are still open."
        />
      );
    case "unconfirmed":
      return (
        <Notice
          tone="warning"
          icon="cloud-offline-outline"
          title="Go online to confirm Pro"
          message="Your subscription hasn’t been checked for a week. Pro lessons reopen as soon as it is."
        />
      );
    default:
      return null;
  }
}
