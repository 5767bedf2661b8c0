import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { PaidFeature } from '@/domain/membership/featureAccess';

export type TabParamList = {
  Home: undefined;
  Calendar: undefined;
  Settings: undefined;
};

export type RootStackParamList = {
  Ringing: undefined;
  PhotoResult: undefined;
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  /** Without parameters it creates an alarm. */
  AlarmEditor: { alarmId: string } | undefined;
  Practice: { twoHand: boolean } | undefined;
  FaceEnrolment: undefined;
  /** `date` is `YYYY-MM-DD`. */
  DayDetail: { date: string };
  /** `month` is `YYYY-MM`. */
  Collage: { month: string };
  FrameChooser: undefined;
  /** `feature` is the locked item that the user tapped. */
  Membership: { feature: PaidFeature } | undefined;
  Privacy: undefined;
  Licenses: undefined;
};

export type RootScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

export type TabScreenProps<Name extends keyof TabParamList> = CompositeScreenProps<
  BottomTabScreenProps<TabParamList, Name>,
  RootScreenProps<'Tabs'>
>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- useNavigation reads its types from here.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Declaration merging needs an interface.
    interface RootParamList extends RootStackParamList {}
  }
}
