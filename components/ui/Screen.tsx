import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { type ReactElement, type ReactNode, type Ref, use } from 'react';
import { KeyboardAvoidingView, ScrollView, type ScrollViewProps, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '@/constants/layout';
import { useScrollEdges } from '@/hooks/layout/useScrollEdges';
import { useColors } from '@/hooks/useColors';

import { DoubleTapGuard } from './DoubleTapGuard';

interface ScreenProps {
  /** Pinned above the content. */
  header?: ReactNode;
  /** Pinned below the content and above the keyboard. */
  footer?: ReactNode;
  /** Replaces the default scroll view and `children` with a list or a pager, which has no page margin. */
  renderScrollView?: (scrollProps: ScrollViewProps) => ReactElement;
  scrollRef?: Ref<ScrollView>;
  background?: 'background' | 'surface';
  children?: ReactNode;
}

/** The page layout: safe areas, margins, scrolling and keyboard avoidance. */
export function Screen({
  header,
  footer,
  renderScrollView,
  scrollRef,
  background = 'background',
  children,
}: ScreenProps): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const isAboveTabBar = use(BottomTabBarHeightContext) !== undefined;
  const bottomInset = isAboveTabBar ? 0 : insets.bottom;
  const { scrollProps, headerStyle, footerStyle } = useScrollEdges();

  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the bottom inset.
      keyboardVerticalOffset={-bottomInset}
      style={[styles.fill, { backgroundColor: colors[background] }]}
    >
      <View style={[styles.fill, { paddingTop: insets.top, paddingBottom: bottomInset }]}>
        {header && <View style={[styles.header, headerStyle]}>{header}</View>}
        {renderScrollView ? (
          <View style={styles.fill}>{renderScrollView(scrollProps)}</View>
        ) : (
          <ScrollView ref={scrollRef} {...scrollProps} contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
        )}
        {footer && <View style={[styles.footer, footerStyle]}>{footer}</View>}
      </View>
      <DoubleTapGuard />
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: { paddingHorizontal: SPACING.page, paddingTop: 10, paddingBottom: SPACING.xs },
  content: {
    flexGrow: 1,
    gap: SPACING.md,
    paddingHorizontal: SPACING.page,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.md,
  },
  footer: {
    gap: 10,
    paddingHorizontal: SPACING.page,
    paddingTop: 10,
    paddingBottom: SPACING.md,
  },
});
