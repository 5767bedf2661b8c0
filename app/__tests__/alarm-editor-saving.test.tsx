import { fireEvent, screen } from '@testing-library/react-native';

import { listFiringTimes } from '@/test/alarmDevice';
import { buildAlarm, seedAlarms } from '@/test/alarms';
import { listStoredAlarms, openEditor, typeText } from '@/test/alarmScreens';
import { simulateAndroidBack } from '@/test/androidBack';
import { holdVSign } from '@/test/camera';
import { advanceTime, changeDevice, pressControl } from '@/test/renderApp';

function openSavedAlarm() {
  return openEditor((device) => seedAlarms(device, [buildAlarm({ label: 'Gym' })]), '07:00, Gym, Daily');
}

describe('saving', () => {
  it('reschedules an edited alarm', async () => {
    const device = await openSavedAlarm();

    await pressControl('Weekends', 'radio');
    await pressControl('Save');

    expect(listFiringTimes(device)).toEqual(['2027-01-16T06:00:00Z']);
  });

  it('says when the saved alarm rings', async () => {
    await openSavedAlarm();

    await pressControl('Weekends', 'radio');
    await pressControl('Save');

    expect(screen.getByText('Alarm set. Rings on Saturday, in 5 days 1 h.')).toBeOnTheScreen();
  });

  it('stores one alarm after a double tap', async () => {
    const device = await openEditor();
    const saveButton = screen.getByLabelText('Save');

    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await advanceTime();

    expect(listStoredAlarms(device)).toHaveLength(1);
  });

  it('keeps the draft open when storage is full', async () => {
    const device = await openEditor();
    await typeText('Label', 'Swim');
    device.storage.isFull = true;

    await pressControl('Save');

    expect(screen.getByText(/Free up some space/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Label')).toHaveDisplayValue('Swim');
  });

  it('returns to Home with a banner when scheduling fails', async () => {
    await openEditor(({ scheduler }) => (scheduler.isSchedulingFailing = true));

    await pressControl('Save');

    expect(screen.getByText("1 alarm couldn't be set")).toBeOnTheScreen();
  });

  it('does not promise a ring that the permissions rule out', async () => {
    await openEditor(({ permissions }) =>
      Object.assign(permissions.statuses, { alarms: 'blocked', notifications: 'blocked' }),
    );

    await pressControl('Save');

    expect(screen.getByText("Saved, but it can't ring until you allow notifications.")).toBeOnTheScreen();
  });

  it('keeps the warning about a trigger that could not be cancelled', async () => {
    const device = await openSavedAlarm();
    jest.spyOn(device.scheduler, 'cancel').mockRejectedValue(new Error('Cancellation failed'));

    await pressControl('Weekends', 'radio');
    await pressControl('Save');

    expect(screen.getByText(/may still ring/)).toBeOnTheScreen();
  });
});

describe('leaving', () => {
  it('closes an unchanged alarm without a question', async () => {
    await openSavedAlarm();

    await pressControl('Cancel');

    expect(screen.queryByText('Edit alarm')).not.toBeOnTheScreen();
  });

  it('asks before Android Back discards changes', async () => {
    const pressAndroidBack = simulateAndroidBack();
    await openEditor();
    await typeText('Label', 'Swim');

    await pressAndroidBack();

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('hides the editor from screen readers while it asks', async () => {
    await openEditor();
    await typeText('Label', 'Swim');

    await pressControl('Cancel');

    expect(screen.queryByRole('button', { name: 'Save' })).not.toBeOnTheScreen();
  });

  it('keeps the draft if the user declines to discard it', async () => {
    await openSavedAlarm();
    await typeText('Label', 'Swim');

    await pressControl('Cancel');
    await pressControl('Keep editing');

    expect(screen.getByLabelText('Label')).toHaveDisplayValue('Swim');
  });

  it('reopens with the saved values after changes were discarded', async () => {
    await openSavedAlarm();
    await typeText('Label', 'Swim');

    await pressControl('Cancel');
    await pressControl('Discard');
    await pressControl('07:00, Gym, Daily');

    expect(screen.getByLabelText('Label')).toHaveDisplayValue('Gym');
  });

  it('deletes the alarm once confirmed, without asking about changes', async () => {
    await openSavedAlarm();
    await typeText('Label', 'Swim');

    await pressControl('Delete alarm');
    await pressControl('Delete');

    expect(screen.getByText('Add your first alarm.')).toBeOnTheScreen();
  });

  it('returns from Membership to an intact draft', async () => {
    const device = await openEditor();
    await typeText('Label', 'Swim');

    await pressControl('Chef panda, locked', 'radio');
    await pressControl('Close');
    await pressControl('Save');

    expect(listStoredAlarms(device)).toMatchObject([{ label: 'Swim', avatarId: 1 }]);
  });

  it.each([
    ['New alarm', 'Add alarm'],
    ['Edit alarm', '07:00, Daily'],
  ])('reopens "%s" with its draft after an alarm has rung', async (expectedTitle, controlName) => {
    const device = await openEditor((newDevice) => seedAlarms(newDevice, [buildAlarm()]), controlName);
    await typeText('Label', 'Swim');

    await changeDevice(() => device.scheduler.fireNextTrigger());
    await holdVSign(device);
    await pressControl('Done');

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
    expect(screen.getByLabelText('Label')).toHaveDisplayValue('Swim');
  });
});
