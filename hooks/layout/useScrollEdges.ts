import { useState } from 'react';
import type { ScrollViewProps, ViewStyle } from 'react-native';

import { OUTLINE_WIDTH } from '@/constants/layout';

import { useColors } from '../useColors';

interface ScrollEdges {
  /** For the scroll view or list between a pinned header and a pinned footer. */
  scrollProps: ScrollViewProps;
  /** Draws a divider while content is scrolled under the header. */
  headerStyle: ViewStyle;
  /** Draws a divider while the content overflows. */
  footerStyle: ViewStyle;
}

export function useScrollEdges(): ScrollEdges {
  const { outlineVariant } = useColors();
  const [viewportHeight, setViewportHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const [isScrolled, setIsScrolled] = useState(false);
  const hasOverflow = Math.round(contentHeight) > Math.round(viewportHeight);

  return {
    scrollProps: {
      alwaysBounceVertical: false,
      keyboardShouldPersistTaps: 'handled',
      tabIndex: hasOverflow ? 0 : undefined,
      scrollEventThrottle: 16,
      onScroll: (event) => setIsScrolled(event.nativeEvent.contentOffset.y > 0),
      onLayout: (event) => setViewportHeight(event.nativeEvent.layout.height),
      onContentSizeChange: (_width, height) => setContentHeight(height),
    },
    headerStyle: {
      borderBottomWidth: OUTLINE_WIDTH,
      borderBottomColor: isScrolled ? outlineVariant : 'transparent',
    },
    footerStyle: {
      borderTopWidth: OUTLINE_WIDTH,
      borderTopColor: hasOverflow ? outlineVariant : 'transparent',
    },
  };
}
