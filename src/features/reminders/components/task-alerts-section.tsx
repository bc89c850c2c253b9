import { useRouter } from 'expo-router';
import Clock from 'lucide-react-native/icons/clock';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import {
  Column,
  FieldError,
  Icon,
  IconTile,
  ListGroup,
  ListRow,
  Section,
  useLocalizer,
} from '../../../ui';
import { usePrayerCalendar } from '../../prayer';
import { useSchedulingService } from '../../scheduling';
import { createFireTimeFinder } from '../domain/alert-fire-times';
import type { AlertDraft } from '../domain/task';
import { useFireTimeContext } from '../hooks/use-fire-time-context';
import { useRemindersService } from '../hooks/use-reminders-service';
import { describeAlert } from '../services/describe-alert';
import type { AlertEditRequest } from '../services/reminders-service';
import { PRAYER_ICONS } from '../../prayer/components/shared/prayer-icons';
import { PrayerLocationBanner } from './prayer-location-banner';

function AlertRow({ alert: { id, rule }, onPress }: { alert: AlertDraft; onPress: () => void }) {
  const { t } = useTranslation('reminders');
  const localizer = useLocalizer();
  const { nowMs, today, ...context } = useFireTimeContext();
  // Passes over an occurrence that was skipped or completed early.
  const next = useSchedulingService().findUpcomingFireTime(
    { id: id ?? '', findNextFireTime: createFireTimeFinder(rule, context) },
    nowMs,
  );
  const subtitle = next
    ? t('editor.next', {
        time: localizer.getFormatter().formatRelativeInstant(next.instantMs, today),
      })
    : t(rule.mode === 'prayer' ? 'alert.previewNeedsLocation' : 'editor.alertPassed');
  return (
    <ListRow
      leading={<IconTile icon={rule.mode === 'prayer' ? PRAYER_ICONS[rule.prayer] : Clock} />}
      title={describeAlert(rule, localizer)}
      subtitle={subtitle}
      hasChevron
      onPress={onPress}
    />
  );
}

interface TaskAlertsSectionProps {
  alerts: AlertDraft[];
  onChange: (alerts: AlertDraft[]) => void;
  /** Why the last attempt to save was refused. */
  error: 'pastTime' | 'noLocation' | null;
}

export function TaskAlertsSection({ alerts, onChange, error }: TaskAlertsSectionProps) {
  const { t } = useTranslation('reminders');
  const router = useRouter();
  const { alertEditRequest } = useRemindersService();
  const needsLocation =
    usePrayerCalendar() === null && alerts.some(({ rule }) => rule.mode === 'prayer');

  function openAlertEditor(request: AlertEditRequest) {
    alertEditRequest.setValue(request);
    router.push('/reminder/alert');
  }

  function editAlert(edited: AlertDraft) {
    openAlertEditor({
      rule: edited.rule,
      onSave: (rule) =>
        onChange(alerts.map((alert) => (alert === edited ? { ...alert, rule } : alert))),
      onRemove: () => onChange(alerts.filter((alert) => alert !== edited)),
    });
  }

  return (
    <Section title={t('editor.alerts')}>
      <ListGroup>
        {alerts.map((alert, index) => (
          <AlertRow key={index} alert={alert} onPress={() => editAlert(alert)} />
        ))}
        <ListRow
          tint="accent"
          leading={
            <Column align="center" style={{ width: 36 }}>
              <Icon icon={Plus} tint="accent" />
            </Column>
          }
          title={t('editor.addAlert')}
          onPress={() =>
            openAlertEditor({
              rule: null,
              onSave: (rule) => onChange([...alerts, { id: null, rule }]),
            })
          }
        />
      </ListGroup>
      {needsLocation && <PrayerLocationBanner />}
      {error !== null && <FieldError message={t(`editor.alertErrors.${error}`)} />}
    </Section>
  );
}
