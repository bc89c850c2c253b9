import { StyleSheet } from 'react-native';

import { isolateLeftToRight } from '../../lib/text';
import { Column } from '../primitives/layout';
import { Text } from '../primitives/text';
import { SPACING } from '../theme/metrics';

/** The text of a file's row. `detail` may hold a path, so it truncates in the middle. */
export function FileLabels({ name, detail }: { name: string; detail: string }) {
  return (
    <Column isFlexible style={styles.labels}>
      <Text weight="500" numberOfLines={2}>
        {isolateLeftToRight(name)}
      </Text>
      <Text variant="footnote" color="textSecondary" numberOfLines={1} ellipsizeMode="middle">
        {detail}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({ labels: { paddingVertical: SPACING.sm } });
