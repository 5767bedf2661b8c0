import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { findNextAlarmTime } from '@/domain/alarms/nextAlarm';
import { getGreeting } from '@/domain/greeting';
import { formatCountdown } from '@/domain/relativeTime';
import { useAppStore } from '@/hooks/useAppStore';
import { useIsSmallPhone } from '@/hooks/useIsSmallPhone';
import { selectAreAlarmsReadable } from '@/store/alarmStatus';
import type { AppState } from '@/store/AppState';

import { AppText } from '../ui/AppText';

function selectNoCountdownText(state: AppState): string {
  if (!selectAreAlarmsReadable(state)) return 'Your alarms need a look';
  return state.alarms.length === 0 ? 'No alarms set' : 'All alarms are off';
}

/** The greeting and the countdown to the next alarm. */
export function Greeting(): ReactElement {
  const now = useAppStore((state) => state.now);
  const nextAlarmTime = findNextAlarmTime(useAppStore((state) => state.alarms));
  const noCountdownText = useAppStore(selectNoCountdownText);
  const isSmallPhone = useIsSmallPhone();

  return (
    <View style={styles.greeting}>
      <AppText role="heading" variant={isSmallPhone ? 'heading' : 'title'}>
        {getGreeting(now)}
      </AppText>
      {nextAlarmTime ? (
        <AppText color="textSecondary">
          Next alarm in{' '}
          <AppText variant="bodyBold" color="successText">
            {formatCountdown(nextAlarmTime, now)}
          </AppText>
        </AppText>
      ) : (
        <AppText color="textSecondary">{noCountdownText}</AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  greeting: { flex: 1 },
});
