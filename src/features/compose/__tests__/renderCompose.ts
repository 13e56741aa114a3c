import { fireEvent, screen } from "@testing-library/react-native";

import type { CompositionContent } from "@/domain/composition/types";
import { saveComposition } from "@/store/compositionEdits";
import { selectCompositions } from "@/store/compositionsSlice";
import { openDraft } from "@/store/editorSlice";
import { syncAccount } from "@/store/synchronization";
import { signInTestUser } from "@test/account";
import { pressButton } from "@test/pressButton";
import { createTestDraft } from "@test/records";
import { renderApp, reportLayout } from "@test/renderApp";
import { setWindow, type WindowName } from "@test/setWindow";
import { createTestServices } from "@test/testServices";

type ComposeOptions = {
  /** An unsaved draft to open, by default with a kick on count 1 and an accented snare on 2. */
  draft?: Partial<CompositionContent>;
  saved?: Partial<CompositionContent>[];
  isPro?: boolean;
  window?: WindowName;
};

export const THREE_GROOVES = [{ name: "First" }, { name: "Second" }, { name: "Third" }];

async function renderSignedIn({ draft, saved = [], isPro, window = "portrait" }: ComposeOptions) {
  await setWindow(window);
  const services = createTestServices();
  const app = await renderApp({
    services,
    isPro,
    async prepareStore(store) {
      await signInTestUser({ store, services });
      for (const content of saved) await store.dispatch(saveComposition(createTestDraft(content)));
      if (draft) await store.dispatch(openDraft(createTestDraft({ name: "", ...draft })));
      await store.dispatch(syncAccount());
    },
  });
  return { ...app, listSaved: () => selectCompositions(app.store.getState()) };
}

export async function renderCompose(options: ComposeOptions = {}) {
  const app = await renderSignedIn(options);
  await app.openScreen("Tabs", { screen: "Compose" });
  await reportLayout(options.window === "tablet" ? 1100 : 330, 100);
  return app;
}

export async function renderMyGrooves(options: ComposeOptions = {}) {
  const app = await renderSignedIn(options);
  await app.openScreen("MyGrooves");
  return app;
}

/** `position` is a drum and a step, such as "Snare, bar 1, count 2 &". */
export function getCell(position: string) {
  return screen.getByLabelText(new RegExp(`^${position}:`));
}

export async function pressRadio(name: string) {
  await fireEvent.press(screen.getByRole("radio", { name }));
}

export async function submitName(name: string, buttonName = "Save groove") {
  await fireEvent.changeText(screen.getByLabelText("Groove name"), name);
  await pressButton(buttonName);
}

/** Buys Pro on the open Paywall, and returns to the screen that opened it. */
export async function buyPro() {
  await pressButton(/^Buy yearly/);
  await pressButton("Continue");
}
