import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../../ui';
import { usePreferences } from '../../../preferences';
import { useSchedulingService } from '../../hooks/use-scheduling-service';

export function PauseButton() {
  const { t } = useTranslation('scheduling');
  const { pauseAll, resumeAll } = useSchedulingService();
  const { paused } = usePreferences();
  return (
    <Button
      size="small"
      variant={paused ? 'primary' : 'surface'}
      icon={paused ? Play : Pause}
      isIconFilled
      label={paused ? t('resume') : t('pauseAll')}
      onPress={paused ? resumeAll : pauseAll}
    />
  );
}
