import type { ReactElement } from 'react';

import { useAppStore } from '@/hooks/useAppStore';
import type { PermissionKind } from '@/services/Permissions';

import { AppText } from '../ui/AppText';
import type { IconName } from '../ui/Icon';
import { Row } from '../ui/Row';

export interface PermissionRowProps {
  kind: PermissionKind;
  icon: IconName;
  title: string;
  /** Shown while the permission is not granted. */
  consequence: string;
}

export function PermissionRow({ kind, icon, title, consequence }: PermissionRowProps): ReactElement {
  const isGranted = useAppStore((state) => state.permissions[kind] === 'granted');
  const requestPermission = useAppStore((state) => state.requestPermission);

  return (
    <Row
      icon={icon}
      title={title}
      detail={isGranted ? undefined : consequence}
      value={
        <AppText
          variant={isGranted ? 'detail' : 'detailBold'}
          color={isGranted ? 'successText' : 'errorText'}
        >
          {isGranted ? 'Allowed' : 'Turn on'}
        </AppText>
      }
      onPress={() => void requestPermission(kind)}
    />
  );
}
