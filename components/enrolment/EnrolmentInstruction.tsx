import type { ReactElement } from 'react';

import type { EnrolmentFeedback } from '@/hooks/camera/useEnrolment';
import { useIsSmallPhone } from '@/hooks/layout/useIsSmallPhone';
import {
  ENROLMENT_SAMPLE_COUNT,
  type PosePromptId,
  type RefusalReason,
} from '@/recognition/enrolment/enrolment';

import { Instruction, type InstructionText } from '../camera/Instruction';

interface EnrolmentInstructionProps {
  feedback: EnrolmentFeedback | null;
}

const READY_TEXT: InstructionText = {
  title: 'Fill the oval',
  hint: 'Take off any glasses, so you look as you do when you wake up',
};

const POSE_TITLES: Record<PosePromptId, string> = {
  lookStraight: 'Look straight ahead',
  turnToSide: 'Turn a little left',
  turnToOtherSide: 'Now a little right',
  tiltHead: 'Tilt your head',
  smile: 'And smile!',
};

const REFUSAL_TEXTS: Record<RefusalReason, InstructionText> = {
  tooDark: { title: "It's too dark", hint: 'Turn on a light or face a window' },
  noFace: { title: 'Show your face', hint: 'Keep it inside the oval' },
  multipleFaces: { title: 'Just you, please', hint: "There's more than one face in the picture" },
  tooFar: { title: 'Move closer', hint: 'Let your face fill the oval' },
  turnedAway: { title: 'Turn back a little', hint: 'Keep both eyes in view' },
  personChanged: { title: 'Is that still you?', hint: 'Look straight at the camera, or start again' },
};

function getInstructionText(feedback: EnrolmentFeedback | null): InstructionText {
  if (!feedback) return READY_TEXT;
  const { refusalReason, posePrompt, sampleCount } = feedback;
  if (refusalReason) return REFUSAL_TEXTS[refusalReason];
  return { title: POSE_TITLES[posePrompt], hint: `${sampleCount} of ${ENROLMENT_SAMPLE_COUNT}` };
}

export function EnrolmentInstruction({ feedback }: EnrolmentInstructionProps): ReactElement {
  const isSmallPhone = useIsSmallPhone();

  return (
    <Instruction
      {...getInstructionText(feedback)}
      titleVariant={isSmallPhone ? 'heading' : 'title'}
      isProblem={Boolean(feedback?.refusalReason)}
    />
  );
}
