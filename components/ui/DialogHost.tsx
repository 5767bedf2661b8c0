import { createContext, type ReactElement, type ReactNode, useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';

interface DialogHostProps {
  children: ReactNode;
}

/** Registers an open dialog and returns the function that unregisters it. */
export const DialogHostContext = createContext<() => () => void>(() => {
  throw new Error('Dialog was rendered outside DialogHost');
});

/** Hides its children from screen readers while a dialog is open. Paper's modal does not confine TalkBack. */
export function DialogHost({ children }: DialogHostProps): ReactElement {
  const [dialogCount, setDialogCount] = useState(0);

  const registerDialog = useCallback(() => {
    setDialogCount((count) => count + 1);
    return () => setDialogCount((count) => count - 1);
  }, []);

  return (
    // Fabric would flatten this view while it is not hidden, and so reparent the screens for each dialog.
    <View aria-hidden={dialogCount > 0} collapsable={false} style={styles.host}>
      <DialogHostContext value={registerDialog}>{children}</DialogHostContext>
    </View>
  );
}

const styles = StyleSheet.create({
  host: { flex: 1 },
});
