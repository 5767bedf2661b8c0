import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';

import { AppText } from './AppText';
import { Icon } from './Icon';

interface FieldErrorProps {
  message: string;
}

export function FieldError({ message }: FieldErrorProps): ReactElement {
  useAnnouncement(message);

  return (
    <View style={styles.error}>
      <Icon name="alert-circle" size={18} color="errorText" />
      <AppText variant="detailBold" color="errorText" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  error: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  message: { flexShrink: 1 },
});
