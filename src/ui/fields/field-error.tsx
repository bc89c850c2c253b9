import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';

import { useUiPorts } from '../hooks';
import { Icon } from '../primitives/icon';
import { Text } from '../primitives/text';
import { useShakeStyle } from '../theme/motion';

/** Shakes and plays the error haptic when it appears. */
export function FieldError({ message }: { message: string }) {
  const { haptics } = useUiPorts();
  const shakeStyle = useShakeStyle();
  useEffect(() => haptics.playEffect('error'), [haptics]);
  return (
    <Animated.View role="alert" style={[styles.error, shakeStyle]}>
      <Icon icon={CircleAlert} size={15} color="danger" />
      <Text variant="footnote" color="danger" style={styles.message}>
        {message}
      </Text>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  error: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  message: { flex: 1 },
});
