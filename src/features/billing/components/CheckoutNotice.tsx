import type { ComponentProps } from "react";

import { Notice } from "@/components/ui";

import type { CheckoutStatus } from "../hooks/useCheckout";

const NOTICES: Partial<Record<CheckoutStatus, ComponentProps<typeof Notice>>> = {
  cancelled: { title: "Purchase cancelled", message: "You haven’t been charged." },
  pending: {
    tone: "warning",
    icon: "time",
    title: "Waiting for your payment",
    message: "Pro unlocks by itself once the store approves it. You can leave this screen.",
  },
  none: {
    title: "Nothing to restore",
    message:
      "This store account has no active subscription. Check that it’s the one you bought Pro with.",
  },
  purchaseFailed: {
    tone: "danger",
    title: "The purchase didn’t go through",
    message: "Check your connection and payment method, then try again.",
  },
  timedOut: {
    tone: "danger",
    title: "The store isn’t answering",
    message: "If you’ve paid, Pro unlocks as soon as it does. Otherwise, try again.",
  },
  restoreFailed: {
    tone: "danger",
    title: "We couldn’t restore your purchase",
    message: "Check your connection, then tap Restore again.",
  },
};

export function CheckoutNotice({ status }: { status: CheckoutStatus }) {
  const notice = NOTICES[status];
  return notice ? <Notice {...notice} /> : null;
}
