import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { TINTS } from '@/constants/colors';
import { SPACING } from '@/constants/layout';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useAppStore } from '@/hooks/useAppStore';
import { useColors } from '@/hooks/useColors';

import { AppText } from './ui/AppText';
import { Icon } from './ui/Icon';
import { getRaisedStyle } from './ui/outlineStyles';

const TOAST_STYLES = {
  success: { icon: 'checkmark-circle', tint: TINTS.green, durationMs: 3_000 },
  error: { icon: 'alert-circle', tint: TINTS.peach, durationMs: 7_000 },
} as const;

/** Shows the store's toast at the top of the screen, clear of the pinned buttons. Touches pass through it. */
export function ToastHost(): ReactElement | null {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const toast = useAppStore((state) => state.toast);
  const hideToast = useAppStore((state) => state.hideToast);
  useAnnouncement(toast?.message ?? null);

  if (toast === null) return null;

  const { icon, tint, durationMs } = TOAST_STYLES[toast.kind];
  return (
    <View style={[styles.overlay, { top: insets.top }]}>
      <Snackbar
        key={toast.message}
        visible
        duration={durationMs}
        onDismiss={hideToast}
        elevation={0}
        accessibilityLiveRegion="none"
        wrapperStyle={styles.wrapper}
        style={[styles.toast, getRaisedStyle(colors), { backgroundColor: tint }]}
      >
        <View style={styles.content}>
          <Icon name={icon} color="onPrimary" />
          <AppText variant="detailBold" color="onPrimary" style={styles.message}>
            {toast.message}
          </AppText>
        </View>
      </Snackbar>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  wrapper: { top: 0 },
  toast: { borderRadius: 18, marginHorizontal: SPACING.lg },
  content: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  message: { flex: 1 },
});
