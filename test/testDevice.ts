import { openDatabase } from "@/database/database";
import type { PracticeSession } from "@/domain/progress/types";
import type { Services } from "@/services/services";
import { loadStartupData } from "@/store/startup";
import { type AppStore, createStore, type RootState } from "@/store/store";
import { syncAccount } from "@/store/synchronization";

import { signInTestUser } from "./account";
import { createFakeNetwork } from "./fakeNetwork";
import { createNodeSqlDriver } from "./nodeSqlDriver";
import { listStoredSessions } from "./storedSessions";
import { createTestServices, type TestServices } from "./testServices";

export type TestDevice<DeviceServices extends Services = TestServices> = {
  services: DeviceServices;
  store: AppStore;
  dispatch: AppStore["dispatch"];
  select<Value>(selector: (state: RootState) => Value): Value;
  /** The current owner's sessions, ordered by id. */
  listSessions(): Promise<PracticeSession[]>;
};

/** Starts the store without screens. Pass the same `services` again to restart the app. */
export async function launchDevice<DeviceServices extends Services>(
  services: DeviceServices,
): Promise<TestDevice<DeviceServices>> {
  const store = createStore({
    services,
    database: await openDatabase(await services.openSqlDriver()),
  });
  await store.dispatch(loadStartupData());
  return {
    services,
    store,
    dispatch: store.dispatch,
    select: (selector) => selector(store.getState()),
    listSessions: () => listStoredSessions(store),
  };
}

export function launchGuestDevice(): Promise<TestDevice> {
  return launchDevice(createTestServices());
}

export function launchDeviceFromFile(databasePath: string): Promise<TestDevice> {
  const sqlDriver = createNodeSqlDriver(databasePath);
  return launchDevice({ ...createTestServices(), sqlDriver, openSqlDriver: async () => sqlDriver });
}

/** Pass `otherDevice` to sign in to the same account on its server. */
export async function launchSignedInDevice(
  otherDevice?: Pick<TestDevice, "services">,
): Promise<TestDevice> {
  const network = createFakeNetwork(otherDevice?.services.network.server);
  const device = await launchDevice({ ...createTestServices(), network });
  await signInTestUser(device);
  await syncDevices(device);
  return device;
}

/** Runs one pass on each device, in order. */
export async function syncDevices(...devices: Pick<TestDevice, "dispatch">[]): Promise<void> {
  for (const device of devices) await device.dispatch(syncAccount());
}
