import { type ReactElement, useEffect } from 'react';

import { SaveToAlbumButton } from '@/components/album/SaveToAlbumButton';
import { Collage } from '@/components/collage/Collage';
import { CollagePreview } from '@/components/collage/CollagePreview';
import { Button } from '@/components/ui/Button';
import { SceneMessage } from '@/components/ui/SceneMessage';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { formatLocalDate } from '@/domain/photos/photoText';
import { useMonthPhotos } from '@/hooks/photos/useMonthPhotos';
import { useAppStore } from '@/hooks/useAppStore';
import { selectFeatureAccess } from '@/store/membershipSlice';

import type { RootScreenProps } from './navigation/routes';

export function CollageScreen({ navigation, route }: RootScreenProps<'Collage'>): ReactElement {
  const { month } = route.params;
  const photos = useMonthPhotos(month) ?? [];
  const isLocked = useAppStore((state) => !selectFeatureAccess(state).collage);
  const header = <ScreenHeader title="Monthly collage" onExit={() => navigation.goBack()} />;

  // A refund can end the membership while the screen is open.
  useEffect(() => {
    if (isLocked) navigation.replace('Membership', { feature: 'collage' });
  }, [isLocked, navigation]);

  function renderContent(width: number): ReactElement {
    return <Collage month={month} photos={photos} width={width} />;
  }

  if (photos.length === 0) {
    return (
      <Screen
        header={header}
        footer={<Button label="Back to Calendar" onPress={() => navigation.goBack()} />}
      >
        <SceneMessage
          scene="photos"
          title={`No photos for ${formatLocalDate(month, 'MMMM')}`}
          message="One wake-up photo is enough to start a month's collage."
        />
      </Screen>
    );
  }

  return (
    <Screen header={header} footer={<SaveToAlbumButton source={{ kind: 'collage', renderContent }} />}>
      <CollagePreview month={month} photos={photos} />
    </Screen>
  );
}
