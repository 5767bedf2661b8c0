import { format } from 'date-fns/format';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';
import { formatTime } from '@/domain/clockTime';
import type { Ringing } from '@/domain/ringing/ringing';
import { useAppStore } from '@/hooks/useAppStore';
import { useIsSmallPhone } from '@/hooks/useIsSmallPhone';

import { RockingAvatar } from './RockingAvatar';
import { getAlarmTint } from '../alarms/getAlarmTint';
import { TimeText } from '../alarms/TimeText';
import { AppText } from '../ui/AppText';

interface RingingHeaderProps {
  ringing: Ringing;
}

const AVATAR_SIZE = { regular: 84, smallPhone: 60 };

export function RingingHeader({ ringing }: RingingHeaderProps): ReactElement {
  const isSmallPhone = useIsSmallPhone();
  const alarmId = useAppStore((state) => state.recentSessions.find(({ id }) => id === ringing.id)?.alarmId);
  const uses24HourClock = useAppStore((state) => state.formats.uses24HourClock);
  const dateText = useAppStore((state) => format(state.now, 'EEEE d MMMM'));

  return (
    <View style={styles.header}>
      <RockingAvatar
        avatarId={ringing.avatarId}
        tint={alarmId && getAlarmTint(alarmId, ringing.avatarId)}
        size={isSmallPhone ? AVATAR_SIZE.smallPhone : AVATAR_SIZE.regular}
      />
      <View style={styles.text}>
        <View accessible role="heading" aria-label={formatTime(ringing.time, uses24HourClock)}>
          <TimeText time={ringing.time} variant={isSmallPhone ? 'cardTime' : 'displayTime'} />
        </View>
        <AppText color="textSecondary">
          {ringing.labels.map((label) => (
            <AppText key={label} variant="bodyBold" color="textSecondary">
              {`${label} · `}
            </AppText>
          ))}
          {ringing.isTest ? 'No photo is kept' : dateText}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: SPACING.md },
  text: { flexShrink: 1, paddingBottom: SPACING.xs },
});
