import { createEmitter } from "../emitter";

test("an unsubscribed listener receives no further event", () => {
  const emitter = createEmitter<number>();
  const listener = jest.fn();
  const unsubscribe = emitter.subscribe(listener);

  emitter.emit(1);
  unsubscribe();
  emitter.emit(2);

  expect(listener.mock.calls).toEqual([[1]]);
});

test("a listener added during an event does not receive that event", () => {
  const emitter = createEmitter<number>();
  const listener = jest.fn();
  emitter.subscribe(() => emitter.subscribe(listener));

  emitter.emit(1);

  expect(listener).not.toHaveBeenCalled();
});
