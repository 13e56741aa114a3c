export { ProBadge } from "./components/ProBadge";
export { ProfilePicker } from "./components/ProfilePicker";
export { SubscriptionSection } from "./components/SubscriptionSection";
export { useBillingLifecycle } from "./hooks/useBillingLifecycle";
export { useProGate } from "./hooks/useProGate";
export { PrivacyScreen, TermsScreen } from "./screens/LegalScreens";
export { PaywallScreen } from "./screens/PaywallScreen";
