import { copyWithStructuralSharing } from "@reduxjs/toolkit/query";
import { useEffect, useReducer, useState } from "react";

import type { Sql } from "@/database/database";
import { selectHistoryLoadCount } from "@/store/historySlice";
import { useAppStore } from "@/store/hooks";
import { runOwnerTransaction } from "@/store/ownerData";

type Query<Data> = (sql: Sql, ownerId: string) => Promise<Data>;

type Outcome<Data> = { query: Query<Data>; data?: Data; hasFailed: boolean };

/**
 * Reads a part of the history that the store does not hold, and reads it again after each save or
 * sync. `query` must be memoized; `data` is undefined until that query's first result.
 */
export function useHistoryQuery<Data>(query: Query<Data>) {
  const store = useAppStore();
  const [retryCount, retry] = useReducer((count) => count + 1, 0);
  const [outcome, setOutcome] = useState<Outcome<Data>>();

  // A subscription in place of a selector, so that an unchanged result causes no render.
  useEffect(() => {
    let handledLoadCount: number | undefined;

    function updateOutcome(next: Outcome<Data>) {
      setOutcome((current) => copyWithStructuralSharing(current, next));
    }

    function runQuery() {
      const loadCount = selectHistoryLoadCount(store.getState());
      if (loadCount === handledLoadCount) return;
      handledLoadCount = loadCount;
      // Transactions finish in the order requested, so the last outcome is that of the last query.
      store.dispatch(runOwnerTransaction(query)).then(
        (data) => updateOutcome({ query, data, hasFailed: false }),
        () => updateOutcome({ query, hasFailed: true }),
      );
    }

    runQuery();
    return store.subscribe(runQuery);
  }, [store, query, retryCount]);

  const currentOutcome = outcome?.query === query ? outcome : undefined;
  return { data: currentOutcome?.data, hasFailed: currentOutcome?.hasFailed ?? false, retry };
}
