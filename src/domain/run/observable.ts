import { createEmitter, type Unsubscribe } from "../events/emitter";

/** An immutable snapshot and its change notifications, in the shape of `useSyncExternalStore`. */
export type Observable<Value> = {
  subscribe: (listener: () => void) => Unsubscribe;
  getSnapshot: () => Value;
};

export type MutableObservable<Value> = Observable<Value> & { setSnapshot: (value: Value) => void };

/** `setSnapshot` keeps the previous snapshot, and notifies nobody, when `isEqual` holds. */
export function createObservable<Value>(
  initialValue: Value,
  isEqual: (previous: Value, next: Value) => boolean = Object.is,
): MutableObservable<Value> {
  const changes = createEmitter();
  let snapshot = initialValue;
  return {
    subscribe: changes.subscribe,
    getSnapshot: () => snapshot,
    setSnapshot(value) {
      if (isEqual(snapshot, value)) return;
      snapshot = value;
      changes.emit();
    },
  };
}

/** Compares two objects that have the same keys, field by field. */
export function isShallowEqual<Value extends object>(first: Value, second: Value): boolean {
  for (const key in first) {
    if (first[key] !== second[key]) return false;
  }
  return true;
}
