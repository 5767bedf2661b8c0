import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, SPACING } from '@/constants/layout';
import type { Alarm } from '@/domain/alarms/alarm';
import { useAlarmActions } from '@/hooks/alarms/useAlarmActions';
import { useAppStore } from '@/hooks/useAppStore';

import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';
import { BannerCard } from './BannerCard';
import { listBanners } from './banners/listBanners';

interface BannerListProps {
  /** Shown while there is no banner. */
  fallback: ReactNode;
}

/** Shows the most serious banner, and the others on request. */
export function BannerList({ fallback }: BannerListProps): ReactNode {
  const navigation = useNavigation();
  const { setAlarmEnabled } = useAlarmActions();
  // The banners read nearly every slice.
  const appState = useAppStore((state) => state);
  const [isExpanded, setIsExpanded] = useState(false);

  async function enableAlarms(alarms: Alarm[]): Promise<void> {
    for (const alarm of alarms) await setAlarmEnabled(alarm, true);
  }

  const banners = listBanners(appState, { navigation, enableAlarms });
  if (banners.length === 0) return fallback;

  return (
    <View>
      <View style={styles.banners}>
        {(isExpanded ? banners : banners.slice(0, 1)).map((banner) => (
          <BannerCard key={banner.title} banner={banner} />
        ))}
      </View>
      {banners.length > 1 && (
        <Touchable
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.toggle}
        >
          <AppText variant="detailBold" color="textSecondary">
            {isExpanded ? 'Show fewer' : `${banners.length - 1} more to check`}
          </AppText>
          <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={16} color="textSecondary" />
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banners: { gap: SPACING.sm },
  toggle: {
    minHeight: MIN_TOUCH_SIZE,
    marginBottom: -SPACING.sm,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
  },
});
