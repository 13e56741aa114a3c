export { LicencesScreen } from "./screens/LicencesScreen";
export { SettingsScreen } from "./screens/SettingsScreen";
