import { format } from 'date-fns/format';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';
import { formatTimeParts } from '@/domain/clockTime';
import type { Ringing } from '@/domain/ringing/ringing';
import { useAppStore } from '@/hooks/useAppStore';
import { useIsSmallPhone } from '@/hooks/useIsSmallPhone';

import { RockingAvatar } from './RockingAvatar';
import { AppText } from '../ui/AppText';

interface RingingHeaderProps {
  ringing: Ringing;
}

const AVATAR_SIZE = { regular: 84, smallPhone: 60 };

export function RingingHeader({ ringing }: RingingHeaderProps): ReactElement {
  const isSmallPhone = useIsSmallPhone();
  const uses24HourClock = useAppStore((state) => state.formats.uses24HourClock);
  const dateText = useAppStore((state) => format(state.now, 'EEEE d MMMM'));
  const { digits, period } = formatTimeParts(ringing.time, uses24HourClock);

  return (
    <View style={styles.header}>
      <RockingAvatar
        avatarId={ringing.avatarId}
        size={isSmallPhone ? AVATAR_SIZE.smallPhone : AVATAR_SIZE.regular}
      />
      <View style={styles.text}>
        <AppText role="heading" variant={isSmallPhone ? 'cardTime' : 'displayTime'}>
          {digits}
          {period && (
            <AppText variant="heading" style={styles.period}>
              {` ${period}`}
            </AppText>
          )}
        </AppText>
        <AppText color="textSecondary">
          {ringing.labels.map((label) => (
            <AppText key={label} variant="bodyBold" color="textSecondary">
              {`${label} · `}
            </AppText>
          ))}
          {ringing.isTest ? 'No photo is kept' : dateText}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: SPACING.md },
  text: { flexShrink: 1, paddingBottom: SPACING.xs },
  // Android applies a nested line height to the whole line, which would clip the digits.
  period: { lineHeight: undefined },
});
