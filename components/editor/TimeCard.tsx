import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';
import type { Alarm, AlarmDraft } from '@/domain/alarms/alarm';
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
import { PANDA_OVERHANG, PeekingPanda } from '../ui/PeekingPanda';

interface TimeCardProps {
  draft: AlarmDraft;
  onPress: () => void;
}

const PENCIL_SIZE = 40;

function describeNextRing(
  draft: AlarmDraft,
  savedAlarm: Alarm | undefined,
  now: Date,
): { caption: string; countdown: string } {
  if (savedAlarm?.isOverLimit) return { caption: "Won't ring while it's locked", countdown: '' };
  if (findDraftErrors(draft)?.days) return { caption: 'No day chosen yet', countdown: '' };

  const dueAt = getNextOccurrence(draft, now);
  const verb = savedAlarm?.enabled === false ? 'Save to ring' : 'Rings';
  return { caption: `${verb} ${formatRelativeDay(dueAt, now)}, in `, countdown: formatCountdown(dueAt, now) };
}

export function TimeCard({ draft, onPress }: TimeCardProps): ReactElement {
  const colors = useColors();
  const now = useAppStore((state) => state.now);
  const uses24HourClock = useAppStore((state) => state.formats.uses24HourClock);
  const savedAlarm = useAppStore((state) => state.alarms.find(({ id }) => id === draft.id));
  const { caption, countdown } = describeNextRing(draft, savedAlarm, now);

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
          <PeekingPanda />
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
});
