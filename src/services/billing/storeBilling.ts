import type { NativePurchase, StoreBillingModule } from "@modules/store-billing/src";
import { fetch as fetchNetworkState } from "@react-native-community/netinfo";
import { Linking, Platform } from "react-native";

import type { Store } from "@/domain/entitlement/entitlement";

import type { BillingService, Plan, PurchaseOutcome, StorePurchase } from "./billingService";

const PRODUCTS: Pick<Plan, "id" | "period">[] = [
  { id: "stickwise_pro_yearly", period: "year" },
  { id: "stickwise_pro_monthly", period: "month" },
];

const MANAGEMENT_URLS: Record<Store, string> = {
  apple: "https://apps.apple.com/account/subscriptions",
  google: "https://play.google.com/store/account/subscriptions",
};

/** Billing through StoreKit 2 or Google Play. */
export function createStoreBilling(nativeModule: StoreBillingModule): BillingService {
  const store = Platform.OS === "ios" ? "apple" : "google";

  function findProPurchase(purchases: NativePurchase[]): StorePurchase | null {
    for (const product of PRODUCTS) {
      const purchase = purchases.find(({ productId }) => productId === product.id);
      if (!purchase) continue;
      const { id, token, expiresAtMs } = purchase;
      const expiresAt = expiresAtMs === undefined ? undefined : new Date(expiresAtMs).toISOString();
      return { id, productId: product.id, proof: { store, token }, expiresAt };
    }
    return null;
  }

  function createOutcome(purchase: StorePurchase | null): PurchaseOutcome {
    return purchase ? { status: "purchased", purchase } : { status: "none" };
  }

  async function getEntitlement() {
    // An answer from the store's offline cache must neither extend nor end the 7-day allowance.
    const { isConnected } = await fetchNetworkState();
    if (isConnected === false) throw new Error("The store cannot be checked without a network");
    return findProPurchase(await nativeModule.getPurchases());
  }

  return {
    store,
    getEntitlement,
    async getPlans() {
      const storeProducts = await nativeModule.getProducts(PRODUCTS.map(({ id }) => id));
      return PRODUCTS.flatMap((product) => {
        const storeProduct = storeProducts.find(({ id }) => id === product.id);
        return storeProduct ? [{ ...storeProduct, ...product }] : [];
      });
    },
    async purchase(planId, userId) {
      const outcome = await nativeModule.purchaseProduct(planId, userId);
      return outcome.status === "purchased"
        ? createOutcome(findProPurchase([outcome.purchase]))
        : outcome;
    },
    async restore() {
      const isSynced = await nativeModule.syncPurchases();
      return isSynced ? createOutcome(await getEntitlement()) : { status: "cancelled" };
    },
    acknowledgePurchase: (purchase) => nativeModule.acknowledgePurchase(purchase.id),
    subscribe(listener) {
      const subscription = nativeModule.addListener("onPurchasesChange", listener);
      return () => subscription.remove();
    },
    async openManagement(purchaseStore) {
      await Linking.openURL(MANAGEMENT_URLS[purchaseStore]);
    },
  };
}
