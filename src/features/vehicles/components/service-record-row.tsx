import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ListRow, Text, useFormatter, useHasLargeText } from '../../../ui';
import type { ServiceRecord } from '../domain/service-record';
import { getServiceEditorRoute } from '../domain/vehicle';
import { formatCost, formatDistance, getServiceTitle } from '../services/describe-vehicle';

export function ServiceRecordRow({ record }: { record: ServiceRecord }) {
  const { t } = useTranslation('vehicles');
  const router = useRouter();
  const formatter = useFormatter();
  const isCostBelow = useHasLargeText();
  const costText = record.cost > 0 ? formatCost(record.cost, t) : undefined;
  return (
    <ListRow
      title={getServiceTitle(record, t)}
      subtitle={formatter.joinDetails(
        formatter.formatDate(record.date, { hasYear: true }),
        formatDistance(record.odometerKm, t),
      )}
      value={isCostBelow ? costText : undefined}
      trailing={
        !isCostBelow &&
        costText !== undefined && (
          <Text weight="500" style={{ flexShrink: 0 }}>
            {costText}
          </Text>
        )
      }
      onPress={() => router.push(getServiceEditorRoute(record.vehicleId, record.id))}
    />
  );
}
