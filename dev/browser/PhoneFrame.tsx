import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { type EdgeInsets, SafeAreaFrameContext, SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { INK } from '@/constants/colors';

interface PhoneFrameProps {
  width: number;
  height: number;
  hasBezel: boolean;
  children: ReactNode;
}

export const STATUS_BAR_HEIGHT = 20;

const NOTCHED_MIN_HEIGHT = 780;
const NOTCHED_INSETS: EdgeInsets = { top: 47, bottom: 24, left: 0, right: 0 };
const STATUS_BAR_INSETS: EdgeInsets = { top: STATUS_BAR_HEIGHT, bottom: 0, left: 0, right: 0 };

/** Gives the app the size and the safe areas of a phone. */
export function PhoneFrame({ width, height, hasBezel, children }: PhoneFrameProps): ReactElement {
  return (
    <View role="main" style={[styles.screen, hasBezel && styles.bezel, { width, height }]}>
      <SafeAreaFrameContext value={{ x: 0, y: 0, width, height }}>
        <SafeAreaInsetsContext value={height >= NOTCHED_MIN_HEIGHT ? NOTCHED_INSETS : STATUS_BAR_INSETS}>
          {children}
        </SafeAreaInsetsContext>
      </SafeAreaFrameContext>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { overflow: 'hidden' },
  bezel: { borderRadius: 32, boxShadow: `0 0 0 8px ${INK}` },
});
