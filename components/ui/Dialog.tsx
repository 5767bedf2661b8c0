import { type ReactElement, type ReactNode, use, useEffect } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { Modal, Portal } from 'react-native-paper';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { CORNERS, SPACING } from '@/constants/layout';

import { DialogHostContext } from './DialogHost';
import { DoubleTapGuard } from './DoubleTapGuard';

interface DialogProps {
  /** Called for a tap outside the dialog and for Android Back. */
  onDismiss: () => void;
  /** Must render a `DialogCard`. */
  children: ReactNode;
}

const MAX_WIDTH = 336;
const MARGIN = SPACING.md;

/** Open for as long as it is mounted. It renders in a portal, outside the screen's navigation context. */
export function Dialog({ onDismiss, children }: DialogProps): ReactElement {
  const registerDialog = use(DialogHostContext);
  // Not `maxWidth`: on iOS, Paper applies that to an inner view, which it does not centre.
  const width = Math.min(MAX_WIDTH, useSafeAreaFrame().width - 2 * MARGIN);

  useEffect(() => registerDialog(), [registerDialog]);

  return (
    <Portal>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <View style={styles.fill}>
          <Modal
            visible
            onDismiss={onDismiss}
            overlayAccessibilityLabel="Close dialog"
            style={styles.wrapper}
            contentContainerStyle={[styles.surface, { width }]}
          >
            {children}
          </Modal>
          <DoubleTapGuard />
        </View>
      </KeyboardAvoidingView>
    </Portal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  wrapper: { alignItems: 'center', padding: MARGIN },
  surface: { ...CORNERS.card, flexShrink: 1 },
});
