import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, SPACING } from '@/constants/layout';
import { useColors } from '@/hooks/useColors';

import { AppText } from '../ui/AppText';
import { RoundButton } from '../ui/RoundButton';

interface StepHeaderProps {
  stepIndex: number;
  stepCount: number;
  onBack: () => void;
}

export function StepHeader({ stepIndex, stepCount, onBack }: StepHeaderProps): ReactElement {
  const colors = useColors();

  return (
    <View style={styles.header}>
      <RoundButton icon="chevron-back" label="Back" onPress={onBack} />
      <View style={styles.progress}>
        <AppText variant="detailBold" color="textSecondary">
          Step {stepIndex + 1} of {stepCount}
        </AppText>
        <View style={styles.segments}>
          {Array.from({ length: stepCount }, (_, index) => (
            <View
              key={index}
              style={[
                styles.segment,
                { backgroundColor: index <= stepIndex ? colors.progress : colors.outlineVariant },
              ]}
            />
          ))}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', paddingRight: MIN_TOUCH_SIZE },
  progress: { flex: 1, alignItems: 'center', gap: SPACING.xs },
  segments: { flexDirection: 'row', gap: SPACING.xs },
  segment: { width: 40, height: 6, borderRadius: 3 },
});
