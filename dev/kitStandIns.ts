import type { Clock } from "@/domain/run/ports";

import { createFakeAudioRoute } from "./audioRoute/fakeAudioRoute";
import { createScriptedKit } from "./midi/scriptedKit";

/** Returns the scripted kit, and the services through which it reaches and follows the app. */
export function createKitStandIns(clock: Clock) {
  const scriptedKit = createScriptedKit(clock);
  return {
    scriptedKit,
    kit: scriptedKit.connection,
    createRun: scriptedKit.createRun,
    audioRoute: createFakeAudioRoute(),
  };
}
