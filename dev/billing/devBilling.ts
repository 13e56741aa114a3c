import { randomUUID } from "expo-crypto";
import * as SecureStore from "expo-secure-store";
import { Platform } from "react-native";

import { createFakeBilling, type FakeBilling } from "./fakeBilling";

const PURCHASE_KEY = "stickwise.fakePurchase";

/** The fake store, with an account that outlives a restart and that the dev server agrees with. */
export function createDevBilling(apiUrl: string): FakeBilling {
  const storage = Platform.OS === "web" ? localStorage : SecureStore;
  return createFakeBilling({
    createId: randomUUID,
    initialPurchase: JSON.parse(storage.getItem(PURCHASE_KEY) ?? "null"),
    onPurchaseChange: (purchase) => storage.setItem(PURCHASE_KEY, JSON.stringify(purchase)),
    onExpire: ({ id }) => void fetch(`${apiUrl}/dev/purchases/${id}/expire`, { method: "POST" }),
  });
}
