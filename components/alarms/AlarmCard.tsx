import { type ReactElement, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { CORNERS, SPACING } from '@/constants/layout';
import type { Alarm } from '@/domain/alarms/alarm';
import { getEffectiveChoices } from '@/domain/alarms/paidChoices';
import { formatRepeatSummary } from '@/domain/alarms/repeat';
import { formatTime } from '@/domain/clockTime';
import { useIsNarrowPhone } from '@/hooks/layout/useIsNarrowPhone';
import { useAppStore } from '@/hooks/useAppStore';
import { selectFeatureAccess } from '@/store/membershipSlice';

import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { LockBadge } from '../ui/LockBadge';
import { PandaAvatar } from '../ui/PandaAvatar';
import { Switch } from '../ui/Switch';
import { Tag } from '../ui/Tag';
import { getAlarmTint } from './getAlarmTint';
import { TimeText } from './TimeText';

interface AlarmCardProps {
  alarm: Alarm;
  hasMirroredCorners: boolean;
  onEdit: () => void;
  onToggle: (isEnabled: boolean) => void;
  /** Offered as an accessibility action, because a screen reader takes over swipes. */
  onDelete: () => void;
}

const ACCESSIBILITY_ACTIONS = [{ name: 'delete', label: 'Delete' }];

export function AlarmCard({
  alarm,
  hasMirroredCorners,
  onEdit,
  onToggle,
  onDelete,
}: AlarmCardProps): ReactElement {
  const { uses24HourClock, firstWeekday } = useAppStore((state) => state.formats);
  const { avatarId, twoHand } = getEffectiveChoices(alarm, useAppStore(selectFeatureAccess));
  const isNarrowPhone = useIsNarrowPhone();
  const [isPressed, setIsPressed] = useState(false);

  const textColor = alarm.enabled ? 'text' : 'textSecondary';
  const repeatSummary = formatRepeatSummary(alarm, firstWeekday);
  const accessibleName = [
    formatTime(alarm, uses24HourClock),
    alarm.label,
    repeatSummary,
    twoHand && '2 hands',
    alarm.isOverLimit && 'locked',
  ]
    .filter(Boolean)
    .join(', ');

  return (
    <Card
      variant={alarm.enabled ? 'raised' : 'flat'}
      isPressed={isPressed}
      style={[styles.card, hasMirroredCorners && CORNERS.cardMirrored]}
    >
      <Pressable
        role="button"
        aria-label={accessibleName}
        accessibilityHint="Edits the alarm"
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={onDelete}
        onPress={onEdit}
        onPressIn={() => setIsPressed(true)}
        onPressOut={() => setIsPressed(false)}
        style={[styles.summary, isNarrowPhone && styles.compactSummary]}
      >
        <View>
          <View style={!alarm.enabled && styles.disabledAvatar}>
            <PandaAvatar
              avatarId={avatarId}
              size={isNarrowPhone ? 52 : 70}
              tint={getAlarmTint(alarm.id, avatarId)}
            />
          </View>
          {alarm.isOverLimit && <LockBadge style={styles.lock} />}
        </View>
        <View style={styles.text}>
          <TimeText time={alarm} variant={isNarrowPhone ? 'title' : 'cardTime'} color={textColor} />
          <View style={styles.details}>
            <AppText variant="detail" color="textSecondary" style={styles.description}>
              {alarm.label !== '' && (
                <>
                  <AppText variant="detailBold" color={textColor}>
                    {alarm.label}
                  </AppText>
                  {' · '}
                </>
              )}
              {repeatSummary}
            </AppText>
            {twoHand && <Tag label="2 hands" />}
          </View>
        </View>
      </Pressable>
      <Switch label={accessibleName} value={alarm.enabled} onValueChange={onToggle} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: 0, paddingRight: SPACING.md },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingLeft: 14,
    paddingRight: SPACING.xs,
    paddingVertical: 10,
  },
  compactSummary: { gap: SPACING.sm, paddingLeft: 10, paddingVertical: 6 },
  disabledAvatar: { opacity: 0.55 },
  lock: { position: 'absolute', right: -2, bottom: -2 },
  text: { flex: 1, paddingBottom: 6 },
  details: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6, rowGap: 2 },
  description: { maxWidth: '100%' },
});
