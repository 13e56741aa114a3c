import { act, fireEvent, screen } from "@testing-library/react-native";

import { signOut } from "@/store/authentication";
import { signInTestUser } from "@test/account";
import { pressButton } from "@test/pressButton";
import { renderApp } from "@test/renderApp";

import { buyPro, getCell, renderCompose, submitName, THREE_GROOVES } from "./renderCompose";

const CRASH = "Crash, bar 1, count 1";
const KICK = "Kick, bar 1, count 1";

async function saveAs(name: string) {
  await pressButton("Save");
  await submitName(name);
}

describe("Save", () => {
  test("stores the groove under its trimmed name, and syncs it", async () => {
    const app = await renderCompose({ draft: {} });

    await saveAs("  Sunday groove ");

    await screen.findByText("Saved to your account");
    expect(app.listSaved()).toMatchObject([{ name: "Sunday groove" }]);
  });

  test("requires a name", async () => {
    const app = await renderCompose({ draft: {} });

    await saveAs("   ");

    expect(screen.getByText("Give your groove a name.")).toBeOnTheScreen();
    expect(app.listSaved()).toEqual([]);
  });

  test("asks before a typed name is lost", async () => {
    await renderCompose({ draft: {} });
    await pressButton("Save");
    await fireEvent.changeText(screen.getByLabelText("Groove name"), "Sunday");

    await pressButton("Close");
    await pressButton("Keep typing");

    expect(screen.getByLabelText("Groove name")).toHaveDisplayValue("Sunday");
  });

  test("stores one groove after a double tap", async () => {
    const app = await renderCompose({ draft: { name: "Sunday" } });
    await pressButton("Save");
    const { onClick } = screen.getByRole("button", { name: "Save groove" }).props;

    // Both taps arrive before React renders again.
    await act(async () => [onClick({}), onClick({})]);

    await screen.findByText("Saved to your account");
    expect(app.listSaved()).toHaveLength(1);
  });

  test("updates a saved groove without asking for its name, also at the free limit", async () => {
    const app = await renderCompose({ draft: {}, saved: THREE_GROOVES.slice(1) });
    await saveAs("Sunday");
    await fireEvent.press(getCell(CRASH));

    await pressButton("Save");

    await screen.findByText("Saved to your account");
    expect(app.listSaved().map(({ cells }) => cells.length)).toEqual([3, 2, 2]);
  });

  test("says that an offline save waits to sync", async () => {
    const { services } = await renderCompose({ draft: {} });
    await act(async () => services.network.setOnline(false));

    await saveAs("Sunday");

    expect(await screen.findByText("Saved, waiting to sync")).toBeOnTheScreen();
  });

  test("shows a failed write, and keeps the draft and its name for another try", async () => {
    const app = await renderCompose({ draft: {} });
    app.services.sqlDriver.failStatements(/INTO compositions/);
    await saveAs("Sunday");
    await screen.findByText("Your groove wasn’t saved");
    app.services.sqlDriver.failStatements(null);

    await pressButton("Save");
    await pressButton("Save groove");

    await screen.findByText("Saved to your account");
    expect(app.listSaved()).toMatchObject([{ name: "Sunday", cells: [{ step: 0 }, { step: 4 }] }]);
  });
});

describe("a fourth groove without Pro", () => {
  test("stays a draft when the Paywall is closed", async () => {
    const app = await renderCompose({ draft: {}, saved: THREE_GROOVES });
    await saveAs("Fourth");
    await screen.findByText(/^Buy yearly/);

    await pressButton("Close");

    expect(screen.getByText("Draft, not saved yet")).toBeOnTheScreen();
    expect(app.listSaved()).toHaveLength(3);
  });

  test("is saved after a purchase", async () => {
    const app = await renderCompose({ draft: {}, saved: THREE_GROOVES });
    await saveAs("Fourth");

    await buyPro();

    await screen.findByText("Saved to your account");
    expect(app.listSaved()).toHaveLength(4);
  });
});

describe("an unsaved draft", () => {
  test("survives a restart", async () => {
    const { services } = await renderCompose();
    await fireEvent.press(getCell(CRASH));
    await screen.unmount();

    const restarted = await renderApp({ services });
    await restarted.openScreen("Tabs", { screen: "Compose" });

    expect(getCell(CRASH)).toHaveAccessibleName(/: on$/);
  });

  test("stays on screen with a warning when it cannot be stored", async () => {
    const { services } = await renderCompose();
    services.sqlDriver.failStatements(/INTO key_values/);

    await fireEvent.press(getCell(CRASH));

    expect(await screen.findByText(/couldn’t store your draft/)).toBeOnTheScreen();
    expect(getCell(CRASH)).toHaveAccessibleName(/: on$/);
  });

  test.each([
    ["Keep them", "on"],
    ["Discard changes", "off"],
  ])("asks before a new groove replaces it: %s", async (answer, expectedState) => {
    await renderCompose({ draft: {} });
    await pressButton("New groove");
    await pressButton("Empty grid");

    await pressButton(answer);

    expect(getCell(KICK)).toHaveAccessibleName(`${KICK}: ${expectedState}`);
  });

  test("is replaced at once when it is an unedited starter", async () => {
    await renderCompose();
    await pressButton("Starter grooves");
    await pressButton(/^Disco/);

    await pressButton("New groove");
    await pressButton(/^Funk/);

    expect(screen.getByRole("heading", { name: "Funk" })).toBeOnTheScreen();
  });

  test("is not shown to another account", async () => {
    const app = await renderCompose({ draft: {} });

    await act(() => app.store.dispatch(signOut()));
    await act(() => signInTestUser(app, "other@example.com"));

    expect(getCell(KICK)).toHaveAccessibleName(/: off$/);
  });
});

test("Compose offers sign-in after a sign-out", async () => {
  const app = await renderCompose();
  await act(() => app.store.dispatch(signOut()));

  await pressButton("Sign in to compose");

  expect(app.getRouteName()).toBe("SignIn");
});
