import { screen } from '@testing-library/react-native';

import type { FakeServices } from '@/dev/FakeServices';
import type { FrameObservation } from '@/recognition/FrameObservation';
import { FACE_PROFILE_COLLECTION } from '@/store/faceSlice';
import { completeEnrolment, ENROLMENT_DURATION_MS, FRAME_INTERVAL_MS, showScene } from '@/test/camera';
import { buildSignatures } from '@/test/faces';
import { buildFace } from '@/test/observations';
import { advanceTime, pressControl, renderApp } from '@/test/renderApp';
import { createEnrolledDevice } from '@/test/ringing';

/** Opens the screen from Settings, with the owner enrolled and the stranger in view. */
async function openEnrolment(device = createEnrolledDevice()) {
  device.camera.showScene('stranger');
  await renderApp(device);
  await pressControl('Settings', 'tab');
  await pressControl(/^Re-enrol face/);
  return device;
}

function readStoredSignatures(device: FakeServices) {
  return JSON.parse(device.storage.values.get(FACE_PROFILE_COLLECTION.key)!).records[0].signatures;
}

it('suggests taking glasses off until the user starts', async () => {
  await openEnrolment();

  await advanceTime(ENROLMENT_DURATION_MS);

  expect(screen.getByText(/^Take off any glasses/)).toBeOnTheScreen();
});

it('counts the samples', async () => {
  await openEnrolment();

  await pressControl('Start');
  await advanceTime(2000);

  expect(screen.getByText('3 of 5')).toBeOnTheScreen();
});

describe('a complete enrolment', () => {
  it('stores five signatures', async () => {
    const device = await openEnrolment();

    await completeEnrolment();

    expect(readStoredSignatures(device)).toEqual(buildSignatures('stranger'));
  });

  it('keeps no picture', async () => {
    const device = await openEnrolment();

    await completeEnrolment();

    expect(device.camera).toMatchObject({ exports: [], openFrameCount: 0 });
  });

  it('returns to Settings', async () => {
    await openEnrolment();

    await completeEnrolment();

    expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
  });
});

describe('an incomplete enrolment', () => {
  it('keeps the old profile when the user leaves', async () => {
    const device = await openEnrolment();
    await pressControl('Start');
    await advanceTime(2000);

    await pressControl('Back');
    await advanceTime(ENROLMENT_DURATION_MS);

    expect(readStoredSignatures(device)).toEqual(buildSignatures('owner'));
  });

  it('reports a failed save and offers to start again', async () => {
    const device = await openEnrolment();
    device.storage.isFull = true;

    await pressControl('Start');
    await advanceTime(ENROLMENT_DURATION_MS);

    expect(screen.getByText(/couldn't be saved/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Start' })).toBeOnTheScreen();
  });
});

describe('refused frames', () => {
  it.each<[string, Partial<FrameObservation>]>([
    ["It's too dark", { brightness: 10 }],
    ['Just you, please', { faces: [buildFace(), buildFace()] }],
    ['Move closer', { faces: [buildFace({ size: 0.1 })] }],
  ])('says "%s"', async (title, overrides) => {
    const device = await openEnrolment();
    device.recognizer.overrides = overrides;

    await pressControl('Start');
    await advanceTime(FRAME_INTERVAL_MS);

    expect(screen.getByText(title)).toBeOnTheScreen();
  });

  it("discards the first person's samples when a second person starts again", async () => {
    const device = await openEnrolment();
    await pressControl('Start');
    await showScene(device, 'owner', 1000);
    await showScene(device, 'stranger');

    await pressControl('Start again');
    await advanceTime(ENROLMENT_DURATION_MS);

    expect(readStoredSignatures(device)).toEqual(buildSignatures('stranger'));
  });
});

it('asks for a missing camera permission first', async () => {
  const device = createEnrolledDevice();
  device.permissions.statuses.camera = 'denied';
  await openEnrolment(device);

  await pressControl('Allow camera');

  expect(screen.getByRole('button', { name: 'Start' })).toBeOnTheScreen();
});
