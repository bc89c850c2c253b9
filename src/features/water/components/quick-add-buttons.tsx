import Droplet from 'lucide-react-native/icons/droplet';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { formatDecimal } from '../../../lib/numbers';
import {
  Icon,
  RADIUS,
  Row,
  SPACING,
  Text,
  Touchable,
  useObservableValue,
  useTheme,
  useUiPorts,
  useUndoableSave,
} from '../../../ui';
import { QUICK_ADD_CONTAINERS } from '../domain/water';
import { useWaterService } from '../hooks/use-water-service';
import { AmountSheet } from './amount-sheet';
import { CONTAINER_ICONS } from './container-icons';

/** Below this window width at the default text size, the four buttons form two rows. */
const MIN_SINGLE_ROW_WIDTH = 300;

interface QuickAddButtonProps {
  icon: ReactNode;
  label: string;
  accessibilityLabel: string;
  onPress: () => void;
}

function QuickAddButton({ icon, label, accessibilityLabel, onPress }: QuickAddButtonProps) {
  const backgroundColor = useTheme().colors.surface;
  const { width, fontScale } = useWindowDimensions();
  const flexBasis = width / fontScale < MIN_SINGLE_ROW_WIDTH ? '40%' : 0;
  return (
    <Touchable
      aria-label={accessibilityLabel}
      onPress={onPress}
      style={[styles.button, { backgroundColor, flexBasis }]}
    >
      {icon}
      <Text variant="subhead" weight="600" align="center">
        {label}
      </Text>
    </Touchable>
  );
}

export function QuickAddButtons({ remainingMl }: { remainingMl: number }) {
  const { t } = useTranslation(['water', 'common']);
  const { haptics } = useUiPorts();
  const water = useWaterService();
  const saveUndoably = useUndoableSave();
  const { quickAddAmountsMl } = useObservableValue(water.settings);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function addWater(amountMl: number) {
    const isSaved = saveUndoably({
      icon: Droplet,
      message: t('quickAdd.added', { amount: formatDecimal(amountMl) }),
      writeChanges: () => {
        const log = water.logWater(amountMl);
        return () => water.deleteLog(log);
      },
    });
    if (isSaved) {
      const reachesGoal = remainingMl > 0 && amountMl >= remainingMl;
      haptics.playEffect(reachesGoal ? 'success' : 'light');
    }
  }

  return (
    <Row align="stretch" style={styles.buttons}>
      {QUICK_ADD_CONTAINERS.map((container) => {
        const amount = formatDecimal(quickAddAmountsMl[container]);
        return (
          <QuickAddButton
            key={container}
            icon={<Icon icon={CONTAINER_ICONS[container]} size={24} tint="water" />}
            label={t('amount', { amount })}
            accessibilityLabel={t('quickAdd.add', { amount })}
            onPress={() => addWater(quickAddAmountsMl[container])}
          />
        );
      })}
      <QuickAddButton
        icon={<Icon icon={Plus} size={24} />}
        label={t('quickAdd.other')}
        accessibilityLabel={t('quickAdd.otherTitle')}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <AmountSheet
          title={t('quickAdd.otherTitle')}
          submitLabel={t('common:add')}
          onSubmit={addWater}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  buttons: { flexWrap: 'wrap' },
  button: {
    flexGrow: 1,
    minHeight: 76,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    padding: SPACING.xs,
    borderRadius: RADIUS.group,
  },
});
