import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Stop } from 'react-native-svg';

import { GradientBackground, SPACING, useTheme } from '../../../ui';

const ARCH_PATH = 'M175 0C215 52 350 70 350 230V620H0V230C0 70 135 52 175 0Z';

/** The brand gradient with a pointed arch that fades toward the buttons. */
export function AlertBackdrop({ archTop }: { archTop: number }) {
  const { colors } = useTheme();
  const gradientId = useId();
  return (
    <>
      <GradientBackground axis="vertical" />
      <View aria-hidden style={[styles.arch, { top: archTop }]}>
        <Svg width="100%" height="100%" viewBox="0 0 350 620" preserveAspectRatio="none">
          <Defs>
            <LinearGradient id={gradientId} x2={0} y2={1}>
              <Stop offset={0} stopColor={colors.onGradient} stopOpacity={0.1} />
              <Stop offset={1} stopColor={colors.onGradient} stopOpacity={0} />
            </LinearGradient>
          </Defs>
          <Path d={ARCH_PATH} fill={`url(#${gradientId})`} />
        </Svg>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  arch: { position: 'absolute', start: SPACING.xl, end: SPACING.xl, height: '72%' },
});
