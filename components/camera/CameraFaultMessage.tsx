import type { ReactElement } from 'react';

import type { CameraFault } from '@/hooks/useCamera';

import { Instruction, type InstructionText } from './Instruction';

interface CameraFaultMessageProps {
  fault: CameraFault;
}

const FAULT_TEXTS: Record<CameraFault, InstructionText> = {
  cameraBusy: { title: 'Camera in use', hint: 'End your call or close the other app.' },
  cameraFailed: { title: "The camera isn't working", hint: 'Another app may be using it.' },
  modelFailed: { title: "We can't see you just now", hint: "That's our fault, not yours." },
};

export function CameraFaultMessage({ fault }: CameraFaultMessageProps): ReactElement {
  const { title, hint } = FAULT_TEXTS[fault];
  return <Instruction title={title} hint={`${hint}\nWe'll keep trying.`} titleVariant="heading" />;
}
