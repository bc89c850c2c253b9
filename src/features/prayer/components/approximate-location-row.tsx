import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Banner,
  BottomSheet,
  IconTile,
  ListGroup,
  ListRow,
  PermissionPrompt,
  SelectionMark,
  useObservableValue,
  usePermission,
  useTrySave,
} from '../../../ui';
import { usePrayerLocationName, usePrayerService } from '../hooks/use-prayer-service';
import type { LocateFailure } from '../services/prayer-service';

export function ApproximateLocationRow() {
  const { t } = useTranslation(['prayer', 'common']);
  const prayer = usePrayerService();
  const permission = usePermission(prayer.locationPermission);
  const isSelected = useObservableValue(prayer.settings)?.cityId === null;
  const locationName = usePrayerLocationName();
  const trySave = useTrySave();
  const [state, setState] = useState<'idle' | 'prompting' | 'locating' | LocateFailure>('idle');

  async function locateDevice() {
    setState('locating');
    const result = await prayer.locateDevice();
    if (typeof result === 'string') {
      setState(result);
      return;
    }
    setState('idle');
    trySave(() => prayer.settings.setValue(result));
  }

  const restingSubtitle = isSelected && locationName !== null ? locationName : t('locate.privacy');
  return (
    <>
      <ListGroup>
        <ListRow
          tint="accent"
          leading={<IconTile icon={LocateFixed} />}
          title={t('locate.action')}
          subtitle={state === 'locating' ? t('locate.locating') : restingSubtitle}
          trailing={isSelected && <SelectionMark shape="radio" isSelected />}
          onPress={() =>
            permission.status === 'undetermined' && state === 'idle'
              ? setState('prompting')
              : locateDevice()
          }
        />
      </ListGroup>
      {state === 'denied' && permission.status !== 'granted' && (
        <Banner
          icon={MapPinOff}
          title={t('locate.deniedTitle')}
          message={t('locate.deniedMessage')}
          action={{ label: t('common:openSettings'), onPress: permission.openSettings }}
        />
      )}
      {state === 'unavailable' && (
        <Banner
          icon={MapPinOff}
          title={t('locate.unavailableTitle')}
          message={t('locate.unavailableMessage')}
          action={{ label: t('common:retry'), onPress: locateDevice }}
        />
      )}
      {state === 'prompting' && (
        <BottomSheet accessibilityLabel={t('locate.promptTitle')} onClose={() => setState('idle')}>
          <PermissionPrompt
            icon={LocateFixed}
            title={t('locate.promptTitle')}
            message={t('locate.promptMessage')}
            onContinue={locateDevice}
            onDismiss={() => setState('idle')}
          />
        </BottomSheet>
      )}
    </>
  );
}
