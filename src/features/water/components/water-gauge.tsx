import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedProps,
  useAnimatedStyle,
  useDerivedValue,
  withSpring,
} from 'react-native-reanimated';
import Svg, { Circle, Path } from 'react-native-svg';

import { formatDecimal } from '../../../lib/numbers';
import { RADIUS, Text, useTheme } from '../../../ui';

const SIZE = 216;
const STROKE_WIDTH = 14;
const CENTER = SIZE / 2;
const RING = { cx: CENTER, cy: CENTER, r: CENTER - STROKE_WIDTH / 2, strokeWidth: STROKE_WIDTH };
const CIRCUMFERENCE = 2 * Math.PI * RING.r;
const BOWL_SIZE = 172;
const WAVE_HEIGHT = 12;
const LEVEL_HEIGHT = BOWL_SIZE + WAVE_HEIGHT;
/** Any larger, and the curve of the bowl clips the goal. */
const MAX_GOAL_FONT_SCALE = 1.5;
const SPRING = { damping: 18, stiffness: 180, mass: 1 };

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

/** `crestY` is the control point of the first half wave; the second half mirrors it. */
function createWavePath(crestY: number): string {
  const middleY = WAVE_HEIGHT / 2;
  const surface = `Q${BOWL_SIZE / 4} ${crestY} ${BOWL_SIZE / 2} ${middleY}T${BOWL_SIZE} ${middleY}`;
  return `M0 ${middleY}${surface}V${LEVEL_HEIGHT}H0Z`;
}

/** A progress ring around a water level. Both spring to a new total, unless motion is reduced. */
export function WaterGauge({ totalMl, goalMl }: { totalMl: number; goalMl: number }) {
  const { t } = useTranslation('water');
  const { colors, tints } = useTheme();
  const fraction = Math.min(totalMl / goalMl, 1);
  const springFraction = useDerivedValue(() => withSpring(fraction, SPRING));
  const ringProps = useAnimatedProps(() => ({
    strokeDashoffset: CIRCUMFERENCE * (1 - Math.min(springFraction.get(), 1)),
  }));
  const levelStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: BOWL_SIZE - LEVEL_HEIGHT * Math.min(springFraction.get(), 1) }],
  }));
  const total = formatDecimal(totalMl);
  const goal = formatDecimal(goalMl);

  return (
    <View accessible role="img" aria-label={t('progress', { total, goal })} style={styles.gauge}>
      <Svg width={SIZE} height={SIZE} style={StyleSheet.absoluteFill}>
        <Circle {...RING} fill="none" stroke={colors.surfaceMuted} />
        <AnimatedCircle
          {...RING}
          animatedProps={ringProps}
          fill="none"
          stroke={totalMl === 0 ? 'none' : tints.water.graphic}
          strokeLinecap="round"
          strokeDasharray={[CIRCUMFERENCE, CIRCUMFERENCE]}
          transform={`rotate(-90 ${CENTER} ${CENTER})`}
        />
      </Svg>
      <View style={[styles.bowl, { backgroundColor: colors.surface }]}>
        <Animated.View style={[styles.level, levelStyle]}>
          <Svg width={BOWL_SIZE} height={LEVEL_HEIGHT}>
            <Path d={createWavePath(-2)} fill={tints.water.graphic} opacity={0.12} />
            <Path d={createWavePath(WAVE_HEIGHT + 2)} fill={tints.water.graphic} opacity={0.2} />
          </Svg>
        </Animated.View>
        <Text variant="display" numberOfLines={1} adjustsFontSizeToFit>
          {total}
        </Text>
        <Text
          variant="subhead"
          maxFontSizeMultiplier={MAX_GOAL_FONT_SCALE}
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {t('ofGoal', { amount: goal })}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  gauge: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
  bowl: {
    width: BOWL_SIZE,
    height: BOWL_SIZE,
    borderRadius: RADIUS.full,
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
  },
  level: { position: 'absolute', top: 0 },
});
