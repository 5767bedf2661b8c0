import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';
import { unlocksFeature } from '@/domain/membership/featureAccess';
import { useIsSmallPhone } from '@/hooks/layout/useIsSmallPhone';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useAppStore } from '@/hooks/useAppStore';

import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Scene } from '../ui/Scene';
import { Screen } from '../ui/Screen';
import { describePlan } from './membershipText';
import { PAID_FEATURES } from './paidFeatures';

interface MemberBenefitsProps {
  title: string;
  notice?: ReactNode;
  onDone: () => void;
}

/** A whole screen that shows the user's plan and what it includes. */
export function MemberBenefits({ title, notice, onDone }: MemberBenefitsProps): ReactElement {
  const entitlement = useAppStore((state) => state.entitlement);
  const now = useAppStore((state) => state.now);
  const isSmallPhone = useIsSmallPhone();
  useAnnouncement(title);

  const { name, summary } = describePlan(entitlement, now);
  const features = PAID_FEATURES.filter(({ id }) => unlocksFeature(entitlement.tier, id));

  return (
    <Screen footer={<Button label="Done" onPress={onDone} />}>
      <View style={styles.content}>
        <Scene name="twoHand" height={isSmallPhone ? 110 : 210} />
        <View>
          <AppText role="heading" variant="title" align="center">
            {title}
          </AppText>
          <AppText color="textSecondary" align="center">
            {name} · {summary}
          </AppText>
        </View>
        {notice}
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
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: SPACING.lg },
  features: { gap: 10 },
  feature: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  benefit: { flex: 1 },
});
