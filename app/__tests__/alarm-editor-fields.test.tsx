import { screen } from '@testing-library/react-native';

import type { FakeServices } from '@/dev/FakeServices';
import { listStoredAlarms, openEditor, performAccessibilityAction, typeText } from '@/test/alarmScreens';
import { seedPlan } from '@/test/membership';
import { changeDevice, pressControl } from '@/test/renderApp';

describe('time', () => {
  async function openTimeKeypad(prepareDevice?: (device: FakeServices) => void) {
    const device = await openEditor(prepareDevice);
    await pressControl(/^Time, /);
    await pressControl('Type the time');
    return device;
  }

  it('saves a typed 12 AM as midnight', async () => {
    const device = await openTimeKeypad(({ localization }) => (localization.formats.uses24HourClock = false));

    await typeText('Hour', '12');
    await pressControl('Set time');
    await pressControl('Save');

    expect(listStoredAlarms(device)).toMatchObject([{ hour: 0, minute: 0 }]);
  });

  it('refuses minute 61 with a message', async () => {
    await openTimeKeypad();

    await typeText('Minute', '61');

    expect(screen.getByText('Enter minutes from 0 to 59.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Set time')).toBeDisabled();
  });

  it('starts the focused field empty, with its value as the placeholder', async () => {
    await openTimeKeypad();

    expect(screen.getByPlaceholderText('07')).toHaveDisplayValue('');
  });

  it('adjusts the time through accessibility actions', async () => {
    await openEditor();
    await pressControl(/^Time, /);

    await performAccessibilityAction(screen.getByLabelText('Hour'), 'increment');
    await performAccessibilityAction(screen.getByLabelText('Minute'), 'decrement');
    await pressControl('Set time');

    expect(screen.getByLabelText('Time, 08:59. Rings today, in 2 h 59 min')).toBeOnTheScreen();
  });
});

describe('repeat', () => {
  it("starts the weekday chips on the device's first weekday", async () => {
    await openEditor(({ localization }) => (localization.formats.firstWeekday = 7));

    expect(screen.getAllByRole('checkbox')[0]).toHaveAccessibleName('Sunday');
  });

  it.each([1, 7])('stores Thursday as day 4 when the week starts on day %i', async (firstWeekday) => {
    const device = await openEditor(({ localization }) => (localization.formats.firstWeekday = firstWeekday));

    await pressControl('Thursday', 'checkbox');
    await pressControl('Save');

    expect(listStoredAlarms(device)).toMatchObject([{ days: [4], nextDueLocal: '2027-01-14T07:00' }]);
  });

  it('reports the pressed chip as checked', async () => {
    await openEditor();

    await pressControl('Weekdays', 'radio');

    expect(screen.getByRole('radio', { name: 'Weekdays' })).toBeChecked();
  });

  it('refuses a custom repeat with no days', async () => {
    const device = await openEditor();

    await pressControl('Custom', 'radio');
    await pressControl('Save');

    expect(screen.getByText('Choose at least one day.')).toBeOnTheScreen();
    expect(listStoredAlarms(device)).toEqual([]);
  });
});

describe('label', () => {
  it.each([`${'起'.repeat(19)}🐼`, '✌🏽'.repeat(20)])('accepts the 20 graphemes of %s', async (label) => {
    const device = await openEditor();

    await typeText('Label', label);
    await pressControl('Save');

    expect(listStoredAlarms(device)).toMatchObject([{ label }]);
  });

  it('counts graphemes, not code units', async () => {
    await openEditor();

    await typeText('Label', '✌🏽✌🏽');

    expect(screen.getByText('2/20')).toBeOnTheScreen();
  });

  it('refuses 21 graphemes and keeps the text', async () => {
    await openEditor();

    await typeText('Label', '起'.repeat(21));
    await pressControl('Save');

    expect(screen.getByText('Keep it to 20 characters or fewer.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Label')).toHaveDisplayValue('起'.repeat(21));
  });

  it('turns pasted line breaks into spaces', async () => {
    await openEditor();

    await typeText('Label', 'Early\r\ntrain');

    expect(screen.getByLabelText('Label')).toHaveProp('value', 'Early train');
  });
});

describe('paid choices', () => {
  it.each([
    ['Chef panda, locked', 'radio', 'All 8 pandas, with VIP'],
    ['Morning Flute, locked', 'radio', 'All 4 ringtones, with VIP'],
    ['Two-hand challenge, locked', 'button', 'The two-hand challenge, with SVIP'],
  ])('opens Membership on the feature behind "%s"', async (name, role, expectedText) => {
    await openEditor();

    await pressControl(name, role);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('selects a locked choice once a purchase has unlocked it', async () => {
    await openEditor();
    await pressControl('Chef panda, locked', 'radio');

    await pressControl(/^Buy/);
    await pressControl('Done');

    expect(screen.getByRole('radio', { name: 'Chef panda' })).toBeChecked();
  });

  it('saves the choices of an SVIP member', async () => {
    const device = await openEditor((newDevice) => seedPlan(newDevice, 'lifetimeSvip'));

    await pressControl('Chef panda', 'radio');
    await pressControl('Sunrise Bells', 'radio');
    await pressControl('Two-hand challenge', 'switch');
    await pressControl('Save');

    expect(listStoredAlarms(device)).toMatchObject([{ avatarId: 7, ringtoneId: 3, twoHand: true }]);
  });
});

describe('ringtone preview', () => {
  it('plays the latest ringtone at half volume, even if it is locked', async () => {
    const device = await openEditor();

    await pressControl('Play Bamboo Chimes');
    await pressControl('Play Morning Flute');

    expect(device.ringtonePlayer.playback).toEqual({ ringtoneId: 2, volume: 0.5 });
  });

  it.each(['Stop Bamboo Chimes', 'Cancel', 'Two-hand challenge, locked'])(
    'stops when "%s" is pressed',
    async (name) => {
      const device = await openEditor();
      await pressControl('Play Bamboo Chimes');

      await pressControl(name);

      expect(device.ringtonePlayer.playback).toBeNull();
    },
  );

  it('stops when the app enters the background', async () => {
    const device = await openEditor();
    await pressControl('Play Bamboo Chimes');

    await changeDevice(() => device.lifecycle.enterBackground());

    expect(device.ringtonePlayer.playback).toBeNull();
  });
});
