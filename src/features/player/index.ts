export { useHandsFree } from "./hooks/useHandsFree";
export { PlayerScreen } from "./screens/PlayerScreen";
