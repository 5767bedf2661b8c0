import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';
import { formatLocalDate } from '@/domain/photos/photoText';
import { useIsSmallPhone } from '@/hooks/layout/useIsSmallPhone';

import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Scene } from '../ui/Scene';

interface EmptyMonthCardProps {
  month: string;
  isCurrentMonth: boolean;
}

export function EmptyMonthCard({ month, isCurrentMonth }: EmptyMonthCardProps): ReactElement {
  const isSmallPhone = useIsSmallPhone();

  return (
    <Card variant="flat" style={styles.card}>
      <Scene name={isCurrentMonth ? 'photos' : 'sleeping'} height={isSmallPhone ? 64 : 96} />
      <View style={styles.text}>
        <AppText variant="button">
          {isCurrentMonth
            ? 'No wake-ups yet this month.'
            : `No wake-ups in ${formatLocalDate(month, 'MMMM')}.`}
        </AppText>
        {isCurrentMonth && (
          <AppText variant="detail" color="textSecondary">
            Stop an alarm with a V-sign and your photo lands here.
          </AppText>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, padding: SPACING.sm },
  text: { flex: 1, gap: 2 },
});
