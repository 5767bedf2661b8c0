import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import peekingPanda from '@/assets/images/panda-peek.png';
import { SPACING } from '@/constants/layout';
import type { AlarmDraft } from '@/domain/alarms/alarm';
import { findDraftErrors } from '@/domain/alarms/draft';
import { getNextOccurrence } from '@/domain/alarms/occurrence';
import { formatTime } from '@/domain/clockTime';
import { formatCountdown, formatRelativeDay } from '@/domain/relativeTime';
import { useAppStore } from '@/hooks/useAppStore';
import { useColors } from '@/hooks/useColors';

import { TimeText } from '../alarms/TimeText';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';

interface TimeCardProps {
  draft: AlarmDraft;
  onPress: () => void;
}

const PANDA_SIZE = { width: 86, height: 56 };
/** The rest of the panda, its paws, overlaps the card. */
const PANDA_OVERHANG = 51;
const PENCIL_SIZE = 40;

export function TimeCard({ draft, onPress }: TimeCardProps): ReactElement {
  const colors = useColors();
  const now = useAppStore((state) => state.now);
  const uses24HourClock = useAppStore((state) => state.formats.uses24HourClock);
  const isDisabled = useAppStore((state) =>
    state.alarms.some(({ id, enabled }) => id === draft.id && !enabled),
  );

  const nextOccurrence = findDraftErrors(draft)?.days ? null : getNextOccurrence(draft, now);
  const verb = isDisabled ? 'Save to ring' : 'Rings';
  const caption = nextOccurrence
    ? `${verb} ${formatRelativeDay(nextOccurrence, now)}, in `
    : 'No day chosen yet';
  const countdown = nextOccurrence ? formatCountdown(nextOccurrence, now) : '';

  return (
    <Pressable
      role="button"
      aria-label={`Time, ${formatTime(draft, uses24HourClock)}. ${caption}${countdown}`}
      accessibilityHint="Changes the time"
      onPress={onPress}
      style={styles.target}
    >
      {({ pressed }) => (
        <>
          <Card isPressed={pressed} style={styles.card}>
            <View style={styles.timeLine}>
              <TimeText time={draft} variant="displayTime" />
              <View style={[styles.pencil, { backgroundColor: colors.surfaceVariant }]}>
                <Icon name="pencil" size={20} />
              </View>
            </View>
            <AppText variant="detail" color="textSecondary" align="center">
              {caption}
              <AppText variant="detailBold" color="successText">
                {countdown}
              </AppText>
            </AppText>
          </Card>
          <Image accessibilityLabel="" source={peekingPanda} style={styles.panda} />
        </>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: { marginTop: -SPACING.sm, paddingTop: PANDA_OVERHANG },
  card: { paddingHorizontal: SPACING.sm, paddingTop: 2, paddingBottom: SPACING.md },
  timeLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: SPACING.sm,
  },
  pencil: {
    width: PENCIL_SIZE,
    height: PENCIL_SIZE,
    borderRadius: PENCIL_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  panda: { ...PANDA_SIZE, position: 'absolute', top: 0, right: SPACING.page },
});
