import type { ProductId, PurchaseProof, Store } from "@/domain/entitlement/entitlement";
import type { Unsubscribe } from "@/domain/events/emitter";

export type Plan = {
  id: ProductId;
  period: "month" | "year";
  /** `price` as the store formats it. */
  displayPrice: string;
  price: number;
  /** ISO 4217. */
  currencyCode: string;
};

/** An active subscription of the device's store account. */
export type StorePurchase = {
  /** Apple's transaction id, or Google's purchase token. */
  id: string;
  productId: ProductId;
  proof: PurchaseProof;
  /** Google Play does not report it on the device. */
  expiresAt?: string;
};

export type PurchaseOutcome =
  | { status: "purchased"; purchase: StorePurchase }
  /** `pending`: the payment awaits approval or cash. `none`: there is nothing to restore. */
  | { status: "cancelled" | "pending" | "none" };

/** The app store's billing. Every method rejects when the store fails or cannot be reached. */
export interface BillingService {
  store: Store;
  getPlans(): Promise<Plan[]>;
  purchase(planId: ProductId, userId: string | null): Promise<PurchaseOutcome>;
  /** May ask the user to sign in to the store. */
  restore(): Promise<PurchaseOutcome>;
  getEntitlement(): Promise<StorePurchase | null>;
  /** Confirms delivery. Google refunds a purchase that is not acknowledged within three days. */
  acknowledgePurchase(purchase: StorePurchase): Promise<void>;
  /** Reports a change made outside `purchase`: a renewal, a refund or an approved payment. */
  subscribe(listener: () => void): Unsubscribe;
  /** Opens the page on which `store` lets the user change or cancel the subscription. */
  openManagement(store: Store): Promise<void>;
}
