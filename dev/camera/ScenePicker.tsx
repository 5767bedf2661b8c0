import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { Touchable } from '@/components/ui/Touchable';
import { INK, LIGHT_COLORS, PAPER } from '@/constants/colors';
import { CORNERS, OUTLINE_WIDTH } from '@/constants/layout';
import { FONTS } from '@/constants/typography';
import { useIsSmallPhone } from '@/hooks/layout/useIsSmallPhone';

import { drawScene } from './drawScene';
import { SCENE_IDS, type SceneId, SCENES } from './scenes';

interface ScenePickerProps {
  selectedId: SceneId;
  onSelect: (sceneId: SceneId) => void;
}

/** Clears the progress ring, which overlaps the bottom of the preview. */
const BOTTOM_OFFSET = { regular: 52, smallPhone: 34 };

export function ScenePicker({ selectedId, onSelect }: ScenePickerProps): ReactElement {
  const bottom = useIsSmallPhone() ? BOTTOM_OFFSET.smallPhone : BOTTOM_OFFSET.regular;

  return (
    <View style={[styles.picker, { bottom }]}>
      <Text style={styles.label}>Simulated camera</Text>
      <View role="radiogroup" aria-label="Simulated camera" style={styles.choices}>
        {SCENE_IDS.map((sceneId) => (
          <Touchable
            key={sceneId}
            role="radio"
            aria-label={SCENES[sceneId].label}
            aria-checked={sceneId === selectedId}
            onPress={() => onSelect(sceneId)}
            style={[styles.choice, sceneId === selectedId && styles.selectedChoice]}
          >
            <Image accessibilityLabel="" source={drawScene(sceneId)} style={styles.thumbnail} />
            <Text style={styles.label}>{SCENES[sceneId].label}</Text>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  picker: {
    ...CORNERS.tile,
    position: 'absolute',
    alignSelf: 'center',
    padding: 2,
    borderWidth: OUTLINE_WIDTH,
    borderColor: INK,
    backgroundColor: PAPER,
  },
  choices: { flexDirection: 'row' },
  choice: { width: 50, height: 46, alignItems: 'center', justifyContent: 'flex-end', borderRadius: 7 },
  selectedChoice: { backgroundColor: LIGHT_COLORS.primary },
  thumbnail: { width: 38, height: 29, borderRadius: 5 },
  label: { fontFamily: FONTS.bold, fontSize: 10, lineHeight: 14, textAlign: 'center', color: INK },
});
