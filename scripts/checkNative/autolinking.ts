import { execFileSync } from "node:child_process";
import { existsSync, readdirSync, readFileSync } from "node:fs";

/** The fields of `expo-modules-autolinking resolve --json` that name a package's module classes. */
type LinkedPackage = {
  packageName: string;
  modules?: { class: string }[];
  projects?: { modules: { classifier: string }[] }[];
};

/** Returns the source file of each class that the platform's build would register. */
const LIST_CLASS_PATHS = {
  apple: ({ packageName, modules = [] }: LinkedPackage) =>
    modules.map((linked) => `modules/${packageName}/ios/${linked.class}.swift`),
  android: ({ packageName, projects = [] }: LinkedPackage) =>
    projects
      .flatMap((project) => project.modules)
      .map(({ classifier }) => classifier.replaceAll(".", "/"))
      .map((classPath) => `modules/${packageName}/android/src/main/java/${classPath}.kt`),
};

function resolvePackages(platform: string): LinkedPackage[] {
  const command = ["expo-modules-autolinking", "resolve", "--platform", platform, "--json"];
  return JSON.parse(execFileSync("npx", command, { encoding: "utf8" })).modules;
}

/** The class must exist, and its `Name` must be the one that the TypeScript side loads. */
function checkClass(packageName: string, classPath: string): string[] {
  if (!existsSync(classPath)) return [`${classPath} is linked but does not exist.`];
  const quotedName = /\bName\(("\w+")\)/.exec(readFileSync(classPath, "utf8"))?.[1];
  const entryPath = `modules/${packageName}/src/index.ts`;
  const isLoaded = quotedName !== undefined && readFileSync(entryPath, "utf8").includes(quotedName);
  return isLoaded ? [] : [`${entryPath} does not load the Name that ${classPath} declares.`];
}

/** Returns an error for each directory of modules/ that a platform's build would not link. */
export function checkAutolinking(): string[] {
  const packageNames = readdirSync("modules", { withFileTypes: true })
    .filter((entry) => entry.isDirectory())
    .map((entry) => entry.name);

  return Object.entries(LIST_CLASS_PATHS).flatMap(([platform, listClassPaths]) => {
    const linkedPackages = resolvePackages(platform);
    return packageNames.flatMap((packageName) => {
      const classPaths = linkedPackages
        .filter((linked) => linked.packageName === packageName)
        .flatMap(listClassPaths);
      if (classPaths.length === 0) return [`modules/${packageName} is not linked on ${platform}.`];
      return classPaths.flatMap((classPath) => checkClass(packageName, classPath));
    });
  });
}
