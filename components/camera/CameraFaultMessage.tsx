import type { ReactElement } from 'react';

import type { CameraFault } from '@/hooks/camera/useCamera';

import { Instruction, type InstructionText } from './Instruction';

interface CameraFaultMessageProps {
  fault: CameraFault;
}

const FAULT_TEXTS: Record<CameraFault, InstructionText> = {
  cameraBusy: { title: 'Camera in use', hint: 'End your call or close the other app.' },
  cameraFailed: { title: "The camera isn't working", hint: 'Another app may be using it.' },
  modelFailed: { title: "Your panda can't see you", hint: "It's not your fault." },
};

export function CameraFaultMessage({ fault }: CameraFaultMessageProps): ReactElement {
  const { title, hint } = FAULT_TEXTS[fault];
  return <Instruction title={title} hint={`${hint}\nStill trying…`} titleVariant="heading" />;
}
