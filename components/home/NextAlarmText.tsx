import type { ReactElement } from 'react';

import { findNextAlarmTime } from '@/domain/alarms/nextAlarm';
import { formatCountdown } from '@/domain/relativeTime';
import { useAppStore } from '@/hooks/useAppStore';
import { selectAreAlarmsReadable, selectCanRing } from '@/store/alarmStatus';

import { AppText } from '../ui/AppText';

/** Renders nothing while some alarms are unreadable, because one of them could be the next. */
export function NextAlarmText(): ReactElement | null {
  const now = useAppStore((state) => state.now);
  const alarms = useAppStore((state) => state.alarms);
  const areAlarmsReadable = useAppStore(selectAreAlarmsReadable);
  const canRing = useAppStore(selectCanRing);
  if (!areAlarmsReadable) return null;

  const nextAlarmTime = findNextAlarmTime(alarms);
  if (nextAlarmTime === null) {
    return (
      <AppText color="textSecondary">{alarms.length === 0 ? 'No alarms set' : 'All alarms are off'}</AppText>
    );
  }
  if (!canRing) return <AppText color="textSecondary">Nothing will ring yet</AppText>;

  return (
    <AppText color="textSecondary">
      Next alarm in{' '}
      <AppText variant="bodyBold" color="successText">
        {formatCountdown(nextAlarmTime, now)}
      </AppText>
    </AppText>
  );
}
