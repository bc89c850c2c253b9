const MAX_RUNNING_COUNT = 2;
/** More than the rows that a list keeps mounted, so a dropped request has no row any more. */
const MAX_PENDING_COUNT = 64;

type GetThumbnailUri = (path: string) => Promise<string | null>;

/**
 * Decodes the latest request first, and answers the oldest ones with null. In arrival order, the
 * visible rows would wait for every row that a fast scroll has passed.
 */
export function createThumbnailQueue(decodeThumbnail: GetThumbnailUri): GetThumbnailUri {
  const pendingRequests: { path: string; resolve: (uri: string | null) => void }[] = [];
  let runningCount = 0;

  async function runPendingRequests(): Promise<void> {
    runningCount += 1;
    for (let request = pendingRequests.pop(); request; request = pendingRequests.pop()) {
      request.resolve(await decodeThumbnail(request.path).catch(() => null));
    }
    runningCount -= 1;
  }

  return (path) =>
    new Promise((resolve) => {
      pendingRequests.push({ path, resolve });
      if (pendingRequests.length > MAX_PENDING_COUNT) {
        pendingRequests.shift()?.resolve(null);
      }
      if (runningCount < MAX_RUNNING_COUNT) {
        void runPendingRequests();
      }
    });
}
