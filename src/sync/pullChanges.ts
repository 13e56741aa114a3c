import { ApiError } from "@/api/apiError";
import type { ApiTypes } from "@/api/responseSchemas";
import { adoptServerVersion } from "@/database/compositions";
import type { Sql } from "@/database/database";
import { defineStoredValue } from "@/database/keyValues";
import { mergeLessonProgress } from "@/database/lessonProgress";
import { adoptServerProfile } from "@/database/profile";
import { storeAccountEntitlement } from "@/database/purchases";
import { insertSessions } from "@/database/runs";

import type { DataTopic, SyncContext } from "./context";

type ChangePage = ApiTypes["ChangePage"];

/** The change number up to which the owner's data has been pulled. */
const storedPullCursor = defineStoredValue("pullCursor", 0);

export async function pullChanges(context: SyncContext): Promise<void> {
  const { userId, api, runTransaction } = context;
  let page = await pullPage(context);
  while (page.hasMore) page = await pullPage(context);

  // A page holds the stored entitlement. Only this call asks the store about renewals and refunds.
  const entitlement = page.entitlement.source ? await api.getEntitlement() : page.entitlement;
  await runTransaction((sql) => storeAccountEntitlement(sql, userId, entitlement), ["entitlement"]);
}

async function pullPage({ userId, api, runTransaction }: SyncContext): Promise<ChangePage> {
  const cursor = await runTransaction((sql) => storedPullCursor.read(sql, userId));
  const page = await api.pullChanges(cursor);
  if (page.user.id !== userId) {
    throw new ApiError("unavailable", `The page is for user ${page.user.id}, not ${userId}`);
  }
  if (page.hasMore && page.cursor <= cursor) {
    throw new ApiError("unavailable", `The page's cursor ${page.cursor} is not above ${cursor}`);
  }
  await runTransaction((sql) => storePage(sql, page), listChangedTopics(page));
  return page;
}

async function storePage(sql: Sql, page: ChangePage): Promise<void> {
  const userId = page.user.id;
  await insertSessions(sql, userId, page.sessions);
  for (const progress of page.progress) await mergeLessonProgress(sql, userId, progress);
  for (const version of page.compositions) await adoptServerVersion(sql, userId, version);
  await adoptServerProfile(sql, page.user);
  await storedPullCursor.write(sql, userId, page.cursor);
}

function listChangedTopics(page: ChangePage): DataTopic[] {
  const topics: DataTopic[] = ["profile"];
  if (page.sessions.length > 0 || page.progress.length > 0) topics.push("practice");
  if (page.compositions.length > 0) topics.push("compositions");
  return topics;
}
