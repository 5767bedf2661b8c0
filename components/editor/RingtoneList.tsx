import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, SPACING } from '@/constants/layout';
import { RINGTONES } from '@/constants/ringtones';
import { FREE_CHOICES } from '@/domain/alarms/paidChoices';
import { useRingtonePreview } from '@/hooks/alarms/useRingtonePreview';

import { AppText } from '../ui/AppText';
import { Checkable } from '../ui/Checkable';
import { Icon } from '../ui/Icon';
import { LockBadge } from '../ui/LockBadge';
import { RowGroup } from '../ui/RowGroup';
import { Touchable } from '../ui/Touchable';

interface RingtoneListProps {
  selectedId: number;
  hasAccess: boolean;
  /** Also called for a locked ringtone. */
  onSelect: (ringtoneId: number) => void;
}

export function RingtoneList({ selectedId, hasAccess, onSelect }: RingtoneListProps): ReactElement {
  const { playingId, togglePreview } = useRingtonePreview();

  return (
    <RowGroup>
      {RINGTONES.map(({ id, name }) => {
        const isPlaying = id === playingId;
        const isSelected = id === selectedId;
        const isLocked = !hasAccess && id !== FREE_CHOICES.ringtoneId;
        return (
          <View key={id} style={styles.row}>
            <Touchable
              aria-label={`${isPlaying ? 'Stop' : 'Play'} ${name}`}
              onPress={() => togglePreview(id)}
              style={styles.preview}
            >
              <Icon
                name={isPlaying ? 'stop-circle' : 'play-circle'}
                size={32}
                color={isPlaying ? 'successText' : 'text'}
              />
            </Touchable>
            <Checkable
              role="radio"
              label={isLocked ? `${name}, locked` : name}
              isChecked={isSelected}
              onPress={() => onSelect(id)}
              style={styles.option}
            >
              <AppText variant="bodyBold" color={isPlaying ? 'successText' : 'text'} style={styles.name}>
                {name}
              </AppText>
              {isSelected && <Icon name="checkmark-circle" size={26} color="successText" />}
              {isLocked && <LockBadge />}
            </Checkable>
          </View>
        );
      })}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 52, flexDirection: 'row' },
  preview: { width: MIN_TOUCH_SIZE, justifyContent: 'center' },
  option: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.xs,
  },
  name: { flex: 1 },
});
