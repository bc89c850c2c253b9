import { useReducedMotion, type CSSAnimationProperties } from 'react-native-reanimated';

export const DURATION_MS = { press: 100, selection: 180, entrance: 280, reducedFade: 120 } as const;

const FADE_KEYFRAMES = { from: { opacity: 0 }, to: { opacity: 1 } };
const SLIDE_KEYFRAMES = {
  from: { opacity: 0, transform: [{ translateY: 32 }] },
  to: { opacity: 1, transform: [{ translateY: 0 }] },
};
const SHAKE_KEYFRAMES = {
  '25%': { transform: [{ translateX: -6 }] },
  '75%': { transform: [{ translateX: 6 }] },
};

/** Returns a Reanimated style that animates changes of `property`. */
export function useTransitionStyle<Property extends string>(
  property: Property,
  durationMs: number = DURATION_MS.selection,
) {
  const isMotionReduced = useReducedMotion();
  return {
    transitionProperty: property,
    transitionDuration: isMotionReduced ? 0 : durationMs,
    transitionTimingFunction: 'ease-out',
  } as const;
}

/** Returns a Reanimated style that plays once when the view mounts. */
export function useEntranceStyle(entrance: 'fade' | 'slide'): CSSAnimationProperties {
  const isMotionReduced = useReducedMotion();
  return {
    animationName: entrance === 'slide' && !isMotionReduced ? SLIDE_KEYFRAMES : FADE_KEYFRAMES,
    animationDuration: isMotionReduced ? DURATION_MS.reducedFade : DURATION_MS.entrance,
    animationTimingFunction: 'ease-out',
  };
}

export function useShakeStyle(): CSSAnimationProperties {
  return { animationName: useReducedMotion() ? 'none' : SHAKE_KEYFRAMES, animationDuration: 240 };
}
