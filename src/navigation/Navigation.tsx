import { DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import { type ReactNode, useMemo, useState } from "react";

import type { StackParams } from "@/routes";
import { useAppSelector } from "@/store/hooks";
import { selectHasSeenWelcome } from "@/store/onboardingSlice";
import { useTheme } from "@/theme";

import { RootStack } from "./RootStack";

const ALWAYS_DARK_ROUTES: string[] = ["Welcome", "Player"] satisfies (keyof StackParams)[];

export function Navigation({ children }: { children: ReactNode }) {
  const { colors, scheme } = useTheme();
  const initialRouteName = useAppSelector(selectHasSeenWelcome) ? "Tabs" : "Welcome";
  const [isDarkRoute, setIsDarkRoute] = useState(ALWAYS_DARK_ROUTES.includes(initialRouteName));
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: scheme === "dark",
      colors: {
        primary: colors.primary,
        background: colors.screen,
        card: colors.card,
        text: colors.heading,
        border: colors.border,
        notification: colors.missed,
      },
    }),
    [colors, scheme],
  );

  return (
    <NavigationContainer
      theme={theme}
      onStateChange={(state) =>
        setIsDarkRoute(ALWAYS_DARK_ROUTES.includes(state?.routes.at(-1)?.name ?? ""))
      }
    >
      <StatusBar style={isDarkRoute || scheme === "dark" ? "light" : "dark"} />
      <RootStack initialRouteName={initialRouteName} />
      {children}
    </NavigationContainer>
  );
}
