import type { ReactElement } from 'react';

import { useAppStore } from '@/hooks/useAppStore';
import { useServices } from '@/hooks/useServices';

import { Notice } from '../ui/Notice';
import { RowGroup } from '../ui/RowGroup';
import { Section } from '../ui/Section';
import { PermissionRow, type PermissionRowProps } from './PermissionRow';
import { HIDDEN_APP_TIP, SILENT_MODE_TIP } from './ringingTips';
import { TestAlarmRow } from './TestAlarmRow';

const PERMISSION_ROWS: readonly PermissionRowProps[] = [
  { kind: 'alarms', icon: 'alarm-outline', title: 'Alarms', consequence: 'Needed to ring on silent' },
  {
    kind: 'notifications',
    icon: 'notifications-outline',
    title: 'Notifications',
    consequence: 'Needed to show an alarm',
  },
  {
    kind: 'timeSensitiveAlerts',
    icon: 'moon-outline',
    title: 'Time Sensitive',
    consequence: 'Needed during a Focus',
  },
  {
    kind: 'fullScreenAlerts',
    icon: 'phone-portrait-outline',
    title: 'Full-screen alerts',
    consequence: 'Needed on the lock screen',
  },
  {
    kind: 'backgroundActivity',
    icon: 'battery-half-outline',
    title: 'Run in background',
    consequence: 'Battery limits can stop alarms',
  },
  { kind: 'camera', icon: 'camera-outline', title: 'Camera', consequence: 'Needed to stop an alarm' },
];

export function RingingSection(): ReactElement {
  const { platform } = useServices().scheduler;
  const permissions = useAppStore((state) => state.permissions);
  const alarmMode = useAppStore((state) => state.settings.alarmMode);

  return (
    <Section title="Will it ring?">
      <RowGroup>
        {PERMISSION_ROWS.filter(({ kind }) => permissions[kind] !== 'unsupported').map((row) => (
          <PermissionRow key={row.kind} {...row} />
        ))}
        <TestAlarmRow />
      </RowGroup>
      {alarmMode === 'notification' ? (
        <Notice {...SILENT_MODE_TIP} />
      ) : (
        <Notice
          kind="info"
          icon="volume-high"
          title="Silent mode is fine"
          message="Your alarms ring through it."
        />
      )}
      {platform === 'ios' && <Notice {...HIDDEN_APP_TIP} />}
    </Section>
  );
}
