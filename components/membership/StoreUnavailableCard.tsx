import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { TINTS } from '@/constants/colors';
import { CORNERS, SPACING } from '@/constants/layout';
import { useAnnouncement } from '@/hooks/useAnnouncement';

import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Scene } from '../ui/Scene';

interface StoreUnavailableCardProps {
  /** A retry can fail at once, so the title changes to show that it ran. */
  hasRetried: boolean;
}

export function StoreUnavailableCard({ hasRetried }: StoreUnavailableCardProps): ReactElement {
  const title = hasRetried ? "Still can't reach the store" : "Can't reach the store";
  useAnnouncement(title);

  return (
    <Card tint={TINTS.stone} style={styles.card}>
      <Scene name="error" height={72} />
      <View style={styles.text}>
        <AppText variant="section">{title}</AppText>
        <AppText variant="detail">Prices will show here once it answers. Your alarms ring as usual.</AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    ...CORNERS.cardMirrored,
    flexDirection: 'row',
    alignItems: 'center',
    padding: SPACING.md,
    paddingLeft: SPACING.xs,
  },
  text: { flex: 1 },
});
