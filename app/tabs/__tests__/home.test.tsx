import { screen, within } from '@testing-library/react-native';

import type { FakeServices } from '@/dev/FakeServices';
import type { Alarm } from '@/domain/alarms/alarm';
import { ALARMS_COLLECTION } from '@/store/alarms/collections';
import { listFiringTimes } from '@/test/alarmDevice';
import { buildAlarm, buildAlarms, seedAlarms } from '@/test/alarms';
import { listStoredAlarms, performAccessibilityAction } from '@/test/alarmScreens';
import { createDevice } from '@/test/device';
import { seedFaceProfile } from '@/test/faces';
import { seedPlan } from '@/test/membership';
import { advanceTime, changeDevice, pressControl, renderApp } from '@/test/renderApp';

const GYM = buildAlarm({ label: 'Gym', repeat: 'weekdays' });
const GYM_NAME = '07:00, Gym, Weekdays';

/** Launches on Monday 2027-01-11 at 06:00, with a face enrolled. */
async function openHome(alarms: Alarm[], prepareDevice?: (device: FakeServices) => unknown) {
  const device = createDevice();
  seedFaceProfile(device);
  seedAlarms(device, alarms);
  prepareDevice?.(device);
  await renderApp(device);
  return device;
}

describe('adding an alarm', () => {
  it('invites the user to add a first alarm', async () => {
    await openHome([]);

    expect(screen.getByText('Add your first alarm.')).toBeOnTheScreen();
  });

  it('acceptance 1: lists a new 07:00 weekdays alarm with avatar 1 and "Weekdays"', async () => {
    await openHome([]);

    await pressControl('Add alarm');
    await pressControl('Weekdays', 'radio');
    await pressControl('Save');

    const card = within(screen.getByRole('button', { name: '07:00, Weekdays' }));
    expect(card.getByText('Weekdays')).toBeOnTheScreen();
    expect(card.getByTestId('avatar-1')).toBeOnTheScreen();
  });

  it('acceptance 2: opens Membership and creates no fourth alarm for a free user', async () => {
    const device = await openHome(buildAlarms(3));

    await pressControl('Add alarm');

    expect(screen.getByText('Unlimited alarms, with VIP')).toBeOnTheScreen();
    expect(listStoredAlarms(device)).toHaveLength(3);
  });

  it('opens the editor once a purchase has lifted the limit', async () => {
    await openHome(buildAlarms(3));
    await pressControl('Add alarm');

    await pressControl(/^Buy/);
    await pressControl('Done');

    expect(screen.getByText('New alarm')).toBeOnTheScreen();
  });

  it('opens the editor for the third alarm of a free user', async () => {
    await openHome(buildAlarms(2));

    await pressControl('Add alarm');

    expect(screen.getByText('New alarm')).toBeOnTheScreen();
  });
});

describe('countdown', () => {
  it('counts down to the soonest enabled alarm each minute', async () => {
    await openHome([
      buildAlarm({ id: 'tomorrow', hour: 5 }),
      buildAlarm({ id: 'off', hour: 6, minute: 30, enabled: false }),
      GYM,
    ]);

    await advanceTime(60_000);

    expect(screen.getByText('Next alarm in 59 min')).toBeOnTheScreen();
  });

  it('shows 7 h from 23:00 to 07:00 on the night that the clocks go forward', async () => {
    await openHome([buildAlarm()], ({ clock }) => clock.setTime(new Date('2027-03-27T23:00')));

    expect(screen.getByText('Next alarm in 7 h')).toBeOnTheScreen();
  });

  it('shows no countdown while the permissions rule out a ring', async () => {
    await openHome([GYM], ({ permissions }) =>
      Object.assign(permissions.statuses, { alarms: 'blocked', notifications: 'blocked' }),
    );

    expect(screen.getByText('Nothing will ring yet')).toBeOnTheScreen();
  });

  it('says when every alarm is off', async () => {
    await openHome([buildAlarm({ enabled: false })]);

    expect(screen.getByText('All alarms are off')).toBeOnTheScreen();
  });
});

describe('alarm cards', () => {
  it('follows the device from the 24-hour to the 12-hour clock', async () => {
    const device = await openHome([buildAlarm({ hour: 19, minute: 5 })]);
    expect(screen.getByText('19:05')).toBeOnTheScreen();

    device.localization.formats.uses24HourClock = false;
    await changeDevice(() => device.lifecycle.enterForeground());

    expect(screen.getByRole('button', { name: '7:05 PM, Daily' })).toHaveTextContent(/7:05\s*PM/);
  });

  it('cancels the trigger of an alarm that is switched off', async () => {
    const device = await openHome([GYM]);

    await pressControl(GYM_NAME, 'switch');

    expect(screen.getByRole('switch', { name: GYM_NAME })).not.toBeChecked();
    expect(listFiringTimes(device)).toEqual([]);
  });

  it('says when an alarm that is switched on will ring', async () => {
    await openHome([{ ...GYM, enabled: false }]);

    await pressControl(GYM_NAME, 'switch');

    expect(screen.getByText('Alarm set. Rings today, in 1 h.')).toBeOnTheScreen();
  });

  it('dismisses the confirmation toast on a tap', async () => {
    await openHome([{ ...GYM, enabled: false }]);
    await pressControl(GYM_NAME, 'switch');

    await pressControl(/^Alarm set/);

    expect(screen.queryByText(/^Alarm set/)).not.toBeOnTheScreen();
  });

  it('opens Membership from the switch of an alarm beyond the limit', async () => {
    await openHome(buildAlarms(4));

    await pressControl('07:15, Daily, locked', 'switch');

    expect(screen.getByText('Unlimited alarms, with VIP')).toBeOnTheScreen();
  });

  it('shows the default avatar in place of a paid one after a downgrade', async () => {
    await openHome([buildAlarm({ avatarId: 4 })]);

    expect(screen.getByTestId('avatar-1')).toBeOnTheScreen();
  });

  it('renders only the first six of 100 alarms at launch', async () => {
    await openHome(buildAlarms(100), (device) => seedPlan(device, 'lifetimeVip'));

    expect(screen.getAllByRole('switch')).toHaveLength(6);
  });
});

describe('the Delete accessibility action', () => {
  it('deletes the alarm once confirmed', async () => {
    const device = await openHome([GYM]);

    await performAccessibilityAction(screen.getByRole('button', { name: GYM_NAME }), 'delete');
    await pressControl('Delete');

    expect(listStoredAlarms(device)).toEqual([]);
  });

  it('keeps the alarm if the user declines', async () => {
    const device = await openHome([GYM]);

    await performAccessibilityAction(screen.getByRole('button', { name: GYM_NAME }), 'delete');
    await pressControl('Keep it');

    expect(listStoredAlarms(device)).toHaveLength(1);
  });
});

describe('banners', () => {
  const MISSED_GYM = { ...GYM, nextDueLocal: '2027-01-08T07:00' };
  const blockCamera = ({ permissions }: FakeServices) => (permissions.statuses.camera = 'blocked');
  const truncateAlarms = ({ storage }: FakeServices) => storage.values.set(ALARMS_COLLECTION.key, '{"vers');

  it('shows only the most serious banner', async () => {
    await openHome([MISSED_GYM], blockCamera);

    expect(screen.queryByText('1 alarm missed')).not.toBeOnTheScreen();
  });

  it('shows the other banners on request', async () => {
    await openHome([MISSED_GYM], blockCamera);

    await pressControl('1 more to check');

    expect(screen.getByText('1 alarm missed')).toBeOnTheScreen();
  });

  it('removes a banner on return from system settings', async () => {
    const device = await openHome([GYM], blockCamera);
    await pressControl('Allow the camera');

    device.permissions.statuses.camera = 'granted';
    await changeDevice(() => device.lifecycle.enterForeground());

    expect(screen.queryByText('Allow the camera')).not.toBeOnTheScreen();
  });

  it('names a missed alarm by its label and time', async () => {
    await openHome([{ ...GYM, nextDueLocal: '2027-01-11T07:00' }], ({ clock }) =>
      clock.setTime(new Date('2027-01-11T09:00')),
    );

    expect(screen.getByText(/^Gym at 07:00 today/)).toBeOnTheScreen();
  });

  it('removes a dismissed banner', async () => {
    await openHome([MISSED_GYM]);

    await pressControl('Dismiss: 1 alarm missed');

    expect(screen.queryByText('1 alarm missed')).not.toBeOnTheScreen();
  });

  it('does not present unreadable alarms as an empty list', async () => {
    await openHome([], truncateAlarms);

    expect(screen.getByText("Your alarms didn't load")).toBeOnTheScreen();
    expect(screen.queryByText(/Add your first alarm|No alarms set/)).not.toBeOnTheScreen();
  });

  it('continues without damaged records once confirmed', async () => {
    await openHome([], truncateAlarms);

    await pressControl('Some saved data is damaged');
    await pressControl('Carry on');

    expect(screen.getByText('Add your first alarm.')).toBeOnTheScreen();
  });
});
