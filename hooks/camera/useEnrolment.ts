import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useRef } from 'react';

import {
  advanceEnrolment,
  type Enrolment,
  ENROLMENT_SEARCH_TARGET,
  getPosePrompt,
  getSignatures,
  INITIAL_ENROLMENT,
  isEnrolmentComplete,
  type PosePromptId,
  type RefusalReason,
} from '@/recognition/enrolment/enrolment';
import type { AnalyzedFrame } from '@/services/captureLoop';

import { useAppStore } from '../useAppStore';
import type { FrameConsumer } from './useCaptureLoop';
import { useDeepEqualState } from './useDeepEqualState';

export interface EnrolmentFeedback {
  sampleCount: number;
  posePrompt: PosePromptId;
  refusalReason: RefusalReason | null;
}

interface EnrolmentProgress {
  /** Null before `startSampling`, and again after a failed save. */
  feedback: EnrolmentFeedback | null;
  consumer: FrameConsumer;
  /** Discards any samples taken so far. */
  startSampling: () => void;
}

/** Collects the face samples and saves them as the profile. */
export function useEnrolment(onSaved: () => void): EnrolmentProgress {
  const saveFaceProfile = useAppStore((state) => state.saveFaceProfile);
  const [feedback, setFeedback] = useDeepEqualState<EnrolmentFeedback | null>(null);
  const enrolmentRef = useRef<Enrolment | null>(null);

  function setEnrolment(enrolment: Enrolment | null): void {
    enrolmentRef.current = enrolment;
    setFeedback(
      enrolment && {
        sampleCount: enrolment.samples.length,
        posePrompt: getPosePrompt(enrolment),
        refusalReason: enrolment.refusalReason,
      },
    );
  }

  async function handleFrame({ observation, capturedAtMs }: AnalyzedFrame): Promise<void> {
    if (!enrolmentRef.current) return;
    const enrolment = advanceEnrolment(enrolmentRef.current, observation, capturedAtMs);
    setEnrolment(enrolment);
    if (!isEnrolmentComplete(enrolment)) return;

    const result = await saveFaceProfile(getSignatures(enrolment));
    setEnrolment(null);
    if (result === 'saved') {
      void notificationAsync(NotificationFeedbackType.Success);
      onSaved();
    }
  }

  return {
    feedback,
    consumer: { target: ENROLMENT_SEARCH_TARGET, onFrame: handleFrame },
    startSampling: () => setEnrolment(INITIAL_ENROLMENT),
  };
}
