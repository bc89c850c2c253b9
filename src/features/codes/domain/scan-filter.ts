/** How long a code must be out of view before it counts as a new scan. */
export const RESCAN_GAP_MS = 2000;

/** Reduces the camera's detections, several a second, to one scan for each code held in view. */
export function createScanFilter() {
  const lastSeenMsByContent = new Map<string, number>();
  return {
    /**
     * Returns true when the detection is a new scan. While `isBusy`, none is, and a code that was
     * already scanned stays known even if the camera lost it in the meantime.
     */
    acceptDetection(content: string, { nowMs, isBusy }: { nowMs: number; isBusy: boolean }) {
      const lastSeenMs = lastSeenMsByContent.get(content);
      if (content === '' || (isBusy && lastSeenMs === undefined)) {
        return false;
      }
      lastSeenMsByContent.set(content, nowMs);
      return !isBusy && (lastSeenMs === undefined || nowMs - lastSeenMs >= RESCAN_GAP_MS);
    },
  };
}
