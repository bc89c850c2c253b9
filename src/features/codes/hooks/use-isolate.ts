import { isolateFirstStrong, isolateLeftToRight } from '../../../lib/text';
import { useTheme } from '../../../ui';
import type { PayloadTitle } from '../domain/describe-payload';

/** Returns a function that keeps one line of scanned text in its own direction in Arabic layout. */
export function useIsolate(): (title: PayloadTitle) => string {
  const { isRtl } = useTheme();
  return ({ text, isLeftToRight }) => {
    if (!isRtl) {
      return text;
    }
    return isLeftToRight ? isolateLeftToRight(text) : isolateFirstStrong(text);
  };
}
