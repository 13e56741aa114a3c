import type { ProductId } from "@/domain/entitlement/entitlement";
import { createEmitter } from "@/domain/events/emitter";
import type { BillingService, Plan, StorePurchase } from "@/services/billing/billingService";

const PLANS: Plan[] = [
  {
    id: "stickwise_pro_yearly",
    period: "year",
    displayPrice: "$59.99",
    price: 59.99,
    currencyCode: "USD",
  },
  {
    id: "stickwise_pro_monthly",
    period: "month",
    displayPrice: "$9.99",
    price: 9.99,
    currencyCode: "USD",
  },
];

const DAY_MS = 24 * 60 * 60 * 1000;

const TERM_DAYS: Record<ProductId, number> = {
  stickwise_pro_yearly: 365,
  stickwise_pro_monthly: 30,
};

/** How the store answers. `fail` rejects every call, and `hang` answers none. */
export type StoreBehavior = "succeed" | "cancel" | "pending" | "fail" | "hang";

export type FakeBilling = BillingService & {
  getBehavior(): StoreBehavior;
  setBehavior(behavior: StoreBehavior): void;
  /** Starts a subscription outside the app, as an approved pending payment does. */
  grantSubscription(): void;
  /** Gives the store account a subscription that only `restore` finds. */
  addRestorableSubscription(): void;
  expireSubscription(): void;
  acknowledgedIds: string[];
  openedManagementPages: string[];
};

type FakeBillingOptions = {
  createId: () => string;
  initialPurchase?: StorePurchase | null;
  /** Lets the caller keep the store account between launches. */
  onPurchaseChange?: (purchase: StorePurchase | null) => void;
  /** Lets the caller tell the development server's fake verifier. */
  onExpire?: (purchase: StorePurchase) => void;
};

export function createFakeBilling({
  createId,
  initialPurchase = null,
  onPurchaseChange,
  onExpire,
}: FakeBillingOptions): FakeBilling {
  const changes = createEmitter();
  const acknowledgedIds: string[] = [];
  const openedManagementPages: string[] = [];
  let behavior: StoreBehavior = "succeed";
  let activePurchase = initialPurchase;
  let restorablePurchase: StorePurchase | null = null;

  function createPurchase(productId: ProductId): StorePurchase {
    const id = createId();
    const expiresAtMs = Date.now() + TERM_DAYS[productId] * DAY_MS;
    // The form that the development server's fake verifier accepts.
    const token = `fake:${id}:${productId}:${expiresAtMs}`;
    return {
      id,
      productId,
      proof: { store: "apple", token },
      expiresAt: new Date(expiresAtMs).toISOString(),
    };
  }

  function setActivePurchase(purchase: StorePurchase | null) {
    activePurchase = purchase;
    restorablePurchase = null;
    onPurchaseChange?.(purchase);
  }

  async function reachStore() {
    if (behavior === "fail") throw new Error("The fake store is set to fail");
    if (behavior === "hang") await new Promise(() => {});
  }

  return {
    store: "apple",
    acknowledgedIds,
    openedManagementPages,
    subscribe: changes.subscribe,
    async getPlans() {
      await reachStore();
      return PLANS;
    },
    async purchase(planId) {
      await reachStore();
      if (behavior === "cancel") return { status: "cancelled" };
      if (behavior === "pending") return { status: "pending" };
      const purchase = createPurchase(planId);
      setActivePurchase(purchase);
      return { status: "purchased", purchase };
    },
    async restore() {
      await reachStore();
      if (restorablePurchase) setActivePurchase(restorablePurchase);
      return activePurchase
        ? { status: "purchased", purchase: activePurchase }
        : { status: "none" };
    },
    async getEntitlement() {
      await reachStore();
      return activePurchase;
    },
    async acknowledgePurchase(purchase) {
      acknowledgedIds.push(purchase.id);
    },
    async openManagement(store) {
      openedManagementPages.push(store);
    },
    getBehavior: () => behavior,
    setBehavior(value) {
      behavior = value;
    },
    grantSubscription() {
      setActivePurchase(createPurchase("stickwise_pro_yearly"));
      changes.emit();
    },
    addRestorableSubscription() {
      restorablePurchase = createPurchase("stickwise_pro_yearly");
    },
    expireSubscription() {
      if (activePurchase) onExpire?.(activePurchase);
      setActivePurchase(null);
      changes.emit();
    },
  };
}
