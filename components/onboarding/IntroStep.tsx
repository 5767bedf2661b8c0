import { type ReactElement, useRef, useState } from 'react';
import { type NativeScrollEvent, ScrollView, StyleSheet, View } from 'react-native';
import { clamp, useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { SPACING } from '@/constants/layout';
import { useAndroidBack } from '@/hooks/useAndroidBack';
import { useAnnouncement } from '@/hooks/useAnnouncement';

import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import type { SceneName } from '../ui/Scene';
import { SceneMessage } from '../ui/SceneMessage';
import { Screen } from '../ui/Screen';
import { TextButton } from '../ui/TextButton';
import { PageDots } from './PageDots';

interface IntroStepProps {
  onNext: () => void;
}

const PANELS: readonly { scene: SceneName; title: string; message: string }[] = [
  {
    scene: 'vSign',
    title: 'No V-sign,\nno peace',
    message: 'Your alarm stops only when you look at the camera and hold up a V.',
  },
  {
    scene: 'sleeping',
    title: 'No sneaking\nback to sleep',
    message: 'Stop it from the lock screen, and it rings again one minute later.',
  },
  {
    scene: 'photos',
    title: 'Collect your\nmornings',
    message: 'Each V-sign puts a photo on your calendar. It stays on this phone.',
  },
];
const LAST_PANEL_INDEX = PANELS.length - 1;

export function IntroStep({ onNext }: IntroStepProps): ReactElement {
  const { width } = useSafeAreaFrame();
  const isMotionReduced = useReducedMotion();
  const pagerRef = useRef<ScrollView>(null);
  const [panelIndex, setPanelIndex] = useState(0);

  function scrollToPanel(index: number): void {
    pagerRef.current?.scrollTo({ x: index * width, animated: !isMotionReduced });
  }

  function handleScroll({ contentOffset }: NativeScrollEvent): void {
    setPanelIndex(clamp(Math.round(contentOffset.x / width), 0, LAST_PANEL_INDEX));
  }

  useAndroidBack(panelIndex > 0 ? () => scrollToPanel(panelIndex - 1) : null);
  useAnnouncement(`${PANELS[panelIndex].title}. ${PANELS[panelIndex].message}`);

  return (
    <Screen
      header={
        <View style={styles.header}>
          <AppText variant="heading">Pandawn</AppText>
          <TextButton label="Skip" onPress={onNext} />
        </View>
      }
      footer={
        <>
          <PageDots pageIndex={panelIndex} pageCount={PANELS.length} />
          {panelIndex < LAST_PANEL_INDEX ? (
            <Button label="Next" onPress={() => scrollToPanel(panelIndex + 1)} />
          ) : (
            <Button label="Get started" onPress={onNext} />
          )}
        </>
      }
      renderScrollView={() => (
        <ScrollView
          ref={pagerRef}
          testID="intro-pager"
          horizontal
          pagingEnabled
          tabIndex={0}
          showsHorizontalScrollIndicator={false}
          scrollEventThrottle={16}
          onScroll={(event) => handleScroll(event.nativeEvent)}
        >
          {PANELS.map((panel) => (
            <View key={panel.scene} style={[styles.page, { width }]}>
              <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.panel}>
                <SceneMessage {...panel} titleVariant="title" />
              </ScrollView>
            </View>
          ))}
        </ScrollView>
      )}
    />
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  page: { flexGrow: 1, maxHeight: '100%' },
  panel: { flexGrow: 1, paddingHorizontal: SPACING.page, paddingVertical: SPACING.sm },
});
