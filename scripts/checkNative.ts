import { checkAutolinking } from "./checkNative/autolinking";
import { checkPermissions } from "./checkNative/permissions";
import { checkSyntax } from "./checkNative/syntax";

// Checks the native projects as far as is possible without Xcode or the Android SDK. Nothing here
// compiles or type-checks Swift or Kotlin. Run it from the repository root.

const CHECKS = {
  syntax: checkSyntax,
  autolinking: checkAutolinking,
  permissions: checkPermissions,
};

for (const [name, runCheck] of Object.entries(CHECKS)) {
  const errors = runCheck();
  console.log(`${name}: ${errors.length === 0 ? "ok" : "failed"}`);
  for (const error of errors) console.error(`  ${error}`);
  if (errors.length > 0) process.exitCode = 1;
}
