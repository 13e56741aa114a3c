import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";

import type { LicenceNotice, LicenceSection } from "@/features/settings/licenceNotice";

const ROOT_DIRECTORY = join(__dirname, "../..");

/**
 * Build tools, debugging tools and Node adapters that production dependencies declare. Every other
 * package counts as shipped, so a new dependency is listed without a change here.
 */
const UNSHIPPED_PATTERNS = [
  /^@babel\/(?!runtime$)/,
  /^@expo\/(cli|config.*|env|fingerprint|image-utils|local-build-cache-provider|metro.*|plist|require-utils)$/,
  /^@expo\/(devtools|log-box.*)$/,
  /^(follow-redirects|form-data|https-proxy-agent)$/,
  /^@jest\//,
  /^@jridgewell\//,
  /^@react-native\/(codegen|community-cli-plugin|gradle-plugin)$/,
  /^@types\//,
  /^expo-(dev-client|modules-autolinking|modules-cli)$/,
  /^(babel-preset-expo|convert-source-map|flow-parser|hermes-compiler|metro-source-map)$/,
  /^(react-devtools-core|tinyglobby|ws|xml2js|yargs)$/,
];

type LockedPackage = { license?: string; dependencies?: Record<string, string> };

/** The `packages` field of package-lock.json, keyed by install directory. */
type LockedPackages = Record<string, LockedPackage>;

function readText(path: string): string {
  return readFileSync(join(ROOT_DIRECTORY, path), "utf8");
}

/** Joins the hard-wrapped lines of each paragraph that ends a sentence, so that any screen can wrap it. */
function readNoticeText(path: string): string {
  return readText(path)
    .trim()
    .split(/\s*\n\s*\n\s*/)
    .map((paragraph) => paragraph.replace(/\s*\n\s*/g, /[.:]$/.test(paragraph) ? " " : "\n"))
    .join("\n\n");
}

/** Follows Node's lookup: the nearest `node_modules` at or above `parentDirectory`. */
function resolveDirectory(packages: LockedPackages, parentDirectory: string, name: string): string {
  const segments = parentDirectory.split("/").filter(Boolean);
  for (let count = segments.length; count >= 0; count -= 1) {
    const directory = [...segments.slice(0, count), "node_modules", name].join("/");
    if (directory in packages) return directory;
  }
  throw new Error(`package-lock.json has no "${name}" for parentDirectory "${parentDirectory}"`);
}

function listShippedDirectories(packages: LockedPackages): string[] {
  // Iteration also visits the directories that are added to the set during it. "" is the project.
  const directories = new Set([""]);
  for (const directory of directories) {
    for (const name of Object.keys(packages[directory]?.dependencies ?? {})) {
      if (UNSHIPPED_PATTERNS.some((pattern) => pattern.test(name))) continue;
      directories.add(resolveDirectory(packages, directory, name));
    }
  }
  return [...directories].slice(1);
}

function readLibraryNotice(packages: LockedPackages, directory: string): LicenceNotice {
  const { name } = JSON.parse(readText(join(directory, "package.json")));
  const licence = packages[directory]?.license;
  if (!licence) throw new Error(`Package "${name}" declares no license`);
  const fileName = readdirSync(join(ROOT_DIRECTORY, directory)).find((candidate) =>
    /^licen[cs]e/i.test(candidate),
  );
  const text = fileName
    ? readNoticeText(join(directory, fileName))
    : `${name} is published by its authors under the ${licence} licence.`;
  return { name, licence, text };
}

function listLibraryNotices(): LicenceNotice[] {
  const packages: LockedPackages = JSON.parse(readText("package-lock.json")).packages;
  const notices = listShippedDirectories(packages).map((directory) =>
    readLibraryNotice(packages, directory),
  );
  const noticesByName = new Map(notices.map((notice) => [notice.name, notice]));
  return [...noticesByName.values()].sort((a, b) => a.name.localeCompare(b.name, "en"));
}

function readFontNotice(name: string): LicenceNotice {
  const text = readNoticeText(`assets/fonts/${name}-OFL.txt`);
  return { name, licence: "SIL Open Font License 1.1", text };
}

export function collectNotices(): LicenceSection[] {
  const samplesNotice = {
    name: "MuseScore General HQ",
    licence: "MIT, with public domain and CC0 parts",
    text: readNoticeText("assets/samples/LICENSE.txt"),
  };
  return [
    { title: "Drum recordings", notices: [samplesNotice] },
    { title: "Fonts", notices: ["Bravura", "Poppins"].map(readFontNotice) },
    { title: "Open-source libraries", notices: listLibraryNotices() },
  ];
}
