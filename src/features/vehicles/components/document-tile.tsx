import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { formatDecimal } from '../../../lib/numbers';
import { Icon, RADIUS, Row, SPACING, Text, Touchable, useFormatter, useTheme } from '../../../ui';
import type { DocumentType, VehicleDocument } from '../domain/vehicle-document';

/** Three tiles fit a 320 pt screen at the default text size, and wrap at larger ones. */
const MIN_WIDTH = 90;
const DAYS_PER_YEAR = 365;
const STATE_TINTS = { valid: undefined, expiring: 'warning', expired: 'danger' } as const;

function RemainingTime({ document }: { document: VehicleDocument }) {
  const { t } = useTranslation(['vehicles', 'common']);
  const { type, remainingDays, state } = document;
  const tint = STATE_TINTS[state];
  if (remainingDays <= 0) {
    return (
      <Text variant="headline" tint={tint}>
        {remainingDays === 0 ? t('common:date.today') : t(`documents.expired.${type}`)}
      </Text>
    );
  }
  return (
    <Row align="baseline" gap={SPACING.xs} style={styles.days}>
      <Text variant="title" tint={tint}>
        {formatDecimal(remainingDays)}
      </Text>
      <Text variant="footnote" weight="500" tint={tint}>
        {t('documents.dayUnit', { count: remainingDays })}
      </Text>
    </Row>
  );
}

interface DocumentTileProps {
  type: DocumentType;
  /** Undefined until the user sets its expiry date. */
  document: VehicleDocument | undefined;
  onPress: () => void;
}

export function DocumentTile({ type, document, onPress }: DocumentTileProps) {
  const { t } = useTranslation('vehicles');
  const { colors, tints } = useTheme();
  const formatter = useFormatter();
  const { fontScale } = useWindowDimensions();
  const tint = document && STATE_TINTS[document.state];
  const backgroundColor = tint ? tints[tint].subtle : colors.surface;
  const hasYear = document !== undefined && Math.abs(document.remainingDays) >= DAYS_PER_YEAR;
  return (
    <Touchable
      onPress={onPress}
      style={[styles.tile, { backgroundColor, flexBasis: MIN_WIDTH * fontScale }]}
    >
      <Text variant="footnote" weight="600">
        {t(`documents.shortNames.${type}`)}
      </Text>
      {document ? (
        <RemainingTime document={document} />
      ) : (
        <Icon icon={Plus} size={24} tint="vehicles" />
      )}
      <Text variant="footnote" color="textSecondary">
        {document ? formatter.formatDate(document.expiryDate, { hasYear }) : t('documents.addDate')}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    minHeight: 92,
    justifyContent: 'space-between',
    paddingVertical: SPACING.md,
    paddingStart: SPACING.md,
    borderRadius: RADIUS.group,
  },
  days: { flexWrap: 'wrap', rowGap: 0 },
});
