import { loadAsync as loadFonts } from "expo-font";
import { Settings as DateSettings } from "luxon";

import { ICON_FONT_ASSETS } from "@/components/ui";
import { openDatabase } from "@/database/database";
import type { Services } from "@/services/services";
import { loadStartupData } from "@/store/startup";
import { type AppStore, createStore } from "@/store/store";
import { FONT_ASSETS } from "@/theme";

/** Loads all that the first screen needs. */
export async function startApp(services: Services): Promise<AppStore> {
  // In this locale luxon formats dates without the parts of Intl that Hermes lacks.
  DateSettings.defaultLocale = "en-US";
  const [database] = await Promise.all([
    services.openSqlDriver().then(openDatabase),
    loadFonts({ ...FONT_ASSETS, ...ICON_FONT_ASSETS }),
  ]);
  const store = createStore({ services, database });
  await store.dispatch(loadStartupData());
  return store;
}
