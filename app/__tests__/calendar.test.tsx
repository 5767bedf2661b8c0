import { fireEvent, screen, within } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { buildDailyPhotos } from '@/dev/drawnPhotos';
import type { FakeServices } from '@/dev/FakeServices';
import type { WakePhoto } from '@/domain/photos/wakePhoto';
import { buildAlarm, buildSession, seedAlarms, seedSessions } from '@/test/alarms';
import { createDevice } from '@/test/device';
import { buildPhoto, listStoredPhotos, seedPhotos } from '@/test/photos';
import { advanceTime, changeDevice, pressControl, renderApp } from '@/test/renderApp';

const MORNING_PHOTO = buildPhoto('2027-01-10T07:02', { label: 'Gym' });
const AFTERNOON_PHOTO = buildPhoto('2027-01-10T14:15', { label: 'Nap' });

async function openCalendar(photos: WakePhoto[], device: FakeServices = createDevice('2027-01-11T09:00')) {
  seedPhotos(device, photos);
  await renderApp(device);
  await pressControl('Calendar', 'tab');
  return device;
}

async function openSunday(photos: WakePhoto[]) {
  const device = await openCalendar(photos);
  await pressControl(/^Sunday 10 January/);
  return device;
}

function swipeArea(testId: string, translationX: number) {
  return changeDevice(() => fireGestureHandler(getByGestureTestId(testId), [{ translationX }]));
}

function failImage(path: string) {
  fireEvent(screen.getByTestId(`photo:${path}`), 'error', { nativeEvent: { error: 'No such file' } });
}

describe('Calendar', () => {
  it('acceptance 8: shows a streak of 4 with photos today and on the 3 previous days', async () => {
    await openCalendar(buildDailyPhotos('2027-01-11', 4));

    expect(screen.getByLabelText('4 day streak')).toBeOnTheScreen();
  });

  it("acceptance 12: empties the cell and recomputes the streak after a day's only photo is deleted", async () => {
    await openSunday(buildDailyPhotos('2027-01-11', 4));

    await pressControl('Delete photo');
    await pressControl('Delete');

    expect(within(screen.getByLabelText('Sunday 10 January')).queryByTestId(/^photo:/)).not.toBeOnTheScreen();
    expect(screen.getByLabelText('1 day streak')).toBeOnTheScreen();
  });

  it("counts only this month's photos", async () => {
    await openCalendar([buildPhoto('2026-12-31T07:00'), MORNING_PHOTO, AFTERNOON_PHOTO]);

    expect(screen.getByLabelText('2 this month')).toBeOnTheScreen();
  });

  it("shows the thumbnail of a day's first photo with a badge for the others", async () => {
    await openCalendar([MORNING_PHOTO, AFTERNOON_PHOTO]);

    const cell = within(screen.getByLabelText('Sunday 10 January, 2 photos'));
    expect(cell.getByTestId(/^photo:/)).toHaveProp('testID', `photo:${MORNING_PHOTO.thumbnailPath}`);
    expect(cell.getByText('+1')).toBeOnTheScreen();
  });

  it('marks a day with a missed alarm', async () => {
    const device = createDevice();
    seedSessions(device, [buildSession({ dueLocal: '2027-01-08T07:00', state: 'missed' })]);

    await openCalendar([], device);

    expect(screen.getByLabelText('Friday 8 January, missed alarm')).toBeOnTheScreen();
  });

  it('moves to the new, empty month at midnight', async () => {
    await openCalendar([MORNING_PHOTO], createDevice('2027-01-31T23:59:59'));

    await advanceTime(1000);

    expect(screen.getByLabelText('Monday 1 February, today')).toBeOnTheScreen();
    expect(screen.getByText('No wake-ups yet this month.')).toBeOnTheScreen();
  });

  it('loads the previous month on a swipe to the right', async () => {
    await openCalendar([buildPhoto('2026-12-24T07:00')]);

    await swipeArea('month-swipe', 80);

    expect(screen.getByLabelText('Thursday 24 December, 1 photo')).toBeOnTheScreen();
  });

  it('does not move past the current month', async () => {
    await openCalendar([]);

    await swipeArea('month-swipe', -80);

    expect(screen.getByText('January 2027')).toBeOnTheScreen();
  });

  it('retries a month that could not be read', async () => {
    const device = await openCalendar([buildPhoto('2026-12-24T07:00')]);
    const getItem = jest.spyOn(device.storage, 'getItem').mockRejectedValue(new Error('Injected failure'));
    await pressControl('Previous month');
    getItem.mockRestore();

    await pressControl(/Some photos couldn't be loaded/);

    expect(screen.getByLabelText('Thursday 24 December, 1 photo')).toBeOnTheScreen();
  });
});

describe('Day Detail', () => {
  it("pages to the next photo's time and label", async () => {
    await openSunday([MORNING_PHOTO, AFTERNOON_PHOTO]);

    await pressControl('Next photo');

    expect(screen.getByText('14:15')).toBeOnTheScreen();
    expect(screen.getByText('Nap')).toBeOnTheScreen();
  });

  it('warns that a deletion ends the streak', async () => {
    await openSunday(buildDailyPhotos('2027-01-10', 3));

    await pressControl('Delete photo');

    expect(screen.getByText(/your 3-day streak will end/)).toBeOnTheScreen();
  });

  it('keeps the photo if the deletion is cancelled', async () => {
    const device = await openSunday([MORNING_PHOTO]);

    await pressControl('Delete photo');
    await pressControl('Keep it');

    expect(listStoredPhotos(device)).toEqual([MORNING_PHOTO]);
  });

  it('deletes one photo after a double tap', async () => {
    const device = await openSunday([MORNING_PHOTO, AFTERNOON_PHOTO]);
    await pressControl('Delete photo');
    const deleteButton = screen.getByLabelText('Delete');

    // One batch, so that the dialog is still open for the second press.
    await changeDevice(() => {
      fireEvent.press(deleteButton);
      fireEvent.press(deleteButton);
    });

    expect(listStoredPhotos(device)).toEqual([AFTERNOON_PHOTO]);
  });

  it('shows the remaining photo after the last page is deleted', async () => {
    await openSunday([MORNING_PHOTO, AFTERNOON_PHOTO]);
    await pressControl('Next photo');

    await pressControl('Delete photo');
    await pressControl('Delete');

    expect(screen.getByText('Gym')).toBeOnTheScreen();
  });

  it('shows a placeholder and an explanation for a missing file', async () => {
    await openSunday([MORNING_PHOTO]);

    failImage(MORNING_PHOTO.filePath);

    expect(screen.getByTestId('missing-photo')).toBeOnTheScreen();
    expect(screen.getByText(/no longer on your phone/)).toBeOnTheScreen();
  });
});

describe('Home', () => {
  async function openHome() {
    const device = createDevice('2027-01-01T09:00');
    seedAlarms(device, [buildAlarm()]);
    seedPhotos(device, buildDailyPhotos('2027-01-01', 2));
    await renderApp(device);
  }

  it("opens Day Detail from this week's photo of the previous month", async () => {
    await openHome();

    await pressControl('Thursday 31 December, 1 photo');

    expect(screen.getByLabelText(/^Wake-up photo, Thu 31 Dec/)).toBeOnTheScreen();
  });

  it('opens Calendar from the streak chip', async () => {
    await openHome();

    await pressControl('2-day streak');

    expect(screen.getByText('January 2027')).toBeOnTheScreen();
  });
});
