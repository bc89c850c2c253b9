import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type ScrollViewProps } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING, TAB_BAR_CLEARANCE } from '../theme/metrics';
import { useTheme } from '../theme/theme';

/** Leaves room for an error message below the focused field. */
const FOCUSED_FIELD_CLEARANCE = 64;

/** Returns the padding that keeps scrolling content clear of the screen edges and bottom bars. */
export function useContentPadding({ hasTabBar }: { hasTabBar: boolean }) {
  const { bottom } = useSafeAreaInsets();
  const paddingBottom = bottom + (hasTabBar ? TAB_BAR_CLEARANCE : SPACING.xxl);
  return { paddingHorizontal: SPACING.lg, paddingBottom };
}

interface ScreenProps {
  /** Stays above the scrolling content. */
  header?: ReactNode;
  /** Stays below the scrolling content, and above the keyboard. */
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
  const [footerHeight, setFooterHeight] = useState(0);
  const footerPadding = Math.max(insets.bottom, SPACING.lg);
  // The keyboard covers the home bar, so the footer rises by less than the keyboard's height.
  const footerOverlap = footerPadding - SPACING.sm;

  return (
    <View style={[styles.fill, { backgroundColor, paddingTop: insets.top }]}>
      {header}
      {isScrollable ? (
        <KeyboardAwareScrollView
          bottomOffset={FOCUSED_FIELD_CLEARANCE + (footer ? footerHeight - footerOverlap : 0)}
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
        <KeyboardStickyView
          offset={{ opened: footerOverlap }}
          onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
          style={[styles.footer, { backgroundColor, paddingBottom: footerPadding }]}
        >
          {footer}
        </KeyboardStickyView>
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
