import { useNavigation } from '@react-navigation/native';

import type { AlarmDraft } from '@/domain/alarms/alarm';
import { getNextOccurrence } from '@/domain/alarms/occurrence';
import { formatCountdown, formatRelativeDay } from '@/domain/relativeTime';
import type { AlarmOutcome } from '@/store/alarms/AlarmsSlice';
import { selectCanRing } from '@/store/alarmStatus';
import { selectFeatureAccess } from '@/store/membershipSlice';

import { useAppContext } from '../AppContext';
import { useMembershipOffer } from '../useMembershipOffer';

interface AlarmActions {
  /** Opens the editor, or Membership at the alarm limit. */
  addAlarm: () => void;
  saveAlarm: (draft: AlarmDraft) => Promise<AlarmOutcome>;
  setAlarmEnabled: (alarm: AlarmDraft, isEnabled: boolean) => Promise<AlarmOutcome>;
  deleteAlarm: (alarmId: string) => Promise<AlarmOutcome>;
}

/** The store's alarm actions, with each outcome shown to the user. It causes no re-render. */
export function useAlarmActions(): AlarmActions {
  const navigation = useNavigation();
  const offerMembership = useMembershipOffer();
  const { getState } = useAppContext().store;
  const { showToast, hideToast, saveAlarm, setAlarmEnabled, deleteAlarm } = getState();

  /** `enabledAlarm` is the alarm that `action` enables, if any. */
  async function runAction(
    action: () => Promise<AlarmOutcome>,
    enabledAlarm: AlarmDraft | null,
  ): Promise<AlarmOutcome> {
    hideToast();
    const outcome = await action();
    // The store warns when an old trigger could not be cancelled. A success toast must not replace that.
    const hasWarning = getState().toast?.kind === 'error';

    if (outcome.status !== 'saved') reportFailure(outcome);
    else if (enabledAlarm && !hasWarning) reportNextRing(enabledAlarm);
    return outcome;
  }

  function reportNextRing(alarm: AlarmDraft): void {
    if (!selectCanRing(getState())) {
      return showToast('error', "Saved, but it can't ring until you allow notifications.");
    }
    const { now } = getState();
    const dueAt = getNextOccurrence(alarm, now);
    showToast(
      'success',
      `Alarm set. Rings ${formatRelativeDay(dueAt, now)}, in ${formatCountdown(dueAt, now)}.`,
    );
  }

  function reportFailure(outcome: Exclude<AlarmOutcome, { status: 'saved' }>): void {
    switch (outcome.status) {
      case 'limitReached':
        return navigation.navigate('Membership', { feature: 'alarmLimit' });
      case 'featureLocked':
        return navigation.navigate('Membership', { feature: outcome.feature });
      case 'ringing':
        return showToast('error', 'Stop the ringing alarm first, then try again.');
      case 'schedulingFailed':
        return showToast('error', "Your phone couldn't set this alarm, so it's switched off.");
      case 'invalid':
        // The editor shows the error beside its field.
        return;
      case 'storageFailed':
        // The store has shown the toast.
        return;
    }
  }

  function openEditor(): void {
    navigation.navigate('AlarmEditor');
  }

  return {
    addAlarm: () => {
      const state = getState();
      if (state.alarms.length < selectFeatureAccess(state).alarmLimit) openEditor();
      else offerMembership('alarmLimit', openEditor);
    },
    saveAlarm: (draft) => runAction(() => saveAlarm(draft), draft),
    setAlarmEnabled: (alarm, isEnabled) =>
      runAction(() => setAlarmEnabled(alarm.id, isEnabled), isEnabled ? alarm : null),
    deleteAlarm: (alarmId) => runAction(() => deleteAlarm(alarmId), null),
  };
}
