import QrCode from 'lucide-react-native/icons/qr-code';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { DURATION_MS, Icon, useTheme, useTransitionStyle } from '../../../ui';

const FRAME_SIZE = 252;
const CORNERS_PATH =
  'M2 50V24A22 22 0 0 1 24 2H50M202 2H228A22 22 0 0 1 250 24V50' +
  'M250 202V228A22 22 0 0 1 228 250H202M50 250H24A22 22 0 0 1 2 228V202';

/** The viewfinder's corners, which contract when a code is recognised. */
export function ScannerFrame(props: { isCameraOn: boolean; isContracted: boolean }) {
  const { colors } = useTheme();
  const transitionStyle = useTransitionStyle('transform', DURATION_MS.entrance);
  const scaleStyle = { transform: [{ scale: props.isContracted ? 0.9 : 1 }] };
  return (
    <Animated.View aria-hidden style={[styles.frame, transitionStyle, scaleStyle]}>
      <View style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%" viewBox={`0 0 ${FRAME_SIZE} ${FRAME_SIZE}`}>
          <Path
            d={CORNERS_PATH}
            fill="none"
            stroke={props.isCameraOn ? colors.onAccent : colors.controlSelected}
            strokeWidth={4}
            strokeLinecap="round"
          />
        </Svg>
      </View>
      {!props.isCameraOn && <Icon icon={QrCode} size={52} color="borderStrong" strokeWidth={1.5} />}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: FRAME_SIZE,
    height: FRAME_SIZE,
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
