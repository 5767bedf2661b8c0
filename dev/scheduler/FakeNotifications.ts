import { daysInWeek, millisecondsInSecond } from 'date-fns/constants';
import type {
  NotificationBehavior,
  NotificationChannelInput,
  NotificationRequestInput,
  NotificationTriggerInput,
} from 'expo-notifications';

import { ALL_WEEKDAYS } from '@/domain/weekdays';
import type { NotificationsBinding, PendingRequest } from '@/services/device/scheduler/NotificationsBinding';

import { Emitter } from '../Emitter';
import type { FakeClock } from '../FakeClock';
import type { FakeLifecycle } from '../FakeLifecycle';
import type { FakePermissions } from '../FakePermissions';
import { type FakeSchedule, FakeTriggerQueue } from './FakeTriggerQueue';

const SOUND_DURATION_MS = 29_000;

/** expo-notifications in memory. Its enums are repeated here, because importing them needs the native module. */
export class FakeNotifications implements NotificationsBinding {
  readonly AndroidAudioUsage = { ALARM: 4 } as NotificationsBinding['AndroidAudioUsage'];
  readonly AndroidImportance = { HIGH: 6 } as NotificationsBinding['AndroidImportance'];
  readonly SchedulableTriggerInputTypes = {
    CALENDAR: 'calendar',
    DAILY: 'daily',
    DATE: 'date',
    TIME_INTERVAL: 'timeInterval',
    WEEKLY: 'weekly',
  } as NotificationsBinding['SchedulableTriggerInputTypes'];

  readonly queue: FakeTriggerQueue<NotificationRequestInput>;
  readonly channels = new Map<string, NotificationChannelInput>();
  /** The most requests that were ever pending at once. */
  peakRequestCount = 0;
  private sound: { name: string; endsAtMs: number } | null = null;
  private handleNotification: (() => Promise<NotificationBehavior>) | null = null;
  private readonly receptions = new Emitter();

  constructor(
    private readonly clock: FakeClock,
    permissions: FakePermissions,
    private readonly lifecycle: FakeLifecycle,
  ) {
    this.queue = new FakeTriggerQueue(clock, ({ payload }, outcome) => {
      if (outcome === 'fired' && permissions.statuses.notifications === 'granted')
        void this.deliverRequest(payload);
    });
  }

  scheduleNotificationAsync(request: NotificationRequestInput): Promise<string> {
    const { identifier = '', trigger } = request;
    this.queue.addTrigger(identifier, toSchedule(trigger), request);
    this.peakRequestCount = Math.max(this.peakRequestCount, this.queue.listTriggers().length);
    return Promise.resolve(identifier);
  }

  cancelScheduledNotificationAsync(identifier: string): Promise<void> {
    this.queue.removeTrigger(identifier);
    return Promise.resolve();
  }

  getAllScheduledNotificationsAsync(): Promise<PendingRequest[]> {
    const triggers = this.queue.listTriggers();
    return Promise.resolve(triggers.map(({ id, payload }) => ({ identifier: id, content: payload.content })));
  }

  dismissAllNotificationsAsync(): Promise<void> {
    this.sound = null;
    return Promise.resolve();
  }

  setNotificationChannelAsync(channelId: string, channel: NotificationChannelInput): Promise<null> {
    this.channels.set(channelId, channel);
    return Promise.resolve(null);
  }

  setNotificationHandler(handler: { handleNotification: () => Promise<NotificationBehavior> }): void {
    this.handleNotification = handler.handleNotification;
  }

  addNotificationReceivedListener(listener: () => void): { remove(): void } {
    return { remove: this.receptions.subscribe(listener) };
  }

  getSoundName(): string | null {
    return this.sound && this.clock.getNow().getTime() < this.sound.endsAtMs ? this.sound.name : null;
  }

  private async deliverRequest({ content }: NotificationRequestInput): Promise<void> {
    const sound = {
      name: String(content.sound),
      endsAtMs: this.clock.getNow().getTime() + SOUND_DURATION_MS,
    };
    if (this.lifecycle.isForeground()) {
      this.receptions.notifyListeners();
      if (!(await this.handleNotification?.())?.shouldPlaySound) return;
    }
    this.sound = sound;
  }
}

function toSchedule(trigger: NotificationTriggerInput): FakeSchedule {
  const fields: Partial<Record<string, unknown>> = { ...trigger };
  const getField = (name: string): number => Number(fields[name]);
  const time = { hour: getField('hour'), minute: getField('minute') };

  switch (fields.type) {
    case 'daily':
      return { type: 'weekly', ...time, weekdays: [...ALL_WEEKDAYS] };
    case 'weekly':
      return { type: 'weekly', ...time, weekdays: [getField('weekday') - 1 || daysInWeek] };
    case 'timeInterval':
      return { type: 'interval', intervalMs: getField('seconds') * millisecondsInSecond };
    case 'date':
      return { type: 'instant', epochMs: getField('date') };
    case 'calendar': {
      const date = new Date(getField('year'), getField('month') - 1, getField('day'));
      return { type: 'instant', epochMs: date.setHours(time.hour, time.minute, getField('second')) };
    }
    default:
      throw new TypeError(`trigger.type is not simulated; received ${JSON.stringify(fields.type)}`);
  }
}
