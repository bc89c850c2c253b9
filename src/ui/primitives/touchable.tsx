import { useState, type ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated from 'react-native-reanimated';

import type { HapticEffect } from '../../ports/haptics';
import { useUiPorts } from '../hooks';
import { DURATION_MS, useTransitionStyle } from '../theme/motion';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  onPress: () => unknown;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
  haptic?: HapticEffect;
  /** `dim` suits full-width rows, which would visibly detach from their group when scaled. */
  feedback?: 'scale' | 'dim';
}

/** The base of every pressable control. Its role defaults to `button`. */
export function Touchable({
  onPress,
  style,
  haptic,
  feedback = 'scale',
  ...props
}: TouchableProps) {
  const { haptics } = useUiPorts();
  const [isPressed, setIsPressed] = useState(false);
  const transitionStyle = useTransitionStyle('transform', DURATION_MS.press);
  const feedbackStyle =
    feedback === 'scale'
      ? { transform: [{ scale: isPressed ? 0.97 : 1 }] }
      : isPressed && { opacity: 0.6 };

  return (
    <AnimatedPressable
      role="button"
      {...props}
      onPressIn={() => setIsPressed(true)}
      onPressOut={() => setIsPressed(false)}
      onPress={() => {
        if (haptic !== undefined) {
          haptics.playEffect(haptic);
        }
        onPress();
      }}
      style={[style, transitionStyle, feedbackStyle]}
    />
  );
}
