import { AVATARS, getAvatar } from '@/constants/avatars';
import { FREE_CHOICES } from '@/domain/alarms/paidChoices';
import { getTintIndex } from '@/domain/alarms/tint';

/** The default avatar takes the alarm's own tint; every other avatar keeps its own. */
export function getAlarmTint(alarmId: string, avatarId: number): string {
  return avatarId === FREE_CHOICES.avatarId ? AVATARS[getTintIndex(alarmId)].tint : getAvatar(avatarId).tint;
}
