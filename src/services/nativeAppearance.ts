import { Appearance as NativeAppearance } from "react-native";

import type { Appearance } from "@/domain/settings/settings";

export function setNativeAppearance(appearance: Appearance) {
  NativeAppearance.setColorScheme(appearance === "system" ? "auto" : appearance);
}
