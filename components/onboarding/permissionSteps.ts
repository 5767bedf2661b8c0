import type { PromptedPermission } from '@/services/Permissions';

import type { SceneName } from '../ui/Scene';

export interface PermissionStepContent {
  kind: PromptedPermission;
  scene: SceneName;
  title: string;
  purpose: string;
  /** Completes "Without …". */
  subject: string;
  /** What breaks if the permission is refused. */
  consequence: string;
  grantedTitle: string;
  refusedTitle: string;
}

export const PERMISSION_STEPS: readonly PermissionStepContent[] = [
  {
    kind: 'camera',
    scene: 'camera',
    title: 'Let me see you',
    purpose: 'The camera checks your V-sign and face. Nothing ever leaves this phone.',
    subject: 'the camera',
    consequence: "You won't be able to stop a ringing alarm.",
    grantedTitle: 'The camera is allowed',
    refusedTitle: "The camera isn't allowed",
  },
  {
    kind: 'notifications',
    scene: 'notification',
    title: 'Let me nudge you',
    purpose: "A notification takes you straight to the camera. I'll send them only for alarms.",
    subject: 'notifications',
    consequence: 'An alarm may not show on your screen, or may not ring at all.',
    grantedTitle: 'Notifications are allowed',
    refusedTitle: "Notifications aren't allowed",
  },
  {
    kind: 'alarms',
    scene: 'alarm',
    title: 'Let me wake you',
    purpose: "Your phone's own alarms ring on time, even on silent or Do Not Disturb.",
    subject: 'this permission',
    consequence: "You'll get notifications instead, and on silent they only vibrate.",
    grantedTitle: 'Alarms are allowed',
    refusedTitle: "Alarms aren't allowed",
  },
];
