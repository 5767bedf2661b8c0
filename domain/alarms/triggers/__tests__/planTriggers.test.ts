import { ACCESS_BY_TIER } from '@/domain/membership/featureAccess';
import { advanceAlarms } from '@/domain/ringing/dueOccurrences';
import { buildAlarm, buildAlarms } from '@/test/alarms';

import type { Alarm } from '../../alarm';
import { planTriggers } from '../planTriggers';
import { isRequiredTrigger } from '../trigger';

type PlanOptions = Partial<Parameters<typeof planTriggers>[0]>;

function createPlan(alarms: Alarm[], { now = new Date('2027-01-11T06:00'), ...options }: PlanOptions = {}) {
  return planTriggers({
    alarms: advanceAlarms(alarms, [], now),
    sessions: [],
    platform: 'android',
    mode: 'system',
    access: ACCESS_BY_TIER.vip,
    uses24HourClock: true,
    now,
    ...options,
  });
}

function listBackupSchedules(alarms: Alarm[], options: PlanOptions = {}) {
  return createPlan(alarms, { platform: 'ios', ...options })
    .triggers.filter((trigger) => trigger.mode === 'system' && !isRequiredTrigger(trigger))
    .map(({ schedule }) => schedule);
}

describe('primaries', () => {
  it('plans one weekly trigger for a repeating alarm', () => {
    expect(createPlan([buildAlarm({ repeat: 'weekends' })]).triggers).toMatchObject([
      { dueLocal: null, schedule: { type: 'weekly', hour: 7, minute: 0, weekdays: [6, 7] } },
    ]);
  });

  it('plans one wall-clock trigger for a one-time alarm', () => {
    expect(createPlan([buildAlarm({ repeat: 'once' })]).triggers).toMatchObject([
      { dueLocal: '2027-01-11T07:00', schedule: { type: 'local', dateTime: '2027-01-11T07:00' } },
    ]);
  });

  it('shares one trigger between alarms in the same minute', () => {
    const alarms = [
      buildAlarm({ id: 'once', repeat: 'once' }),
      buildAlarm({ id: 'work', repeat: 'weekdays' }),
      buildAlarm({ id: 'daily' }),
    ];

    expect(createPlan(alarms).triggers).toMatchObject([
      { schedule: { weekdays: [1, 2, 3, 4, 5] }, requiredBy: ['work', 'daily', 'once'] },
      { schedule: { weekdays: [6, 7] }, requiredBy: ['daily'] },
    ]);
  });

  it('gives an unchanged alarm the same id on another day', () => {
    const [monday] = createPlan([buildAlarm()]).triggers;
    const [friday] = createPlan([buildAlarm()], { now: new Date('2027-01-15T12:00') }).triggers;

    expect(friday.id).toBe(monday.id);
  });

  it('uses a lower-case UUID as the id, as AlarmKit requires', () => {
    const [trigger] = createPlan([buildAlarm({ label: '起🐼\ud83d' })]).triggers;

    expect(trigger.id).toMatch(/^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/);
  });

  it.each([
    [true, '19:05 · Gym'],
    [false, '7:05 PM · Gym'],
  ])('formats the title when uses24HourClock is %s as "%s"', (uses24HourClock, expected) => {
    const [trigger] = createPlan([buildAlarm({ hour: 19, minute: 5, label: 'Gym' })], {
      uses24HourClock,
    }).triggers;

    expect(trigger.alert.title).toBe(expected);
  });
});

describe('iOS backups', () => {
  it('backs up only the weekday of the next occurrence, 10 minutes later', () => {
    expect(listBackupSchedules([buildAlarm()])).toEqual([
      { type: 'weekly', hour: 7, minute: 10, weekdays: [1] },
    ]);
  });

  it('moves a backup that passes midnight to the next weekday', () => {
    const alarm = buildAlarm({ hour: 23, minute: 55, repeat: 'custom', days: [7] });

    expect(listBackupSchedules([alarm])).toEqual([{ type: 'weekly', hour: 0, minute: 5, weekdays: [1] }]);
  });

  it('uses a date if a weekly backup would fire before its primary', () => {
    const schedules = listBackupSchedules([buildAlarm({ repeat: 'custom', days: [1] })], {
      now: new Date('2027-01-11T07:01'),
    });

    expect(schedules).toEqual([{ type: 'local', dateTime: '2027-01-18T07:10' }]);
  });

  it('uses an instant if the clocks go back before the backup', () => {
    const schedules = listBackupSchedules([buildAlarm({ hour: 2, minute: 55 })], {
      now: new Date('2027-10-30T23:00'),
    });

    expect(schedules).toEqual([{ type: 'instant', epochMs: Date.parse('2027-10-31T01:05Z') }]);
  });

  it('omits a backup if another alarm rings by then', () => {
    const alarms = [buildAlarm(), buildAlarm({ id: 'alarm-2', minute: 10 })];

    expect(listBackupSchedules(alarms)).toMatchObject([{ hour: 7, minute: 20 }]);
  });
});

describe('notification mode', () => {
  const options: PlanOptions = { platform: 'ios', mode: 'notification' };

  it('fits the first notifications of eight weekdays alarms', () => {
    const plan = createPlan(buildAlarms(8, { repeat: 'weekdays' }), options);

    expect(plan.triggers.filter(isRequiredTrigger)).toHaveLength(40);
    expect(plan.hasDroppedAlerts).toBe(false);
  });

  it('reports that a ninth weekdays alarm does not fit', () => {
    expect(createPlan(buildAlarms(9, { repeat: 'weekdays' }), options).hasDroppedAlerts).toBe(true);
  });

  it('drops the latest first notification before any other', () => {
    const { triggers } = createPlan(buildAlarms(9, { repeat: 'weekdays' }), options);

    expect(
      triggers.filter(({ alarmId }) => alarmId === 'alarm-9').map(({ schedule }) => schedule),
    ).toMatchObject([1, 2, 3, 4].map((weekday) => ({ weekdays: [weekday] })));
  });

  it('keeps the whole series of the soonest occurrence among 100 alarms', () => {
    const { triggers } = createPlan(buildAlarms(100), options);

    expect(triggers.filter(({ alarmId }) => alarmId === 'alarm-1')).toHaveLength(20);
  });

  it('gives a repeating notification a new id in a new time zone', () => {
    const berlinTrigger = createPlan([buildAlarm()], options).triggers.find(isRequiredTrigger);
    setTimeZone('America/New_York');

    const newYorkTrigger = createPlan([buildAlarm()], options).triggers.find(isRequiredTrigger);

    expect(newYorkTrigger?.id).not.toBe(berlinTrigger?.id);
  });

  it('leaves one of the 64 requests for the re-ring', () => {
    expect(createPlan(buildAlarms(100), options).triggers).toHaveLength(63);
  });
});
