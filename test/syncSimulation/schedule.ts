import { queuePurchaseProof } from "@/store/purchaseProofs";

import { ACTIONS, signInToAccount, type SimulatedAccount, type Step } from "./actions";
import { createExpectedData } from "./expectedData";
import { checkConvergence } from "./invariants";
import { createScheduleRandom } from "./scheduleRandom";
import { createSimulatedDevice, deviceClockContext, type SimulatedDevice } from "./simulatedDevice";

const STEP_COUNT = 200;
const START_TIME_MS = Date.UTC(2027, 0, 4);
const PURCHASE_EXPIRY_MS = Date.UTC(2100, 0, 1);

/** Time advances on one step in four, so that edits on two devices can tie. */
const STEP_DURATIONS_MS = [0, 0, 0, 1_000] as const;

function createAccount(email: string): SimulatedAccount {
  return { email, signInCount: 0, data: createExpectedData() };
}

/** Ends the faults. A purchase lets the compositions that exceeded the free limit through. */
async function syncWithoutFaults(devices: SimulatedDevice[], account: SimulatedAccount) {
  const token = `fake:${account.email}:stickwise_pro_yearly:${PURCHASE_EXPIRY_MS}`;
  for (const device of devices) {
    await signInToAccount(device, account);
    await device.finishPass();
  }
  await devices[0]?.app.dispatch(queuePurchaseProof({ store: "apple", token }));
  for (const device of [...devices, ...devices]) await device.finishPass();
}

/** Runs random actions and faults on three devices and two accounts, then checks both accounts. */
export async function runSchedule(apiUrl: string, seed: number): Promise<void> {
  const random = createScheduleRandom(seed);
  const createDevice = () => createSimulatedDevice(apiUrl, random.createId);
  const devices = await Promise.all([createDevice(), createDevice(), createDevice()]);
  const accounts: Step["accounts"] = [
    createAccount(`first-${seed}@example.com`),
    createAccount(`second-${seed}@example.com`),
  ];
  let timeMs = START_TIME_MS;

  for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex++) {
    timeMs += random.pickItem(STEP_DURATIONS_MS);
    const device = random.pickItem(devices);
    const data =
      accounts.find(({ email }) => email === device.getEmail())?.data ?? device.guestData;
    await deviceClockContext.run(
      () => timeMs + device.clockSkewMs,
      () => random.pickOptionalItem(ACTIONS)?.({ device, accounts, data, random }),
    );
  }

  for (const account of accounts) {
    await syncWithoutFaults(devices, account);
    await checkConvergence(devices, account.data);
  }
}
