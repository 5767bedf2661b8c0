import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { type ReactElement, type ReactNode, type Ref, use, useState } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { OUTLINE_WIDTH, SPACING } from '@/constants/layout';
import { useColors } from '@/hooks/useColors';

interface ScreenProps {
  /** Pinned above the content. */
  header?: ReactNode;
  /** Pinned below the content and above the keyboard. */
  footer?: ReactNode;
  /** When false, `children` fill the free space with no margin, as a list or a pager needs. */
  isScrollable?: boolean;
  scrollRef?: Ref<ScrollView>;
  background?: 'background' | 'surface';
  children: ReactNode;
}

/** The page layout: safe areas, margins, scrolling and keyboard avoidance. */
export function Screen({
  header,
  footer,
  isScrollable = true,
  scrollRef,
  background = 'background',
  children,
}: ScreenProps): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const isAboveTabBar = use(BottomTabBarHeightContext) !== undefined;
  const [viewportHeight, setViewportHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);

  const hasOverflow = Math.round(contentHeight) > Math.round(viewportHeight);
  const dividerColor = hasOverflow ? colors.outlineVariant : 'transparent';

  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.fill, { backgroundColor: colors[background] }]}>
      <View
        style={[styles.fill, { paddingTop: insets.top, paddingBottom: isAboveTabBar ? 0 : insets.bottom }]}
      >
        {header && <View style={styles.header}>{header}</View>}
        {isScrollable ? (
          <ScrollView
            ref={scrollRef}
            tabIndex={hasOverflow ? 0 : undefined}
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
            onLayout={(event) => setViewportHeight(event.nativeEvent.layout.height)}
            onContentSizeChange={(_width, height) => setContentHeight(height)}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
        {footer && <View style={[styles.footer, { borderTopColor: dividerColor }]}>{footer}</View>}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: { paddingHorizontal: SPACING.page, paddingTop: SPACING.md, paddingBottom: SPACING.xs },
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
    borderTopWidth: OUTLINE_WIDTH,
  },
});
