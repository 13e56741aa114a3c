import { useSyncExternalStore } from "react";

import type { Observable } from "@/domain/run/observable";

/** Returns one field of `observable`, and renders again only when that field changes. */
export function useSnapshot<Value, Key extends keyof Value>(
  observable: Observable<Value>,
  key: Key,
): Value[Key] {
  return useSyncExternalStore(observable.subscribe, () => observable.getSnapshot()[key]);
}
