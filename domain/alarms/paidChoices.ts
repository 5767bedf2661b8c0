import type { FeatureAccess, PaidFeature } from '../membership/featureAccess';
import type { PaidChoices } from './alarm';

export const FREE_CHOICES: PaidChoices = { avatarId: 1, ringtoneId: 1, twoHand: false };

/** Returns the choices that apply under `access`. The saved ones are kept, so they return on renewal. */
export function getEffectiveChoices(choices: PaidChoices, access: FeatureAccess): PaidChoices {
  return {
    avatarId: access.avatars ? choices.avatarId : FREE_CHOICES.avatarId,
    ringtoneId: access.ringtones ? choices.ringtoneId : FREE_CHOICES.ringtoneId,
    twoHand: access.twoHand && choices.twoHand,
  };
}

/** Returns a feature that `draft` needs and `access` lacks. A choice already in `saved` needs none. */
export function findLockedFeature(
  draft: PaidChoices,
  saved: PaidChoices | undefined,
  access: FeatureAccess,
): PaidFeature | null {
  const effective = getEffectiveChoices(draft, access);
  const isLocked = (field: keyof PaidChoices): boolean =>
    draft[field] !== effective[field] && draft[field] !== saved?.[field];

  if (isLocked('avatarId')) return 'avatars';
  if (isLocked('ringtoneId')) return 'ringtones';
  if (isLocked('twoHand')) return 'twoHand';
  return null;
}
