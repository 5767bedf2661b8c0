import { FAKE_SIGNATURES } from '@/dev/FakeRecognizer';
import type { FakeServices } from '@/dev/FakeServices';
import type { FaceProfile } from '@/domain/faceProfile';
import { ENROLMENT_SAMPLE_COUNT } from '@/recognition/enrolment/enrolment';
import { FACE_PROFILE_COLLECTION } from '@/store/faceSlice';

import { seedRecords } from './device';

/** The samples of a complete enrolment. */
export function buildSignatures(person: keyof typeof FAKE_SIGNATURES) {
  return Array.from({ length: ENROLMENT_SAMPLE_COUNT }, () => FAKE_SIGNATURES[person]);
}

/** Enrols the simulated camera's owner on 4 January 2027. */
export function seedFaceProfile(device: FakeServices, overrides: Partial<FaceProfile> = {}) {
  seedRecords(device, FACE_PROFILE_COLLECTION, [
    {
      signatures: buildSignatures('owner'),
      enrolledAt: '2027-01-04T12:00:00.000Z',
      modelId: device.recognizer.modelId,
      ...overrides,
    },
  ]);
}
