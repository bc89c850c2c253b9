import { StyleSheet } from 'react-native';

import { isolateLeftToRight } from '../../lib/text';
import { Column } from '../primitives/layout';
import { Text } from '../primitives/text';
import { SPACING } from '../theme/metrics';

/** The two lines of a file's row. Both truncate in the middle, which keeps the extension visible. */
export function FileLabels({ name, detail }: { name: string; detail: string }) {
  return (
    <Column isFlexible style={styles.labels}>
      <Text weight="500" numberOfLines={1} ellipsizeMode="middle">
        {isolateLeftToRight(name)}
      </Text>
      <Text variant="footnote" color="textSecondary" numberOfLines={1} ellipsizeMode="middle">
        {detail}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({ labels: { paddingVertical: SPACING.sm } });
