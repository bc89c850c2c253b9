import { Children, isValidElement, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { Column, Row, SPACING } from '../../../ui';

const MAX_MULTI_COLUMN_FONT_SCALE = 1.4;

/** Lays tiles out in rows of equal height, in one column when the system text is large. */
export function TileGrid(props: { columnCount: number; children: ReactNode }) {
  const { fontScale } = useWindowDimensions();
  const columnCount = fontScale > MAX_MULTI_COLUMN_FONT_SCALE ? 1 : props.columnCount;
  const tiles = Children.toArray(props.children).filter(isValidElement);
  const rows = Array.from({ length: Math.ceil(tiles.length / columnCount) }, (_, rowIndex) =>
    tiles.slice(rowIndex * columnCount, (rowIndex + 1) * columnCount),
  );
  return (
    <Column gap={SPACING.sm}>
      {rows.map((rowTiles, rowIndex) => (
        <Row key={rowIndex} gap={SPACING.sm} align="stretch">
          {rowTiles.map((tile) => (
            <Column key={tile.key} isFlexible>
              {tile}
            </Column>
          ))}
        </Row>
      ))}
    </Column>
  );
}
