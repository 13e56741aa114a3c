import { fetch as fetchNetworkState, type NetInfoState } from "@react-native-community/netinfo";
import { Linking, Platform } from "react-native";

import type { StoreBillingModule } from "@modules/store-billing/src";

import { createStoreBilling } from "../storeBilling";

const YEARLY_ID = "stickwise_pro_yearly";
const NATIVE_PURCHASE = { id: "1", productId: YEARLY_ID, token: "signed", expiresAtMs: 1000 };

/** The native module has only `methods`, so a call to any other fails the test. */
function createBilling(methods: Partial<StoreBillingModule>) {
  return createStoreBilling(methods as StoreBillingModule);
}

test("getPlans omits a product that the store does not offer", async () => {
  const product = { id: YEARLY_ID, displayPrice: "£49.99", price: 49.99, currencyCode: "GBP" };
  const billing = createBilling({ getProducts: async () => [product] });

  expect(await billing.getPlans()).toEqual([{ ...product, period: "year" }]);
});

test("a purchase carries the proof of this platform's store", async () => {
  const billing = createBilling({
    purchaseProduct: async () => ({ status: "purchased", purchase: NATIVE_PURCHASE }),
  });

  const outcome = await billing.purchase(YEARLY_ID, null);

  expect(outcome).toHaveProperty("purchase", {
    id: "1",
    productId: YEARLY_ID,
    proof: { store: Platform.select({ ios: "apple", android: "google" }), token: "signed" },
    expiresAt: "1970-01-01T00:00:01.000Z",
  });
});

test("getEntitlement ignores a purchase of an unknown product", async () => {
  const billing = createBilling({
    getPurchases: async () => [{ ...NATIVE_PURCHASE, productId: "other" }],
  });

  expect(await billing.getEntitlement()).toBeNull();
});

test("getEntitlement rejects offline instead of answering from the store's cache", async () => {
  jest.mocked(fetchNetworkState).mockResolvedValueOnce({ isConnected: false } as NetInfoState);
  const billing = createBilling({ getPurchases: async () => [NATIVE_PURCHASE] });

  await expect(billing.getEntitlement()).rejects.toThrow("without a network");
});

test("restore is cancelled when the user closes the store's sign-in", async () => {
  const billing = createBilling({ syncPurchases: async () => false });

  expect(await billing.restore()).toEqual({ status: "cancelled" });
});

test("management opens in the store that sold the subscription", async () => {
  await createBilling({}).openManagement("google");

  expect(Linking.openURL).toHaveBeenCalledWith(
    "https://play.google.com/store/account/subscriptions",
  );
});
