import { useNavigation } from '@react-navigation/native';

import { type PaidFeature, unlocksFeature } from '@/domain/membership/featureAccess';
import { selectFeatureAccess } from '@/store/membershipSlice';

import { useAppContext } from './AppContext';

/** Returns a function that opens Membership, and calls `onUnlocked` if the user returns with `feature`. */
export function useMembershipOffer(): (feature: PaidFeature, onUnlocked: () => void) => void {
  const navigation = useNavigation();
  const { getState } = useAppContext().store;

  return (feature, onUnlocked) => {
    const unsubscribe = navigation.addListener('focus', () => {
      unsubscribe();
      if (unlocksFeature(selectFeatureAccess(getState()).tier, feature)) onUnlocked();
    });
    navigation.navigate('Membership', { feature });
  };
}
