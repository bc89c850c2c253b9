import CirclePause from 'lucide-react-native/icons/circle-pause';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../ui';
import { usePauseEndText } from '../hooks/use-pause-end-text';
import { PauseEndSheet } from './pause-end-sheet';

export function PauseBanner() {
  const { t } = useTranslation('scheduling');
  const end = usePauseEndText();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Banner
        tint="accent"
        icon={CirclePause}
        title={t('paused.title')}
        message={end === null ? t('paused.message') : t('paused.timedMessage', { end })}
        action={{
          label: t(end === null ? 'paused.setEnd' : 'paused.changeEnd'),
          onPress: () => setIsSheetOpen(true),
        }}
      />
      {isSheetOpen && <PauseEndSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
