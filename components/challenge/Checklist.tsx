import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { INK, PAPER, TINTS } from '@/constants/colors';
import { CORNERS, OUTLINE_WIDTH, SPACING } from '@/constants/layout';
import type { ChallengeFeedback } from '@/hooks/camera/useChallenge';
import { useIsNarrowPhone } from '@/hooks/layout/useIsNarrowPhone';
import type { Challenge } from '@/recognition/challenge/verdict';

import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';

interface ChecklistProps {
  challenge: Challenge;
  feedback: ChallengeFeedback | null;
}

interface ConditionProps {
  label: string;
  isMet: boolean;
}

const HAND_LABELS = { 1: ['V-sign'], 2: ['1st V', '2nd V'] };

/** One chip for each condition of the challenge, along the top of the picture. */
export function Checklist({ challenge, feedback }: ChecklistProps): ReactElement {
  const isOwnerInView = feedback?.status === 'makeVSign' || feedback?.status === 'hold';
  const vSignCount = feedback?.vSignCount ?? 0;

  return (
    <View style={styles.checklist}>
      {challenge.ownerSignatures.length > 0 && <Condition label="You" isMet={isOwnerInView} />}
      {HAND_LABELS[challenge.requiredVSignCount].map((label, index) => (
        <Condition key={label} label={label} isMet={index < vSignCount} />
      ))}
    </View>
  );
}

function Condition({ label, isMet }: ConditionProps): ReactElement {
  const isNarrowPhone = useIsNarrowPhone();

  return (
    <View
      accessible
      role="img"
      aria-label={`${label}: ${isMet ? 'seen' : 'not seen yet'}`}
      style={[styles.chip, isMet && styles.metChip]}
    >
      <Icon name={isMet ? 'checkmark-circle' : 'ellipse-outline'} size={18} />
      <AppText variant={isNarrowPhone ? 'caption' : 'detailBold'}>{label}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  checklist: {
    position: 'absolute',
    top: 10,
    left: 0,
    right: 0,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: 6,
  },
  chip: {
    ...CORNERS.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 3,
    paddingVertical: 5,
    paddingLeft: 6,
    paddingRight: SPACING.sm,
    borderWidth: OUTLINE_WIDTH,
    borderColor: INK,
    backgroundColor: PAPER,
  },
  metChip: { backgroundColor: TINTS.green },
});
