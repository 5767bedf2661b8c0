import type { ReactElement } from 'react';

import type { Tier } from '@/domain/membership/entitlement';
import type { TransactionKind } from '@/store/membershipSlice';

import { Confetti } from '../ui/Confetti';
import { Notice } from '../ui/Notice';
import { MemberBenefits } from './MemberBenefits';
import { CANCEL_SUBSCRIPTION_REMINDER, TIER_NAMES } from './membershipText';

export interface CompletedTransaction {
  kind: TransactionKind;
  /** A subscriber bought a lifetime plan. */
  replacesSubscription: boolean;
}

interface MembershipWelcomeProps extends CompletedTransaction {
  tier: Tier;
  onDone: () => void;
}

export function MembershipWelcome({
  kind,
  replacesSubscription,
  tier,
  onDone,
}: MembershipWelcomeProps): ReactElement {
  return (
    <>
      <MemberBenefits
        title={kind === 'restore' ? 'Welcome back!' : `Welcome to ${TIER_NAMES[tier]}!`}
        notice={
          replacesSubscription && (
            <Notice icon="calendar-outline" title="One last thing" message={CANCEL_SUBSCRIPTION_REMINDER} />
          )
        }
        onDone={onDone}
      />
      <Confetti />
    </>
  );
}
