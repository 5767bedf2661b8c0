import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { TINTS } from '@/constants/colors';
import { MIN_TOUCH_SIZE, SPACING } from '@/constants/layout';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useAppStore } from '@/hooks/useAppStore';
import { useColors } from '@/hooks/useColors';

import { AppText } from './ui/AppText';
import { Icon } from './ui/Icon';
import { getRaisedStyle } from './ui/outlineStyles';
import { Touchable } from './ui/Touchable';

const TOAST_STYLES = {
  success: { icon: 'checkmark-circle', tint: TINTS.green, durationMs: 3_000 },
  error: { icon: 'alert-circle', tint: TINTS.peach, durationMs: 7_000 },
} as const;

/** Clears the tallest header, which is Home's, in points. */
const TOP_OFFSET = 80;

/** Shows the store's toast below the header, clear of the pinned buttons. A tap dismisses it. */
export function ToastHost(): ReactElement | null {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const toast = useAppStore((state) => state.toast);
  const hideToast = useAppStore((state) => state.hideToast);
  useAnnouncement(toast?.message ?? null);

  if (toast === null) return null;

  const { icon, tint, durationMs } = TOAST_STYLES[toast.kind];
  return (
    <Snackbar
      key={toast.message}
      visible
      duration={durationMs}
      onDismiss={hideToast}
      elevation={0}
      accessibilityLiveRegion="none"
      wrapperStyle={{ top: insets.top + TOP_OFFSET, bottom: 'auto' }}
      style={[styles.toast, getRaisedStyle(colors), { backgroundColor: tint }]}
    >
      <Touchable accessibilityHint="Dismisses this message" onPress={hideToast} style={styles.content}>
        <Icon name={icon} color="onPrimary" />
        <AppText variant="detailBold" color="onPrimary" style={styles.message}>
          {toast.message}
        </AppText>
      </Touchable>
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  toast: { borderRadius: 18, marginHorizontal: SPACING.page },
  content: {
    minHeight: MIN_TOUCH_SIZE,
    // Extends the touch target into the snackbar's own margin.
    marginVertical: -SPACING.md,
    paddingVertical: SPACING.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
  },
  message: { flex: 1 },
});
