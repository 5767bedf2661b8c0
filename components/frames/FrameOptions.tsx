import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { type Frame, FRAMES } from '@/constants/frames';
import { CORNERS, OUTLINE_WIDTH, SPACING } from '@/constants/layout';
import type { WakePhoto } from '@/domain/photos/wakePhoto';
import { useFreeSpace } from '@/hooks/layout/useFreeSpace';
import { useColors } from '@/hooks/useColors';

import { Checkable } from '../ui/Checkable';
import { LockBadge } from '../ui/LockBadge';
import { getRaisedStyle } from '../ui/outlineStyles';
import { FramePreview } from './FramePreview';

interface FrameOptionsProps {
  selectedFrame: Frame;
  photo: WakePhoto | undefined;
  isFrameLocked: (frame: Frame) => boolean;
  onSelect: (frame: Frame) => void;
}

export function FrameOptions({
  selectedFrame,
  photo,
  isFrameLocked,
  onSelect,
}: FrameOptionsProps): ReactElement {
  const colors = useColors();
  const previewWidth = useFreeSpace().width / FRAMES.length - SPACING.sm;
  const selectedStyle = { ...getRaisedStyle(colors), backgroundColor: colors.primary };

  return (
    <View role="radiogroup" aria-label="Frames" style={styles.options}>
      {FRAMES.map((frame) => (
        <Checkable
          key={frame.name}
          role="radio"
          label={isFrameLocked(frame) ? `${frame.name}, needs SVIP` : frame.name}
          isChecked={frame === selectedFrame}
          onPress={() => onSelect(frame)}
          style={[styles.option, frame === selectedFrame && selectedStyle]}
        >
          <FramePreview frame={frame} photo={photo} width={previewWidth} />
          {isFrameLocked(frame) && <LockBadge style={styles.lock} />}
        </Checkable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row' },
  option: {
    ...CORNERS.tile,
    flex: 1,
    alignItems: 'center',
    paddingVertical: 6,
    borderWidth: OUTLINE_WIDTH,
    borderColor: 'transparent',
  },
  lock: { position: 'absolute', right: -2, bottom: -4 },
});
