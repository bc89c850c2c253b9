import { Redirect } from 'expo-router';
import Clock from 'lucide-react-native/icons/clock';
import Sunset from 'lucide-react-native/icons/sunset';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Footnote,
  ListGroup,
  ListRow,
  ModalHeader,
  Screen,
  SegmentedControl,
  useDiscardGuard,
} from '../../../ui';
import { OccurrencePreview } from '../components/occurrence-preview';
import { PrayerAlertFields } from '../components/prayer-alert-fields';
import { TimeAlertFields } from '../components/time-alert-fields';
import { createAlertForm, type AlertForm } from '../domain/alert-form';
import { parseAlertForm } from '../domain/parse-alert-form';
import { useFireTimeContext } from '../hooks/use-fire-time-context';
import { useRemindersService } from '../hooks/use-reminders-service';
import type { AlertEditRequest } from '../services/reminders-service';

function AlertEditor({ rule: originalRule, onSave, onRemove }: AlertEditRequest) {
  const { t } = useTranslation('reminders');
  const context = useFireTimeContext();
  const [initialForm] = useState(() => createAlertForm(originalRule, context));
  const [form, setForm] = useState(initialForm);
  const { closeScreen, discardDialog } = useDiscardGuard({ hasChanges: form !== initialForm });
  const { rule, error } = parseAlertForm(form, context);
  const updateForm = (changes: Partial<AlertForm>) => setForm({ ...form, ...changes });
  const Fields = form.mode === 'time' ? TimeAlertFields : PrayerAlertFields;

  function saveAlert() {
    if (rule !== null) {
      onSave(rule);
      closeScreen();
    }
  }

  return (
    <Screen
      header={
        <ModalHeader title={t('alert.title')} isSaveDisabled={rule === null} onSave={saveAlert} />
      }
    >
      <SegmentedControl
        label={t('alert.mode')}
        options={[
          { value: 'time', label: t('alert.timeMode'), icon: Clock },
          { value: 'prayer', label: t('alert.prayerMode'), icon: Sunset },
        ]}
        value={form.mode}
        onChange={(mode) => updateForm({ mode })}
      />
      <Fields form={form} error={error} onChange={updateForm} />
      <OccurrencePreview
        rule={rule}
        placeholder={t(
          error === 'noLocation' ? 'alert.previewNeedsLocation' : 'alert.previewInvalid',
        )}
      />
      {rule?.mode === 'prayer' && <Footnote>{t('alert.followsPrayer')}</Footnote>}
      {onRemove && (
        <ListGroup>
          <ListRow
            tint="danger"
            icon={Trash}
            title={t('alert.remove')}
            onPress={() => {
              onRemove();
              closeScreen();
            }}
          />
        </ListGroup>
      )}
      {discardDialog}
    </Screen>
  );
}

export function AlertEditorScreen() {
  const [request] = useState(useRemindersService().alertEditRequest.getValue);
  return request === null ? <Redirect href="/" /> : <AlertEditor {...request} />;
}
