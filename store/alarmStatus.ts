import { ALARMS_COLLECTION } from './alarms/collections';
import type { AppState } from './AppState';

/** False if the app may use neither the system alarm facility nor notifications. */
export function selectCanRing({ settings, permissions }: AppState): boolean {
  return settings.alarmMode === 'system' || permissions.notifications === 'granted';
}

/** False if storage may hold alarms that are missing from `alarms`. */
export function selectAreAlarmsReadable({ unreadableCollections }: AppState): boolean {
  return !unreadableCollections.some(({ collection }) => collection.key === ALARMS_COLLECTION.key);
}
