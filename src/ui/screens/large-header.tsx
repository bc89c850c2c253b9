import { useState, type ReactNode } from 'react';
import {
  StyleSheet,
  useWindowDimensions,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
} from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Column, Row } from '../primitives/layout';
import { Text } from '../primitives/text';
import { SPACING, TOUCH_TARGET_SIZE } from '../theme/metrics';
import { useEntranceStyle } from '../theme/motion';
import { useTheme } from '../theme/theme';

const COLLAPSE_OFFSET = 48;
/** With less room than this, the actions move to their own line. */
const MIN_TITLE_WIDTH = 150;

interface LargeHeaderProps {
  title: string;
  subtitle?: ReactNode;
  actions?: ReactNode;
}

/** The first item of a tab's scrolling content. */
export function LargeHeader({ title, subtitle, actions }: LargeHeaderProps) {
  const { fontScale } = useWindowDimensions();
  return (
    <Row style={styles.largeHeader}>
      <Column style={{ flexGrow: 1, flexShrink: 1, flexBasis: MIN_TITLE_WIDTH * fontScale }}>
        <Text role="heading" variant="largeTitle" numberOfLines={1} adjustsFontSizeToFit>
          {title}
        </Text>
        {subtitle}
      </Column>
      {actions}
    </Row>
  );
}

function CollapsedHeader({ title }: { title: string }) {
  const backgroundColor = useTheme().colors.background;
  const { top } = useSafeAreaInsets();
  const entranceStyle = useEntranceStyle('fade');
  return (
    <Animated.View
      aria-hidden
      style={[styles.collapsedHeader, entranceStyle, { backgroundColor, top }]}
    >
      <Text variant="headline">{title}</Text>
    </Animated.View>
  );
}

/** Returns the `Screen` props that show `title` once the `LargeHeader` has scrolled away. */
export function useCollapsingHeader(title: string) {
  const [isCollapsed, setIsCollapsed] = useState(false);
  return {
    header: isCollapsed && <CollapsedHeader title={title} />,
    onScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) =>
      setIsCollapsed(event.nativeEvent.contentOffset.y > COLLAPSE_OFFSET),
  };
}

const styles = StyleSheet.create({
  largeHeader: { flexWrap: 'wrap', paddingStart: SPACING.xs, paddingTop: SPACING.sm },
  collapsedHeader: {
    position: 'absolute',
    start: 0,
    end: 0,
    zIndex: 1,
    minHeight: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
