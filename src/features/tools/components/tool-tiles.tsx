import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import {
  Column,
  IconTile,
  RADIUS,
  Row,
  SPACING,
  Text,
  Touchable,
  useTheme,
  type IconComponent,
  type TintName,
} from '../../../ui';

interface ToolTileProps {
  icon: IconComponent;
  tint: TintName;
  label: string;
  route: string;
}

interface ValueTileProps extends ToolTileProps {
  value: string;
  detail: string;
  detailTint?: TintName;
  /** A ring or chart at the end of the value. */
  accessory?: ReactNode;
  /** For a tile that has a row to itself. */
  isProminent?: boolean;
}

/** A tool with a live value. */
export function ValueTile({
  icon,
  tint,
  label,
  route,
  value,
  detail,
  isProminent,
  ...props
}: ValueTileProps) {
  const router = useRouter();
  const backgroundColor = useTheme().colors.surface;
  const Values = isProminent ? Row : Column;
  return (
    <Touchable
      onPress={() => router.push(route)}
      style={[styles.tile, styles.valueTile, { backgroundColor }]}
    >
      <Column isFlexible gap={SPACING.sm} style={styles.texts}>
        <Row>
          <IconTile icon={icon} tint={tint} size={28} />
          <Text variant="subhead" weight="600" numberOfLines={1} style={styles.shrinkingText}>
            {label}
          </Text>
        </Row>
        <Values
          align={isProminent ? 'baseline' : 'stretch'}
          style={isProminent && styles.prominentValues}
        >
          <Text
            variant={isProminent ? 'largeTitle' : 'headline'}
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            {value}
          </Text>
          <Text variant="footnote" color="textSecondary" tint={props.detailTint} numberOfLines={2}>
            {detail}
          </Text>
        </Values>
      </Column>
      {!!props.accessory && <Column aria-hidden>{props.accessory}</Column>}
    </Touchable>
  );
}

/** A tool with an icon and a label. */
export function ShortcutTile({ icon, tint, label, route }: ToolTileProps) {
  const router = useRouter();
  const backgroundColor = useTheme().colors.surface;
  return (
    <Touchable
      onPress={() => router.push(route)}
      style={[styles.tile, styles.shortcutTile, { backgroundColor }]}
    >
      <IconTile icon={icon} tint={tint} />
      <Text variant="subhead" weight="600" align="center" numberOfLines={2}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, borderRadius: RADIUS.group },
  valueTile: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.xs, padding: 14 },
  shortcutTile: {
    alignItems: 'center',
    gap: 6,
    paddingVertical: SPACING.md,
    paddingHorizontal: SPACING.xs,
  },
  texts: { alignSelf: 'flex-start' },
  shrinkingText: { flexShrink: 1 },
  prominentValues: { flexWrap: 'wrap', rowGap: 0 },
});
