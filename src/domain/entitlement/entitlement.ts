export type Store = "apple" | "google";

export type ProductId = "stickwise_pro_monthly" | "stickwise_pro_yearly";

/** Apple's signed transaction or Google's purchase token, which the server verifies. */
export type PurchaseProof = { store: Store; token: string };

/** The optional fields describe the purchase that grants Pro or, after a lapse, the latest one. */
export type Entitlement = {
  pro: boolean;
  expiresAt?: string;
  source?: Store;
  productId?: ProductId;
};

/** An entitlement with the `Date.now()` at which the store or the server confirmed it. */
export type EntitlementCheck = Entitlement & { checkedAtMs: number };

export type EntitlementChecks = {
  /** From the app store account on this device. */
  device: EntitlementCheck | null;
  /** From the server, for the signed-in user. */
  account: EntitlementCheck | null;
};

export type Subscription =
  | { status: "free"; entitlement?: undefined }
  /** `unconfirmed`: Pro at the last check, which is older than `CHECK_VALIDITY_MS`. */
  | { status: "active" | "unconfirmed" | "lapsed"; entitlement: EntitlementCheck };

export const CHECK_VALIDITY_MS = 7 * 24 * 60 * 60 * 1000;

/** How far a check may lie in the future before the device clock counts as set back. */
const CLOCK_TOLERANCE_MS = 24 * 60 * 60 * 1000;

function isCheckValid(check: EntitlementCheck, nowMs: number): boolean {
  const ageMs = nowMs - check.checkedAtMs;
  return ageMs >= -CLOCK_TOLERANCE_MS && ageMs <= CHECK_VALIDITY_MS;
}

/**
 * Decides Pro, which is the status `active`. `expiresAt` plays no part: a renewal cannot be seen
 * offline, so the last successful check holds until it is 7 days old.
 */
export function getSubscription(
  { account, device }: EntitlementChecks,
  nowMs: number,
): Subscription {
  // The account comes first because only the server knows when a Google subscription expires.
  const checks = [account, device].filter((check) => check !== null);
  const valid = checks.find((check) => check.pro && isCheckValid(check, nowMs));
  if (valid) return { status: "active", entitlement: valid };
  const stale = checks.find((check) => check.pro);
  if (stale) return { status: "unconfirmed", entitlement: stale };
  const ended = checks.find((check) => check.source !== undefined);
  return ended ? { status: "lapsed", entitlement: ended } : { status: "free" };
}
