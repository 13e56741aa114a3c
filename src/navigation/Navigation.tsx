import { DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { type ReactNode, useMemo } from "react";

import { useAppSelector } from "@/store/hooks";
import { selectHasSeenWelcome } from "@/store/onboardingSlice";
import { useTheme } from "@/theme";

import { RootStack } from "./RootStack";

export function Navigation({ children }: { children: ReactNode }) {
  const { colors, scheme } = useTheme();
  const initialRouteName = useAppSelector(selectHasSeenWelcome) ? "Tabs" : "Welcome";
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
    <NavigationContainer theme={theme}>
      <RootStack initialRouteName={initialRouteName} />
      {children}
    </NavigationContainer>
  );
}
