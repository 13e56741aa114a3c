export type Unsubscribe = () => void;

export type Emitter<Event> = {
  subscribe: (listener: (event: Event) => void) => Unsubscribe;
  emit: (event: Event) => void;
};

export function createEmitter<Event = void>(): Emitter<Event> {
  // Replaced rather than mutated, so that a listener may subscribe or unsubscribe during `emit`.
  let listeners: ((event: Event) => void)[] = [];
  return {
    subscribe(listener) {
      listeners = [...listeners, listener];
      return () => {
        listeners = listeners.filter((other) => other !== listener);
      };
    },
    emit(event) {
      for (const listener of listeners) listener(event);
    },
  };
}
