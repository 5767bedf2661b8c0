import type { ReactElement } from 'react';

import { FaceEnrolment } from '@/components/enrolment/FaceEnrolment';

import type { RootScreenProps } from './navigation/routes';

export function FaceEnrolmentScreen({ navigation }: RootScreenProps<'FaceEnrolment'>): ReactElement {
  return <FaceEnrolment onComplete={() => navigation.goBack()} onBack={() => navigation.goBack()} />;
}
