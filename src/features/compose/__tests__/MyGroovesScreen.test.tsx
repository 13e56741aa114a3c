import { act, fireEvent, screen } from "@testing-library/react-native";

import { getCompositionLessonId } from "@/domain/composition/conversion";
import { saveComposition } from "@/store/compositionEdits";
import { saveRun } from "@/store/runs";
import { signInTestUser } from "@test/account";
import { pressButton } from "@test/pressButton";
import { createTestDraft, createTestRun } from "@test/records";
import { renderApp } from "@test/renderApp";
import { launchSignedInDevice, syncDevices, type TestDevice } from "@test/testDevice";

import { buyPro, getCell, renderMyGrooves, submitName, THREE_GROOVES } from "./renderCompose";

const SUNDAY = [{ name: "Sunday" }];

async function chooseAction(grooveName: string, action: string) {
  await pressButton(`More for ${grooveName}`);
  await pressButton(new RegExp(action));
}

/** Ends the subscription in the device's store and on the server. */
async function expirePro({ services, store }: Pick<TestDevice, "services" | "store">) {
  await act(async () => services.billing.expireSubscription());
  for (const account of services.network.server.accounts.values()) account.entitlement.pro = false;
  await act(() => syncDevices(store));
}

/** Renders the list with the groove "Sunday", which has one session at 80%. */
async function renderPractisedGroove() {
  const app = await renderMyGrooves();
  const draft = createTestDraft({ name: "Sunday" });
  const run = createTestRun({ lessonId: getCompositionLessonId(draft.id) });
  await act(async () => {
    await app.store.dispatch(saveComposition(draft));
    await app.store.dispatch(saveRun(run));
  });
  return { ...app, run };
}

/** Renders the list after "Sunday" at 120 BPM has replaced a concurrent edit at 100 BPM. */
async function renderConflict() {
  const app = await renderMyGrooves();
  const { id, content: baseContent } = createTestDraft({ name: "Sunday" });
  for (const bpm of [100, 120]) {
    const draft = { id, baseContent, content: { ...baseContent, bpm } };
    await act(() => app.store.dispatch(saveComposition(draft)));
  }
  return app;
}

describe("the list", () => {
  test("does not call an account empty before its first sync has ended", async () => {
    const app = await renderApp();
    await act(async () => {
      await signInTestUser(app);
      app.services.network.delayNextResponse(() => new Promise(() => {}));
    });

    await app.openScreen("MyGrooves");

    expect(screen.getByText("Looking for your grooves…")).toBeOnTheScreen();
  });

  test("leads from its empty state to a starter in Compose", async () => {
    const app = await renderMyGrooves();

    await pressButton("Write a groove");
    await pressButton(/^Bossa nova/);

    expect(app.getRouteName()).toBe("Compose");
    expect(getCell("Snare, bar 1, count 1")).toHaveAccessibleName(/: Cross-stick$/);
  });

  test("shows the best score", async () => {
    await renderPractisedGroove();

    expect(screen.getByText("Best 80%")).toBeOnTheScreen();
  });

  test("shows a groove saved offline as pending until it syncs", async () => {
    const { services, store } = await renderMyGrooves();
    await act(async () => services.network.setOnline(false));

    await act(() => store.dispatch(saveComposition(createTestDraft())));
    expect(screen.getByText("Pending")).toBeOnTheScreen();

    await act(async () => services.network.setOnline(true));
    expect(await screen.findByText("Synced")).toBeOnTheScreen();
  });

  test("shows the error on a groove that the server refused", async () => {
    const app = await renderMyGrooves({ saved: THREE_GROOVES.slice(1) });
    await act(async () => app.services.network.setOnline(false));
    const otherDevice = await launchSignedInDevice(app);
    await otherDevice.dispatch(saveComposition(createTestDraft()));
    await act(() => syncDevices(otherDevice));
    await act(() => app.store.dispatch(saveComposition(createTestDraft())));

    await act(async () => app.services.network.setOnline(true));

    expect(await screen.findByText(/a free account holds 3 grooves/)).toBeOnTheScreen();
  });
});

describe("the allowance", () => {
  test("shows a free user how many of the three are used", async () => {
    await renderMyGrooves({ saved: SUNDAY });

    expect(screen.getByText("1 of 3 free grooves used")).toBeOnTheScreen();
  });

  test("is hidden with Pro", async () => {
    await renderMyGrooves({ saved: SUNDAY, isPro: true });

    expect(screen.queryByText(/free grooves/)).not.toBeOnTheScreen();
  });

  test("lets a groove beyond it be edited after Pro lapses", async () => {
    const app = await renderMyGrooves({ saved: [...THREE_GROOVES, ...SUNDAY], isPro: true });
    await expirePro(app);
    await screen.findByText(/^Pro has ended\./);

    await pressButton("Open Sunday");
    await fireEvent.press(getCell("Crash, bar 1, count 1"));
    await pressButton("Save");

    await screen.findByText("Saved to your account");
    expect(app.listSaved()[0]?.cells).toHaveLength(3);
  });
});

describe("Open", () => {
  test("asks before it replaces an unsaved draft", async () => {
    const app = await renderMyGrooves({ saved: SUNDAY, draft: {} });

    await pressButton("Open Sunday");
    expect(app.getRouteName()).toBe("MyGrooves");

    await pressButton("Discard changes");
    expect(screen.getByText("Saved to your account")).toBeOnTheScreen();
  });

  test("resumes the unsaved changes of the same groove", async () => {
    await renderMyGrooves({ saved: SUNDAY });
    await pressButton("Open Sunday");
    await fireEvent.press(getCell("Crash, bar 1, count 1"));
    await pressButton("My Grooves");

    await pressButton("Open Sunday");

    expect(getCell("Crash, bar 1, count 1")).toHaveAccessibleName(/: on$/);
  });
});

describe("the actions", () => {
  test("Practise opens the Player", async () => {
    const app = await renderMyGrooves({ saved: SUNDAY });

    await pressButton("Practise Sunday");

    expect(app.getRouteParams()).toMatchObject({ lesson: { title: "Sunday" } });
  });

  test("Rename changes the name in the list", async () => {
    await renderMyGrooves({ saved: SUNDAY });

    await chooseAction("Sunday", "Rename");
    await submitName("Monday", "Save name");

    expect(await screen.findByRole("heading", { name: "Monday" })).toBeOnTheScreen();
  });

  test("a failed rename is shown, and keeps the typed name", async () => {
    const { services } = await renderMyGrooves({ saved: SUNDAY });
    services.sqlDriver.failStatements(/INTO compositions/);

    await chooseAction("Sunday", "Rename");
    await submitName("Monday", "Save name");

    expect(await screen.findByText(/couldn’t store the change/)).toBeOnTheScreen();
    expect(screen.getByLabelText("Groove name")).toHaveDisplayValue("Monday");
  });

  test("Duplicate adds a copy", async () => {
    await renderMyGrooves({ saved: SUNDAY });

    await chooseAction("Sunday", "Duplicate");

    expect(await screen.findByRole("heading", { name: "Sunday copy" })).toBeOnTheScreen();
  });

  test("Duplicate at the free limit goes on after a purchase", async () => {
    await renderMyGrooves({ saved: THREE_GROOVES });

    await chooseAction("Third", "Duplicate");
    await buyPro();

    expect(await screen.findByRole("heading", { name: "Third copy" })).toBeOnTheScreen();
  });

  test("Delete waits for a confirmation", async () => {
    const app = await renderMyGrooves({ saved: SUNDAY });

    await chooseAction("Sunday", "Delete");
    await pressButton("Cancel");

    expect(app.listSaved()).toHaveLength(1);
  });

  test("Delete keeps the practice history", async () => {
    const app = await renderPractisedGroove();

    await chooseAction("Sunday", "Delete");
    await pressButton("Delete groove");
    await screen.findByText("No grooves yet");
    await act(() => syncDevices(app.store));

    const otherDevice = await launchSignedInDevice(app);
    expect(await otherDevice.listSessions()).toEqual([app.run.session]);
  });
});

describe("a version that lost a conflict", () => {
  test("can be kept as a copy", async () => {
    const app = await renderConflict();

    await pressButton("Keep as a copy");

    await screen.findByRole("heading", { name: "Sunday copy" });
    expect(app.listSaved()).toMatchObject([{ bpm: 100 }, { bpm: 120 }]);
  });

  test("can be discarded after a confirmation", async () => {
    await renderConflict();

    await pressButton("Discard");
    await pressButton("Discard version");

    expect(screen.queryByText(/^Another version/)).not.toBeOnTheScreen();
  });

  test("is mentioned on Home", async () => {
    await renderConflict();

    await pressButton("Back");

    expect(screen.getByText("1 other version to keep or discard")).toBeOnTheScreen();
  });
});

test("the card on Home asks a guest to sign in", async () => {
  const app = await renderApp();

  await pressButton(/My Grooves/);

  expect(app.getRouteParams()).toEqual({ reason: "grooves" });
});
