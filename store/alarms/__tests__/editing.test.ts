import { launchAlarmApp, launchRingingApp } from '@/test/AlarmApp';
import { ALARM_CONFIGURATIONS, listFiringTimes } from '@/test/alarmDevice';
import { buildAlarm, buildAlarms, buildDraft } from '@/test/alarms';

import type { AlarmsSlice } from '../AlarmsSlice';
import { selectDisabledAlarms } from '../selectors';

describe('saveAlarm', () => {
  it('stores a new alarm, enabled, across a restart', async () => {
    const app = await launchAlarmApp({ alarms: [] });

    const outcome = await app.state.saveAlarm(buildDraft({ label: 'Gym' }));
    await app.restartApp();

    expect(outcome).toEqual({ status: 'saved' });
    expect(app.state.alarms).toMatchObject([{ label: 'Gym', enabled: true }]);
  });

  it.each(ALARM_CONFIGURATIONS)(
    'records the ids of its triggers on $platform in $mode mode',
    async (configuration) => {
      const app = await launchAlarmApp({ ...configuration, alarms: [] });

      await app.state.saveAlarm(buildDraft());

      const pendingIds = app.scheduler.listPendingTriggers().map(({ id }) => id);
      expect(pendingIds).not.toEqual([]);
      expect(new Set(app.state.alarms[0].systemAlarmIds)).toEqual(new Set(pendingIds));
    },
  );

  it('schedules a one-time 19:00 alarm that is saved at 23:00 for the next day', async () => {
    const app = await launchAlarmApp({ now: '2027-01-10T23:00', alarms: [] });

    await app.state.saveAlarm(buildDraft({ repeat: 'once', hour: 19 }));

    expect(listFiringTimes(app.device)).toEqual(['2027-01-11T18:00:00Z']);
  });

  it('replaces the trigger of an edited alarm', async () => {
    const app = await launchAlarmApp({
      now: '2027-01-10T23:00',
      alarms: [buildAlarm({ repeat: 'once', hour: 19 })],
    });

    await app.state.saveAlarm(buildDraft({ repeat: 'once', hour: 7 }));

    expect(listFiringTimes(app.device)).toEqual(['2027-01-11T06:00:00Z']);
  });

  it('starts no session for a time that passed before the edit', async () => {
    const app = await launchAlarmApp({ now: '2027-01-11T06:00:30' });

    await app.state.saveAlarm(buildDraft({ hour: 6 }));
    await app.restartApp();

    expect(app.state.recentSessions).toEqual([]);
  });

  it('orders alarms by time of day', async () => {
    const app = await launchAlarmApp();

    await app.state.saveAlarm(buildDraft({ id: 'earlier', hour: 6, minute: 30 }));

    expect(app.state.alarms.map(({ id }) => id)).toEqual(['earlier', 'alarm-1']);
  });

  it('stores one alarm after a double tap', async () => {
    const app = await launchAlarmApp({ alarms: [] });

    await Promise.all([app.state.saveAlarm(buildDraft()), app.state.saveAlarm(buildDraft())]);

    expect(app.state.alarms).toHaveLength(1);
  });

  it('returns the errors of an invalid draft', async () => {
    const app = await launchAlarmApp();

    const outcome = await app.state.saveAlarm(buildDraft({ repeat: 'custom' }));

    expect(outcome).toEqual({ status: 'invalid', errors: { days: 'noDays' } });
  });

  it('keeps the saved alarm and its trigger when storage is full', async () => {
    const app = await launchAlarmApp();
    app.device.storage.isFull = true;

    const outcome = await app.state.saveAlarm(buildDraft({ hour: 9 }));

    expect(outcome).toEqual({ status: 'storageFailed' });
    expect(listFiringTimes(app.device)).toEqual(['2027-01-11T06:00:00Z']);
  });
});

describe('a scheduling failure', () => {
  async function saveUnschedulableEdit() {
    const app = await launchAlarmApp();
    app.scheduler.isSchedulingFailing = true;
    const outcome = await app.state.saveAlarm(buildDraft({ hour: 9 }));
    app.scheduler.isSchedulingFailing = false;
    return { app, outcome };
  }

  it('saves the edit disabled', async () => {
    const { app, outcome } = await saveUnschedulableEdit();

    expect(outcome).toEqual({ status: 'schedulingFailed' });
    expect(app.state.alarms).toMatchObject([{ hour: 9, enabled: false }]);
  });

  it('cancels the trigger of the old time', async () => {
    const { app } = await saveUnschedulableEdit();

    expect(listFiringTimes(app.device)).toEqual([]);
  });

  it('leaves a notice that survives a restart', async () => {
    const { app } = await saveUnschedulableEdit();

    await app.restartApp();

    expect(selectDisabledAlarms(app.state, 'schedulingFailed')).toHaveLength(1);
  });

  it('loses its notice once the alarm is enabled', async () => {
    const { app } = await saveUnschedulableEdit();

    await app.state.setAlarmEnabled('alarm-1', true);

    expect(selectDisabledAlarms(app.state, 'schedulingFailed')).toEqual([]);
  });
});

describe.each(ALARM_CONFIGURATIONS)('on $platform in $mode mode', (configuration) => {
  it('cancels every trigger of a disabled alarm', async () => {
    const app = await launchAlarmApp(configuration);

    await app.state.setAlarmEnabled('alarm-1', false);

    expect(listFiringTimes(app.device)).toEqual([]);
  });

  it('keeps an alarm scheduled when another in the same minute is deleted', async () => {
    const app = await launchAlarmApp({ ...configuration, alarms: buildAlarms(2, { minute: 0 }) });

    await app.state.deleteAlarm('alarm-1');

    expect(listFiringTimes(app.device)[0]).toBe('2027-01-11T06:00:00Z');
  });
});

describe('setAlarmEnabled', () => {
  it('applies overlapping calls in order', async () => {
    const app = await launchAlarmApp();

    await Promise.all(
      [false, true, false, true].map((isEnabled) => app.state.setAlarmEnabled('alarm-1', isEnabled)),
    );

    expect(listFiringTimes(app.device)).toEqual(['2027-01-11T06:00:00Z']);
  });

  it('reschedules no other alarm', async () => {
    const app = await launchAlarmApp({ alarms: buildAlarms(3) });
    const schedule = jest.spyOn(app.scheduler, 'schedule');

    await app.state.setAlarmEnabled('alarm-1', false);

    expect(schedule).not.toHaveBeenCalled();
  });

  it('keeps the identity of the other alarms, so their cards do not re-render', async () => {
    const app = await launchAlarmApp({ alarms: buildAlarms(2) });
    const otherAlarm = app.state.alarms[1];

    await app.state.setAlarmEnabled('alarm-1', false);

    expect(app.state.alarms[1]).toBe(otherAlarm);
  });
});

describe('after a lock-screen stop', () => {
  it.each([
    ['an edit', (state: AlarmsSlice) => state.saveAlarm(buildDraft({ hour: 9 }))],
    ['switching off', (state: AlarmsSlice) => state.setAlarmEnabled('alarm-1', false)],
    ['a deletion', (state: AlarmsSlice) => state.deleteAlarm('alarm-1')],
  ])('rejects %s', async (_title, changeAlarm) => {
    const app = await launchRingingApp();
    await app.advanceTimeTo('2027-01-11T07:00:10');
    await app.stopFromLockScreen();
    await app.restartApp('2027-01-11T07:00:30');

    expect(await changeAlarm(app.state)).toEqual({ status: 'ringing' });
    expect(app.state.alarms).toMatchObject([{ hour: 7, enabled: true }]);
  });
});
