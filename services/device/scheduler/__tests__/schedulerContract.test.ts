import type { FakeServices } from '@/dev/FakeServices';
import type { Trigger } from '@/domain/alarms/triggers/trigger';
import type { AlarmFacility } from '@/services/AlarmScheduler';
import { advanceTimeTo, ALARM_CONFIGURATIONS, createAlarmDevice, listFiringTimes } from '@/test/alarmDevice';

import { NotificationFacility } from '../NotificationFacility';
import { SystemAlarmFacility } from '../SystemAlarmFacility';

const ALERT = { title: '07:00 · Gym', ringtoneId: 3 };
const SESSION = { alarmId: 'alarm-1', dueLocal: '2027-01-11T07:00' };
const OTHER_SESSION = { alarmId: 'alarm-2', dueLocal: '2027-01-11T07:00' };

const SUBJECTS = ALARM_CONFIGURATIONS.flatMap((configuration) => [
  { ...configuration, name: 'FakeScheduler', createFacility: ({ scheduler }: FakeServices) => scheduler },
  configuration.mode === 'system'
    ? {
        ...configuration,
        name: 'SystemAlarmFacility',
        createFacility: ({ scheduler }: FakeServices) => new SystemAlarmFacility(scheduler.systemAlarm),
      }
    : {
        ...configuration,
        name: 'NotificationFacility',
        createFacility: ({ scheduler, clock }: FakeServices) =>
          new NotificationFacility(scheduler.notifications, scheduler.platform, clock),
      },
]);

describe.each(SUBJECTS)('$name on $platform in $mode mode', ({ platform, mode, createFacility }) => {
  const weeklyTrigger: Trigger = {
    id: 'weekly',
    mode,
    alarmId: 'alarm-1',
    dueLocal: null,
    schedule: { type: 'weekly', hour: 7, minute: 0, weekdays: [1] },
    alert: ALERT,
    requiredBy: [],
  };
  const sessionTrigger: Trigger = {
    ...weeklyTrigger,
    ...SESSION,
    id: 'session',
    schedule: { type: 'local', dateTime: '2027-01-11T07:10' },
  };
  let device: FakeServices;
  let facility: AlarmFacility;

  beforeEach(() => {
    device = createAlarmDevice({ platform, mode });
    facility = createFacility(device);
  });

  it('is silent until a trigger is due', async () => {
    await facility.schedule(weeklyTrigger);

    await advanceTimeTo(device, '2027-01-11T06:59:59.999');

    expect(device.scheduler.getPlayback()).toBeNull();
  });

  it.each<Trigger['schedule']>([
    { type: 'weekly', hour: 7, minute: 0, weekdays: [1] },
    { type: 'weekly', hour: 7, minute: 0, weekdays: [1, 2, 3, 4, 5, 6, 7] },
    { type: 'local', dateTime: '2027-01-11T07:00' },
    { type: 'instant', epochMs: Date.parse('2027-01-11T06:00Z') },
  ])('plays the ringtone when %j is due', async (schedule) => {
    await facility.schedule({ ...sessionTrigger, schedule });

    await advanceTimeTo(device, '2027-01-11T07:00');

    expect(device.scheduler.getPlayback()).toEqual({ ringtoneId: 3, volume: 1 });
  });

  it('keeps a weekly trigger after its session is completed', async () => {
    await facility.schedule(weeklyTrigger);
    await advanceTimeTo(device, '2027-01-11T07:00');

    await facility.completeSessions([SESSION]);

    expect(listFiringTimes(device)).toEqual(['2027-01-18T06:00:00Z']);
  });

  it('holds a trigger once if it is scheduled twice', async () => {
    await facility.schedule(weeklyTrigger);
    await facility.schedule(weeklyTrigger);

    const isUnconfirmed = mode === 'notification' ? false : undefined;
    expect((await facility.getSnapshot()).triggers).toEqual([{ id: 'weekly', mode, isUnconfirmed }]);
  });

  it('cancels only the given ids, and ignores unknown ones', async () => {
    await facility.schedule(weeklyTrigger);
    await facility.schedule(sessionTrigger);

    await facility.cancel(['weekly', 'unknown']);

    expect((await facility.getSnapshot()).triggers).toMatchObject([{ id: 'session', mode }]);
  });

  it('notifies a subscriber when a trigger fires', async () => {
    const listener = jest.fn();
    facility.subscribe(listener);
    await facility.schedule(weeklyTrigger);

    await advanceTimeTo(device, '2027-01-11T07:00');

    expect(listener).toHaveBeenCalled();
  });

  it('schedules a re-ring 60 s ahead, which a second call does not move', async () => {
    await facility.scheduleReRing([SESSION], ALERT);
    await advanceTimeTo(device, '2027-01-11T06:00:30');

    await facility.scheduleReRing([SESSION], ALERT);

    expect(listFiringTimes(device)).toEqual(['2027-01-11T05:01:00Z']);
  });

  it('keeps the re-ring while one of two sessions is open', async () => {
    await facility.scheduleReRing([SESSION, OTHER_SESSION], ALERT);

    await facility.completeSessions([SESSION]);

    expect((await facility.getSnapshot()).openSessions).toEqual([{ ...OTHER_SESSION, stopCount: 0 }]);
    expect(listFiringTimes(device)).toHaveLength(1);
  });

  it('cancels the re-ring and the triggers of the last completed session', async () => {
    await facility.schedule(sessionTrigger);
    await facility.scheduleReRing([SESSION], ALERT);

    await facility.completeSessions([SESSION]);

    expect(listFiringTimes(device)).toEqual([]);
  });

  it('stops the sound when its session is completed', async () => {
    await facility.schedule(weeklyTrigger);
    await advanceTimeTo(device, '2027-01-11T07:00:05');

    await facility.completeSessions([SESSION]);

    expect(device.scheduler.getPlayback()).toBeNull();
  });
});
