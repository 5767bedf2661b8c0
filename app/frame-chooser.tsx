import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { FrameOptions } from '@/components/frames/FrameOptions';
import { FramePreview } from '@/components/frames/FramePreview';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { type Frame, FRAME_SIZE, getFrame } from '@/constants/frames';
import { SPACING } from '@/constants/layout';
import { formatCaption } from '@/domain/photos/photoText';
import { useFittedWidth } from '@/hooks/layout/useFittedWidth';
import { useMonthPhotos } from '@/hooks/photos/useMonthPhotos';
import { useAppStore } from '@/hooks/useAppStore';
import { selectFeatureAccess } from '@/store/membershipSlice';
import { selectActiveFrameId, selectLatestPhotoMonth } from '@/store/photos/selectors';

import type { RootScreenProps } from './navigation/routes';

/** The header, the frame's name, the options and the footer, in points. */
const RESERVED_HEIGHT = 292;

export function FrameChooserScreen({ navigation }: RootScreenProps<'FrameChooser'>): ReactElement {
  const hasFrameAccess = useAppStore((state) => selectFeatureAccess(state).frames);
  const activeFrameId = useAppStore(selectActiveFrameId);
  const uses24HourClock = useAppStore((state) => state.formats.uses24HourClock);
  const chooseFrame = useAppStore((state) => state.chooseFrame);
  const showToast = useAppStore((state) => state.showToast);
  const latestPhoto = useMonthPhotos(useAppStore(selectLatestPhotoMonth))?.at(-1);
  const previewWidth = useFittedWidth(FRAME_SIZE, RESERVED_HEIGHT);
  const [frame, setFrame] = useState(getFrame(activeFrameId));

  function isFrameLocked({ id }: Frame): boolean {
    return id !== null && !hasFrameAccess;
  }

  function confirmFrame(): void {
    if (isFrameLocked(frame)) {
      navigation.navigate('Membership', { feature: 'frames' });
    } else {
      void chooseFrame(frame.id);
      if (frame.id !== null) showToast('success', `${frame.name} is your frame now.`);
      navigation.goBack();
    }
  }

  return (
    <Screen
      header={<ScreenHeader title="Photo frame" onExit={() => navigation.goBack()} />}
      footer={
        <Button
          label={isFrameLocked(frame) ? 'Unlock with SVIP' : 'Use this frame'}
          icon={isFrameLocked(frame) ? 'lock-closed' : 'checkmark'}
          onPress={confirmFrame}
        />
      }
    >
      <View accessible role="img" aria-label={`Preview of the ${frame.name} frame`} style={styles.preview}>
        <FramePreview
          frame={frame}
          photo={latestPhoto}
          width={previewWidth}
          caption={latestPhoto ? formatCaption(latestPhoto, uses24HourClock) : 'Your photo goes here'}
        />
        <AppText variant="heading" align="center">
          {frame.name}
        </AppText>
      </View>
      <FrameOptions
        selectedFrame={frame}
        photo={latestPhoto}
        isFrameLocked={isFrameLocked}
        onSelect={setFrame}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  preview: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.sm },
});
