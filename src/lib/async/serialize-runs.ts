/**
 * Returns a function that starts `runTask`, one run at a time. Calls made before a run starts share
 * it, so each returned promise settles after a run that began later than the call.
 */
export function serializeRuns(runTask: () => Promise<void>): () => Promise<void> {
  let latestRun: Promise<void> = Promise.resolve();
  let isRunQueued = false;

  function startRun(): Promise<void> {
    isRunQueued = false;
    return runTask();
  }

  return () => {
    if (!isRunQueued) {
      isRunQueued = true;
      latestRun = latestRun.then(startRun, startRun);
    }
    return latestRun;
  };
}
