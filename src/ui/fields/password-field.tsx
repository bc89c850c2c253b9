import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon } from '../primitives/icon';
import { Touchable } from '../primitives/touchable';
import { SPACING, TOUCH_TARGET_SIZE } from '../theme/metrics';
import { TextField } from './text-field';

interface PasswordFieldProps extends Omit<ComponentProps<typeof TextField>, 'label'> {
  label?: string;
  isInitiallyVisible?: boolean;
}

export function PasswordField({ label, isInitiallyVisible = false, ...props }: PasswordFieldProps) {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(isInitiallyVisible);
  return (
    <TextField
      {...props}
      label={label ?? t('password.label')}
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      trailing={
        <Touchable
          aria-label={isVisible ? t('password.hide') : t('password.show')}
          onPress={() => setIsVisible(!isVisible)}
          style={styles.toggle}
        >
          <Icon icon={isVisible ? EyeOff : Eye} />
        </Touchable>
      }
    />
  );
}

const styles = StyleSheet.create({
  toggle: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    marginEnd: -SPACING.md,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
