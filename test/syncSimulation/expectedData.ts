import type { Composition } from "@/domain/composition/types";
import type { RunRecord } from "@/domain/progress/types";

/** Every write made for one owner, recorded independently of the code under test. */
export type ExpectedData = {
  runs: RunRecord[];
  /** Each version that is not a tombstone has a name of its own. */
  versions: Composition[];
  /** Names of the versions that the user saw and then edited, deleted or kept as a copy. */
  replacedNames: Set<string>;
  displayNames: string[];
  latencyOffsetsMs: number[];
};

export function createExpectedData(): ExpectedData {
  return {
    runs: [],
    versions: [],
    replacedNames: new Set(),
    displayNames: [],
    latencyOffsetsMs: [],
  };
}

export function moveGuestData(guest: ExpectedData, account: ExpectedData): void {
  account.runs.push(...guest.runs.splice(0));
  account.latencyOffsetsMs.push(...guest.latencyOffsetsMs.splice(0));
}
