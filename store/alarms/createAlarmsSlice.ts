import { type AlarmChange, removeAlarm, updateEnabledState, upsertAlarm } from '@/domain/alarms/alarmChanges';
import { getFeatureAccess } from '@/domain/membership/featureAccess';

import type { SliceContext } from '../SliceContext';
import type { AlarmReconciler } from './AlarmReconciler';
import type { AlarmNoticeKind, AlarmOutcome, AlarmsSlice } from './AlarmsSlice';

export function createAlarmsSlice(
  { get, set, services }: SliceContext,
  reconciler: AlarmReconciler,
): AlarmsSlice {
  async function changeAlarm(alarmId: string, getChange: (now: Date) => AlarmChange): Promise<AlarmOutcome> {
    const isEnabled = (): boolean => get().alarms.some(({ id, enabled }) => id === alarmId && enabled);
    let isEnabledByChange = false;

    const outcome = await reconciler.applyChange(async (now): Promise<AlarmOutcome> => {
      if (get().ringing) return { status: 'ringing' };

      const change = getChange(now);
      if (change.status !== 'accepted') return change;
      if (!(await reconciler.storage.commitAlarms(change.alarms))) return { status: 'storageFailed' };

      isEnabledByChange = isEnabled();
      return { status: 'saved' };
    });
    return isEnabledByChange && !isEnabled() ? { status: 'schedulingFailed' } : outcome;
  }

  function clearNotice(kind: AlarmNoticeKind): void {
    const { alarms, recentSessions } = get();
    switch (kind) {
      case 'droppedAlerts':
        return set({ areDroppedAlertsAcknowledged: true });
      case 'missed':
        return set({
          recentSessions: recentSessions.map((session) =>
            session.state === 'missed' ? { ...session, isAcknowledged: true } : session,
          ),
        });
      case 'downgrade':
      case 'schedulingFailed':
        return set({
          alarms: alarms.map((alarm) =>
            alarm.disabledReason === kind ? { ...alarm, disabledReason: null } : alarm,
          ),
        });
    }
  }

  return {
    alarms: [],
    hasDroppedAlerts: false,
    areDroppedAlertsAcknowledged: false,
    isAlarmVolumeLow: false,

    loadAlarms: () => reconciler.loadState(),

    saveAlarm: (draft) =>
      changeAlarm(draft.id, (now) =>
        upsertAlarm(get().alarms, draft, getFeatureAccess(get().entitlement, now), now),
      ),

    setAlarmEnabled: (alarmId, isEnabled) =>
      changeAlarm(alarmId, (now) => updateEnabledState(get().alarms, alarmId, isEnabled, now)),

    deleteAlarm: (alarmId) => changeAlarm(alarmId, () => removeAlarm(get().alarms, alarmId)),

    acknowledgeAlarmNotice: (kind) => reconciler.applyChange(() => clearNotice(kind)),

    reconcileAlarms: async () => {
      // A stop intent can launch the app in the background, where iOS may suspend it at any point.
      if (reconciler.isLoaded && services.lifecycle.isForeground()) await reconciler.reconcileState();
    },

    watchAlarms: () => {
      const handleChange = (): void => void get().reconcileAlarms();
      const subscriptions = [
        services.scheduler.subscribe(handleChange),
        services.clock.subscribeToMinutes(handleChange),
      ];
      return () => subscriptions.forEach((unsubscribe) => unsubscribe());
    },
  };
}
