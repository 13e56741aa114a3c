import { AsyncLocalStorage } from "node:async_hooks";

import { selectUser } from "@/store/accountSlice";
import { signOut } from "@/store/authentication";
import { syncAccount } from "@/store/synchronization";

import { signInToDevServer } from "../account";
import { launchDevice } from "../testDevice";
import { createTestServices } from "../testServices";
import { createExpectedData } from "./expectedData";
import { createSteppedNetwork, type Delivery } from "./steppedNetwork";

/** The wall clock of the device whose code is running. The test makes `Date.now` read it. */
export const deviceClockContext = new AsyncLocalStorage<() => number>();

export type SimulatedDevice = Awaited<ReturnType<typeof createSimulatedDevice>>;

/** The app's real store, database and sync code, on a network that the schedule controls. */
export async function createSimulatedDevice(apiUrl: string, createId: () => string) {
  const network = createSteppedNetwork();
  const services = { ...createTestServices(), apiUrl, createId, network };
  let runningPass: Promise<unknown> | null = null;

  const device = {
    network,
    app: await launchDevice(services),
    clockSkewMs: 0,
    /** What was recorded here since the last sign-out. */
    guestData: createExpectedData(),
    getEmail: (): string | undefined => device.app.select(selectUser)?.email,

    /** Starts a pass, or moves its request one step. Returns when the device is waiting or idle. */
    async advancePass(delivery: Delivery) {
      runningPass ??= Promise.allSettled([device.app.dispatch(syncAccount())]).then(
        () => (runningPass = null),
      );
      await network.advanceExchange(delivery);
      if (network.hasOpenExchange()) return;
      const { promise: nextRequest, resolve } = Promise.withResolvers<void>();
      const unsubscribe = network.subscribeToRequests(resolve);
      await Promise.race([runningPass, nextRequest]);
      unsubscribe();
    },
    async finishPass() {
      do await device.advancePass("deliver");
      while (runningPass);
    },
    async restartApp() {
      network.abandonExchange();
      runningPass = null;
      device.app = await launchDevice(services);
    },
    async signInAs(email: string) {
      if (device.getEmail()) await device.app.dispatch(signOut());
      await signInToDevServer(device.app, email);
    },
  };
  return device;
}
