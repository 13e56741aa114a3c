export { MyGroovesCard } from "./library/MyGroovesCard";
export { ComposeScreen } from "./screens/ComposeScreen";
export { MyGroovesScreen } from "./screens/MyGroovesScreen";
