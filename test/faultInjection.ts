import type { FakeServices } from '@/dev/FakeServices';

/**
 * - `failure`: one call rejects.
 * - `outage`: one call rejects, and so does every later call to the same service during the action.
 * - `restart`: the process dies before one call, so no call from then on takes effect or settles. The
 *   scenario then calls `quitApp` and launches again. It must not advance the timers, which would time out
 *   the calls of the terminated process.
 */
export const FAULT_KINDS = ['failure', 'outage', 'restart'] as const;

export type FaultKind = (typeof FAULT_KINDS)[number];

/** A service and the names of its asynchronous methods. */
interface FaultTarget {
  service: object;
  methodNames: string[];
}

/** Resolves to the result of `action`, or to undefined if a restart interrupted it. */
type RunWithFault = <T>(targets: FaultTarget[], action: () => Promise<T>) => Promise<T | undefined>;

type AsyncMethods = Record<string, (...args: unknown[]) => Promise<unknown>>;

/** Returns a promise that never settles. */
export function createPendingPromise() {
  return new Promise<never>(() => undefined);
}

export function getStorageTarget({ storage }: FakeServices): FaultTarget {
  return { service: storage, methodNames: ['getItem', 'setItem', 'removeItem', 'getAllKeys'] };
}

export function getPhotoFilesTarget({ photoFiles }: FakeServices): FaultTarget {
  return {
    service: photoFiles,
    methodNames: ['importFile', 'listDirectories', 'listFiles', 'deleteFile', 'deleteAllFiles'],
  };
}

export function getSchedulerTarget({ scheduler }: FakeServices): FaultTarget {
  return {
    service: scheduler,
    methodNames: [
      'capabilities',
      'isVolumeLow',
      'getSnapshot',
      'schedule',
      'cancel',
      'scheduleReRing',
      'muteAlerts',
      'completeSessions',
    ],
  };
}

/**
 * Runs `scenario` once for each call that its action makes, with the fault at that call, and once with no
 * fault. The scenario arranges a new device, calls `runWithFault` once and asserts. It needs fake timers.
 */
export async function forEachFault(kind: FaultKind, scenario: (runWithFault: RunWithFault) => Promise<void>) {
  for (let callIndex = 0; ; callIndex += 1) {
    const injector = new FaultInjector(kind, callIndex);
    try {
      await scenario((targets, action) => injector.runAction(targets, action));
    } catch (error) {
      const failure = error as Error;
      failure.message = `With a ${kind} at call ${callIndex} (${injector.fault?.methodName}): ${failure.message}`;
      throw failure;
    }

    if (injector.fault) continue;
    if (callIndex === 0) throw new Error('The action called no method of the fault targets');
    return;
  }
}

class FaultInjector {
  fault: { service: object; methodName: string } | null = null;
  private callCount = 0;

  constructor(
    private readonly kind: FaultKind,
    private readonly callIndex: number,
  ) {}

  async runAction<T>(targets: FaultTarget[], action: () => Promise<T>) {
    const spies = targets.flatMap(({ service, methodNames }) =>
      methodNames.map((methodName) => this.interceptMethod(service as AsyncMethods, methodName)),
    );
    try {
      const result = action();
      await jest.advanceTimersByTimeAsync(0);
      return this.fault && this.kind === 'restart' ? undefined : await result;
    } finally {
      spies.forEach((spy) => spy.mockRestore());
    }
  }

  private interceptMethod(service: AsyncMethods, methodName: string) {
    const callOriginal = service[methodName].bind(service);

    return jest.spyOn(service, methodName).mockImplementation((...args) => {
      const isFaultyCall = this.callCount === this.callIndex;
      this.callCount += 1;
      if (isFaultyCall) this.fault = { service, methodName };

      if (this.kind === 'restart' && this.fault) return createPendingPromise();
      const shouldReject = isFaultyCall || (this.kind === 'outage' && this.fault?.service === service);
      return shouldReject
        ? Promise.reject(new Error(`Injected failure of ${methodName}`))
        : callOriginal(...args);
    });
  }
}
