export { AccountSection } from "./components/AccountSection";
export { ProfileFieldRefusal } from "./components/ProfileFieldRefusal";
export { useSyncLifecycle } from "./hooks/useSyncLifecycle";
export { SignInCodeScreen } from "./screens/SignInCodeScreen";
export { SignInScreen } from "./screens/SignInScreen";
export { WelcomeScreen } from "./screens/WelcomeScreen";
