import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '@/constants/colors';
import { type Corners, SPACING } from '@/constants/layout';
import { useIsSmallPhone } from '@/hooks/layout/useIsSmallPhone';

import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Icon, type IconName } from '../ui/Icon';

interface StatisticCardProps {
  /** Undefined while it is unknown. */
  value: number | undefined;
  label: string;
  icon: IconName;
  iconColor: ColorName;
  tint: string;
  corners: Corners;
}

export function StatisticCard({
  value,
  label,
  icon,
  iconColor,
  tint,
  corners,
}: StatisticCardProps): ReactElement {
  const isSmallPhone = useIsSmallPhone();

  return (
    <Card
      accessible
      role="group"
      aria-label={`${value ?? 'Unknown'} ${label}`}
      tint={tint}
      style={[styles.card, corners]}
    >
      <Icon name={icon} size={isSmallPhone ? 22 : 28} color={iconColor} />
      <View style={styles.text}>
        <AppText variant={isSmallPhone ? 'heading' : 'title'}>{value ?? '–'}</AppText>
        <AppText variant="detail">{label}</AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    // Two cards share a row until large text makes one of them wider than this.
    minWidth: '47%',
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.md,
    paddingRight: SPACING.xs,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.sm,
  },
  text: { flexShrink: 1 },
});
