import { useWindowDimensions } from 'react-native';

import { ProgressRing, type TintName } from '../../../ui';

/** In a narrower window, the ring would truncate the tile's label and value. */
const MIN_WINDOW_WIDTH = 360;

export function TileRing(props: { tint: TintName; label: string; fraction: number }) {
  const { width } = useWindowDimensions();
  return width < MIN_WINDOW_WIDTH ? null : <ProgressRing {...props} size={36} strokeWidth={5} />;
}
