import { launchAlarmApp } from '@/test/AlarmApp';
import { listFiringTimes } from '@/test/alarmDevice';
import { buildAlarms, buildDraft, getAlarmPlayback, seedAlarms } from '@/test/alarms';

import { ALARMS_COLLECTION, RECENT_SESSIONS_COLLECTION } from '../collections';

describe.each([
  { key: ALARMS_COLLECTION.key, problem: 'truncated', text: '{"version":1,"records":[{"id":"al' },
  { key: ALARMS_COLLECTION.key, problem: 'from a newer version', text: '{"version":2}' },
  { key: RECENT_SESSIONS_COLLECTION.key, problem: 'truncated', text: '{"version":1,"rec' },
  { key: RECENT_SESSIONS_COLLECTION.key, problem: 'from a newer version', text: '{"version":2}' },
])('when the key "$key" is $problem', ({ key, text }) => {
  async function launchWithProblem(time?: string) {
    const app = await launchAlarmApp();
    app.device.storage.values.set(key, text);
    await app.restartApp(time);
    return app;
  }

  it('cancels no trigger', async () => {
    const app = await launchWithProblem();

    expect(listFiringTimes(app.device)).toEqual(['2027-01-11T06:00:00Z']);
  });

  it('lets a V-sign stop the alarm', async () => {
    const app = await launchWithProblem('2027-01-11T07:00:10');

    await app.completeHold();

    expect(app.listSessionStates()).toEqual(['dismissed']);
    expect(getAlarmPlayback(app.device)).toBeNull();
  });
});

describe('with one invalid alarm beside a valid one', () => {
  it('cancels only the trigger of the valid alarm when that is deleted', async () => {
    const app = await launchAlarmApp({ alarms: buildAlarms(2) });
    const [first, second] = app.state.alarms;
    seedAlarms(app.device, [first, { ...second, hour: 24 }]);
    await app.restartApp();

    await app.state.deleteAlarm(first.id);

    expect(listFiringTimes(app.device)).toEqual(['2027-01-11T06:05:00Z']);
  });
});

describe('after a launch whose reads failed', () => {
  it('adds a new alarm to the stored ones', async () => {
    const app = await launchAlarmApp();
    const getItem = jest.spyOn(app.device.storage, 'getItem').mockRejectedValue(new Error('getItem failed'));
    await app.restartApp();
    getItem.mockRestore();

    await app.state.saveAlarm(buildDraft({ id: 'alarm-2', hour: 9 }));
    await app.restartApp();

    expect(app.state.alarms.map(({ id }) => id)).toEqual(['alarm-1', 'alarm-2']);
  });
});
