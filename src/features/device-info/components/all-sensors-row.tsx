import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { isolateLeftToRight } from '../../../lib/text';
import type { SensorDescription } from '../../../ports/device-info-provider';
import { BottomSheet, ListRow, SheetRows } from '../../../ui';

export function AllSensorsRow({ sensors }: { sensors: SensorDescription[] }) {
  const { t } = useTranslation('deviceInfo');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <ListRow
        title={t('allSensors')}
        value={String(sensors.length)}
        hasChevron
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <BottomSheet title={t('allSensors')} onClose={() => setIsSheetOpen(false)}>
          <SheetRows>
            {sensors.map(({ name, vendor }, index) => (
              // Two sensors can have the same name.
              <ListRow
                key={index}
                title={isolateLeftToRight(name)}
                subtitle={vendor === '' ? undefined : isolateLeftToRight(vendor)}
              />
            ))}
          </SheetRows>
        </BottomSheet>
      )}
    </>
  );
}
