import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ComponentProps, ReactElement } from 'react';

import { useContentPadding } from '../screens/screen';
import { ListGroupItem } from './list-group';
import { SectionHeader } from './section';

export interface ListSection<Item> {
  id: string;
  header?: ComponentProps<typeof SectionHeader>;
  items: readonly Item[];
}

type ListEntry<Item> =
  | { type: 'header'; key: string; header: ComponentProps<typeof SectionHeader> }
  | { type: 'row'; key: string; item: Item; isFirst: boolean; isLast: boolean };

type ForwardedProp =
  'ListHeaderComponent' | 'ListEmptyComponent' | 'ListFooterComponent' | 'onScroll';

interface GroupedListProps<Item> extends Pick<FlashListProps<unknown>, ForwardedProp> {
  sections: readonly ListSection<Item>[];
  getItemKey: (item: Item) => string;
  renderItem: (item: Item) => ReactElement;
  hasTabBar?: boolean;
}

function flattenSections<Item>(
  sections: readonly ListSection<Item>[],
  getItemKey: (item: Item) => string,
): ListEntry<Item>[] {
  const entries: ListEntry<Item>[] = [];
  for (const { id, header, items } of sections) {
    if (header !== undefined) {
      entries.push({ type: 'header', key: `header:${id}`, header });
    }
    items.forEach((item, index) => {
      const isLast = index === items.length - 1;
      entries.push({ type: 'row', key: getItemKey(item), item, isFirst: index === 0, isLast });
    });
  }
  return entries;
}

/** A virtualized list of row groups, for the body of a `Screen` with `isScrollable={false}`. */
export function GroupedList<Item>(props: GroupedListProps<Item>) {
  const { sections, getItemKey, renderItem, hasTabBar = false, ...listProps } = props;
  const contentPadding = useContentPadding({ hasTabBar });
  return (
    <FlashList
      {...listProps}
      data={flattenSections(sections, getItemKey)}
      keyExtractor={({ key }) => key}
      getItemType={({ type }) => type}
      renderItem={({ item: entry }) =>
        entry.type === 'header' ? (
          <SectionHeader {...entry.header} />
        ) : (
          <ListGroupItem isFirst={entry.isFirst} isLast={entry.isLast}>
            {renderItem(entry.item)}
          </ListGroupItem>
        )
      }
      contentContainerStyle={contentPadding}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
    />
  );
}
