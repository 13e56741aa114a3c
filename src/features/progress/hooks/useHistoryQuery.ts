import { useEffect, useReducer, useState } from "react";

import type { Sql } from "@/database/database";
import { selectHistory } from "@/store/historySlice";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { runOwnerTransaction } from "@/store/ownerData";

type Query<Data> = (sql: Sql, ownerId: string) => Promise<Data>;

type Outcome<Data> = { query: Query<Data>; data?: Data; hasFailed: boolean };

/**
 * Reads a part of the history that the store does not hold, and reads it again after each save or
 * sync. `query` must be memoized; `data` is undefined until that query's first result.
 */
export function useHistoryQuery<Data>(query: Query<Data>) {
  const dispatch = useAppDispatch();
  const history = useAppSelector(selectHistory);
  const [retryCount, retry] = useReducer((count) => count + 1, 0);
  const [outcome, setOutcome] = useState<Outcome<Data>>();

  useEffect(() => {
    // Transactions finish in the order requested, so the last outcome is that of the last query.
    dispatch(runOwnerTransaction(query)).then(
      (data) => setOutcome({ query, data, hasFailed: false }),
      () => setOutcome({ query, hasFailed: true }),
    );
  }, [dispatch, query, history, retryCount]);

  const currentOutcome = outcome?.query === query ? outcome : undefined;
  return { data: currentOutcome?.data, hasFailed: currentOutcome?.hasFailed ?? false, retry };
}
