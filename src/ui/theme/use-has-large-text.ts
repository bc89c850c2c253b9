import { useWindowDimensions } from 'react-native';

import { MAX_LARGE_TEXT_SCALE } from '../primitives/text';

/** True when the system text size leaves a label only a few letters beside other content. */
export function useHasLargeText(): boolean {
  return useWindowDimensions().fontScale > MAX_LARGE_TEXT_SCALE;
}
