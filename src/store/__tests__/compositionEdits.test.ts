import assert from "node:assert";

import type { CompositionDraft } from "@/domain/composition/versions";
import { createTestDraft } from "@test/records";
import { launchDevice, launchSignedInDevice, syncDevices, type TestDevice } from "@test/testDevice";

import { signOut } from "../authentication";
import {
  deleteComposition,
  discardLosingVersion,
  duplicateComposition,
  keepLosingVersion,
  readCompositionDraft,
  renameComposition,
  saveComposition,
  writeCompositionDraft,
} from "../compositionEdits";
import { selectCompositions, selectLosingVersions } from "../compositionsSlice";
import { queuePurchaseProof } from "../purchaseProofs";

afterEach(() => jest.restoreAllMocks());

function shiftClock(offsetMs: number) {
  const timeMs = Date.now() + offsetMs;
  jest.spyOn(Date, "now").mockReturnValue(timeMs);
}

async function addComposition(device: TestDevice, name = "Groove") {
  const draft = createTestDraft({ name });
  await device.dispatch(saveComposition(draft));
  return draft;
}

/** Each call happens one second after the previous one. */
function saveTempo(device: TestDevice, draft: CompositionDraft, bpm: number) {
  shiftClock(1_000);
  return device.dispatch(saveComposition({ ...draft, content: { ...draft.content, bpm } }));
}

async function launchDevicesSharingComposition() {
  const phone = await launchSignedInDevice();
  const draft = await addComposition(phone);
  await syncDevices(phone);
  return { phone, tablet: await launchSignedInDevice(phone), draft };
}

test("a double tap on Save stores one composition", async () => {
  const device = await launchSignedInDevice();
  const draft = createTestDraft();

  await Promise.all([
    device.dispatch(saveComposition(draft)),
    device.dispatch(saveComposition(draft)),
  ]);

  expect(device.select(selectCompositions)).toMatchObject([{ id: draft.id, syncState: "pending" }]);
});

test("the name of a duplicate stays within 40 code points", async () => {
  const device = await launchSignedInDevice();
  await addComposition(device, "🥁".repeat(40));
  const [original] = device.select(selectCompositions);
  assert(original);

  await device.dispatch(duplicateComposition(original));

  expect(device.select(selectCompositions).map(({ name }) => name)).toContain(
    `${"🥁".repeat(35)} copy`,
  );
});

test("saving a draft keeps a rename made after the draft was opened", async () => {
  const device = await launchSignedInDevice();
  const draft = await addComposition(device);
  await device.dispatch(renameComposition(draft.id, "Shuffle"));

  await saveTempo(device, { ...draft, baseContent: draft.content }, 120);

  expect(device.select(selectCompositions)).toMatchObject([{ name: "Shuffle", bpm: 120 }]);
  expect(device.select(selectLosingVersions)).toEqual([]);
});

test("a draft survives a restart", async () => {
  const device = await launchSignedInDevice();
  const draft = createTestDraft();
  await device.dispatch(writeCompositionDraft(draft));

  const restarted = await launchDevice(device.services);

  expect(await restarted.dispatch(readCompositionDraft())).toEqual(draft);
});

test("a draft is not visible after sign-out", async () => {
  const device = await launchSignedInDevice();
  await device.dispatch(writeCompositionDraft(createTestDraft()));

  await device.dispatch(signOut());

  expect(await device.dispatch(readCompositionDraft())).toBeNull();
});

test("an edit made during a push stays pending", async () => {
  const device = await launchSignedInDevice();
  const draft = await addComposition(device);
  device.services.network.delayNextResponse(() => saveTempo(device, draft, 120));

  await syncDevices(device);

  expect(device.select(selectCompositions)).toMatchObject([{ bpm: 120, syncState: "pending" }]);
});

test("an edit on a device with a slow clock replaces the version it was based on", async () => {
  const { phone, tablet, draft } = await launchDevicesSharingComposition();
  shiftClock(-3_600_000);

  await saveTempo(tablet, draft, 120);
  await syncDevices(tablet, phone);

  expect(phone.select(selectCompositions)).toMatchObject([{ bpm: 120 }]);
});

describe("the free limit", () => {
  /** Two offline devices each add a third composition, and the tablet syncs last. */
  async function exceedLimitTogether() {
    const { phone, tablet, draft } = await launchDevicesSharingComposition();
    await addComposition(phone);
    await addComposition(phone);
    const { id } = await addComposition(tablet);
    await syncDevices(phone, tablet);
    const findFourth = () => tablet.select(selectCompositions).find((saved) => saved.id === id);
    return { phone, tablet, draft, findFourth };
  }

  test("refuses a fourth composition and stores nothing", async () => {
    const device = await launchSignedInDevice();

    const outcomes = await Promise.all(
      [1, 2, 3, 4].map(() => device.dispatch(saveComposition(createTestDraft()))),
    );

    expect(outcomes).toEqual(["saved", "saved", "saved", "limitReached"]);
    expect(device.select(selectCompositions)).toHaveLength(3);
  });

  test("leaves a composition that the server refused on its device, with the error", async () => {
    const { findFourth } = await exceedLimitTogether();

    expect(findFourth()).toMatchObject({ refusal: { code: "composition_limit_reached" } });
  });

  test("does not apply to edits", async () => {
    const { tablet, draft } = await exceedLimitTogether();

    expect(await saveTempo(tablet, draft, 120)).toBe("saved");
  });

  test("admits the refused composition after a deletion on another device", async () => {
    const { phone, tablet, draft, findFourth } = await exceedLimitTogether();

    await phone.dispatch(deleteComposition(draft.id));
    await syncDevices(phone, tablet);

    expect(findFourth()?.syncState).toBe("synced");
  });

  test("admits the refused composition in the pass that sends a purchase", async () => {
    const { tablet, findFourth } = await exceedLimitTogether();

    await tablet.dispatch(queuePurchaseProof({ store: "apple", token: "proof" }));
    await syncDevices(tablet);

    expect(findFourth()?.syncState).toBe("synced");
  });
});

describe("a conflict", () => {
  /** The phone saves 100 BPM, then the tablet saves 120 BPM. `second` reconnects last. */
  async function createConflict(firstToReconnect: "phone" | "tablet" = "phone") {
    const { phone, tablet, draft } = await launchDevicesSharingComposition();
    await saveTempo(phone, draft, 100);
    await saveTempo(tablet, draft, 120);
    const [first, second] = firstToReconnect === "phone" ? [phone, tablet] : [tablet, phone];
    await syncDevices(first, second, first);
    const [losingVersion] = second.select(selectLosingVersions);
    assert(losingVersion);
    return { first, second, losingVersion };
  }

  test.each(["phone", "tablet"] as const)(
    "goes to the newer edit when the %s reconnects first",
    async (firstToReconnect) => {
      const { first, second, losingVersion } = await createConflict(firstToReconnect);

      expect(first.select(selectCompositions)).toMatchObject([{ bpm: 120 }]);
      expect(second.select(selectCompositions)).toMatchObject([{ bpm: 120 }]);
      expect(losingVersion.bpm).toBe(100);
    },
  );

  test("keeps the losing version as one copy, even after a double tap", async () => {
    const { second, losingVersion } = await createConflict();
    shiftClock(1_000);

    await Promise.all([1, 2].map(() => second.dispatch(keepLosingVersion(losingVersion))));

    expect(second.select(selectCompositions)).toMatchObject([
      { name: "Groove copy", bpm: 100 },
      { name: "Groove", bpm: 120 },
    ]);
  });

  test("is no longer offered once the losing version is discarded", async () => {
    const { second, losingVersion } = await createConflict();

    await second.dispatch(discardLosingVersion(losingVersion));

    expect(second.select(selectLosingVersions)).toEqual([]);
  });

  test("with a later deletion offers the edit as a copy", async () => {
    const { phone, tablet, draft } = await launchDevicesSharingComposition();
    await saveTempo(tablet, draft, 120);
    shiftClock(1_000);
    await phone.dispatch(deleteComposition(draft.id));

    await syncDevices(phone, tablet);

    expect(tablet.select(selectCompositions)).toEqual([]);
    expect(tablet.select(selectLosingVersions)).toMatchObject([{ bpm: 120 }]);
  });

  test("with an open draft offers the version that was pulled meanwhile", async () => {
    const { phone, tablet, draft } = await launchDevicesSharingComposition();
    await saveTempo(phone, draft, 100);
    await syncDevices(phone, tablet);

    await saveTempo(tablet, { ...draft, baseContent: draft.content }, 120);

    expect(tablet.select(selectLosingVersions)).toMatchObject([{ bpm: 100 }]);
  });
});
