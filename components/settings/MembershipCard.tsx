import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { TINTS } from '@/constants/colors';
import { SPACING } from '@/constants/layout';
import { useAppStore } from '@/hooks/useAppStore';

import { describePlan } from '../membership/membershipText';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Scene } from '../ui/Scene';

interface MembershipCardProps {
  onPress: () => void;
}

export function MembershipCard({ onPress }: MembershipCardProps): ReactElement {
  const entitlement = useAppStore((state) => state.entitlement);
  const now = useAppStore((state) => state.now);
  const { name, summary } = describePlan(entitlement, now);

  return (
    <Pressable role="button" aria-label={`Membership: ${name}. ${summary}`} onPress={onPress}>
      {({ pressed }) => (
        <Card tint={TINTS.lilac} isPressed={pressed} style={styles.card}>
          <Scene name="twoHand" height={76} />
          <View style={styles.text}>
            <AppText variant="heading">{name}</AppText>
            <AppText variant="detail">{summary}</AppText>
          </View>
          <Icon name="chevron-forward" size={18} />
        </Card>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    padding: SPACING.sm,
    paddingRight: 14,
  },
  text: { flex: 1 },
});
