import { FlashList } from '@shopify/flash-list';
import { Fragment, type ReactElement } from 'react';

import { BottomSheet, Column, SPACING, useContentPadding } from '../../../ui';

/** More rows than this fill the sheet, and are virtualized. */
const MAX_STATIC_ROW_COUNT = 8;

interface ListSheetProps<Item> {
  title: string;
  items: Item[];
  renderItem: (item: Item) => ReactElement;
  onClose: () => void;
}

export function ListSheet<Item>({ title, items, renderItem, onClose }: ListSheetProps<Item>) {
  const { paddingBottom } = useContentPadding({ hasTabBar: false });
  const isShort = items.length <= MAX_STATIC_ROW_COUNT;
  return (
    <BottomSheet title={title} isScrollable={isShort} onClose={onClose}>
      {isShort ? (
        <Column>
          {items.map((item, index) => (
            <Fragment key={index}>{renderItem(item)}</Fragment>
          ))}
        </Column>
      ) : (
        <FlashList
          data={items}
          renderItem={({ item }) => renderItem(item)}
          contentContainerStyle={{ paddingHorizontal: SPACING.xl, paddingBottom }}
        />
      )}
    </BottomSheet>
  );
}
