import type { Composition } from "@/domain/composition/types";
import { getStars } from "@/domain/grading/score";
import type { ProgressByLesson } from "@/domain/progress/types";
import { selectUser } from "@/store/accountSlice";
import { selectCompositions, selectLosingVersions } from "@/store/compositionsSlice";
import { selectProgressByLesson } from "@/store/lessonProgressSlice";
import { selectSettings } from "@/store/settingsSlice";
import { selectSyncState } from "@/store/syncSlice";

import type { ExpectedData } from "./expectedData";
import type { SimulatedDevice } from "./simulatedDevice";

async function readVisibleData({ app }: SimulatedDevice) {
  const { pendingCount, refusedCount } = app.select(selectSyncState);
  return {
    queuedCount: pendingCount + refusedCount,
    sessions: await app.listSessions(),
    progress: app.select(selectProgressByLesson),
    compositions: app.select(selectCompositions),
    displayName: app.select(selectUser)?.displayName,
    latencyOffsetMs: app.select(selectSettings).latencyOffsetMs,
  };
}

function checkProgress(progress: ProgressByLesson, { runs }: ExpectedData) {
  const runsByLesson = Map.groupBy(runs, (run) => run.session.lessonId);
  expect(Object.keys(progress).sort()).toEqual([...runsByLesson.keys()].sort());
  for (const [lessonId, lessonRuns] of runsByLesson) {
    const bestAccuracy = Math.max(...lessonRuns.map((run) => run.qualifyingAccuracy ?? 0));
    expect(progress[lessonId]).toMatchObject({
      attempts: lessonRuns.length,
      bestAccuracy,
      bestStars: getStars(bestAccuracy),
      state: bestAccuracy >= 70 ? "passed" : "unlocked",
    });
  }
}

/** Each composition ends as a version with the highest `updatedAt`, so no deletion is undone. */
function checkWinningVersions(compositions: Composition[], { versions }: ExpectedData) {
  const versionsById = Map.groupBy(versions, (version) => version.id);
  expect(compositions.filter(({ id }) => !versionsById.has(id))).toEqual([]);
  for (const [id, candidates] of versionsById) {
    const newestNames = candidates
      .filter((version) => candidates.every((other) => other.updatedAt <= version.updatedAt))
      .map((version) => (version.deletedAt ? undefined : version.name));
    expect(newestNames).toContain(compositions.find((composition) => composition.id === id)?.name);
  }
}

/** A version that the user never replaced is either the winner or on offer as a copy. */
function checkNoVersionIsLost(
  availableVersions: Composition[],
  { versions, replacedNames }: ExpectedData,
) {
  const availableNames = new Set(availableVersions.map((version) => version.name));
  const lostVersions = versions.filter(
    ({ name, deletedAt }) => !deletedAt && !replacedNames.has(name) && !availableNames.has(name),
  );
  expect(lostVersions).toEqual([]);
}

/** Checks that `devices`, all synced with one account, show exactly what was written for it. */
export async function checkConvergence(
  devices: [SimulatedDevice, ...SimulatedDevice[]],
  expected: ExpectedData,
) {
  const visible = await readVisibleData(devices[0]);
  for (const device of devices) expect(await readVisibleData(device)).toEqual(visible);

  const { runs, displayNames, latencyOffsetsMs } = expected;
  const sessions = runs.map((run) => run.session).sort((a, b) => a.id.localeCompare(b.id));
  const losingVersions = devices.flatMap(({ app }) => app.select(selectLosingVersions));
  expect(visible.queuedCount).toBe(0);
  expect(visible.sessions).toEqual(sessions);
  checkProgress(visible.progress, expected);
  checkWinningVersions(visible.compositions, expected);
  checkNoVersionIsLost([...visible.compositions, ...losingVersions], expected);
  expect(displayNames.length > 0 ? displayNames : [""]).toContain(visible.displayName);
  expect(latencyOffsetsMs.length > 0 ? latencyOffsetsMs : [0]).toContain(visible.latencyOffsetMs);
}
