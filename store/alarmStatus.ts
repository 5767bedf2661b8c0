import { ALARMS_COLLECTION } from './alarms/collections';
import type { AppState } from './AppState';
import { selectIsCollectionReadable } from './storageSlice';

/** False if the app may use neither the system alarm facility nor notifications. */
export function selectCanRing({ settings, permissions }: AppState): boolean {
  return settings.alarmMode === 'system' || permissions.notifications === 'granted';
}

/** False if storage may hold alarms that are missing from `alarms`. */
export function selectAreAlarmsReadable(state: AppState): boolean {
  return selectIsCollectionReadable(state, ALARMS_COLLECTION);
}
