import { advanceTimeTo } from '@/test/alarmDevice';
import { buildAlarm, seedAlarms } from '@/test/alarms';
import { createDevice, launchStore } from '@/test/device';
import { buildSignatures, seedFaceProfile } from '@/test/faces';

import { FACE_PROFILE_COLLECTION, selectIsFaceEnrolled } from '../faceSlice';

const OLD_SIGNATURES = buildSignatures('owner');
const NEW_SIGNATURES = buildSignatures('stranger');

async function launchEnrolledStore(overrides?: Parameters<typeof seedFaceProfile>[1]) {
  const device = createDevice('2027-01-11T06:59');
  seedFaceProfile(device, overrides);
  seedAlarms(device, [buildAlarm()]);
  return { device, ...(await launchStore(device)) };
}

describe('loading', () => {
  it('counts a stored profile as enrolled', async () => {
    const { getState } = await launchEnrolledStore();

    expect(selectIsFaceEnrolled(getState())).toBe(true);
  });

  it('keeps the face check after one failed read', async () => {
    const device = createDevice();
    const { getState } = await launchStore(device);
    seedFaceProfile(device);
    jest.spyOn(device.storage, 'getItem').mockRejectedValueOnce(new Error('Injected failure'));

    await getState().loadFaceProfile();

    expect(selectIsFaceEnrolled(getState())).toBe(true);
  });

  it('counts a profile from another model as not enrolled', async () => {
    const { getState } = await launchEnrolledStore({ modelId: 'older-model' });

    expect(selectIsFaceEnrolled(getState())).toBe(false);
  });

  it('reports a profile with fewer than five signatures as invalid', async () => {
    const { getState } = await launchEnrolledStore({ signatures: OLD_SIGNATURES.slice(1) });

    expect(getState().unreadableCollections).toMatchObject([{ problem: 'invalidRecords' }]);
  });
});

describe('saveFaceProfile', () => {
  it('replaces the profile, also after a restart', async () => {
    const { device, getState, quitApp } = await launchEnrolledStore();

    await getState().saveFaceProfile(NEW_SIGNATURES);
    quitApp();
    const restartedStore = await launchStore(device);

    expect(restartedStore.getState().faceProfile).toEqual({
      signatures: NEW_SIGNATURES,
      enrolledAt: '2027-01-11T05:59:00.000Z',
      modelId: device.recognizer.modelId,
    });
  });

  it('keeps the old profile when storage is full', async () => {
    const { device, getState } = await launchEnrolledStore();
    device.storage.isFull = true;

    const result = await getState().saveFaceProfile(NEW_SIGNATURES);

    expect(result).toBe('storageFailed');
    expect(getState().faceProfile?.signatures).toEqual(OLD_SIGNATURES);
  });

  it('is rejected while an alarm rings', async () => {
    const { device, getState } = await launchEnrolledStore();
    await advanceTimeTo(device, '2027-01-11T07:00:05');

    const result = await getState().saveFaceProfile(NEW_SIGNATURES);

    expect(result).toBe('ringing');
    expect(getState().faceProfile?.signatures).toEqual(OLD_SIGNATURES);
  });
});

describe('eraseFaceProfile', () => {
  it('leaves no face enrolled', async () => {
    const { getState } = await launchEnrolledStore();

    await getState().eraseFaceProfile();

    expect(selectIsFaceEnrolled(getState())).toBe(false);
  });

  it("removes another model's signatures from storage too", async () => {
    const { device, getState } = await launchEnrolledStore({ modelId: 'older-model' });

    await getState().eraseFaceProfile();

    expect(device.storage.values.has(FACE_PROFILE_COLLECTION.key)).toBe(false);
  });

  it('is rejected while an alarm rings', async () => {
    const { device, getState } = await launchEnrolledStore();
    await advanceTimeTo(device, '2027-01-11T07:00:05');

    const result = await getState().eraseFaceProfile();

    expect(result).toBe('ringing');
    expect(selectIsFaceEnrolled(getState())).toBe(true);
  });
});
