export { StreakCard } from "./components/StreakCard";
export { WeakestDrumCard } from "./components/WeakestDrumCard";
export { useToday } from "./hooks/useToday";
export { ProgressScreen } from "./screens/ProgressScreen";
