import { type SignInReason, useStackNavigation } from "@/routes";

/** The email screen and the code screen. */
const SIGN_IN_SCREEN_COUNT = 2;

/** Returns the function that continues from the code screen to whatever asked for sign-in. */
export function useLeaveSignIn(reason: SignInReason | undefined): () => void {
  const navigation = useStackNavigation();
  return function leaveSignIn() {
    if (navigation.getState().routes[0]?.name === "Welcome") {
      navigation.reset({ routes: [{ name: "Tabs" }] });
    } else if (reason === "compose") {
      navigation.popTo("Tabs", { screen: "Compose" });
    } else if (reason === "grooves") {
      navigation.popTo("Tabs");
      navigation.navigate("MyGrooves");
    } else {
      navigation.pop(SIGN_IN_SCREEN_COUNT);
    }
  };
}
