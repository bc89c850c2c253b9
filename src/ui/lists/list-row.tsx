import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SelectionMark } from '../controls/selection-mark';
import { SwitchIndicator } from '../controls/switch';
import { Icon, type IconComponent } from '../primitives/icon';
import { Column } from '../primitives/layout';
import { Text } from '../primitives/text';
import { Touchable } from '../primitives/touchable';
import { SPACING } from '../theme/metrics';
import type { TintName } from '../theme/tints';
import { useHasLargeText } from '../theme/use-has-large-text';
import { RowLayout } from './row-layout';

interface RowContentProps {
  title: string;
  subtitle?: string;
  subtitleTint?: TintName;
  /** Colours the title and icon of an action, such as Add or Delete. */
  tint?: TintName;
  icon?: IconComponent;
  /** Takes the place of `icon`. */
  leading?: ReactNode;
  value?: string;
  trailing?: ReactNode;
  hasChevron?: boolean;
}

function RowContent(props: RowContentProps) {
  const { title, subtitle, tint, icon, value } = props;
  const leading = props.leading ?? (icon && <Icon icon={icon} tint={tint} />);
  const isEmphasized = subtitle !== undefined || tint !== undefined;
  const hasLargeText = useHasLargeText();
  return (
    <RowLayout leading={leading} minHeight={subtitle === undefined ? 52 : 60}>
      <Column style={styles.labels}>
        <Text
          weight={isEmphasized ? '500' : '400'}
          tint={tint}
          numberOfLines={hasLargeText ? 4 : 2}
        >
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="footnote" color="textSecondary" tint={props.subtitleTint}>
            {subtitle}
          </Text>
        )}
        {value !== undefined && hasLargeText && <Text color="textSecondary">{value}</Text>}
      </Column>
      {props.trailing}
      {value !== undefined && !hasLargeText && (
        <Text color="textSecondary" align="end" numberOfLines={2} style={styles.value}>
          {value}
        </Text>
      )}
      {props.hasChevron && <Icon icon={ChevronRight} size={18} color="borderStrong" isMirrored />}
    </RowLayout>
  );
}

/** With `onPress` the whole row is one button, so `trailing` must not hold another control. */
export function ListRow({ onPress, ...content }: RowContentProps & { onPress?: () => unknown }) {
  if (onPress === undefined) {
    return <RowContent {...content} />;
  }
  return (
    <Touchable feedback="dim" onPress={onPress}>
      <RowContent {...content} />
    </Touchable>
  );
}

interface SwitchRowProps extends RowContentProps {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function SwitchRow({ isOn, onChange, ...content }: SwitchRowProps) {
  return (
    <Touchable
      role="switch"
      aria-checked={isOn}
      feedback="dim"
      haptic="selection"
      onPress={() => onChange(!isOn)}
    >
      <RowContent {...content} trailing={<SwitchIndicator isOn={isOn} />} />
    </Touchable>
  );
}

interface SelectionRowProps extends RowContentProps {
  shape: 'checkbox' | 'radio';
  isSelected: boolean;
  onPress: () => void;
}

export function SelectionRow({ shape, isSelected, onPress, ...content }: SelectionRowProps) {
  return (
    <Touchable
      role={shape}
      aria-checked={isSelected}
      feedback="dim"
      haptic="selection"
      onPress={onPress}
    >
      <RowContent {...content} leading={<SelectionMark shape={shape} isSelected={isSelected} />} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  labels: { flexGrow: 1, flexShrink: 1, paddingVertical: SPACING.sm },
  value: { maxWidth: '55%', paddingVertical: SPACING.xs },
});
