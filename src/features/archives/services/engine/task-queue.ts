/**
 * Runs tasks one after another. zip.js reads ahead and writes behind, so file calls can still be
 * in flight when it rejects; `close` waits for them and refuses later ones.
 */
export function createTaskQueue() {
  let lastTask: Promise<unknown> = Promise.resolve();
  let isClosed = false;
  return {
    runTask<Result>(task: () => Promise<Result>): Promise<Result> {
      const result = lastTask.then(() => {
        if (isClosed) {
          throw new Error('task was queued after its operation ended');
        }
        return task();
      });
      lastTask = result.catch(() => undefined);
      return result;
    },
    async close(): Promise<void> {
      isClosed = true;
      await lastTask;
    },
  };
}
