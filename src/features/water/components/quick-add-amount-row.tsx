import { useState } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { formatDecimal } from '../../../lib/numbers';
import { IconTile, ListRow } from '../../../ui';
import type { QuickAddContainer } from '../domain/water';
import type { WaterForm } from '../domain/water-form';
import { AmountSheet } from './amount-sheet';
import { CONTAINER_ICONS } from './container-icons';

interface QuickAddAmountRowProps {
  control: Control<WaterForm>;
  container: QuickAddContainer;
}

export function QuickAddAmountRow({ control, container }: QuickAddAmountRowProps) {
  const { t } = useTranslation(['water', 'common']);
  const { field } = useController({ control, name: `quickAddAmountsMl.${container}` });
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const title = t(`settings.containers.${container}`);
  return (
    <>
      <ListRow
        leading={<IconTile icon={CONTAINER_ICONS[container]} tint="water" />}
        title={title}
        value={t('amount', { amount: formatDecimal(field.value) })}
        hasChevron
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <AmountSheet
          title={title}
          submitLabel={t('common:done')}
          initialAmountMl={field.value}
          onSubmit={field.onChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
