import type { AppLifecycle } from '@/services/AppLifecycle';

import { Emitter } from './Emitter';

export class FakeLifecycle extends Emitter implements AppLifecycle {
  private state: 'foreground' | 'background' = 'foreground';

  isForeground(): boolean {
    return this.state === 'foreground';
  }

  enterForeground(): void {
    this.state = 'foreground';
    this.notifyListeners();
  }

  enterBackground(): void {
    this.state = 'background';
    this.notifyListeners();
  }
}
