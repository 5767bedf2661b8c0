import type { ReactElement } from 'react';

import type { CameraFault } from '@/hooks/useCamera';

import { Instruction, type InstructionText } from './Instruction';

interface CameraFaultMessageProps {
  fault: CameraFault;
}

const FAULT_TEXTS: Record<CameraFault, InstructionText> = {
  cameraBusy: { title: 'Camera in use', hint: "End your call or close the other app. We'll keep trying." },
  cameraFailed: {
    title: "The camera isn't working",
    hint: "Another app may be using it. We'll keep trying.",
  },
  modelFailed: {
    title: "We can't see you just now",
    hint: "That's our fault, not yours. We'll keep trying.",
  },
};

export function CameraFaultMessage({ fault }: CameraFaultMessageProps): ReactElement {
  return <Instruction {...FAULT_TEXTS[fault]} titleVariant="heading" />;
}
