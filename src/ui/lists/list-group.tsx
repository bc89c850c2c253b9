import { Children, createContext, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS } from '../theme/metrics';
import { useTheme } from '../theme/theme';

/** True for every row of a group but the first. */
export const HasSeparatorContext = createContext(false);

interface ListGroupItemProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row's part of a group's surface, for virtualized lists. */
export function ListGroupItem({ isFirst, isLast, children }: ListGroupItemProps) {
  const backgroundColor = useTheme().colors.surface;
  return (
    <View
      style={[styles.item, isFirst && styles.first, isLast && styles.last, { backgroundColor }]}
    >
      <HasSeparatorContext value={!isFirst}>{children}</HasSeparatorContext>
    </View>
  );
}

export function ListGroup({ children }: { children: ReactNode }) {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View style={[styles.group, { backgroundColor: useTheme().colors.surface }]}>
      {rows.map((row, index) => (
        <HasSeparatorContext key={row.key} value={index > 0}>
          {row}
        </HasSeparatorContext>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { borderRadius: RADIUS.group, overflow: 'hidden' },
  item: { overflow: 'hidden' },
  first: { borderTopLeftRadius: RADIUS.group, borderTopRightRadius: RADIUS.group },
  last: { borderBottomLeftRadius: RADIUS.group, borderBottomRightRadius: RADIUS.group },
});
