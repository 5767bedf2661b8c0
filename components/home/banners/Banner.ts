import type { NavigationProp } from '@react-navigation/native';

import type { IconName } from '@/components/ui/Icon';
import type { NoticeKind } from '@/components/ui/Notice';
import type { Alarm } from '@/domain/alarms/alarm';
import type { AppState } from '@/store/AppState';

export interface Banner {
  kind: NoticeKind;
  icon: IconName;
  /** Unique among the banners. */
  title: string;
  message: string;
  /** Leads to the fix. Absent if the app cannot reach it. */
  onPress?: () => unknown;
  /** A question to ask before `onPress`. */
  confirmation?: { title: string; message: string; confirmLabel: string };
  /** Absent if the banner stays until its cause is gone. */
  onDismiss?: () => unknown;
}

/** What a banner can do besides calling the store. */
export interface BannerActions {
  navigation: Pick<NavigationProp<ReactNavigation.RootParamList>, 'navigate'>;
  /** Enables the alarms and shows the outcome. */
  enableAlarms: (alarms: Alarm[]) => Promise<void>;
}

/** Returns null if its banner does not apply. */
export type BannerRule = (state: AppState, actions: BannerActions) => Banner | null;
