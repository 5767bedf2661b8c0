import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { TINTS } from '@/constants/colors';
import { SPACING } from '@/constants/layout';

import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Scene } from '../ui/Scene';
import type { PlanDescription } from './membershipText';

interface CurrentPlanCardProps extends PlanDescription {
  /** Shown after the summary, such as a chevron. */
  accessory?: ReactNode;
  isPressed?: boolean;
}

export function CurrentPlanCard({
  name,
  summary,
  terms,
  accessory,
  isPressed,
}: CurrentPlanCardProps): ReactElement {
  return (
    <Card tint={TINTS.lilac} isPressed={isPressed} style={styles.card}>
      <View style={styles.row}>
        <Scene name="twoHand" height={76} />
        <View style={styles.text}>
          <AppText variant="heading">{name}</AppText>
          <AppText variant="detail">{summary}</AppText>
        </View>
        {accessory}
      </View>
      {terms && (
        <AppText variant="detail" style={styles.terms}>
          {terms}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: SPACING.sm, paddingLeft: SPACING.xs, paddingRight: 14 },
  row: { flexDirection: 'row', alignItems: 'center' },
  text: { flex: 1 },
  terms: { paddingLeft: SPACING.md, paddingBottom: SPACING.xs },
});
