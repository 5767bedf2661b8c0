import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { useRef } from 'react';

import { debounceHint, INITIAL_HINT_STATE } from '@/recognition/challenge/hintDebounce';
import { advanceHold, type Hold, isHoldComplete } from '@/recognition/challenge/hold';
import { type Challenge, getVerdict, type Verdict } from '@/recognition/challenge/verdict';
import type { CapturedPhoto } from '@/services/CapturedPhoto';
import type { AnalyzedFrame } from '@/services/captureLoop';

import type { FrameConsumer } from './useCaptureLoop';
import { useDeepEqualState } from './useDeepEqualState';

export interface ChallengeFeedback extends Pick<Verdict, 'status' | 'hint' | 'vSignCount'> {
  /** Identifies the hold in progress; null when there is none. */
  holdStartedAtMs: number | null;
}

export interface ChallengeListeners {
  /** Called for every frame. */
  onVerdict?: (verdict: Verdict, capturedAtMs: number) => void;
  /** `photo` is the hold's last frame. It is discarded when the returned promise settles. */
  onComplete: (photo: CapturedPhoto) => Promise<void>;
}

interface ChallengeProgress {
  /** Null until the camera's first frame has been analyzed. */
  feedback: ChallengeFeedback | null;
  consumer: FrameConsumer;
}

export function useChallenge(
  challenge: Challenge,
  { onVerdict, onComplete }: ChallengeListeners,
): ChallengeProgress {
  const [feedback, setFeedback] = useDeepEqualState<ChallengeFeedback | null>(null);
  const holdRef = useRef<Hold | null>(null);
  const hintStateRef = useRef(INITIAL_HINT_STATE);

  async function handleFrame({ frame, observation, capturedAtMs }: AnalyzedFrame): Promise<void> {
    const verdict = getVerdict(observation, challenge);
    const hold = advanceHold(holdRef.current, verdict.status === 'hold', capturedAtMs);
    if (hold && !holdRef.current) void impactAsync(ImpactFeedbackStyle.Light);
    holdRef.current = hold;
    hintStateRef.current = debounceHint(hintStateRef.current, verdict.hint, capturedAtMs);

    setFeedback({
      status: verdict.status,
      hint: hold ? null : hintStateRef.current.displayedHint,
      vSignCount: verdict.vSignCount,
      holdStartedAtMs: hold?.firstFrameAtMs ?? null,
    });
    onVerdict?.(verdict, capturedAtMs);

    if (isHoldComplete(hold)) {
      holdRef.current = null;
      void impactAsync(ImpactFeedbackStyle.Heavy);
      await onComplete({ exportJpeg: (maxWidth) => frame.exportJpeg(maxWidth, verdict.uprightQuarterTurns) });
    }
  }

  function resetProgress(): void {
    holdRef.current = null;
    hintStateRef.current = INITIAL_HINT_STATE;
    setFeedback(null);
  }

  return { feedback, consumer: { target: challenge, onFrame: handleFrame, onInterruption: resetProgress } };
}
