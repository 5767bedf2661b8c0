import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useAppStore } from '@/hooks/useAppStore';
import { useMembershipOffer } from '@/hooks/useMembershipOffer';
import { selectFeatureAccess } from '@/store/membershipSlice';
import { selectHasUnreadablePhotos } from '@/store/photos/selectors';

import { Button } from '../ui/Button';

interface CollageButtonProps {
  month: string;
}

export function CollageButton({ month }: CollageButtonProps): ReactElement {
  const navigation = useNavigation();
  const offerMembership = useMembershipOffer();
  const isLocked = useAppStore((state) => !selectFeatureAccess(state).collage);
  const isUnreadable = useAppStore((state) => selectHasUnreadablePhotos(state, month));

  function openCollage(): void {
    navigation.navigate('Collage', { month });
  }

  return (
    <Button
      variant="secondary"
      icon="images-outline"
      label="Monthly collage"
      missingTier={isLocked ? 'SVIP' : undefined}
      disabled={isUnreadable}
      onPress={isLocked ? () => offerMembership('collage', openCollage) : openCollage}
    />
  );
}
