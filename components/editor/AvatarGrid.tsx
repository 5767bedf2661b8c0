import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AVATARS } from '@/constants/avatars';
import { SPACING } from '@/constants/layout';
import { FREE_CHOICES } from '@/domain/alarms/paidChoices';
import { useIsNarrowPhone } from '@/hooks/layout/useIsNarrowPhone';
import { useColors } from '@/hooks/useColors';

import { getAlarmTint } from '../alarms/getAlarmTint';
import { Checkable } from '../ui/Checkable';
import { LockBadge } from '../ui/LockBadge';
import { PandaAvatar } from '../ui/PandaAvatar';

interface AvatarGridProps {
  alarmId: string;
  selectedId: number;
  hasAccess: boolean;
  /** Also called for a locked avatar. */
  onSelect: (avatarId: number) => void;
}

export function AvatarGrid({ alarmId, selectedId, hasAccess, onSelect }: AvatarGridProps): ReactElement {
  const colors = useColors();
  const avatarSize = useIsNarrowPhone() ? 58 : 64;

  return (
    <View role="radiogroup" style={styles.grid}>
      {AVATARS.map(({ id, name }) => {
        const isSelected = id === selectedId;
        const isLocked = !hasAccess && id !== FREE_CHOICES.avatarId;
        return (
          <Checkable
            key={id}
            role="radio"
            label={isLocked ? `${name} panda, locked` : `${name} panda`}
            isChecked={isSelected}
            onPress={() => onSelect(id)}
            style={styles.cell}
          >
            <View style={[styles.ring, { borderColor: isSelected ? colors.text : colors.background }]}>
              <PandaAvatar avatarId={id} size={avatarSize} tint={getAlarmTint(alarmId, id)} />
              {isLocked && <LockBadge style={styles.lock} />}
            </View>
          </Checkable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.xs },
  cell: { width: '25%', alignItems: 'center' },
  ring: { borderWidth: 3, borderRadius: 40 },
  lock: { position: 'absolute', right: -3, bottom: -1 },
});
