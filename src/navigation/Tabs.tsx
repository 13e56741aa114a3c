import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Icon, type IconName } from "@/components/ui";
import { ComposeScreen } from "@/features/compose";
import { CoursesScreen } from "@/features/courses";
import { HomeScreen } from "@/features/home";
import { ProgressScreen } from "@/features/progress";
import type { ScreenProps, TabParams } from "@/routes";
import { selectUser } from "@/store/accountSlice";
import { useAppSelector } from "@/store/hooks";
import { sizes, typography, useTheme, useWindowLayout } from "@/theme";

const Tab = createBottomTabNavigator<TabParams>();

const TAB_ICONS = {
  Home: "home",
  Courses: "school",
  Compose: "grid",
  Progress: "stats-chart",
} as const satisfies Record<keyof TabParams, IconName>;

export function Tabs({ navigation }: ScreenProps<"Tabs">) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { hasTwoColumns, isLandscapePhone } = useWindowLayout();
  const isGuest = useAppSelector(selectUser) === null;
  const barHeight = isLandscapePhone ? sizes.touchTarget + 1 : sizes.tabBar;

  function requireSignIn(event: { preventDefault: () => void }) {
    if (!isGuest) return;
    event.preventDefault();
    navigation.navigate("SignIn", { reason: "compose" });
  }

  return (
    <Tab.Navigator
      screenOptions={({ route }) => ({
        headerShown: false,
        tabBarAccessibilityLabel: route.name,
        tabBarInactiveTintColor: colors.muted,
        tabBarLabelPosition: hasTwoColumns ? "beside-icon" : "below-icon",
        tabBarLabelStyle: hasTwoColumns ? typography.label : typography.tabLabel,
        tabBarAllowFontScaling: false,
        tabBarStyle: { height: barHeight + insets.bottom },
        tabBarIcon: ({ focused }) =>
          focused ? (
            <Icon name={TAB_ICONS[route.name]} size={22} color="primary" />
          ) : (
            <Icon name={`${TAB_ICONS[route.name]}-outline`} size={22} color="muted" />
          ),
      })}
    >
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Courses" component={CoursesScreen} />
      <Tab.Screen
        name="Compose"
        component={ComposeScreen}
        listeners={{ tabPress: requireSignIn }}
      />
      <Tab.Screen name="Progress" component={ProgressScreen} />
    </Tab.Navigator>
  );
}
