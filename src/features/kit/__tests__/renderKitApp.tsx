import { act, screen } from "@testing-library/react-native";

import type { KitIdentity } from "@/domain/midi/types";
import { selectKitProfiles } from "@/store/kitSlice";
import type { ScriptedKit } from "@dev/midi/scriptedKit";
import { renderApp } from "@test/renderApp";

/** Renders the app on Home, with the scripted kit connected if `connectedKit` is given. */
export async function renderKitApp(connectedKit?: Partial<KitIdentity>) {
  const app = await renderApp();
  const controlKit = (action: (kit: ScriptedKit) => unknown) =>
    act(async () => action(app.services.scriptedKit));
  if (connectedKit) await controlKit((kit) => kit.connect(connectedKit));

  return {
    ...app,
    controlKit,
    getProfiles: () => selectKitProfiles(app.store.getState()),
    async restartApp() {
      await screen.unmount();
      return renderApp({ services: app.services });
    },
  };
}
