import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatKeypadEntry } from '../../lib/numbers/keypad-entry';
import { IconButton } from '../controls/button';
import { useUiPorts } from '../hooks';
import { useShowToast } from '../overlays/toast';
import { FocalAmount } from '../primitives/focal-amount';
import { Icon } from '../primitives/icon';
import { Separator } from '../primitives/layout';
import { Text } from '../primitives/text';
import { Touchable } from '../primitives/touchable';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from '../theme/metrics';
import { useTheme } from '../theme/theme';
import type { TintName } from '../theme/tints';

export const NO_RESULT_TEXT = '—';

interface UnitChoice {
  title: string;
  detail?: string;
  onPress: () => void;
}

function UnitButton({ label, title, detail, onPress }: UnitChoice & { label: string }) {
  const choiceText = detail === undefined ? title : `${title}, ${detail}`;
  return (
    <Touchable
      aria-label={`${label}: ${choiceText}`}
      feedback="dim"
      onPress={onPress}
      style={styles.unitButton}
    >
      <View style={styles.unitLabels}>
        <Text variant="headline">{title}</Text>
        {detail !== undefined && (
          <Text variant="subhead" color="textSecondary">
            {detail}
          </Text>
        )}
      </View>
      <Icon icon={ChevronDown} size={18} />
    </Touchable>
  );
}

interface ConversionPanelProps {
  tint: TintName;
  from: UnitChoice;
  to: UnitChoice;
  /** The keypad entry. */
  entry: string;
  /** Null when the entry has no result. */
  resultText: string | null;
  onSwap: () => void;
}

/** Pressing the result copies it. */
export function ConversionPanel({ tint, entry, resultText, ...props }: ConversionPanelProps) {
  const { t } = useTranslation();
  const { clipboard } = useUiPorts();
  const showToast = useShowToast();
  const backgroundColor = useTheme().colors.surface;

  async function copyResult(): Promise<void> {
    await clipboard.copyText((resultText ?? '').replaceAll(',', ''));
    showToast({ message: t('conversion.copied') });
  }

  return (
    <View style={[styles.panel, { backgroundColor }]}>
      <View style={styles.side}>
        <UnitButton label={t('conversion.from')} {...props.from} />
        <FocalAmount
          text={/\d/.test(entry) ? formatKeypadEntry(entry) : `${entry}0`}
          color={/\d/.test(entry) ? 'textPrimary' : 'textSecondary'}
          hasCaret
        />
      </View>
      <View style={styles.divider}>
        <Separator style={styles.separator} />
        <IconButton
          icon={ArrowUpDown}
          tint={tint}
          label={t('conversion.swap')}
          onPress={props.onSwap}
        />
      </View>
      <View style={styles.side}>
        <UnitButton label={t('conversion.to')} {...props.to} />
        <Touchable
          aria-live="polite"
          accessibilityHint={t('conversion.copyHint')}
          disabled={resultText === null}
          feedback="dim"
          onPress={copyResult}
        >
          <FocalAmount text={resultText ?? NO_RESULT_TEXT} tint={tint} />
        </Touchable>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { borderRadius: RADIUS.group },
  side: {
    paddingStart: SPACING.lg,
    paddingEnd: TOUCH_TARGET_SIZE + SPACING.xl,
    paddingBottom: SPACING.md,
  },
  unitButton: {
    minHeight: TOUCH_TARGET_SIZE,
    maxWidth: '100%',
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingTop: SPACING.xs,
    marginBottom: -SPACING.xs,
  },
  unitLabels: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
  },
  divider: {
    zIndex: 1,
    pointerEvents: 'box-none',
    alignItems: 'flex-end',
    paddingEnd: SPACING.lg,
    marginVertical: -TOUCH_TARGET_SIZE / 2,
  },
  separator: { position: 'absolute', top: TOUCH_TARGET_SIZE / 2, start: 0, end: 0 },
});
