import { launchRingingApp } from '@/test/AlarmApp';
import {
  createPendingPromise,
  forEachFault,
  getPhotoFilesTarget,
  getSchedulerTarget,
  getStorageTarget,
} from '@/test/faultInjection';

test('a photo save that stalls for 3 s does not keep the session open', async () => {
  const app = await launchRingingApp();
  jest.spyOn(app.device.photoFiles, 'importFile').mockImplementation(createPendingPromise);

  void app.completeHold();
  await jest.advanceTimersByTimeAsync(3000);

  expect((await app.scheduler.getSnapshot()).openSessions).toEqual([]);
});

test.each(['android', 'ios'] as const)(
  'on %s, a restart at any call of a dismissal still ends with one photo',
  async (platform) => {
    await forEachFault('restart', async (runWithFault) => {
      const app = await launchRingingApp({ platform });
      const targets = [getStorageTarget, getPhotoFilesTarget, getSchedulerTarget].map((getTarget) =>
        getTarget(app.device),
      );
      await runWithFault(targets, () => app.completeHold());

      await app.restartApp();
      if (app.state.ringing) await app.completeHold();

      expect(app.countPhotos()).toBe(1);
    });
  },
);
