import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ListRow, Text, useFormatter } from '../../../ui';
import type { ServiceRecord } from '../domain/service-record';
import { getServiceEditorRoute } from '../domain/vehicle';
import { formatCost, formatDistance, getServiceTitle } from '../services/describe-vehicle';

export function ServiceRecordRow({ record }: { record: ServiceRecord }) {
  const { t } = useTranslation('vehicles');
  const router = useRouter();
  const formatter = useFormatter();
  return (
    <ListRow
      title={getServiceTitle(record, t)}
      subtitle={formatter.joinDetails(
        formatter.formatDate(record.date, { hasYear: true }),
        formatDistance(record.odometerKm, t),
      )}
      trailing={
        record.cost > 0 && (
          <Text weight="500" style={{ flexShrink: 0 }}>
            {formatCost(record.cost, t)}
          </Text>
        )
      }
      onPress={() => router.push(getServiceEditorRoute(record.vehicleId, record.id))}
    />
  );
}
