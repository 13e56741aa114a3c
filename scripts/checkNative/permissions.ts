import { execFileSync } from "node:child_process";
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from "node:fs";
import { tmpdir } from "node:os";
import { join, resolve } from "node:path";

/** Each permission, followed by the attributes that limit it. */
const EXPECTED_ANDROID_PERMISSIONS = [
  // Android 11 and earlier require location permission for a Bluetooth scan.
  "ACCESS_COARSE_LOCATION maxSdkVersion=30",
  "ACCESS_FINE_LOCATION maxSdkVersion=30",
  "BLUETOOTH",
  "BLUETOOTH_ADMIN",
  "BLUETOOTH_CONNECT",
  "BLUETOOTH_SCAN usesPermissionFlags=neverForLocation",
  "INTERNET",
  "VIBRATE",
];

const EXPECTED_IOS_KEYS = [
  "NSBluetoothAlwaysUsageDescription",
  // expo-dev-client adds this one, and removes it from release builds in a build phase.
  "NSLocalNetworkUsageDescription",
];

/** `expo prebuild` writes ios/ and android/ and edits package.json, so it runs in a copy. */
function generateProjects(): { manifest: string; infoPlist: string } {
  const directory = mkdtempSync(join(tmpdir(), "stickwise-prebuild-"));
  try {
    for (const path of ["app.json", "package.json", "assets/images", "modules"]) {
      cpSync(path, join(directory, path), { recursive: true });
    }
    symlinkSync(resolve("node_modules"), join(directory, "node_modules"), "junction");
    execFileSync("npx", ["expo", "prebuild", "--no-install"], { cwd: directory, stdio: "pipe" });
    return {
      manifest: readFileSync(join(directory, "android/app/src/main/AndroidManifest.xml"), "utf8"),
      infoPlist: readFileSync(join(directory, "ios/Stickwise/Info.plist"), "utf8"),
    };
  } finally {
    rmSync(directory, { recursive: true });
  }
}

function listAndroidPermissions(manifest: string): string[] {
  return (manifest.match(/<uses-permission[^>]*>/g) ?? [])
    .filter((element) => !element.includes('tools:node="remove"'))
    .map((element) =>
      Array.from(
        element.matchAll(/android:(\w+)="([^"]*)"/g),
        ([, name, value]) => `${name}=${value}`,
      )
        .join(" ")
        .replace("name=android.permission.", ""),
    );
}

function listIosKeys(infoPlist: string): string[] {
  return infoPlist.match(/(?<=<key>)(\w+UsageDescription|UIBackgroundModes)/g) ?? [];
}

function compareEntries(fileName: string, actual: string[], expected: string[]): string[] {
  return [
    ...actual
      .filter((entry) => !expected.includes(entry))
      .map((entry) => `${fileName} has the unexpected entry ${entry}.`),
    ...expected
      .filter((entry) => !actual.includes(entry))
      .map((entry) => `${fileName} lacks ${entry}.`),
  ];
}

/** Returns each difference between the generated projects' permissions and the expected ones. */
export function checkPermissions(): string[] {
  const { manifest, infoPlist } = generateProjects();
  return [
    ...compareEntries(
      "AndroidManifest.xml",
      listAndroidPermissions(manifest),
      EXPECTED_ANDROID_PERMISSIONS,
    ),
    ...compareEntries("Info.plist", listIosKeys(infoPlist), EXPECTED_IOS_KEYS),
  ];
}
