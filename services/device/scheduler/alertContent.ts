import type { Alert } from '@/domain/alarms/triggers/trigger';
import type { AlertContent } from '@/modules/system-alarm/SystemAlarm.types';

export function toAlertContent({ title, ringtoneId }: Alert): AlertContent {
  return {
    title,
    body: 'Show your V-sign to stop the alarm.',
    unlockBody: 'Unlock your phone, then show your V-sign.',
    openButtonText: 'Open camera',
    stopButtonText: 'Stop for 1 minute',
    channelName: 'Alarms',
    soundName: `ringtone_${ringtoneId}.wav`,
  };
}
