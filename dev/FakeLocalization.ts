import type { DeviceFormats, Localization } from '@/services/Localization';

export class FakeLocalization implements Localization {
  formats: DeviceFormats = { uses24HourClock: true, firstWeekday: 1 };

  getFormats(): DeviceFormats {
    return { ...this.formats };
  }
}
