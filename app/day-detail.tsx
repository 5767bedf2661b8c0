import { type ReactElement, useEffect, useState } from 'react';

import { SavePhotoButton } from '@/components/album/SavePhotoButton';
import { DeletePhotoButton } from '@/components/photos/DeletePhotoButton';
import { PhotoPager } from '@/components/photos/PhotoPager';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { toMonth } from '@/domain/localDate';
import { formatLocalDate } from '@/domain/photos/photoText';
import { useIsNarrowPhone } from '@/hooks/layout/useIsNarrowPhone';
import { useMonthPhotos } from '@/hooks/photos/useMonthPhotos';

import type { RootScreenProps } from './navigation/routes';

export function DayDetailScreen({ navigation, route }: RootScreenProps<'DayDetail'>): ReactElement | null {
  const { date } = route.params;
  const isNarrowPhone = useIsNarrowPhone();
  const photos = useMonthPhotos(toMonth(date))?.filter((photo) => photo.date === date);
  const [selectedIndex, setSelectedIndex] = useState(0);
  const [missingPhotoId, setMissingPhotoId] = useState<string | null>(null);
  const isEmpty = photos?.length === 0;

  useEffect(() => {
    if (isEmpty) navigation.goBack();
  }, [isEmpty, navigation]);

  if (!photos || isEmpty) return null;

  // Deleting the last page moves to the one before it.
  const index = Math.min(selectedIndex, photos.length - 1);
  const photo = photos[index];

  return (
    <Screen
      header={
        <ScreenHeader
          title={formatLocalDate(date, isNarrowPhone ? 'EEE d MMM' : 'EEE d MMMM')}
          onExit={() => navigation.goBack()}
          action={<DeletePhotoButton photo={photo} />}
        />
      }
      footer={
        photo.id === missingPhotoId ? (
          <Notice
            icon="image-outline"
            message="This photo is no longer on your phone. The wake-up still counts."
          />
        ) : (
          <SavePhotoButton photo={photo} />
        )
      }
    >
      <PhotoPager
        photos={photos}
        index={index}
        onIndexChange={setSelectedIndex}
        onMissing={() => setMissingPhotoId(photo.id)}
      />
    </Screen>
  );
}
