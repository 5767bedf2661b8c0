import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { ColorName } from '@/constants/colors';
import { MIN_TOUCH_SIZE } from '@/constants/layout';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface TextButtonProps {
  label: string;
  onPress: () => void;
  color?: ColorName;
  disabled?: boolean;
}

export function TextButton({
  label,
  onPress,
  color = 'textSecondary',
  disabled,
}: TextButtonProps): ReactElement {
  return (
    <Touchable disabled={disabled} onPress={() => onPress()} style={styles.button}>
      <AppText variant="bodyBold" color={color} align="center">
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
});
