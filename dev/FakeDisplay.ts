import type { Display } from '@/services/Display';

export class FakeDisplay implements Display {
  isFillLightOn = false;

  startFillLight(): () => void {
    this.isFillLightOn = true;
    return () => {
      this.isFillLightOn = false;
    };
  }
}
