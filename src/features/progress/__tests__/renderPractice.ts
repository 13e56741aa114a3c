import type { PracticeSession } from "@/domain/progress/types";
import { saveRuns } from "@dev/history/sampleHistory";
import { createTestRun } from "@test/records";
import { renderApp } from "@test/renderApp";
import { setSystemDate } from "@test/systemDate";

/** Opens a tab at noon on Saturday 9 January 2027, with `sessions` as the guest's history. */
export async function renderPractice(
  tab: "Home" | "Progress",
  sessions: Partial<PracticeSession>[],
) {
  setSystemDate("2027-01-09T12:00");
  const app = await renderApp({
    prepareStore: (store) => store.dispatch(saveRuns(sessions.map(createTestRun))),
  });
  await app.openScreen("Tabs", { screen: tab });
  return app;
}
