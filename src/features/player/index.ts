export { useHandsFree } from "./hooks/useHandsFree";
