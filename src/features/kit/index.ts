export { DisconnectionBanner } from "./components/DisconnectionBanner";
export { KitChip } from "./components/KitChip";
export { KitDrawing } from "./components/KitDrawing";
export { StrayNotice } from "./components/StrayNotice";
export { useActiveInput } from "./hooks/useActiveInput";
export { useKitLifecycle } from "./hooks/useKitLifecycle";
