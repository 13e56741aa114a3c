import type { Clock } from "@/domain/run/ports";
import type { Run, RunConfig } from "@/domain/run/types";
import type { Appearance } from "@/domain/settings/settings";

import type { AudioEngine } from "./audio/audioEngine";
import type { AudioRouteMonitor } from "./audioRoute/audioRoute";
import type { BillingService } from "./billing/billingService";
import type { FileSharer } from "./fileSharer";
import type { KitConnection } from "./midi/kitConnection";
import type { Network } from "./network";
import type { SqlDriver } from "./sqlite";
import type { TokenStore } from "./tokenStore";

/** All that the app needs from the device. The entry point hands it in. */
export type Services = {
  /** The server's origin, without a trailing slash. */
  apiUrl: string;
  clock: Clock;
  /** Returns a random UUID. */
  createId: () => string;
  createRun: (config: RunConfig) => Run;
  audio: AudioEngine;
  audioRoute: AudioRouteMonitor;
  kit: KitConnection;
  billing: BillingService;
  openSqlDriver: () => Promise<SqlDriver>;
  tokenStore: TokenStore;
  network: Network;
  fileSharer: FileSharer;
  /** Sets the color scheme of what the system draws, such as the keyboard and the share sheet. */
  setNativeAppearance: (appearance: Appearance) => void;
};
