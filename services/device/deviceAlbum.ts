import { openSettings } from 'expo-linking';
import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { captureRef, releaseCapture } from 'react-native-view-shot';

import type { Album } from '../Album';

const IS_WRITE_ONLY = true;
const JPEG_QUALITY = 0.95;

export const deviceAlbum: Album = {
  requestAccess: async () => (await requestPermissionsAsync(IS_WRITE_ONLY)).granted,

  openSettings,

  saveFile: async (uri) => {
    await Asset.create(uri);
  },

  saveView: async (viewRef) => {
    const temporaryUri = await captureRef(viewRef, { format: 'jpg', quality: JPEG_QUALITY });
    try {
      await Asset.create(temporaryUri);
    } finally {
      releaseCapture(temporaryUri);
    }
  },
};
