import { type ReactElement, useState } from 'react';
import { StyleSheet, Text, useWindowDimensions, View } from 'react-native';

import { App } from '@/app/App';
import { Touchable } from '@/components/ui/Touchable';
import { INK, PAPER, TINTS } from '@/constants/colors';
import { SPACING } from '@/constants/layout';
import { FONTS } from '@/constants/typography';

import { DevPanel } from '../panel/DevPanel';
import type { BrowserServices } from './BrowserServices';
import { PhoneFrame, STATUS_BAR_HEIGHT } from './PhoneFrame';

interface BrowserRootProps {
  device: BrowserServices;
}

const PHONE_SIZE = { width: 390, height: 844 };
const WIDE_WINDOW_MIN_WIDTH = 860;

/** The dev panel sits beside the app in a wide window, and behind a status-bar handle in a narrow one. */
export function BrowserRoot({ device }: BrowserRootProps): ReactElement {
  const windowSize = useWindowDimensions();
  const [isPanelOpen, setIsPanelOpen] = useState(false);

  const isWide = windowSize.width >= WIDE_WINDOW_MIN_WIDTH;
  const width = isWide ? PHONE_SIZE.width : windowSize.width;
  const height = isWide ? Math.min(PHONE_SIZE.height, windowSize.height - 2 * SPACING.lg) : windowSize.height;

  return (
    <View style={styles.page}>
      <PhoneFrame width={width} height={height} hasBezel={isWide}>
        <App services={device} />
      </PhoneFrame>
      {(isWide || isPanelOpen) && (
        <View style={isWide ? [styles.sidePanel, { height }] : styles.overlayPanel}>
          <DevPanel device={device} onClose={() => setIsPanelOpen(false)} />
        </View>
      )}
      {!isWide && (
        <Touchable id="dev-panel-handle" onPress={() => setIsPanelOpen(!isPanelOpen)} style={styles.handle}>
          <Text style={styles.handleLabel}>{isPanelOpen ? 'Hide dev panel' : 'Dev panel'}</Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  page: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 40,
    backgroundColor: TINTS.stone,
  },
  sidePanel: { width: 390, borderRadius: 20, overflow: 'hidden' },
  overlayPanel: { ...StyleSheet.absoluteFill, top: STATUS_BAR_HEIGHT },
  handle: {
    position: 'absolute',
    top: 0,
    paddingHorizontal: SPACING.md,
    borderBottomLeftRadius: 10,
    borderBottomRightRadius: 10,
    backgroundColor: INK,
  },
  handleLabel: { fontFamily: FONTS.bold, fontSize: 12, lineHeight: STATUS_BAR_HEIGHT, color: PAPER },
});
