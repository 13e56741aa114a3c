import { createNativeStackNavigator } from "@react-navigation/native-stack";

import { SignInCodeScreen, SignInScreen, WelcomeScreen } from "@/features/auth";
import { PaywallScreen, PrivacyScreen, TermsScreen } from "@/features/billing";
import { MyGroovesScreen } from "@/features/compose";
import { LessonPreviewScreen } from "@/features/courses";
import {
  CalibrationScreen,
  KitConnectScreen,
  KitEditorScreen,
  SavedKitsScreen,
} from "@/features/kit";
import { PlayerScreen } from "@/features/player";
import { ResultsScreen } from "@/features/results";
import { LicencesScreen, SettingsScreen } from "@/features/settings";
import type { StackParams } from "@/routes";
import { useTheme } from "@/theme";

import { Tabs } from "./Tabs";

const Stack = createNativeStackNavigator<StackParams>();

/** A tap on a pad at the screen's edge must not start a swipe back. */
const PAD_SCREEN_OPTIONS = { gestureEnabled: false };
const DARK_SCREEN_OPTIONS = { statusBarStyle: "light" } as const;

export function RootStack({ initialRouteName }: { initialRouteName: keyof StackParams }) {
  const { scheme } = useTheme();
  return (
    <Stack.Navigator
      initialRouteName={initialRouteName}
      screenOptions={{
        headerShown: false,
        fullScreenGestureEnabled: false,
        // iOS takes the style from the top screen's view controller, and ignores `<StatusBar>`.
        statusBarStyle: scheme === "dark" ? "light" : "dark",
      }}
    >
      <Stack.Screen name="Welcome" component={WelcomeScreen} options={DARK_SCREEN_OPTIONS} />
      <Stack.Screen name="Tabs" component={Tabs} />
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="SignInCode" component={SignInCodeScreen} />
      <Stack.Screen name="LessonPreview" component={LessonPreviewScreen} />
      <Stack.Screen
        name="Player"
        component={PlayerScreen}
        options={{ ...PAD_SCREEN_OPTIONS, ...DARK_SCREEN_OPTIONS }}
      />
      <Stack.Screen name="Results" component={ResultsScreen} />
      <Stack.Screen name="KitConnect" component={KitConnectScreen} />
      <Stack.Screen name="SavedKits" component={SavedKitsScreen} />
      <Stack.Screen name="KitEditor" component={KitEditorScreen} />
      <Stack.Screen name="Calibration" component={CalibrationScreen} options={PAD_SCREEN_OPTIONS} />
      <Stack.Screen name="MyGrooves" component={MyGroovesScreen} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="Licences" component={LicencesScreen} />
      <Stack.Screen
        name="Paywall"
        component={PaywallScreen}
        options={{ animation: "slide_from_bottom" }}
      />
      <Stack.Screen name="Terms" component={TermsScreen} />
      <Stack.Screen name="Privacy" component={PrivacyScreen} />
    </Stack.Navigator>
  );
}
