import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { TINTS } from '@/constants/colors';
import { useQuietSeconds } from '@/hooks/ringing/useQuietSeconds';

import { Footnote, FOOTNOTE_HEIGHT } from '../challenge/Footnote';

export function QuietCountdown(): ReactElement {
  const quietSeconds = useQuietSeconds();

  return (
    <View style={styles.container}>
      {quietSeconds > 0 && (
        <Footnote icon="volume-low" text={`Quieter for ${quietSeconds} s`} tint={TINTS.yellow} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // The picture keeps its size when the countdown appears.
  container: { minHeight: FOOTNOTE_HEIGHT },
});
