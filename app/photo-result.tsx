import { useIsFocused } from '@react-navigation/native';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { type ReactElement, useEffect } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { SavePhotoButton } from '@/components/album/SavePhotoButton';
import { PhotoDrop } from '@/components/photos/PhotoDrop';
import { StreakSummary } from '@/components/photos/StreakSummary';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Confetti } from '@/components/ui/Confetti';
import { Scene } from '@/components/ui/Scene';
import { SceneMessage } from '@/components/ui/SceneMessage';
import { Screen } from '@/components/ui/Screen';
import { FRAME_SIZE } from '@/constants/frames';
import { SPACING } from '@/constants/layout';
import { useFittedWidth } from '@/hooks/layout/useFittedWidth';
import { useAndroidBack } from '@/hooks/useAndroidBack';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useAppStore } from '@/hooks/useAppStore';
import { useColors } from '@/hooks/useColors';

const TITLE = "You're up!";
/** The title, the streak and the two buttons, in points. */
const RESERVED_HEIGHT = 292;

export function PhotoResultScreen(): ReactElement {
  const colors = useColors();
  const result = useAppStore((state) => state.wakeResult);
  const closeWakeResult = useAppStore((state) => state.closeWakeResult);
  const frameWidth = useFittedWidth(FRAME_SIZE, RESERVED_HEIGHT);
  const photo = result?.status === 'saved' ? result.photo : null;

  useAndroidBack(useIsFocused() ? () => void closeWakeResult() : null);
  useAnnouncement(`${TITLE} The alarm is off.`);
  useEffect(() => {
    if (photo) void notificationAsync(NotificationFeedbackType.Success);
  }, [photo]);

  const doneButton = <Button label="Done" onPress={() => void closeWakeResult()} />;

  if (result?.status === 'failed') {
    return (
      <Screen footer={doneButton}>
        <SceneMessage
          scene="vSign"
          title={TITLE}
          titleVariant="title"
          message="The alarm is off, but there's no photo this time. Free up some space for the next."
        />
      </Screen>
    );
  }

  return (
    <>
      <Screen
        footer={
          <>
            {photo && <SavePhotoButton photo={photo} variant="secondary" />}
            {doneButton}
          </>
        }
      >
        <AppText role="heading" variant="title" align="center">
          {TITLE}
        </AppText>
        {photo ? (
          <View style={styles.result}>
            <PhotoDrop photo={photo} reservedHeight={RESERVED_HEIGHT} />
            <StreakSummary />
          </View>
        ) : (
          <View style={styles.result}>
            <Scene name="camera" height={frameWidth * 0.8} />
            <ActivityIndicator aria-hidden color={colors.progress} />
            <AppText color="textSecondary" align="center">
              Saving your photo…
            </AppText>
          </View>
        )}
      </Screen>
      {photo && <Confetti />}
    </>
  );
}

const styles = StyleSheet.create({
  result: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.md },
});
