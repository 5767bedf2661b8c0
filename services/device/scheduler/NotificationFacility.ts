import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import type { NotificationBehavior, SchedulableNotificationTriggerInput } from 'expo-notifications';
import { z } from 'zod';

import type { AlarmPlatform, Alert, Trigger } from '@/domain/alarms/triggers/trigger';
import {
  includesSession,
  type SessionKey,
  sessionKeySchema,
  toSessionKey,
} from '@/domain/ringing/ringSession';
import { RE_RING_DELAY_SECONDS, type SchedulerSnapshot } from '@/domain/ringing/schedulerSnapshot';

import type { AlarmFacility } from '../../AlarmScheduler';
import type { Clock } from '../../Clock';
import { toAlertContent } from './alertContent';
import type { NotificationsBinding } from './NotificationsBinding';
import { toNotificationTrigger } from './notificationTrigger';

const RE_RING_ID = 're-ring';

/** Each request carries its own state, so the pending requests are all that this class persists. */
const requestDataSchema = z.object({
  /** Empty for a repeating first notification. */
  sessions: z.array(sessionKeySchema),
  alert: z.object({ title: z.string(), ringtoneId: z.number() }),
});

type RequestData = z.infer<typeof requestDataSchema>;

/**
 * Rings through time-sensitive local notifications. A tap needs no handler: it brings the app to the
 * foreground, where reconciliation finds the due occurrence.
 */
export class NotificationFacility implements AlarmFacility {
  private readonly idsAddedSinceLaunch = new Set<string>();
  private postponedAt: Date | null = null;

  constructor(
    private readonly binding: NotificationsBinding,
    private readonly platform: AlarmPlatform,
    private readonly clock: Clock,
  ) {
    binding.setNotificationHandler({
      handleNotification: () => Promise.resolve(this.getForegroundBehavior()),
    });
  }

  schedule({ id, alarmId, dueLocal, schedule, alert }: Trigger): Promise<void> {
    const sessions = dueLocal === null ? [] : [{ alarmId, dueLocal }];
    const trigger = toNotificationTrigger(schedule, this.platform, this.binding.SchedulableTriggerInputTypes);
    return this.addRequest(id, { sessions, alert }, trigger);
  }

  async cancel(triggerIds: readonly string[]): Promise<void> {
    await Promise.all(triggerIds.map((id) => this.binding.cancelScheduledNotificationAsync(id)));
  }

  async scheduleReRing(sessions: readonly SessionKey[], alert: Alert): Promise<void> {
    const openSessions = (await this.readRequests()).get(RE_RING_ID)?.sessions ?? [];
    const newSessions = sessions.filter((key) => !includesSession(openSessions, key)).map(toSessionKey);
    // Replacing the request restarts its interval.
    if (newSessions.length > 0 || this.isUnconfirmed(RE_RING_ID)) {
      await this.addReRing({ sessions: [...openSessions, ...newSessions], alert });
    }
  }

  async postponeReRing(): Promise<void> {
    // On Android the app plays on the media stream, which may be muted, so notifications keep their sound.
    if (this.platform === 'android') return;

    this.postponedAt = this.clock.getNow();
    await this.binding.dismissAllNotificationsAsync();
  }

  async completeSessions(sessions: readonly SessionKey[]): Promise<void> {
    await this.binding.dismissAllNotificationsAsync();

    for (const [id, data] of await this.readRequests()) {
      if (!data?.sessions.some((key) => includesSession(sessions, key))) continue;

      const remaining = data.sessions.filter((key) => !includesSession(sessions, key));
      // Only the re-ring is for more than one session.
      await (remaining.length > 0 ? this.addReRing({ ...data, sessions: remaining }) : this.cancel([id]));
    }
  }

  async getSnapshot(): Promise<SchedulerSnapshot> {
    const requests = await this.readRequests();
    return {
      triggers: [...requests]
        .filter(([id]) => id !== RE_RING_ID)
        .map(([id, data]) => ({
          id,
          mode: 'notification',
          session: data?.sessions.at(0),
          isUnconfirmed: this.isUnconfirmed(id),
        })),
      // Clearing a notification produces no event, so no stop is ever counted.
      openSessions: (requests.get(RE_RING_ID)?.sessions ?? []).map((key) => ({ ...key, stopCount: 0 })),
      completedSessions: [],
      isAlerting: false,
      reRingAt: null,
      hasRepeatingReRing: requests.has(RE_RING_ID),
    };
  }

  subscribe(listener: () => void): () => void {
    const subscription = this.binding.addNotificationReceivedListener(listener);
    return () => subscription.remove();
  }

  /** Android's Force stop removes the system alarm behind a request, which expo-notifications still lists. */
  private isUnconfirmed(identifier: string): boolean {
    return this.platform === 'android' && !this.idsAddedSinceLaunch.has(identifier);
  }

  private getForegroundBehavior(): NotificationBehavior {
    const isAudible =
      this.postponedAt === null ||
      Math.abs(differenceInSeconds(this.clock.getNow(), this.postponedAt)) >= RE_RING_DELAY_SECONDS;
    return {
      shouldPlaySound: isAudible,
      shouldShowBanner: isAudible,
      shouldShowList: isAudible,
      shouldSetBadge: false,
    };
  }

  private async readRequests(): Promise<Map<string, RequestData | undefined>> {
    const requests = await this.binding.getAllScheduledNotificationsAsync();
    return new Map(
      requests.map(({ identifier, content }) => [identifier, requestDataSchema.safeParse(content.data).data]),
    );
  }

  private addReRing(data: RequestData): Promise<void> {
    const type = this.binding.SchedulableTriggerInputTypes.TIME_INTERVAL;
    return this.addRequest(RE_RING_ID, data, { type, seconds: RE_RING_DELAY_SECONDS, repeats: true });
  }

  private async addRequest(
    identifier: string,
    data: RequestData,
    trigger: SchedulableNotificationTriggerInput,
  ): Promise<void> {
    const { title, body, soundName } = toAlertContent(data.alert);
    await this.binding.scheduleNotificationAsync({
      identifier,
      content: { title, body, sound: soundName, interruptionLevel: 'timeSensitive', data },
      trigger:
        this.platform === 'android'
          ? { ...trigger, channelId: await this.createChannel(data.alert) }
          : trigger,
    });
    this.idsAddedSinceLaunch.add(identifier);
  }

  /** Android fixes the sound of a channel, so each ringtone has its own. Resolves to the channel's id. */
  private async createChannel(alert: Alert): Promise<string> {
    const { channelName, soundName } = toAlertContent(alert);
    const channelId = `ringtone-${alert.ringtoneId}`;
    await this.binding.setNotificationChannelAsync(channelId, {
      name: `${channelName} with ringtone ${alert.ringtoneId}`,
      importance: this.binding.AndroidImportance.HIGH,
      sound: soundName,
      audioAttributes: { usage: this.binding.AndroidAudioUsage.ALARM },
      enableVibrate: true,
    });
    return channelId;
  }
}
