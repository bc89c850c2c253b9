import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { InstalledApp } from '../../../lib/packages/installed-app';
import { isolateLeftToRight } from '../../../lib/text';
import { Column, SPACING, Text } from '../../../ui';

/** The name and package name of a row. `children` are further lines. */
export function AppLabels({ app, children }: { app: InstalledApp; children?: ReactNode }) {
  return (
    <Column isFlexible style={styles.labels}>
      <Text weight="500" numberOfLines={2}>
        {app.name}
      </Text>
      <Text variant="footnote" color="textSecondary" numberOfLines={1} ellipsizeMode="middle">
        {isolateLeftToRight(app.packageName)}
      </Text>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({ labels: { paddingVertical: SPACING.sm } });
