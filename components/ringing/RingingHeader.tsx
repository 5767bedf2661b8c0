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
const SEPARATOR = ' · ';

function getDetailText({ isTest, labels }: Ringing, dateText: string): string {
  if (isTest) return 'No photo';
  // The labels of overlapping alarms need the room.
  return labels.length > 1 ? '' : dateText;
}

export function RingingHeader({ ringing }: RingingHeaderProps): ReactElement {
  const isSmallPhone = useIsSmallPhone();
  const alarmId = useAppStore((state) => state.recentSessions.find(({ id }) => id === ringing.id)?.alarmId);
  const uses24HourClock = useAppStore((state) => state.formats.uses24HourClock);
  const dateText = useAppStore((state) => format(state.now, 'EEEE d MMMM'));
  const labelText = ringing.labels.join(SEPARATOR);
  const detailText = getDetailText(ringing, dateText);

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
          <AppText variant="bodyBold" color="textSecondary">
            {labelText}
          </AppText>
          {labelText !== '' && detailText !== '' && SEPARATOR}
          {detailText}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: SPACING.md },
  text: { flexShrink: 1, paddingBottom: SPACING.xs },
});
