import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { useAppStore } from '@/hooks/useAppStore';

import { CurrentPlanCard } from '../membership/CurrentPlanCard';
import { describePlan } from '../membership/membershipText';
import { Icon } from '../ui/Icon';

interface MembershipCardProps {
  onPress: () => void;
}

export function MembershipCard({ onPress }: MembershipCardProps): ReactElement {
  const { name, summary } = useAppStore(useShallow((state) => describePlan(state.entitlement, state.now)));

  return (
    <Pressable role="button" aria-label={`Membership: ${name}. ${summary}`} onPress={onPress}>
      {({ pressed }) => (
        <CurrentPlanCard
          name={name}
          summary={summary}
          accessory={<Icon name="chevron-forward" size={18} />}
          isPressed={pressed}
        />
      )}
    </Pressable>
  );
}
