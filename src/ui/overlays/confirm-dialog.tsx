import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';

import { Button } from '../controls/button';
import { IconTile, type IconComponent } from '../primitives/icon';
import { Column } from '../primitives/layout';
import { Text } from '../primitives/text';
import { RADIUS, SPACING } from '../theme/metrics';
import { useEntranceStyle } from '../theme/motion';
import { useTheme } from '../theme/theme';
import type { TintName } from '../theme/tints';
import { ModalFrame } from './modal-frame';

interface ConfirmDialogProps {
  title: string;
  message: string;
  icon?: IconComponent;
  tint?: TintName;
  actions: Pick<ComponentProps<typeof Button>, 'label' | 'variant' | 'onPress'>[];
  cancelLabel?: string;
  onCancel: () => void;
  children?: ReactNode;
}

/** Open for as long as it is mounted. */
export function ConfirmDialog({
  title,
  message,
  icon,
  tint = 'danger',
  ...props
}: ConfirmDialogProps) {
  const { t } = useTranslation();
  const backgroundColor = useTheme().colors.surface;
  const entranceStyle = useEntranceStyle('slide');
  return (
    <ModalFrame label={title} position="center" onClose={props.onCancel}>
      <Animated.View style={[styles.dialog, entranceStyle, { backgroundColor }]}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          {icon && <IconTile icon={icon} tint={tint} size={52} />}
          <Column gap={SPACING.xs}>
            <Text role="heading" variant="title">
              {title}
            </Text>
            <Text color="textSecondary">{message}</Text>
          </Column>
          {props.children}
          <Column gap={SPACING.sm}>
            {props.actions.map((action) => (
              <Button key={action.label} {...action} />
            ))}
            <Button
              variant="neutral"
              label={props.cancelLabel ?? t('cancel')}
              onPress={props.onCancel}
            />
          </Column>
        </ScrollView>
      </Animated.View>
    </ModalFrame>
  );
}

const styles = StyleSheet.create({
  dialog: { flexShrink: 1, margin: 28, borderRadius: RADIUS.sheet },
  content: { padding: SPACING.xxl, gap: SPACING.lg },
});
