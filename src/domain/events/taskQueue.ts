/** Runs `task` once every earlier task has settled, and returns its result. */
export type TaskQueue = <Result>(task: () => Promise<Result>) => Promise<Result>;

export function createTaskQueue(): TaskQueue {
  let lastTask: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = lastTask.then(task);
    lastTask = Promise.allSettled([result]);
    return result;
  };
}
