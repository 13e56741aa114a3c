import { randomUUID } from "node:crypto";

import { createTransport } from "@/services/transport";
import { signInToDevServer } from "@test/account";
import { createTestDraft, createTestRun } from "@test/records";
import { setUpSuiteServer } from "@test/suiteServer";
import { launchDevice, syncDevices } from "@test/testDevice";
import { createTestServices } from "@test/testServices";

import { saveComposition } from "../compositionEdits";
import { selectCompositions } from "../compositionsSlice";
import { saveRun } from "../runs";
import { selectSettings, updateSettings } from "../settingsSlice";
import { selectSyncState } from "../syncSlice";

const server = setUpSuiteServer();
let email: string;

beforeEach(() => {
  email = `${randomUUID()}@example.com`;
});

function launchGuest() {
  const network = { ...createTransport("http"), subscribe: () => () => {} };
  return launchDevice({ ...createTestServices(), apiUrl: server.url, network });
}

async function launchSignedIn() {
  const device = await launchGuest();
  await signInToDevServer(device, email);
  await syncDevices(device);
  return device;
}

test("a guest history of several batches and pages reaches a second device", async () => {
  const phone = await launchGuest();
  for (let index = 0; index < 450; index++) await phone.dispatch(saveRun(createTestRun()));

  await signInToDevServer(phone, email);
  await syncDevices(phone);

  expect(await (await launchSignedIn()).listSessions()).toHaveLength(450);
});

test("a guest's setting does not override one that the account has set", async () => {
  const phone = await launchSignedIn();
  const tablet = await launchGuest();
  await phone.dispatch(updateSettings({ latencyOffsetMs: 10 }));
  await tablet.dispatch(updateSettings({ latencyOffsetMs: 90 }));

  await signInToDevServer(tablet, email);
  await syncDevices(phone, tablet);

  expect(tablet.select(selectSettings).latencyOffsetMs).toBe(10);
});

test("an invalid session is refused while the rest of its batch is stored", async () => {
  const phone = await launchSignedIn();
  const validRun = createTestRun();
  await phone.dispatch(saveRun(createTestRun({ bpm: 1000 })));
  await phone.dispatch(saveRun(validRun));

  await syncDevices(phone);

  expect(phone.select(selectSyncState)).toMatchObject({ pendingCount: 0, refusedCount: 1 });
  expect(await (await launchSignedIn()).listSessions()).toEqual([validRun.session]);
});

test("an invalid composition carries the field that the server named", async () => {
  const phone = await launchSignedIn();
  await phone.dispatch(saveComposition(createTestDraft({ bpm: 1000 })));

  await syncDevices(phone);

  expect(phone.select(selectCompositions)).toMatchObject([
    { refusal: { code: "invalid_request", field: "composition.bpm" } },
  ]);
});
