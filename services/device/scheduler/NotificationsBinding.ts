import type * as ExpoNotifications from 'expo-notifications';

export interface PendingRequest {
  identifier: string;
  content: { data?: Record<string, unknown> };
}

/** The part of expo-notifications that alarms use. */
export interface NotificationsBinding extends Pick<
  typeof ExpoNotifications,
  | 'AndroidAudioUsage'
  | 'AndroidImportance'
  | 'SchedulableTriggerInputTypes'
  | 'cancelScheduledNotificationAsync'
  | 'dismissAllNotificationsAsync'
  | 'scheduleNotificationAsync'
  | 'setNotificationChannelAsync'
> {
  addNotificationReceivedListener(listener: () => void): { remove(): void };
  getAllScheduledNotificationsAsync(): Promise<PendingRequest[]>;
  setNotificationHandler(handler: {
    handleNotification: () => Promise<ExpoNotifications.NotificationBehavior>;
  }): void;
}
