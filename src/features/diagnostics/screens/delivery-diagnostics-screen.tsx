import BellRing from 'lucide-react-native/icons/bell-ring';
import { useTranslation } from 'react-i18next';

import {
  Button,
  ListGroup,
  NavigationHeader,
  Screen,
  Section,
  SkeletonRows,
  useShowToast,
  useTrySave,
} from '../../../ui';
import { TEST_REMINDER_DELAY_SECONDS, useSchedulingService } from '../../scheduling';
import { PassingRow, ProblemRow } from '../components/health-check-row';
import { HealthSummary } from '../components/health-summary';
import { ScheduleSection } from '../components/schedule-section';
import { isDeliveryBlocked, listProblems, type HealthCheck } from '../domain/health-check';
import { useHealthChecks } from '../hooks/use-health-checks';

function TestReminderButton({ isDisabled }: { isDisabled: boolean }) {
  const { t } = useTranslation('diagnostics');
  const { scheduleTestReminder } = useSchedulingService();
  const showToast = useShowToast();
  const trySave = useTrySave();

  function sendTestReminder(): void {
    if (trySave(scheduleTestReminder)) {
      showToast({ message: t('test.sent', { count: TEST_REMINDER_DELAY_SECONDS }) });
    }
  }

  return (
    <Button
      variant="neutral"
      icon={BellRing}
      label={t('test.send')}
      isDisabled={isDisabled}
      onPress={sendTestReminder}
    />
  );
}

function HealthReport({ checks }: { checks: HealthCheck[] }) {
  const { t } = useTranslation('diagnostics');
  const problems = listProblems(checks);
  const passingChecks = checks.filter(({ isPassing }) => isPassing);
  return (
    <>
      <HealthSummary problemCount={problems.length} />
      {problems.length > 0 && (
        <Section title={t('needsAttention')}>
          <ListGroup>
            {problems.map((check) => (
              <ProblemRow key={check.id} check={check} />
            ))}
          </ListGroup>
        </Section>
      )}
      {passingChecks.length > 0 && (
        <Section title={t('working')}>
          <ListGroup>
            {passingChecks.map((check) => (
              <PassingRow key={check.id} check={check} />
            ))}
          </ListGroup>
        </Section>
      )}
      <ScheduleSection />
    </>
  );
}

export function DeliveryDiagnosticsScreen() {
  const { t } = useTranslation('diagnostics');
  const checks = useHealthChecks();
  return (
    <Screen
      header={<NavigationHeader title={t('title')} />}
      footer={<TestReminderButton isDisabled={checks === null || isDeliveryBlocked(checks)} />}
    >
      {checks === null ? <SkeletonRows rowCount={5} /> : <HealthReport checks={checks} />}
    </Screen>
  );
}
