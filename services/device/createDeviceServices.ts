import AsyncStorage from '@react-native-async-storage/async-storage';
import { reloadAppAsync } from 'expo';
import * as Audio from 'expo-audio';
import * as Brightness from 'expo-brightness';
import { Camera } from 'expo-camera';
import * as KeepAwake from 'expo-keep-awake';
import * as Linking from 'expo-linking';
import { getCalendars } from 'expo-localization';
import * as Notifications from 'expo-notifications';
import { AppState, Platform } from 'react-native';

import { systemAlarm } from '@/modules/system-alarm/SystemAlarm';

import type { Billing } from '../Billing';
import type { Services } from '../Services';
import { DeviceCameraPreview } from './camera/DeviceCameraPreview';
import { createDeviceRecognizer } from './createDeviceRecognizer';
import { deviceAlbum } from './deviceAlbum';
import { DeviceDisplay } from './DeviceDisplay';
import { DeviceLifecycle } from './DeviceLifecycle';
import { deviceLocalization } from './deviceLocalization';
import { DevicePermissions } from './DevicePermissions';
import { devicePhotoFiles } from './devicePhotoFiles';
import { DeviceRingtonePlayer } from './DeviceRingtonePlayer';
import { DeviceScheduler } from './scheduler/DeviceScheduler';
import { systemClock } from './systemClock';

export function createDeviceServices(billing: Billing): Services {
  const platform = Platform.OS === 'ios' ? 'ios' : 'android';

  return {
    album: deviceAlbum,
    billing,
    CameraPreview: DeviceCameraPreview,
    clock: systemClock,
    display: new DeviceDisplay(Brightness, KeepAwake),
    lifecycle: new DeviceLifecycle({
      appState: AppState,
      getTimeZone: () => getCalendars()[0].timeZone,
      reloadApp: reloadAppAsync,
    }),
    localization: deviceLocalization,
    lockScreen: systemAlarm,
    permissions: new DevicePermissions({
      camera: Camera,
      notifications: Notifications,
      linking: Linking,
      systemAlarm,
    }),
    photoFiles: devicePhotoFiles,
    recognizer: createDeviceRecognizer(),
    ringtonePlayer: new DeviceRingtonePlayer(Audio),
    scheduler: new DeviceScheduler(platform, systemAlarm, Notifications, systemClock),
    storage: AsyncStorage,
  };
}
