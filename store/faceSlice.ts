import { type FaceProfile, faceProfileSchema } from '@/domain/faceProfile';
import type { FaceSignature } from '@/recognition/face/signature';

import type { AppState } from './AppState';
import type { Collection } from './persistence/Repository';
import type { SliceContext } from './SliceContext';

export const FACE_PROFILE_COLLECTION: Collection<FaceProfile> = {
  key: 'faceProfile',
  schema: faceProfileSchema,
};

/** No action rejects. After `ringing` or `storageFailed` the profile is unchanged; the latter shows a toast. */
export interface FaceSlice {
  /** Null when no face is enrolled, and when another model produced the stored profile. */
  faceProfile: FaceProfile | null;
  loadFaceProfile: () => Promise<void>;
  saveFaceProfile: (signatures: FaceSignature[]) => Promise<'saved' | 'ringing' | 'storageFailed'>;
  eraseFaceProfile: () => Promise<'erased' | 'ringing' | 'storageFailed'>;
}

export function selectIsFaceEnrolled(state: AppState): boolean {
  return state.faceProfile !== null;
}

export function createFaceSlice({ get, set, services, repository }: SliceContext): FaceSlice {
  const { clock, recognizer } = services;

  return {
    faceProfile: null,

    loadFaceProfile: async () => {
      const { records } = await repository.readRecords(FACE_PROFILE_COLLECTION);
      const storedProfile = records.find(({ modelId }) => modelId === recognizer.modelId);
      set({ faceProfile: storedProfile ?? get().faceProfile });
    },

    saveFaceProfile: async (signatures) => {
      if (get().ringing) return 'ringing';

      const faceProfile = {
        signatures,
        enrolledAt: clock.getNow().toISOString(),
        modelId: recognizer.modelId,
      };
      const isWritten = await get().attemptWrite(() =>
        repository.updateRecords(FACE_PROFILE_COLLECTION, () => [faceProfile]),
      );
      if (!isWritten) return 'storageFailed';

      set({ faceProfile });
      return 'saved';
    },

    eraseFaceProfile: async () => {
      if (get().ringing) return 'ringing';

      const isRemoved = await get().attemptWrite(() => repository.removeCollection(FACE_PROFILE_COLLECTION));
      if (!isRemoved) return 'storageFailed';

      set({ faceProfile: null });
      return 'erased';
    },
  };
}
