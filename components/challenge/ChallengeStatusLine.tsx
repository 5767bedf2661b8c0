import type { ReactElement } from 'react';

import type { ChallengeFeedback } from '@/hooks/camera/useChallenge';
import { useIsSmallPhone } from '@/hooks/layout/useIsSmallPhone';
import type { ChallengeStatus, HintId } from '@/recognition/challenge/verdict';

import { Instruction, type InstructionText } from '../camera/Instruction';

interface ChallengeStatusLineProps {
  feedback: ChallengeFeedback | null;
}

const HINT_TEXTS: Record<HintId, string> = {
  tooDark: "It's too dark. Turn on a light",
  centerFace: 'Hold the phone in front of you',
  moveCloser: 'Move a little closer',
  handCoversFace: 'Move your hand beside your face',
  faceCamera: 'Sit up and look straight at the camera',
  uncoverFace: 'Uncover your face, glasses too',
  showHand: 'Bring your hand into the picture',
  spreadFingers: 'Spread your two fingers wider',
  showOtherHand: 'Now a V with your other hand too',
};

/** Each hint shows until a measured one replaces it. */
const STATUS_TEXTS: Record<ChallengeStatus, InstructionText> = {
  showFace: { title: 'Show your face', hint: HINT_TEXTS.centerFace },
  notRecognized: { title: 'Not recognised', hint: HINT_TEXTS.uncoverFace },
  makeVSign: { title: 'Make a V', hint: 'Two fingers up, the others folded' },
  hold: { title: 'Hold…', hint: 'Keep still, nearly there' },
};

function getInstructionText(feedback: ChallengeFeedback | null): InstructionText {
  if (!feedback) return { ...STATUS_TEXTS.showFace, hint: 'Waking the camera…' };
  const statusText = STATUS_TEXTS[feedback.status];
  return feedback.hint ? { ...statusText, hint: HINT_TEXTS[feedback.hint] } : statusText;
}

export function ChallengeStatusLine({ feedback }: ChallengeStatusLineProps): ReactElement {
  const isSmallPhone = useIsSmallPhone();

  return (
    <Instruction
      {...getInstructionText(feedback)}
      titleVariant={isSmallPhone ? 'title' : 'status'}
      isProblem={feedback?.status === 'notRecognized'}
    />
  );
}
