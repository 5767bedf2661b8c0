import type { AppState } from '@/store/AppState';

import {
  findDowngradeBanner,
  findDroppedAlertsBanner,
  findLowVolumeBanner,
  findMissedAlarmBanner,
  findSchedulingFailureBanner,
} from './alarmBanners';
import type { Banner, BannerActions, BannerRule } from './Banner';
import {
  findAlarmPermissionBanner,
  findBatteryBanner,
  findCameraBanner,
  findCannotRingBanner,
  findFullScreenBanner,
  findNotificationsBanner,
  findTimeSensitiveBanner,
} from './permissionBanners';
import { findEnrolmentBanner, findPracticeBanner, findSilentModeBanner } from './setupBanners';
import { findInvalidRecordsBanner, findNewerVersionBanner, findReadFailureBanner } from './storageBanners';

/** Most serious first. */
const BANNER_RULES: BannerRule[] = [
  // Stored data is unreadable.
  findReadFailureBanner,
  findNewerVersionBanner,
  findInvalidRecordsBanner,
  // An alarm may not wake the user, or cannot be stopped.
  findCannotRingBanner,
  findSchedulingFailureBanner,
  findBatteryBanner,
  findTimeSensitiveBanner,
  findLowVolumeBanner,
  findDroppedAlertsBanner,
  findCameraBanner,
  // Warnings.
  findMissedAlarmBanner,
  findAlarmPermissionBanner,
  findNotificationsBanner,
  findFullScreenBanner,
  findEnrolmentBanner,
  findDowngradeBanner,
  // Tips.
  findSilentModeBanner,
  findPracticeBanner,
];

export function listBanners(state: AppState, actions: BannerActions): Banner[] {
  return BANNER_RULES.flatMap((findBanner) => findBanner(state, actions) ?? []);
}
