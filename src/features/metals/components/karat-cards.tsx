import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { RADIUS, Row, SPACING, Text, Touchable, useTheme } from '../../../ui';
import { formatCurrencyAmount } from '../../currency';
import { KARATS, KARAT_NUMBERS, type Karat } from '../domain/metal-price';

interface KaratCardsProps {
  qarPerGram: Record<Karat, number>;
  selectedKarat: Karat;
  onSelect: (karat: Karat) => void;
}

export function KaratCards({ qarPerGram, selectedKarat, onSelect }: KaratCardsProps) {
  const { t } = useTranslation('metals');
  const { colors, tints } = useTheme();
  const selectedStyle = { backgroundColor: tints.metals.subtle, borderColor: tints.metals.graphic };
  const idleStyle = { backgroundColor: colors.surface, borderColor: colors.surface };
  return (
    <Row role="radiogroup" aria-label={t('karats')} gap={6} align="stretch" style={styles.cards}>
      {KARATS.map((karat) => {
        const isSelected = karat === selectedKarat;
        const tint = isSelected ? 'metals' : undefined;
        return (
          <Touchable
            key={karat}
            role="radio"
            aria-checked={isSelected}
            haptic="selection"
            onPress={() => onSelect(karat)}
            style={[styles.card, isSelected ? selectedStyle : idleStyle]}
          >
            <Text variant="footnote" color="textSecondary" tint={tint}>
              {t('karat', { karat: KARAT_NUMBERS[karat] })}
            </Text>
            <Text weight="600" tint={tint}>
              {formatCurrencyAmount(qarPerGram[karat], 'QAR')}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  cards: { flexWrap: 'wrap' },
  card: {
    flexGrow: 1,
    minHeight: 66,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.xs,
    borderWidth: 1.5,
    borderRadius: RADIUS.banner,
  },
});
