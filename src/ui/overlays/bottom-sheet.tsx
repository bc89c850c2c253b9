import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View, type GestureResponderEvent } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Text } from '../primitives/text';
import { RADIUS, SPACING } from '../theme/metrics';
import { useEntranceStyle } from '../theme/motion';
import { useTheme } from '../theme/theme';
import { ModalFrame } from './modal-frame';

const DISMISS_DRAG_DISTANCE = 80;

type BottomSheetProps = ({ title: string } | { title?: undefined; accessibilityLabel: string }) & {
  onClose: () => void;
  /** False gives `children` a tall body without padding, for a list that scrolls itself. */
  isScrollable?: boolean;
  children: ReactNode;
};

function useDragToDismiss(onDismiss: () => void) {
  const [drag, setDrag] = useState({ startY: 0, distance: 0 });
  const resetDrag = () => setDrag({ startY: 0, distance: 0 });
  const responderProps = {
    onStartShouldSetResponder: () => true,
    onResponderGrant: ({ nativeEvent }: GestureResponderEvent) =>
      setDrag({ startY: nativeEvent.pageY, distance: 0 }),
    onResponderMove: ({ nativeEvent: { pageY } }: GestureResponderEvent) =>
      setDrag(({ startY }) => ({ startY, distance: Math.max(0, pageY - startY) })),
    onResponderRelease: () => {
      resetDrag();
      if (drag.distance > DISMISS_DRAG_DISTANCE) {
        onDismiss();
      }
    },
    onResponderTerminate: resetDrag,
  };
  return { dragDistance: drag.distance, responderProps };
}

/** Open for as long as it is mounted. */
export function BottomSheet(props: BottomSheetProps) {
  const { title, onClose, isScrollable = true, children } = props;
  const { t } = useTranslation();
  const { colors } = useTheme();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, SPACING.xl);
  const entranceStyle = useEntranceStyle('slide');
  const { dragDistance, responderProps } = useDragToDismiss(onClose);
  const label = props.title === undefined ? props.accessibilityLabel : props.title;
  const sheetStyle = { backgroundColor: colors.surface, top: dragDistance };

  return (
    <ModalFrame label={label} position="flex-end" onClose={onClose}>
      <Animated.View
        style={[styles.sheet, !isScrollable && styles.tallSheet, entranceStyle, sheetStyle]}
      >
        <View {...responderProps} style={styles.header}>
          <View
            accessible
            role="button"
            aria-label={t('close')}
            accessibilityActions={[{ name: 'activate' }]}
            onAccessibilityAction={onClose}
            style={[styles.handle, { backgroundColor: colors.borderStrong }]}
          />
          {title !== undefined && (
            <Text role="heading" variant="title">
              {title}
            </Text>
          )}
        </View>
        {isScrollable ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, { paddingBottom }]}
          >
            {children}
          </ScrollView>
        ) : (
          children
        )}
      </Animated.View>
    </ModalFrame>
  );
}

const styles = StyleSheet.create({
  sheet: { flexShrink: 1, borderTopLeftRadius: RADIUS.sheet, borderTopRightRadius: RADIUS.sheet },
  tallSheet: { height: '90%' },
  header: { paddingHorizontal: SPACING.xl, paddingVertical: SPACING.sm, gap: 14 },
  handle: { alignSelf: 'center', width: 36, height: 5, borderRadius: 3, opacity: 0.5 },
  content: { paddingHorizontal: SPACING.xl, paddingTop: SPACING.xs, gap: SPACING.lg },
});
