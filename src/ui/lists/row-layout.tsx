import { use, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Separator } from '../primitives/layout';
import { SPACING } from '../theme/metrics';
import { HasSeparatorContext } from './list-group';

interface RowLayoutProps {
  leading?: ReactNode;
  minHeight: number;
  children: ReactNode;
}

/** The insets of a row in a `ListGroup`, and its separator, which starts after `leading`. */
export function RowLayout({ leading, minHeight, children }: RowLayoutProps) {
  return (
    <View style={styles.row}>
      {leading}
      <View style={[styles.content, { minHeight }]}>
        {use(HasSeparatorContext) && <Separator style={styles.separator} />}
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingStart: SPACING.lg },
  content: {
    flex: 1,
    minWidth: 0,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingEnd: SPACING.lg,
  },
  separator: { position: 'absolute', top: 0, start: 0, end: 0 },
});
