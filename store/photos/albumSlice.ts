import type { PaidFeature } from '@/domain/membership/featureAccess';
import type { WakePhoto } from '@/domain/photos/wakePhoto';
import type { ViewRef } from '@/services/Album';

import { selectFeatureAccess } from '../membershipSlice';
import type { SliceContext } from '../SliceContext';

export type AlbumImage =
  { kind: 'original'; photo: WakePhoto } | { kind: 'framedPhoto' | 'collage'; viewRef: ViewRef };

export type AlbumOutcome = 'saved' | 'featureLocked' | 'denied' | 'failed';

export const REQUIRED_FEATURES = {
  original: 'album',
  framedPhoto: 'frames',
  collage: 'collage',
} as const satisfies Record<AlbumImage['kind'], PaidFeature>;

export interface AlbumSlice {
  /** Asks for write-only access, then saves `image`. Never rejects. */
  saveToAlbum: (image: AlbumImage) => Promise<AlbumOutcome>;
}

export function createAlbumSlice({ get, services }: SliceContext): AlbumSlice {
  const { album, photoFiles } = services;

  return {
    saveToAlbum: async (image) => {
      if (!selectFeatureAccess(get())[REQUIRED_FEATURES[image.kind]]) return 'featureLocked';

      try {
        if (!(await album.requestAccess())) return 'denied';
        if (image.kind === 'original') await album.saveFile(photoFiles.getUri(image.photo.filePath));
        else await album.saveView(image.viewRef);
        return 'saved';
      } catch {
        return 'failed';
      }
    },
  };
}
