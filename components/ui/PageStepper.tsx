import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';

import { RoundButton } from './RoundButton';

interface PageStepperProps {
  /** Completes the labels "Previous …" and "Next …". */
  pageNoun: string;
  /** Null when there is no page in that direction. */
  onPrevious: (() => void) | null;
  onNext: (() => void) | null;
  /** The page's title. */
  children: ReactNode;
}

export function PageStepper({ pageNoun, onPrevious, onNext, children }: PageStepperProps): ReactElement {
  return (
    <View style={styles.stepper}>
      <RoundButton
        icon="chevron-back"
        label={`Previous ${pageNoun}`}
        disabled={!onPrevious}
        onPress={() => onPrevious?.()}
      />
      <View style={styles.title}>{children}</View>
      <RoundButton
        icon="chevron-forward"
        label={`Next ${pageNoun}`}
        disabled={!onNext}
        onPress={() => onNext?.()}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  title: { flex: 1 },
});
