import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Column, Row } from '../primitives/layout';
import { Text } from '../primitives/text';
import type { ColorName } from '../theme/colors';
import { SPACING } from '../theme/metrics';

interface SectionHeaderProps {
  title: string;
  detail?: string;
  color?: ColorName;
}

function SectionTitle({ title, detail, color = 'textSecondary' }: SectionHeaderProps) {
  return (
    <Row style={styles.title} justify="space-between" align="baseline" gap={SPACING.md}>
      <Text role="heading" variant="subhead" weight="600" color={color}>
        {title}
      </Text>
      {detail !== undefined && (
        <Text variant="footnote" color="textSecondary" align="end" style={styles.detail}>
          {detail}
        </Text>
      )}
    </Row>
  );
}

/** A section's header as an item of a virtualized list, which has no gap between items. */
export function SectionHeader(props: SectionHeaderProps) {
  return (
    <View style={styles.listHeader}>
      <SectionTitle {...props} />
    </View>
  );
}

export function Section({ children, ...header }: SectionHeaderProps & { children: ReactNode }) {
  return (
    <View>
      <SectionTitle {...header} />
      <Column gap={SPACING.sm}>{children}</Column>
    </View>
  );
}

/** Explanatory text beneath a group. */
export function Footnote({ children }: { children: string }) {
  return (
    <Text variant="footnote" color="textSecondary" style={styles.footnote}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  title: { paddingHorizontal: SPACING.xs, paddingTop: SPACING.xs, paddingBottom: 6 },
  detail: { flexShrink: 1 },
  listHeader: { paddingTop: SPACING.sm },
  footnote: { paddingHorizontal: SPACING.xs },
});
