import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

const DOUBLE_TAP_TIMEOUT_MS = 400;

/** Briefly covers its parent, so that a double tap cannot press a control that its first tap revealed. */
export function DoubleTapGuard(): ReactElement | null {
  const [isActive, setIsActive] = useState(true);

  useEffect(() => {
    const timer = setTimeout(() => setIsActive(false), DOUBLE_TAP_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, []);

  return isActive ? (
    <View testID="double-tap-guard" collapsable={false} style={StyleSheet.absoluteFill} />
  ) : null;
}
