import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { LocalDate } from '../../../lib/calendar';
import {
  BottomSheet,
  Button,
  Column,
  DatePickerSheet,
  SPACING,
  Text,
  useCurrentTime,
  useFormatter,
} from '../../../ui';
import { getRenewedExpiry, type VehicleDocument } from '../domain/vehicle-document';

interface RenewalSheetProps {
  document: VehicleDocument;
  onRenew: (expiryDate: LocalDate) => void;
  onClose: () => void;
}

export function RenewalSheet({ document, onRenew, onClose }: RenewalSheetProps) {
  const { t } = useTranslation('vehicles');
  const formatter = useFormatter();
  const renewedExpiry = getRenewedExpiry(document.expiryDate, useCurrentTime().today);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const title = t(`documents.names.${document.type}`);
  const date = formatter.formatDate(document.expiryDate, { hasYear: true, hasLongMonth: true });

  if (isPickerOpen) {
    return (
      <DatePickerSheet
        title={title}
        selectedDate={renewedExpiry}
        onSelect={onRenew}
        onClose={() => setIsPickerOpen(false)}
      />
    );
  }
  return (
    <BottomSheet title={title} onClose={onClose}>
      <Text color="textSecondary">
        {t(document.state === 'expired' ? 'documents.expiredOn' : 'documents.expiresOn', { date })}
      </Text>
      <Column gap={SPACING.sm}>
        <Button
          icon={RefreshCw}
          label={t('documents.renew', {
            date: formatter.formatDate(renewedExpiry, { hasYear: true }),
          })}
          onPress={() => onRenew(renewedExpiry)}
        />
        <Button
          variant="neutral"
          label={t('documents.chooseDate')}
          onPress={() => setIsPickerOpen(true)}
        />
      </Column>
    </BottomSheet>
  );
}
