import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';

import { Touchable } from '../primitives/touchable';
import { useTransitionStyle } from '../theme/motion';
import { useTheme } from '../theme/theme';

const THUMB_TRAVEL = 16;

interface SwitchIndicatorProps {
  isOn: boolean;
  /** Draws an on switch in grey, as while reminders are paused. */
  isMuted?: boolean;
}

/** The picture of a switch, for a row that is itself the control. */
export function SwitchIndicator({ isOn, isMuted }: SwitchIndicatorProps) {
  const { colors, isRtl } = useTheme();
  const trackTransition = useTransitionStyle('backgroundColor');
  const thumbTransition = useTransitionStyle('transform');
  const onColor = isMuted ? colors.borderStrong : colors.accent;
  const trackStyle = {
    backgroundColor: isOn ? onColor : 'transparent',
    borderColor: isOn ? onColor : colors.borderStrong,
  };
  const travel = isRtl ? -THUMB_TRAVEL : THUMB_TRAVEL;
  const thumbStyle = {
    backgroundColor: isOn ? colors.onAccent : colors.borderStrong,
    transform: [{ translateX: isOn ? travel : 0 }, { scale: isOn ? 1 : 0.8 }],
  };
  return (
    <Animated.View style={[styles.track, trackTransition, trackStyle]}>
      <Animated.View style={[styles.thumb, thumbTransition, thumbStyle]} />
    </Animated.View>
  );
}

interface SwitchProps extends SwitchIndicatorProps {
  label: string;
  onChange: (isOn: boolean) => void;
}

export function Switch({ label, isOn, isMuted, onChange }: SwitchProps) {
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      haptic="selection"
      onPress={() => onChange(!isOn)}
      style={styles.touchTarget}
    >
      <SwitchIndicator isOn={isOn} isMuted={isMuted} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  touchTarget: { padding: 10, margin: -10 },
  track: { width: 40, height: 24, borderRadius: 12, borderWidth: 1, padding: 2 },
  thumb: { width: 18, height: 18, borderRadius: 9 },
});
