import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { type ReactElement, useState } from 'react';

import { MemberBenefits } from '@/components/membership/MemberBenefits';
import { type CompletedTransaction, MembershipWelcome } from '@/components/membership/MembershipWelcome';
import { Paywall } from '@/components/membership/Paywall';
import { TransactionProblemDialog } from '@/components/membership/TransactionProblemDialog';
import { TRANSACTION_PROBLEMS, type TransactionProblem } from '@/components/membership/transactionProblems';
import { useAppStore } from '@/hooks/useAppStore';
import {
  selectFeatureAccess,
  selectHasSubscription,
  type TransactionKind,
  type TransactionOutcome,
} from '@/store/membershipSlice';

import type { RootScreenProps } from './navigation/routes';

export function MembershipScreen({ navigation, route }: RootScreenProps<'Membership'>): ReactElement {
  const { tier } = useAppStore(selectFeatureAccess);
  const hasSubscription = useAppStore(selectHasSubscription);
  const buyProduct = useAppStore((state) => state.buyProduct);
  const restorePurchases = useAppStore((state) => state.restorePurchases);
  const showToast = useAppStore((state) => state.showToast);
  const [completedTransaction, setCompletedTransaction] = useState<CompletedTransaction | null>(null);
  const [visibleProblem, setVisibleProblem] = useState<TransactionProblem | undefined>();

  function showOutcome(kind: TransactionKind, outcome: TransactionOutcome): void {
    const problem = TRANSACTION_PROBLEMS[kind][outcome];

    // The user can close the screen while the store is slow.
    if (!navigation.isFocused()) {
      if (outcome === 'success') showToast('success', 'Your plan is ready. Enjoy!');
      if (problem) showToast('error', `${problem.title}. ${problem.message}`);
    } else if (outcome === 'success') {
      void notificationAsync(NotificationFeedbackType.Success);
      setCompletedTransaction({ kind, replacesSubscription: kind === 'purchase' && hasSubscription });
    } else {
      setVisibleProblem(problem);
    }
  }

  function closeScreen(): void {
    navigation.goBack();
  }

  if (completedTransaction) {
    return <MembershipWelcome {...completedTransaction} tier={tier} onDone={closeScreen} />;
  }
  if (tier === 'svip') return <MemberBenefits title="You have it all" onDone={closeScreen} />;

  return (
    <>
      <Paywall
        feature={route.params?.feature}
        onBuy={(productId) => void buyProduct(productId).then((outcome) => showOutcome('purchase', outcome))}
        onRestore={() => void restorePurchases().then((outcome) => showOutcome('restore', outcome))}
        onClose={closeScreen}
      />
      {visibleProblem && (
        <TransactionProblemDialog {...visibleProblem} onDismiss={() => setVisibleProblem(undefined)} />
      )}
    </>
  );
}
