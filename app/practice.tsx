import { type ReactElement, useState } from 'react';

import { PracticeAttempt } from '@/components/practice/PracticeAttempt';
import { PracticeSuccess } from '@/components/practice/PracticeSuccess';
import { useAppStore } from '@/hooks/useAppStore';
import { useMembershipOffer } from '@/hooks/useMembershipOffer';
import { selectFeatureAccess } from '@/store/membershipSlice';

import type { RootScreenProps } from './navigation/routes';

export function PracticeScreen({ navigation, route }: RootScreenProps<'Practice'>): ReactElement {
  const isTwoHandLocked = useAppStore((state) => !selectFeatureAccess(state).twoHand);
  const updateSettings = useAppStore((state) => state.updateSettings);
  const offerMembership = useMembershipOffer();
  const [isComplete, setIsComplete] = useState(false);
  const isTwoHand = !isTwoHandLocked && route.params?.twoHand === true;

  function toggleTwoHand(): void {
    navigation.setParams({ twoHand: !isTwoHand });
  }

  async function completePractice(): Promise<void> {
    setIsComplete(true);
    await updateSettings({ practiceInvitationDone: true });
  }

  if (isComplete) {
    return (
      <PracticeSuccess
        isTwoHand={isTwoHand}
        onRepeat={() => setIsComplete(false)}
        onClose={() => navigation.goBack()}
      />
    );
  }

  return (
    <PracticeAttempt
      isTwoHand={isTwoHand}
      isTwoHandLocked={isTwoHandLocked}
      onToggleTwoHand={isTwoHandLocked ? () => offerMembership('twoHand', toggleTwoHand) : toggleTwoHand}
      onComplete={completePractice}
      onClose={() => navigation.goBack()}
    />
  );
}
