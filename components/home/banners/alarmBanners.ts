import { describeAlarm } from '@/components/alarms/describeAlarm';
import type { Alarm } from '@/domain/alarms/alarm';
import { getTimePart, toInstant } from '@/domain/alarms/localDateTime';
import { formatTime } from '@/domain/clockTime';
import { ACCESS_BY_TIER } from '@/domain/membership/featureAccess';
import { pluralizeNoun } from '@/domain/photos/photoText';
import { formatRelativeDay } from '@/domain/relativeTime';
import {
  selectDisabledAlarms,
  selectHasDroppedAlertsNotice,
  selectMissedSessions,
} from '@/store/alarms/selectors';
import type { AppState } from '@/store/AppState';

import type { Banner, BannerActions } from './Banner';

const MAX_LISTED_ALARMS = 3;

export function findSchedulingFailureBanner(state: AppState, actions: BannerActions): Banner | null {
  const alarms = selectDisabledAlarms(state, 'schedulingFailed');
  if (alarms.length === 0) return null;
  return {
    kind: 'error',
    icon: 'alert-circle-outline',
    title: `${formatAlarmCount(alarms.length)} couldn't be set`,
    message: `${formatAlarmTimes(state, alarms)} won't ring. Tap to try again, or check permissions in Settings.`,
    onPress: () => actions.enableAlarms(alarms),
    onDismiss: () => state.acknowledgeAlarmNotice('schedulingFailed'),
  };
}

export function findLowVolumeBanner(state: AppState): Banner | null {
  if (!state.isAlarmVolumeLow) return null;
  return {
    kind: 'error',
    icon: 'volume-low-outline',
    title: 'Alarm volume is low',
    message: "It may not wake you. Turn it up in your phone's sound settings.",
  };
}

export function findDroppedAlertsBanner(state: AppState): Banner | null {
  if (!selectHasDroppedAlertsNotice(state)) return null;
  return {
    kind: 'error',
    icon: 'layers-outline',
    title: 'Later alarms may not ring',
    message: "Your phone can't hold them all. Open Pandawn every day, or switch some off.",
    onDismiss: () => state.acknowledgeAlarmNotice('droppedAlerts'),
  };
}

export function findMissedAlarmBanner(state: AppState, actions: BannerActions): Banner | null {
  const sessions = selectMissedSessions(state);
  if (sessions.length === 0) return null;

  const [{ label, dueLocal }] = sessions;
  const alarm = describeAlarm({ ...getTimePart(dueLocal), label }, state.formats.uses24HourClock);
  const earlierAlarms = sessions.length > 1 ? `, and ${sessions.length - 1} before it` : '';
  return {
    kind: 'warning',
    icon: 'bed-outline',
    title: `${formatAlarmCount(sessions.length)} missed`,
    message: `${alarm} ${formatRelativeDay(toInstant(dueLocal), state.now)}${earlierAlarms}. Tap to check your settings.`,
    onPress: () => actions.navigation.navigate('Tabs', { screen: 'Settings' }),
    onDismiss: () => state.acknowledgeAlarmNotice('missed'),
  };
}

export function findDowngradeBanner(state: AppState, actions: BannerActions): Banner | null {
  const alarms = selectDisabledAlarms(state, 'downgrade');
  if (alarms.length === 0) return null;

  // After a renewal the alarms are no longer locked, but they are still disabled.
  const isLocked = alarms.some(({ isOverLimit }) => isOverLimit);
  const remedy = isLocked
    ? `The free plan has ${ACCESS_BY_TIER.free.alarmLimit} alarms. Tap to renew VIP.`
    : 'Tap to switch back on.';
  return {
    kind: 'warning',
    icon: isLocked ? 'lock-closed-outline' : 'lock-open-outline',
    title: `${formatAlarmCount(alarms.length)} switched off`,
    message: `${formatAlarmTimes(state, alarms)} won't ring. ${remedy}`,
    onPress: () =>
      isLocked
        ? actions.navigation.navigate('Membership', { feature: 'alarmLimit' })
        : actions.enableAlarms(alarms),
    onDismiss: () => state.acknowledgeAlarmNotice('downgrade'),
  };
}

function formatAlarmCount(alarmCount: number): string {
  return `${alarmCount} ${pluralizeNoun('alarm', alarmCount)}`;
}

/** Returns "07:00", "07:00 and 07:05" or "07:00, 07:05, 07:10 and 2 more". */
function formatAlarmTimes({ formats }: AppState, alarms: Alarm[]): string {
  const items = alarms.slice(0, MAX_LISTED_ALARMS).map((alarm) => formatTime(alarm, formats.uses24HourClock));
  if (alarms.length > MAX_LISTED_ALARMS) items.push(`${alarms.length - MAX_LISTED_ALARMS} more`);
  return items.length === 1 ? items[0] : `${items.slice(0, -1).join(', ')} and ${items.at(-1)}`;
}
