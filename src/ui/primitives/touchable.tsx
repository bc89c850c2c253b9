import { use, useState, type ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated from 'react-native-reanimated';

import type { HapticEffect } from '../../ports/haptics';
import { StorageWriteError } from '../../storage';
import { useUiPorts } from '../hooks';
import { DURATION_MS, useTransitionStyle } from '../theme/motion';
import { WriteFailureContext } from './write-failure-context';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  onPress: () => unknown;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
  haptic?: HapticEffect;
  /** `dim` suits full-width rows, which would visibly detach from their group when scaled. */
  feedback?: 'scale' | 'dim';
}

/**
 * The base of every pressable control. Its role defaults to `button`. A storage write that fails in
 * `onPress` is reported to the user, because an uncaught error closes a release build.
 */
export function Touchable({
  onPress,
  style,
  haptic,
  feedback = 'scale',
  ...props
}: TouchableProps) {
  const { haptics } = useUiPorts();
  const reportWriteFailure = use(WriteFailureContext);
  const [isPressed, setIsPressed] = useState(false);
  const transitionStyle = useTransitionStyle('transform', DURATION_MS.press);
  const feedbackStyle =
    feedback === 'scale'
      ? { transform: [{ scale: isPressed ? 0.97 : 1 }] }
      : isPressed && { opacity: 0.6 };

  function handlePress(): void {
    if (haptic !== undefined) {
      haptics.playEffect(haptic);
    }
    try {
      onPress();
    } catch (error) {
      if (!(error instanceof StorageWriteError) || reportWriteFailure === null) {
        throw error;
      }
      reportWriteFailure();
    }
  }

  return (
    <AnimatedPressable
      role="button"
      {...props}
      onPressIn={() => setIsPressed(true)}
      onPressOut={() => setIsPressed(false)}
      onPress={handlePress}
      style={[style, transitionStyle, feedbackStyle]}
    />
  );
}
