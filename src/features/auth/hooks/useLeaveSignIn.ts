import { type SignInReason, useStackNavigation } from "@/routes";

/** Returns the function that continues from the code screen to whatever asked for sign-in. */
export function useLeaveSignIn(reason: SignInReason | undefined): () => void {
  const navigation = useStackNavigation();
  return function leaveSignIn() {
    const routeNames = navigation.getState().routes.map((route) => route.name);
    if (routeNames.includes("Welcome")) return navigation.reset({ routes: [{ name: "Tabs" }] });
    // The user can go back while the code is being checked.
    if (!routeNames.includes("SignIn")) return;
    if (reason === "compose") return navigation.popTo("Tabs", { screen: "Compose" });
    navigation.pop(routeNames.length - routeNames.indexOf("SignIn"));
    if (reason === "grooves") navigation.navigate("MyGrooves");
  };
}
