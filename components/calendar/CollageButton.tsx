import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useAppStore } from '@/hooks/useAppStore';
import { selectFeatureAccess } from '@/store/membershipSlice';
import { selectHasUnreadablePhotos } from '@/store/photos/selectors';

import { Button } from '../ui/Button';
import { Tag } from '../ui/Tag';

interface CollageButtonProps {
  month: string;
}

export function CollageButton({ month }: CollageButtonProps): ReactElement {
  const navigation = useNavigation();
  const isLocked = useAppStore((state) => !selectFeatureAccess(state).collage);
  const isUnreadable = useAppStore((state) => selectHasUnreadablePhotos(state, month));

  function openCollage(): void {
    if (isLocked) navigation.navigate('Membership', { feature: 'collage' });
    else navigation.navigate('Collage', { month });
  }

  return (
    <Button
      variant="secondary"
      icon="images-outline"
      label="Monthly collage"
      accessory={isLocked && <Tag icon="lock-closed" label="SVIP" />}
      accessibilityHint={isLocked ? 'Needs SVIP. Opens Membership.' : undefined}
      disabled={isUnreadable}
      onPress={openCollage}
    />
  );
}
