import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { Modal, Portal } from 'react-native-paper';

import { CORNERS, SPACING } from '@/constants/layout';

import { AppText } from './AppText';
import { Card } from './Card';

interface DialogProps {
  title: string;
  /** Called for a tap outside the dialog and for Android Back. */
  onDismiss: () => void;
  children: ReactNode;
}

/** Open for as long as it is mounted. It renders in a portal, outside the screen's navigation context. */
export function Dialog({ title, onDismiss, children }: DialogProps): ReactElement {
  return (
    <Portal>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <View style={styles.fill}>
          <Modal
            visible
            onDismiss={onDismiss}
            overlayAccessibilityLabel="Close dialog"
            style={styles.wrapper}
            contentContainerStyle={styles.surface}
          >
            <Card role="dialog" aria-label={title} style={styles.card}>
              <ScrollView
                alwaysBounceVertical={false}
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={styles.content}
              >
                <AppText role="heading" variant="heading" align="center">
                  {title}
                </AppText>
                {children}
              </ScrollView>
            </Card>
          </Modal>
        </View>
      </KeyboardAvoidingView>
    </Portal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  wrapper: { alignItems: 'center', padding: SPACING.md },
  surface: { ...CORNERS.card, width: '100%', maxWidth: 336, flexShrink: 1 },
  card: { flexShrink: 1, padding: 0 },
  content: { gap: SPACING.md, padding: SPACING.lg },
});
