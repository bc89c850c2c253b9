import Trash from 'lucide-react-native/icons/trash';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import { Icon } from '../primitives/icon';
import { Text } from '../primitives/text';
import { Touchable } from '../primitives/touchable';
import { useTransitionStyle } from '../theme/motion';
import { useTheme } from '../theme/theme';

const ACTION_WIDTH = 84;
const FULL_SWIPE_DISTANCE = 200;
/** A drag becomes a swipe after this distance sideways, and a scroll after it vertically. */
const GESTURE_SLOP = 12;

interface SwipeToDeleteRowProps {
  /** The list holds this state, so that one row is open at a time and a recycled row is closed. */
  isOpen: boolean;
  onOpenChange: (isOpen: boolean) => void;
  onDelete: () => void;
  onPress: () => void;
  /** A second control, which positions itself over the row. */
  accessory?: ReactNode;
  testID?: string;
  children: ReactNode;
}

/**
 * A short swipe towards the start of the line reveals Delete, and a long one deletes. A swipe is
 * not accessible to everyone, so the screen must offer Delete in another way too.
 */
export function SwipeToDeleteRow(props: SwipeToDeleteRowProps) {
  const { isOpen, onOpenChange, onDelete } = props;
  const { t } = useTranslation();
  const { colors, isRtl } = useTheme();
  const [dragDistance, setDragDistance] = useState<number | null>(null);
  const isSwipeGestureRef = useRef(false);
  const transitionStyle = useTransitionStyle('transform', dragDistance === null ? undefined : 0);
  const startSign = isRtl ? 1 : -1;
  const restingDistance = isOpen ? ACTION_WIDTH : 0;
  const distance = dragDistance ?? restingDistance;
  const toDistance = (translationX: number) =>
    Math.max(0, restingDistance + translationX * startSign);

  function deleteRow() {
    onOpenChange(false);
    onDelete();
  }

  /** With a mouse, the release that ends a swipe also arrives as a press. */
  function pressRow() {
    if (isSwipeGestureRef.current) {
      isSwipeGestureRef.current = false;
    } else if (isOpen) {
      onOpenChange(false);
    } else {
      props.onPress();
    }
  }

  const swipeGesture = usePanGesture({
    testID: props.testID,
    runOnJS: true,
    activeOffsetX: [-GESTURE_SLOP, GESTURE_SLOP],
    failOffsetY: [-GESTURE_SLOP, GESTURE_SLOP],
    onBegin: () => void (isSwipeGestureRef.current = false),
    onActivate: () => void (isSwipeGestureRef.current = true),
    onUpdate: (event) => setDragDistance(toDistance(event.translationX)),
    onDeactivate: (event) => {
      const finalDistance = event.canceled ? restingDistance : toDistance(event.translationX);
      setDragDistance(null);
      if (finalDistance >= FULL_SWIPE_DISTANCE) {
        deleteRow();
      } else {
        onOpenChange(finalDistance > ACTION_WIDTH / 2);
      }
    },
  });

  return (
    <View>
      {distance > 0 && (
        <View style={[styles.background, { backgroundColor: colors.dangerFill }]}>
          <Touchable feedback="dim" onPress={deleteRow} style={styles.action}>
            <Icon icon={Trash} color="onAccent" />
            <Text variant="caption" weight="600" color="onAccent">
              {t('delete')}
            </Text>
          </Touchable>
        </View>
      )}
      <GestureDetector gesture={swipeGesture} touchAction="pan-y">
        <Animated.View
          style={[
            transitionStyle,
            { backgroundColor: colors.surface, transform: [{ translateX: distance * startSign }] },
          ]}
        >
          <Touchable feedback="dim" onPress={pressRow}>
            {props.children}
          </Touchable>
          {props.accessory}
        </Animated.View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  background: { position: 'absolute', inset: 0, alignItems: 'flex-end' },
  action: { flex: 1, width: ACTION_WIDTH, alignItems: 'center', justifyContent: 'center', gap: 2 },
});
