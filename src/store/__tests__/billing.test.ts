import { signInTestUser } from "@test/account";
import { setSystemDate } from "@test/systemDate";
import {
  launchDevice,
  launchGuestDevice,
  launchSignedInDevice,
  syncDevices,
  type TestDevice,
} from "@test/testDevice";

import { purchasePlan, refreshStoreEntitlement } from "../billing";
import { selectIsPro, selectSubscription } from "../entitlementSlice";

const YEARLY_ID = "stickwise_pro_yearly";

afterEach(() => jest.restoreAllMocks());

test("a purchase unlocks Pro while the server is unreachable", async () => {
  const phone = await launchSignedInDevice();
  phone.services.network.setOnline(false);

  await phone.dispatch(purchasePlan(YEARLY_ID));

  expect(phone.select(selectIsPro)).toBe(true);
});

test("a queued proof reaches the account after a restart", async () => {
  const phone = await launchSignedInDevice();
  await phone.dispatch(purchasePlan(YEARLY_ID));

  await syncDevices(await launchDevice(phone.services));

  expect((await launchSignedInDevice(phone)).select(selectIsPro)).toBe(true);
});

test("a guest's purchase is attached to the account at sign-in", async () => {
  const phone = await launchGuestDevice();
  await phone.dispatch(purchasePlan(YEARLY_ID));

  await signInTestUser(phone);
  await syncDevices(phone);

  expect((await launchSignedInDevice(phone)).select(selectIsPro)).toBe(true);
});

describe("when the proof cannot be stored", () => {
  let phone: TestDevice;

  beforeEach(async () => {
    phone = await launchGuestDevice();
    phone.services.sqlDriver.failStatements(/INTO sync_queue/);
    await phone.dispatch(purchasePlan(YEARLY_ID));
  });

  test("Pro is unlocked", () => {
    expect(phone.select(selectIsPro)).toBe(true);
  });

  test("the purchase is not acknowledged", () => {
    expect(phone.services.billing.acknowledgedIds).toEqual([]);
  });

  test("the next refresh stores and acknowledges it", async () => {
    phone.services.sqlDriver.failStatements(null);

    await phone.dispatch(refreshStoreEntitlement());

    expect(phone.services.billing.acknowledgedIds).toHaveLength(1);
  });
});

test.each([
  ["2027-01-08T12:00Z", "active"],
  ["2027-01-08T12:01Z", "unconfirmed"],
])(
  "with no store check since 2027-01-01T12:00Z, the status at %s is %s",
  async (date, expected) => {
    setSystemDate("2027-01-01T12:00Z");
    const phone = await launchGuestDevice();
    await phone.dispatch(purchasePlan(YEARLY_ID));
    phone.services.billing.setBehavior("fail");

    setSystemDate(date);
    const restartedPhone = await launchDevice(phone.services);
    await restartedPhone.dispatch(refreshStoreEntitlement());

    expect(restartedPhone.select(selectSubscription).status).toBe(expected);
  },
);
