import { z } from 'zod';

import { ENROLMENT_SAMPLE_COUNT } from '@/recognition/enrolment/enrolment';

const signatureSchema = z.array(z.number()).nonempty().readonly();

export const faceProfileSchema = z.object({
  signatures: z.array(signatureSchema).length(ENROLMENT_SAMPLE_COUNT),
  enrolledAt: z.iso.datetime(),
  /** The model that produced `signatures`. They mean nothing to any other model. */
  modelId: z.string(),
});

export type FaceProfile = z.infer<typeof faceProfileSchema>;
