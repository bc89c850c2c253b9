import CircleCheck from 'lucide-react-native/icons/circle-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, Icon, ListRow, SPACING, useFormatter, useHasLargeText } from '../../../ui';
import type { HealthCheck } from '../domain/health-check';

export function ProblemRow({ check: { id, fixProblem } }: { check: HealthCheck }) {
  const { t } = useTranslation('diagnostics');
  const { joinDetails } = useFormatter();
  const title = t(`checks.${id}.title`);
  const label = t(`checks.${id}.action`);
  // Beside large text, the button would leave the title only a few letters.
  const isStacked = useHasLargeText();
  const button = (
    <Button
      size="small"
      variant="secondary"
      label={label}
      accessibilityLabel={joinDetails(label, title)}
      onPress={fixProblem}
      style={isStacked ? styles.buttonBelow : styles.buttonBeside}
    />
  );
  return (
    <>
      <ListRow
        leading={<Icon icon={TriangleAlert} tint="warning" size={22} />}
        title={title}
        subtitle={t(`checks.${id}.failing`)}
        trailing={!isStacked && button}
      />
      {isStacked && button}
    </>
  );
}

export function PassingRow({ check: { id } }: { check: HealthCheck }) {
  const { t } = useTranslation('diagnostics');
  const isRestriction = id === 'battery' || id === 'hibernation';
  return (
    <ListRow
      leading={<Icon icon={CircleCheck} tint="success" size={22} />}
      title={t(`checks.${id}.title`)}
      subtitle={t(isRestriction ? 'notRestricted' : 'allowed')}
    />
  );
}

const styles = StyleSheet.create({
  buttonBeside: { minWidth: 76, flexShrink: 0 },
  buttonBelow: { marginHorizontal: SPACING.lg, marginBottom: SPACING.md },
});
