import type { ReactElement } from 'react';

import type { AlarmDraft, PaidChoices } from '@/domain/alarms/alarm';
import { findLockedFeature, FREE_CHOICES, getEffectiveChoices } from '@/domain/alarms/paidChoices';
import { useAppStore } from '@/hooks/useAppStore';
import { useMembershipOffer } from '@/hooks/useMembershipOffer';
import { selectFeatureAccess } from '@/store/membershipSlice';

import { Section } from '../ui/Section';
import { AvatarGrid } from './AvatarGrid';
import { RingtoneList } from './RingtoneList';
import { TwoHandField } from './TwoHandField';

interface PaidChoiceFieldsProps {
  draft: AlarmDraft;
  onChange: (choice: Partial<PaidChoices>) => void;
}

/** The avatar, the ringtone and the two-hand challenge. A locked choice opens Membership. */
export function PaidChoiceFields({ draft, onChange }: PaidChoiceFieldsProps): ReactElement {
  const offerMembership = useMembershipOffer();
  const access = useAppStore(selectFeatureAccess);
  const choices = getEffectiveChoices(draft, access);

  function applyChoice(choice: Partial<PaidChoices>): void {
    const feature = findLockedFeature({ ...FREE_CHOICES, ...choice }, undefined, access);
    if (feature) offerMembership(feature, () => onChange(choice));
    else onChange(choice);
  }

  return (
    <>
      <Section title="Panda">
        <AvatarGrid
          alarmId={draft.id}
          selectedId={choices.avatarId}
          hasAccess={access.avatars}
          onSelect={(avatarId) => applyChoice({ avatarId })}
        />
      </Section>
      <Section title="Ringtone">
        <RingtoneList
          selectedId={choices.ringtoneId}
          hasAccess={access.ringtones}
          onSelect={(ringtoneId) => applyChoice({ ringtoneId })}
        />
      </Section>
      <Section title="For heavy sleepers">
        <TwoHandField
          isEnabled={choices.twoHand}
          hasAccess={access.twoHand}
          onChange={(twoHand) => applyChoice({ twoHand })}
        />
      </Section>
    </>
  );
}
