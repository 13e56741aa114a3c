import { findComposition } from "@/database/compositions";
import { updateDisplayName } from "@/store/accountManagement";
import { signOut } from "@/store/authentication";
import { deleteComposition, keepLosingVersion, saveComposition } from "@/store/compositionEdits";
import { selectCompositions, selectLosingVersions } from "@/store/compositionsSlice";
import { runOwnerTransaction } from "@/store/ownerData";
import { saveRun, saveRunCheckpoint } from "@/store/runs";
import { updateSettings } from "@/store/settingsSlice";

import { createTestDraft, createTestRun } from "../records";
import { type ExpectedData, moveGuestData } from "./expectedData";
import type { ScheduleRandom } from "./scheduleRandom";
import type { SimulatedDevice } from "./simulatedDevice";

/** The server sends an address 10 codes an hour, and convergence needs up to 3 of them. */
const MAX_SCHEDULED_SIGN_INS = 6;

const LESSON_IDS = ["pulse-01", "pulse-02", "pulse-03"] as const;

/** Equal skews make edits on two devices tie. */
const CLOCK_SKEWS_MS = [0, 0, -2_000, 2_000, -86_400_000, 3_600_000] as const;

export type SimulatedAccount = { email: string; signInCount: number; data: ExpectedData };

export type Step = {
  device: SimulatedDevice;
  accounts: [SimulatedAccount, SimulatedAccount];
  /** The data of the device's current owner. */
  data: ExpectedData;
  random: ScheduleRandom;
};

type Action = (step: Step) => Promise<unknown>;

export async function signInToAccount(device: SimulatedDevice, account: SimulatedAccount) {
  if (device.getEmail() === account.email) return;
  await device.signInAs(account.email);
  account.signInCount += 1;
  moveGuestData(device.guestData, account.data);
}

async function switchAccount({ device, accounts, random }: Step) {
  if (device.getEmail()) return device.app.dispatch(signOut());
  // Conflicts need devices that share an account.
  const account = accounts[random.pickItem([0, 0, 0, 1] as const)];
  if (account.signInCount < MAX_SCHEDULED_SIGN_INS) await signInToAccount(device, account);
}

/** A guest signs in instead, as the app would ask. */
function requireAccount(action: Action): Action {
  return (step) => (step.device.getEmail() ? action(step) : switchAccount(step));
}

function recordRun({ data, random }: Step) {
  const run = createTestRun({
    id: random.createId(),
    lessonId: random.pickItem(LESSON_IDS),
    accuracy: random.getInteger(1001) / 10,
    tempoPct: random.pickItem([60, 100]),
    startedAt: new Date(Date.now()).toISOString(),
  });
  data.runs.push(run);
  return run;
}

async function killPausedRun(step: Step) {
  await step.device.app.dispatch(saveRunCheckpoint(recordRun(step)));
  await step.device.restartApp();
}

async function changeLatency({ device, data, random }: Step) {
  const latencyOffsetMs = 1 + random.getInteger(100);
  await device.app.dispatch(updateSettings({ latencyOffsetMs }));
  data.latencyOffsetsMs.push(latencyOffsetMs);
}

async function changeDisplayName({ device, data, random }: Step) {
  const displayName = random.createName();
  await device.app.dispatch(updateDisplayName(displayName));
  data.displayNames.push(displayName);
}

async function recordVersion({ device, data }: Step, id: string) {
  const version = await device.app.dispatch(
    runOwnerTransaction((sql, ownerId) => findComposition(sql, ownerId, id)),
  );
  if (!version) throw new Error(`Composition ${id} is missing after its save`);
  data.versions.push(version);
}

async function saveVersion(step: Step, id: string) {
  const { device, random } = step;
  const { content } = createTestDraft({
    name: random.createName(),
    bpm: 40 + random.getInteger(200),
  });
  if ((await device.app.dispatch(saveComposition({ id, content }))) === "saved")
    await recordVersion(step, id);
}

async function editComposition(step: Step) {
  const composition = step.random.pickOptionalItem(step.device.app.select(selectCompositions));
  if (composition) step.data.replacedNames.add(composition.name);
  await saveVersion(step, composition?.id ?? step.random.createId());
}

async function removeComposition(step: Step) {
  const composition = step.random.pickOptionalItem(step.device.app.select(selectCompositions));
  if (!composition) return;
  await step.device.app.dispatch(deleteComposition(composition.id));
  step.data.replacedNames.add(composition.name);
  await recordVersion(step, composition.id);
}

async function keepCopy(step: Step) {
  const { app } = step.device;
  const version = step.random.pickOptionalItem(app.select(selectLosingVersions));
  const previousIds = app.select(selectCompositions).map(({ id }) => id);
  if (!version || (await app.dispatch(keepLosingVersion(version))) !== "saved") return;
  step.data.replacedNames.add(version.name);
  // Two devices can copy one version, so each copy gets a name of its own.
  for (const { id } of app.select(selectCompositions)) {
    if (!previousIds.includes(id)) await saveVersion(step, id);
  }
}

async function deliverDuplicate({ device, random }: Step) {
  const request = random.pickOptionalItem(device.network.sentRequests);
  if (request) await device.network.deliverDuplicate(request);
}

async function failCommit({ device }: Step) {
  const { sqlDriver } = device.app.services;
  sqlDriver.failStatements(/COMMIT/);
  await device.advancePass("deliver");
  sqlDriver.failStatements(null);
}

async function skewClock({ device, random }: Step) {
  device.clockSkewMs = random.pickItem(CLOCK_SKEWS_MS);
}

const WEIGHTED_ACTIONS: [weight: number, action: Action][] = [
  [40, ({ device }) => device.advancePass("deliver")],
  [7, ({ device }) => device.advancePass("lose")],
  [2, ({ device }) => device.advancePass("corrupt")],
  [4, ({ device }) => device.finishPass()],
  [4, deliverDuplicate],
  [2, failCommit],
  [3, ({ device }) => device.restartApp()],
  [3, skewClock],
  [2, switchAccount],
  [7, (step) => step.device.app.dispatch(saveRun(recordRun(step)))],
  [1, killPausedRun],
  [2, changeLatency],
  [1, requireAccount(changeDisplayName)],
  [2, requireAccount((step) => saveVersion(step, step.random.createId()))],
  [15, requireAccount(editComposition)],
  [3, requireAccount(removeComposition)],
  [2, requireAccount(keepCopy)],
];

/** Each action appears as often as its weight. */
export const ACTIONS = WEIGHTED_ACTIONS.flatMap(([weight, action]) =>
  Array<Action>(weight).fill(action),
);
