import { useNavigation } from '@react-navigation/native';
import { selectionAsync } from 'expo-haptics';
import type { ReactElement } from 'react';

import type { AlarmDraft, PaidChoices } from '@/domain/alarms/alarm';
import { findLockedFeature, FREE_CHOICES, getEffectiveChoices } from '@/domain/alarms/paidChoices';
import { useAppStore } from '@/hooks/useAppStore';
import { selectFeatureAccess } from '@/store/membershipSlice';

import { AvatarGrid } from './AvatarGrid';
import { RingtoneList } from './RingtoneList';
import { TwoHandField } from './TwoHandField';
import { Section } from '../ui/Section';

interface PaidChoiceFieldsProps {
  draft: AlarmDraft;
  onChange: (choice: Partial<PaidChoices>) => void;
}

/** The avatar, the ringtone and the two-hand challenge. A locked choice opens Membership. */
export function PaidChoiceFields({ draft, onChange }: PaidChoiceFieldsProps): ReactElement {
  const navigation = useNavigation();
  const access = useAppStore(selectFeatureAccess);
  const choices = getEffectiveChoices(draft, access);

  function applyChoice(choice: Partial<PaidChoices>): void {
    const feature = findLockedFeature({ ...FREE_CHOICES, ...choice }, undefined, access);
    if (feature) navigation.navigate('Membership', { feature });
    else onChange(choice);
  }

  function selectOption(choice: Partial<PaidChoices>): void {
    void selectionAsync();
    applyChoice(choice);
  }

  return (
    <>
      <Section title="Panda">
        <AvatarGrid
          alarmId={draft.id}
          selectedId={choices.avatarId}
          hasAccess={access.avatars}
          onSelect={(avatarId) => selectOption({ avatarId })}
        />
      </Section>
      <Section title="Ringtone">
        <RingtoneList
          selectedId={choices.ringtoneId}
          hasAccess={access.ringtones}
          onSelect={(ringtoneId) => selectOption({ ringtoneId })}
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
