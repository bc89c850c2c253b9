import { yupResolver } from '@hookform/resolvers/yup';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ListGroup, ModalHeader, Screen, Section, useDiscardGuard, useTrySave } from '../../../ui';
import { usePrayerCalendar } from '../../prayer';
import { DrinkReminderFields } from '../components/drink-reminder-fields';
import { GoalField } from '../components/goal-field';
import { QuickAddAmountRow } from '../components/quick-add-amount-row';
import { QUICK_ADD_CONTAINERS } from '../domain/water';
import {
  toWaterForm,
  toWaterSettings,
  waterFormSchema,
  type WaterForm,
} from '../domain/water-form';
import { useWaterService } from '../hooks/use-water-service';

export function WaterSettingsScreen() {
  const { t } = useTranslation('water');
  const { settings } = useWaterService();
  const trySave = useTrySave();
  const { control, formState, handleSubmit } = useForm<WaterForm>({
    defaultValues: toWaterForm(settings.getValue()),
    resolver: yupResolver(waterFormSchema),
  });
  const { closeScreen, discardDialog } = useDiscardGuard({ hasChanges: formState.isDirty });
  const [remindersEnabled, isFasting] = useWatch({
    control,
    name: ['remindersEnabled', 'isFasting'],
  });
  const isLocationMissing = usePrayerCalendar() === null && remindersEnabled && isFasting;

  function saveSettings(form: WaterForm) {
    if (trySave(() => settings.setValue(toWaterSettings(form)))) {
      closeScreen();
    }
  }

  return (
    <Screen
      header={
        <ModalHeader
          title={t('settings.title')}
          isSaveDisabled={isLocationMissing}
          onSave={handleSubmit(saveSettings)}
        />
      }
    >
      <GoalField control={control} />
      <Section title={t('settings.quickAdd')}>
        <ListGroup>
          {QUICK_ADD_CONTAINERS.map((container) => (
            <QuickAddAmountRow key={container} control={control} container={container} />
          ))}
        </ListGroup>
      </Section>
      <DrinkReminderFields control={control} />
      {discardDialog}
    </Screen>
  );
}
