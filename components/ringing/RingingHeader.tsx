import { format } from 'date-fns/format';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';
import { formatTime } from '@/domain/clockTime';
import type { Ringing } from '@/domain/ringing/ringing';
import { useIsSmallPhone } from '@/hooks/layout/useIsSmallPhone';
import { useAppStore } from '@/hooks/useAppStore';

import { getAlarmTint } from '../alarms/getAlarmTint';
import { TimeText } from '../alarms/TimeText';
import { AppText } from '../ui/AppText';
import { RockingAvatar } from './RockingAvatar';

interface RingingHeaderProps {
  ringing: Ringing;
}

const AVATAR_SIZE = { regular: 84, smallPhone: 60 };
/** More lines of labels would leave too little room for the camera picture. */
const MAX_LABEL_LINES = 3;
const SEPARATOR = ' · ';

function getDetailText({ isTest, labels }: Ringing, now: Date): string {
  if (isTest) return 'No photo';
  // The labels of overlapping alarms need the room.
  return labels.length > 1 ? '' : format(now, 'EEEE d MMMM');
}

export function RingingHeader({ ringing }: RingingHeaderProps): ReactElement {
  const isSmallPhone = useIsSmallPhone();
  const alarmId = useAppStore((state) => state.recentSessions.find(({ id }) => id === ringing.id)?.alarmId);
  const uses24HourClock = useAppStore((state) => state.formats.uses24HourClock);
  const now = useAppStore((state) => state.now);

  // Not the due time, which would tell a user who slept through the first rings that they are on time.
  const time = { hour: now.getHours(), minute: now.getMinutes() };
  const labelText = ringing.labels.join(SEPARATOR);
  const detailText = getDetailText(ringing, now);

  return (
    <View style={styles.header}>
      <RockingAvatar
        avatarId={ringing.avatarId}
        tint={alarmId && getAlarmTint(alarmId, ringing.avatarId)}
        size={isSmallPhone ? AVATAR_SIZE.smallPhone : AVATAR_SIZE.regular}
      />
      <View style={styles.text}>
        <View accessible role="heading" aria-label={formatTime(time, uses24HourClock)}>
          <TimeText time={time} variant={isSmallPhone ? 'cardTime' : 'displayTime'} />
        </View>
        <AppText color="textSecondary" numberOfLines={MAX_LABEL_LINES}>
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
