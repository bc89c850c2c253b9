/** Returns a function like `run`, whose calls with equal `options` join one that is under way. */
export function shareConcurrentCalls<Options>(
  run: (options: Options) => Promise<void>,
): (options: Options) => Promise<void> {
  const runningCalls = new Map<string, Promise<void>>();
  return (options) => {
    const key = JSON.stringify(options);
    const call = runningCalls.get(key) ?? run(options).finally(() => runningCalls.delete(key));
    runningCalls.set(key, call);
    return call;
  };
}
