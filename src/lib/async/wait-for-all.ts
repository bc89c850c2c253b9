/** Like `Promise.all`, but rejects only after every task has ended, so that cleanup races none. */
export async function waitForAll<Result>(tasks: Promise<Result>[]): Promise<Result[]> {
  await Promise.allSettled(tasks);
  return Promise.all(tasks);
}
