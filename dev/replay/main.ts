import { readFileSync } from "node:fs";

import { playReplay } from "./playReplay";
import { parseReplay, type Replay } from "./replayFile";

function readReplay(path: string): Replay | undefined {
  try {
    return parseReplay(new TextDecoder().decode(readFileSync(path)));
  } catch (error) {
    console.error(`${path}: ${error instanceof Error ? error.message : String(error)}`);
    return undefined;
  }
}

const paths = process.argv.slice(2);
if (paths.length === 0) {
  console.error("Usage: npm run --silent replay -- FILE...");
  process.exitCode = 2;
}

for (const path of paths) {
  const replay = readReplay(path);
  if (replay) console.log(JSON.stringify(playReplay(replay)));
  else process.exitCode = 1;
}
