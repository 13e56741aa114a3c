import { type Permission, PermissionsAndroid, Platform } from "react-native";

const ANDROID_12_API_LEVEL = 31;

/** iOS has none here: it prompts when the Bluetooth manager is created, and reports by its state. */
function listRuntimePermissions(): Permission[] {
  if (Platform.OS !== "android") return [];
  return Platform.Version >= ANDROID_12_API_LEVEL
    ? ["android.permission.BLUETOOTH_SCAN", "android.permission.BLUETOOTH_CONNECT"]
    : ["android.permission.ACCESS_FINE_LOCATION"];
}

export async function requestRuntimePermissions(): Promise<void> {
  const permissions = listRuntimePermissions();
  if (permissions.length > 0) await PermissionsAndroid.requestMultiple(permissions);
}

export async function hasRuntimePermissions(): Promise<boolean> {
  const grants = await Promise.all(
    listRuntimePermissions().map((permission) => PermissionsAndroid.check(permission)),
  );
  return grants.every(Boolean);
}
