import { Mutex } from 'async-mutex';
import type * as Brightness from 'expo-brightness';
import type * as KeepAwake from 'expo-keep-awake';

import type { Display } from '../Display';

type BrightnessBinding = Pick<
  typeof Brightness,
  'getBrightnessAsync' | 'setBrightnessAsync' | 'restoreSystemBrightnessAsync'
>;
type KeepAwakeBinding = Pick<typeof KeepAwake, 'activateKeepAwakeAsync' | 'deactivateKeepAwake'>;

const FULL_BRIGHTNESS = 1;
/** The darkest screen reaches FULL_BRIGHTNESS in 4 s. */
const BRIGHTNESS_STEP = 0.025;
const STEP_INTERVAL_MS = 100;
/** With adaptive brightness on, Android reads a hidden setting that some phones do not have. */
const UNREADABLE_BRIGHTNESS = 0.2;

export class DeviceDisplay implements Display {
  /** A fill light must not read the initial brightness before the previous one has restored it. */
  private readonly mutex = new Mutex();

  constructor(
    private readonly brightness: BrightnessBinding,
    private readonly keepAwake: KeepAwakeBinding,
  ) {}

  startFillLight(): () => void {
    let initialBrightness: number;
    let stopRamp: () => void;

    this.enqueueCall(() => this.keepAwake.activateKeepAwakeAsync());
    this.enqueueCall(async () => {
      initialBrightness = await this.brightness.getBrightnessAsync().catch(() => UNREADABLE_BRIGHTNESS);
      stopRamp = this.startRamp(initialBrightness);
    });

    return () => {
      this.enqueueCall(() => stopRamp());
      // iOS needs the first call. Android needs the second, which removes the window's override.
      this.enqueueCall(() => this.brightness.setBrightnessAsync(initialBrightness));
      this.enqueueCall(() => this.brightness.restoreSystemBrightnessAsync());
      this.enqueueCall(() => this.keepAwake.deactivateKeepAwake());
    };
  }

  private startRamp(initialBrightness: number): () => void {
    let level = initialBrightness;
    const timer = setInterval(() => {
      level = Math.min(level + BRIGHTNESS_STEP, FULL_BRIGHTNESS);
      this.brightness.setBrightnessAsync(level).catch(() => undefined);
      if (level === FULL_BRIGHTNESS) clearInterval(timer);
    }, STEP_INTERVAL_MS);
    return () => clearInterval(timer);
  }

  /** Ignores a rejection: Android rejects these calls once the activity is gone, and its settings with it. */
  private enqueueCall(call: () => Promise<void> | void): void {
    this.mutex.runExclusive(call).catch(() => undefined);
  }
}
