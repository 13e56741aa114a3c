import { type NavigatorScreenParams, useNavigation } from "@react-navigation/native";
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from "@react-navigation/native-stack";

import type { Lesson } from "@/domain/lesson/types";
import type { LessonProgress } from "@/domain/progress/types";
import type { Drill } from "@/domain/run/drill";
import type { RunResult } from "@/domain/run/result";

export type TabParams = {
  Home: undefined;
  Courses: undefined;
  Compose: undefined;
  Progress: undefined;
};

/** Why sign-in opened. It selects the explanation, and the screen that opens afterwards. */
export type SignInReason = "compose" | "grooves" | "expired";

/** The locked feature that opened the Paywall. */
export type PaywallReason = "lesson" | "expert" | "compositions";

export type StackParams = {
  Welcome: undefined;
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  SignIn: { reason: SignInReason } | undefined;
  SignInCode: { email: string; resendAfterSec: number; reason?: SignInReason };
  LessonPreview: { lessonId: string };
  Player: { lesson: Lesson; drill?: Drill; isAutoStart?: boolean };
  Results: { lesson: Lesson; result: RunResult; previousProgress?: LessonProgress };
  KitConnect: { step: "drums" } | undefined;
  KitEditor: { kitId: string };
  SavedKits: undefined;
  Calibration: undefined;
  MyGrooves: undefined;
  Settings: undefined;
  Licences: undefined;
  Paywall: { reason: PaywallReason } | undefined;
  Terms: undefined;
  Privacy: undefined;
};

export type ScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>;

export function useStackNavigation() {
  return useNavigation<NativeStackNavigationProp<StackParams>>();
}
