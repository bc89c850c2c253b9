import CirclePlay from 'lucide-react-native/icons/circle-play';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../../../ui';
import { usePauseEndText } from '../../hooks/use-pause-end-text';
import { PauseEndSheet } from '../pause-end-sheet';

export function PauseEndRow() {
  const { t } = useTranslation('scheduling');
  const endText = usePauseEndText();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <ListRow
        icon={CirclePlay}
        title={t('pauseEnd.rowTitle')}
        subtitle={endText ?? t('pauseEnd.manually')}
        hasChevron
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <PauseEndSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
