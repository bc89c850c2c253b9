import { useDeferredValue, useEffect, useMemo, useState } from 'react';

import { createQrCode } from '../domain/qr-code';

/** About the most that the encoder finishes within one frame. */
const MAX_LIVE_BYTES = 120;
const DEBOUNCE_MS = 400;

/**
 * Returns the content that the preview shows, and its code, which is null when it does not fit.
 * Encoding cannot be interrupted, so long content is encoded only after typing pauses.
 */
export function usePreviewCode(content: string | null) {
  const [settledContent, setSettledContent] = useState(content);
  const isLive = new TextEncoder().encode(content ?? '').length <= MAX_LIVE_BYTES;
  if (isLive && settledContent !== content) {
    setSettledContent(content);
  }
  useEffect(() => {
    if (isLive) {
      return undefined;
    }
    const timer = setTimeout(() => setSettledContent(content), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [content, isLive]);

  const previewContent = useDeferredValue(settledContent);
  const qrCode = useMemo(
    () => (previewContent === null ? null : createQrCode(previewContent)),
    [previewContent],
  );
  return { content: previewContent, qrCode };
}
