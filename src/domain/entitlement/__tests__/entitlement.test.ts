import { type EntitlementCheck, type EntitlementChecks, getSubscription } from "../entitlement";
import { canAddComposition, getPlayableProfile } from "../freeTier";

const DAY_MS = 24 * 60 * 60 * 1000;
const PRO: EntitlementCheck = { pro: true, source: "apple", checkedAtMs: 0 };
const NO_PURCHASE = { pro: false, checkedAtMs: 0 };

function getStatus(checks: Partial<EntitlementChecks>, nowMs = 0) {
  return getSubscription({ device: null, account: null, ...checks }, nowMs).status;
}

test("a user without a purchase is on the free plan", () => {
  expect(getStatus({ device: NO_PURCHASE, account: NO_PURCHASE })).toBe("free");
});

test("the device's entitlement alone grants Pro", () => {
  expect(getStatus({ device: PRO, account: NO_PURCHASE })).toBe("active");
});

test("the account's entitlement alone grants Pro", () => {
  expect(getStatus({ device: NO_PURCHASE, account: PRO })).toBe("active");
});

test("a check holds for 7 days even after expiresAt", () => {
  const account = { ...PRO, expiresAt: new Date(DAY_MS).toISOString() };

  expect(getStatus({ account }, 7 * DAY_MS)).toBe("active");
});

test("a check older than 7 days grants nothing", () => {
  expect(getStatus({ account: PRO }, 7 * DAY_MS + 1)).toBe("unconfirmed");
});

test("setting the clock back by days does not extend a check", () => {
  expect(getStatus({ account: PRO }, -2 * DAY_MS)).toBe("unconfirmed");
});

test("an ended purchase is a lapse", () => {
  expect(getStatus({ device: { ...PRO, pro: false } })).toBe("lapsed");
});

test("Expert plays as Standard without Pro", () => {
  expect(getPlayableProfile("expert", false)).toBe("standard");
});

test.each([
  [2, false, true],
  [3, false, false],
  [3, true, true],
])(
  "with %i compositions and isPro %s, adding one is allowed: %s",
  (savedCount, isPro, expected) => {
    expect(canAddComposition(savedCount, isPro)).toBe(expected);
  },
);
