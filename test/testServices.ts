import { randomUUID } from "node:crypto";

import type { Appearance } from "@/domain/settings/settings";
import { createFakeBilling } from "@dev/billing/fakeBilling";
import { createKitStandIns } from "@dev/kitStandIns";

import { createFakeAudioEngine } from "./fakeAudioEngine";
import { createFakeFileSharer } from "./fakeFileSharer";
import { createFakeNetwork } from "./fakeNetwork";
import { createFakeTokenStore } from "./fakeTokenStore";
import { createNodeSqlDriver } from "./nodeSqlDriver";
import { createSimulatedClock } from "./simulatedClock";

export type TestServices = ReturnType<typeof createTestServices>;

/** One simulated device: `Services`, with the controls of each fake. */
export function createTestServices() {
  const clock = createSimulatedClock();
  const sqlDriver = createNodeSqlDriver();
  return {
    ...createKitStandIns(clock),
    apiUrl: "http://localhost",
    clock,
    createId: (): string => randomUUID(),
    audio: createFakeAudioEngine(),
    billing: createFakeBilling({ createId: randomUUID }),
    sqlDriver,
    openSqlDriver: async () => sqlDriver,
    tokenStore: createFakeTokenStore(),
    network: createFakeNetwork(),
    fileSharer: createFakeFileSharer(),
    setNativeAppearance: (_appearance: Appearance) => {},
  };
}
