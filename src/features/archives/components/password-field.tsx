import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon, SPACING, TextField, TOUCH_TARGET_SIZE, Touchable } from '../../../ui';

export function PasswordField(props: Omit<ComponentProps<typeof TextField>, 'label'>) {
  const { t } = useTranslation('archives');
  const [isVisible, setIsVisible] = useState(false);
  return (
    <TextField
      {...props}
      label={t('password.label')}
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
