import noop from 'lodash/noop';

/** Returns `enqueueTask`, which runs tasks one at a time. A rejection does not stop the queue. */
export function createTaskQueue() {
  let lastTask: Promise<unknown> = Promise.resolve();

  return function enqueueTask<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = lastTask.then(task);
    lastTask = result.catch(noop);
    return result;
  };
}
