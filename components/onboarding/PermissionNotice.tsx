import type { ReactElement } from 'react';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { PermissionStatus } from '@/services/Permissions';

import { SILENT_MODE_TIP } from '../settings/ringingTips';
import { Notice } from '../ui/Notice';
import type { PermissionStepContent } from './permissionSteps';

interface PermissionNoticeProps {
  step: PermissionStepContent;
  status: PermissionStatus;
}

export function PermissionNotice({ step, status }: PermissionNoticeProps): ReactElement {
  useAnnouncement(status === 'denied' || status === 'blocked' ? step.refusedTitle : null);

  switch (status) {
    case 'undetermined':
      return <Notice icon="warning" title={`Without ${step.subject}`} message={step.consequence} />;
    case 'denied':
    case 'blocked':
      return <Notice kind="error" icon="close-circle" title={step.refusedTitle} message={step.consequence} />;
    case 'granted':
      return (
        <Notice
          kind="info"
          icon="checkmark-circle"
          title={step.grantedTitle}
          message="Nothing more to do here."
        />
      );
    case 'unsupported':
      return <Notice {...SILENT_MODE_TIP} />;
  }
}
