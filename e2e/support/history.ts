import type { Page } from "@playwright/test";

import type { RunRecord } from "@/domain/progress/types";
import type { SampleHistoryOptions } from "@dev/history/sampleHistory";

/** Gives the current owner passed lessons, a streak and ten weeks of improving sessions. */
export async function addSampleHistory(page: Page, options: SampleHistoryOptions = {}) {
  await page.evaluate((sample) => window.stickwiseDev.addSampleHistory(sample), options);
}

/** Stores a run without playing it. */
export async function saveRun(page: Page, record: RunRecord) {
  await page.evaluate((run) => window.stickwiseDev.saveRun(run), record);
}
