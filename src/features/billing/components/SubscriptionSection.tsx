import { DateTime } from "luxon";

import { Column, ListItem, ListSection, Notice, useAsyncAction } from "@/components/ui";
import { FREE_LESSON_COUNT } from "@/content/catalog";
import type { Subscription } from "@/domain/entitlement/entitlement";
import { FREE_COMPOSITION_LIMIT } from "@/domain/entitlement/freeTier";
import { useStackNavigation } from "@/routes";
import { useServices } from "@/services/ServicesContext";
import { selectSubscription } from "@/store/entitlementSlice";
import { useAppSelector } from "@/store/hooks";

import { PLAN_NAMES, STORE_NAMES } from "../planText";
import { PurchaseScopeNotice } from "./PurchaseScopeNotice";

function describeSubscription({ status, entitlement }: Subscription) {
  switch (status) {
    case "free":
      return {
        title: "Free plan",
        subtitle: `${FREE_LESSON_COUNT} lessons and ${FREE_COMPOSITION_LIMIT} saved grooves`,
      };
    case "lapsed":
      return { title: "Pro has ended", subtitle: "Your progress and grooves are still here" };
    case "unconfirmed":
      return { title: "Pro needs a check", subtitle: "Go online to confirm your subscription" };
    case "active": {
      const { productId, expiresAt } = entitlement;
      const term = expiresAt
        ? `Active until ${DateTime.fromISO(expiresAt).toFormat("d MMMM yyyy")}`
        : "Active";
      return {
        title: productId ? `Stickwise Pro · ${PLAN_NAMES[productId]}` : "Stickwise Pro",
        subtitle: term,
      };
    }
  }
}

export function SubscriptionSection() {
  const navigation = useStackNavigation();
  const { billing } = useServices();
  const subscription = useAppSelector(selectSubscription);
  const management = useAsyncAction(billing.openManagement);
  const isPro = subscription.status === "active";
  const store = subscription.entitlement?.source;

  return (
    <Column gap="sm">
      <ListSection title="Subscription">
        <ListItem
          icon={isPro ? "star" : "star-outline"}
          tone={isPro ? "warning" : "info"}
          {...describeSubscription(subscription)}
        />
        {!isPro && (
          <ListItem
            icon="lock-open-outline"
            tone="warning"
            title={subscription.status === "free" ? "Get Stickwise Pro" : "Renew Stickwise Pro"}
            subtitle="See the plans, or restore a purchase"
            onPress={() => navigation.navigate("Paywall")}
          />
        )}
        {store && (
          <ListItem
            icon="open-outline"
            title="Manage subscription"
            subtitle={`Change or cancel in ${STORE_NAMES[store]}`}
            onPress={() => management.run(store)}
          />
        )}
      </ListSection>
      {management.hasFailed && (
        <Notice
          tone="danger"
          message="The store didn’t open. You’ll find Subscriptions under your account in its app."
        />
      )}
      <PurchaseScopeNotice />
    </Column>
  );
}
