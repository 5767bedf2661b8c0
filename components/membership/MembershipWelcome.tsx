import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';
import type { Tier } from '@/domain/membership/entitlement';
import { unlocksFeature } from '@/domain/membership/featureAccess';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useIsSmallPhone } from '@/hooks/useIsSmallPhone';
import type { TransactionKind } from '@/store/membershipSlice';

import { CANCEL_SUBSCRIPTION_REMINDER, TIER_NAMES } from './membershipText';
import { PAID_FEATURES } from './paidFeatures';
import { Confetti } from '../photos/Confetti';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Notice } from '../ui/Notice';
import { Scene } from '../ui/Scene';
import { Screen } from '../ui/Screen';

export interface CompletedTransaction {
  kind: TransactionKind;
  /** A subscriber bought a lifetime plan. */
  replacesSubscription: boolean;
}

interface MembershipWelcomeProps {
  tier: Tier;
  transaction: CompletedTransaction;
  onContinue: () => void;
}

export function MembershipWelcome({ tier, transaction, onContinue }: MembershipWelcomeProps): ReactElement {
  const isSmallPhone = useIsSmallPhone();
  const title = `${transaction.kind === 'restore' ? 'Welcome back' : 'Welcome'} to ${TIER_NAMES[tier]}!`;
  const features = PAID_FEATURES.filter(({ id }) => unlocksFeature(tier, id));
  useAnnouncement(title);

  return (
    <>
      <Screen footer={<Button label="Continue" onPress={onContinue} />}>
        <View style={styles.content}>
          <Scene name="twoHand" height={isSmallPhone ? 120 : 220} />
          <View>
            <AppText role="heading" variant="title" align="center">
              {title}
            </AppText>
            <AppText color="textSecondary" align="center">
              All of this is yours now.
            </AppText>
          </View>
          {transaction.replacesSubscription && (
            <Notice icon="calendar-outline" title="One last thing" message={CANCEL_SUBSCRIPTION_REMINDER} />
          )}
          <Card style={styles.features}>
            {features.map(({ id, icon, benefit }) => (
              <View key={id} style={styles.feature}>
                <Icon name={icon} color="successText" />
                <AppText variant="bodyBold" style={styles.benefit}>
                  {benefit}
                </AppText>
              </View>
            ))}
          </Card>
        </View>
      </Screen>
      <Confetti />
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: SPACING.lg },
  features: { gap: 10 },
  feature: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  benefit: { flex: 1 },
});
