import type { ReactNode } from 'react';
import { StyleSheet, View, type ScrollViewProps } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING, TAB_BAR_CLEARANCE } from '../theme/metrics';
import { useTheme } from '../theme/theme';

/** Returns the padding that keeps scrolling content clear of the screen edges and bottom bars. */
export function useContentPadding({ hasTabBar }: { hasTabBar: boolean }) {
  const { bottom } = useSafeAreaInsets();
  const paddingBottom = bottom + (hasTabBar ? TAB_BAR_CLEARANCE : SPACING.xxl);
  return { paddingHorizontal: SPACING.lg, paddingBottom };
}

interface ScreenProps {
  /** Stays above the scrolling content. */
  header?: ReactNode;
  /** Stays below the scrolling content. */
  footer?: ReactNode;
  /** False gives `children` the whole body without padding, for a list that scrolls itself. */
  isScrollable?: boolean;
  hasTabBar?: boolean;
  onScroll?: ScrollViewProps['onScroll'];
  children: ReactNode;
}

export function Screen(props: ScreenProps) {
  const { header, footer, isScrollable = true, hasTabBar = false, children } = props;
  const backgroundColor = useTheme().colors.background;
  const insets = useSafeAreaInsets();
  const contentPadding = useContentPadding({ hasTabBar });

  return (
    <View style={[styles.fill, { backgroundColor, paddingTop: insets.top }]}>
      {header}
      {isScrollable ? (
        <KeyboardAwareScrollView
          bottomOffset={SPACING.xxxl * 2}
          keyboardShouldPersistTaps="handled"
          showsVerticalScrollIndicator={false}
          onScroll={props.onScroll}
          scrollEventThrottle={16}
          contentContainerStyle={[
            styles.content,
            contentPadding,
            !!footer && styles.contentAboveFooter,
          ]}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <View style={styles.fill}>{children}</View>
      )}
      {!!footer && (
        <View style={[styles.footer, { paddingBottom: Math.max(insets.bottom, SPACING.lg) }]}>
          {footer}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flexGrow: 1, gap: SPACING.md },
  contentAboveFooter: { paddingBottom: SPACING.md },
  footer: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm, gap: SPACING.sm },
});
