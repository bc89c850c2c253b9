import GripHorizontal from 'lucide-react-native/icons/grip-horizontal';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import {
  ColorDot,
  Icon,
  RowLayout,
  SPACING,
  TOUCH_TARGET_SIZE,
  Text,
  Touchable,
  useTheme,
  useTransitionStyle,
} from '../../../ui';
import type { Category } from '../domain/category';

export const CATEGORY_ROW_HEIGHT = 52;

interface CategoryRowProps {
  category: Category;
  taskCount: number;
  /** The vertical displacement while a row is being dragged. */
  offsetY: number;
  dragRole: 'none' | 'dragged' | 'displaced';
  onPress: () => void;
  onDrag: (distance: number) => void;
  onDrop: (distance: number) => void;
}

export function CategoryRow({
  category,
  taskCount,
  offsetY,
  dragRole,
  onDrop,
  ...props
}: CategoryRowProps) {
  const { t } = useTranslation('reminders');
  const { colors, shadow } = useTheme();
  const transitionStyle = useTransitionStyle('transform', dragRole === 'displaced' ? undefined : 0);
  const dragGesture = usePanGesture({
    runOnJS: true,
    minDistance: 2,
    onUpdate: (event) => props.onDrag(event.translationY),
    onDeactivate: (event) => onDrop(event.translationY),
  });
  const raisedStyle = { zIndex: 1, backgroundColor: colors.surfaceRaised, boxShadow: shadow };

  return (
    <Animated.View
      style={[
        transitionStyle,
        { transform: [{ translateY: offsetY }] },
        dragRole === 'dragged' && raisedStyle,
      ]}
    >
      <RowLayout
        minHeight={CATEGORY_ROW_HEIGHT}
        leading={<ColorDot tint={category.color} size={16} />}
      >
        <Touchable
          feedback="dim"
          onPress={props.onPress}
          accessibilityActions={[
            { name: 'moveUp', label: t('categories.moveUp') },
            { name: 'moveDown', label: t('categories.moveDown') },
          ]}
          onAccessibilityAction={({ nativeEvent }) =>
            onDrop(nativeEvent.actionName === 'moveUp' ? -CATEGORY_ROW_HEIGHT : CATEGORY_ROW_HEIGHT)
          }
          style={styles.labels}
        >
          <Text numberOfLines={1} style={styles.name}>
            {category.name}
          </Text>
          <Text color="textSecondary">{taskCount}</Text>
        </Touchable>
        <GestureDetector gesture={dragGesture}>
          <View testID={`drag-handle-${category.id}`} style={styles.handle}>
            <Icon icon={GripHorizontal} color="borderStrong" />
          </View>
        </GestureDetector>
      </RowLayout>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  labels: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
  },
  name: { flex: 1 },
  handle: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    marginHorizontal: -SPACING.sm,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
