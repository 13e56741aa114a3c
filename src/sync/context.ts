import { getErrorBody, hasFailureKind } from "@/api/apiError";
import type { ApiClient } from "@/api/client";
import type { Sql } from "@/database/database";
import type { Refusal } from "@/domain/account/refusal";

/** A part of the local data that the app reloads as one. */
export type DataTopic = "practice" | "profile" | "compositions" | "entitlement";

/** What the steps of one pass share. `api` carries the token of `userId`. */
export type SyncContext = {
  userId: string;
  deviceId: string;
  api: ApiClient;
  /** Runs `task` in a transaction, and then reports that `changedTopics` changed. */
  runTransaction<Result>(
    task: (sql: Sql) => Promise<Result>,
    changedTopics?: DataTopic[],
  ): Promise<Result>;
};

type Answer<Response> = { response: Response; refusal?: undefined } | { refusal: Refusal };

/** Resolves with the server's final answer to `request`, and rejects when a retry is due. */
export async function awaitAnswer<Response>(request: Promise<Response>): Promise<Answer<Response>> {
  try {
    return { response: await request };
  } catch (error) {
    const refusal = getErrorBody(error);
    if (refusal && hasFailureKind(error, "refused")) return { refusal };
    throw error;
  }
}
