import type { ProductId } from '@/domain/membership/products';
import { createDevice, launchStore, seedSettings } from '@/test/device';
import { seedPlan } from '@/test/membership';
import { buildNewPhoto, buildPhoto } from '@/test/photos';

import { selectActiveFrameId, selectPhotoFrameId } from '../selectors';

const PHOTO = buildPhoto('2027-01-10T07:00');

async function launchWithPlan(plan: ProductId | 'free', frameId: number | null = null) {
  const device = createDevice();
  if (plan !== 'free') seedPlan(device, plan);
  seedSettings(device, { frameId });
  return { device, ...(await launchStore(device)) };
}

describe('saveToAlbum', () => {
  it.each([
    ['free', 'original', 'featureLocked'],
    ['annualVip', 'original', 'saved'],
    ['lifetimeVip', 'framedPhoto', 'featureLocked'],
    ['lifetimeVip', 'collage', 'featureLocked'],
    ['lifetimeSvip', 'framedPhoto', 'saved'],
    ['lifetimeSvip', 'collage', 'saved'],
  ] as const)('on plan %s, for kind %s, gives %s', async (plan, kind, expectedOutcome) => {
    const { device, getState } = await launchWithPlan(plan);

    const outcome = await getState().saveToAlbum({ kind, photo: PHOTO, viewRef: { current: null } });

    expect(outcome).toBe(expectedOutcome);
    expect(device.album.savedImages).toHaveLength(expectedOutcome === 'saved' ? 1 : 0);
  });

  it('reports a failure when the photo library is full', async () => {
    const { device, getState } = await launchWithPlan('annualVip');
    device.album.isFull = true;

    expect(await getState().saveToAlbum({ kind: 'original', photo: PHOTO })).toBe('failed');
  });
});

describe('frames', () => {
  it('cannot be chosen without SVIP', async () => {
    const { getState } = await launchWithPlan('lifetimeVip');

    await getState().chooseFrame(2);

    expect(getState().settings.frameId).toBeNull();
  });

  it.each([
    ['lifetimeSvip', 2],
    ['lifetimeVip', null],
  ] as const)('on plan %s give a new photo the frame %s', async (plan, expectedFrameId) => {
    const { getState } = await launchWithPlan(plan, 2);

    expect(await getState().addPhoto(buildNewPhoto())).toMatchObject({ frameId: expectedFrameId });
  });

  it('stay on a photo after another one is chosen', async () => {
    const { getState } = await launchWithPlan('lifetimeSvip', 2);

    expect(selectPhotoFrameId(getState(), { ...PHOTO, frameId: 1 })).toBe(1);
  });

  it('apply to a photo that was taken without one', async () => {
    const { getState } = await launchWithPlan('lifetimeSvip', 2);

    expect(selectPhotoFrameId(getState(), PHOTO)).toBe(2);
  });

  it('are hidden after a downgrade', async () => {
    const { getState } = await launchWithPlan('free', 2);

    expect(selectPhotoFrameId(getState(), { ...PHOTO, frameId: 1 })).toBeNull();
  });

  it('return on renewal, even if the plain print was confirmed meanwhile', async () => {
    const { device, getState, quitApp } = await launchWithPlan('free', 2);
    await getState().chooseFrame(null);
    quitApp();

    seedPlan(device, 'lifetimeSvip');
    const renewed = await launchStore(device);

    expect(selectActiveFrameId(renewed.getState())).toBe(2);
  });
});
