import { AVATARS } from '@/constants/avatars';
import { RINGTONES } from '@/constants/ringtones';
import { ACCESS_BY_TIER, type PaidFeature } from '@/domain/membership/featureAccess';

import type { IconName } from '../ui/Icon';

export interface FeatureDescription {
  id: PaidFeature;
  icon: IconName;
  /** The row title in the tier comparison. */
  name: string;
  /** What a member gains. */
  benefit: string;
  /** Present for a feature that the free tier has in a smaller quantity. */
  quantities?: { free: number; paid: number };
}

export const PAID_FEATURES: readonly FeatureDescription[] = [
  {
    id: 'alarmLimit',
    icon: 'alarm-outline',
    name: 'Alarms',
    benefit: 'Unlimited alarms',
    quantities: { free: ACCESS_BY_TIER.free.alarmLimit, paid: ACCESS_BY_TIER.vip.alarmLimit },
  },
  {
    id: 'avatars',
    icon: 'paw-outline',
    name: 'Panda avatars',
    benefit: `All ${AVATARS.length} pandas`,
    quantities: { free: 1, paid: AVATARS.length },
  },
  {
    id: 'ringtones',
    icon: 'musical-notes-outline',
    name: 'Ringtones',
    benefit: `All ${RINGTONES.length} ringtones`,
    quantities: { free: 1, paid: RINGTONES.length },
  },
  { id: 'album', icon: 'download-outline', name: 'Save to album', benefit: 'Saving to your album' },
  { id: 'twoHand', icon: 'hand-left-outline', name: 'Two-hand challenge', benefit: 'The two-hand challenge' },
  { id: 'frames', icon: 'image-outline', name: 'Panda photo frames', benefit: 'Panda photo frames' },
  { id: 'collage', icon: 'images-outline', name: 'Monthly collage', benefit: 'A collage of every month' },
];
