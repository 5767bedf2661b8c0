import { subYears } from 'date-fns/subYears';

import { FREE_MEMBERSHIP, type Membership } from '@/domain/membership/entitlement';
import type { PromptedPermission } from '@/services/Permissions';

import type { BrowserServices } from '../browser/BrowserServices';
import { switchCameraMode } from '../browser/cameraMode';
import { reinstallApp, resetBrowserDevice } from '../browser/startBrowserDevice';
import { seedDrawnPhotos } from '../drawnPhotos';
import { createMembership } from '../FakeBilling';
import { createChoiceGroup, type PanelGroup } from './PanelGroup';
import { createAlarmGroup, createClockGroup } from './timeGroups';

const SEEDED_DAY_COUNT = 30;
const PLAN_NAMES = ['free', 'annualVip', 'expiredVip', 'lifetimeVip', 'lifetimeSvip'] as const;

type PlanName = (typeof PLAN_NAMES)[number];

/** Describes the panel for the current state of `device`. */
export function listPanelGroups(device: BrowserServices): PanelGroup[] {
  const { billing, camera, clock, permissions, storage } = device;

  return [
    createAlarmGroup(device),
    createClockGroup(device),
    createChoiceGroup('Camera', ['webcam', 'simulated'], device.cameraMode, switchCameraMode),
    createChoiceGroup(
      'Simulated camera fault',
      ['none', 'busy', 'mountFails', 'captureFails'],
      camera.fault ?? 'none',
      (fault) => {
        camera.fault = fault === 'none' ? null : fault;
      },
    ),
    createChoiceGroup('Plan', PLAN_NAMES, getPlanName(device), (planName) => {
      billing.membership = createPlanMembership(planName, clock.getNow());
      billing.hasReceipt = true;
    }),
    createChoiceGroup(
      'Billing outcome',
      ['succeed', 'cancel', 'slow', 'unreachable', 'refuse'],
      billing.outcome,
      (outcome) => {
        billing.outcome = outcome;
      },
    ),
    createChoiceGroup(
      'Alarm mode',
      ['system', 'notification'],
      permissions.statuses.alarms === 'granted' ? 'system' : 'notification',
      (mode) => {
        permissions.statuses.alarms = mode === 'system' ? 'granted' : 'unsupported';
      },
    ),
    createPermissionGroup(device, 'alarms'),
    createPermissionGroup(device, 'notifications'),
    createPermissionGroup(device, 'camera'),
    createChoiceGroup(
      'Answer to permission prompts',
      ['granted', 'denied', 'blocked'],
      permissions.promptAnswer,
      (answer) => {
        permissions.promptAnswer = answer;
      },
    ),
    createChoiceGroup('Storage', ['available', 'full'], storage.isFull ? 'full' : 'available', (state) => {
      for (const service of [storage, device.photoFiles, device.album]) service.isFull = state === 'full';
    }),
    createDataGroup(device),
  ];
}

function createPermissionGroup({ permissions }: BrowserServices, kind: PromptedPermission): PanelGroup {
  return createChoiceGroup(
    `Permission: ${kind}`,
    ['undetermined', 'granted', 'denied', 'blocked'],
    permissions.statuses[kind],
    (status) => {
      permissions.statuses[kind] = status;
    },
  );
}

function createDataGroup(device: BrowserServices): PanelGroup {
  async function seedMonth(): Promise<void> {
    await seedDrawnPhotos(device, SEEDED_DAY_COUNT);
    location.reload();
  }

  return {
    title: 'Data',
    controls: [
      { label: 'Seed a month of photos', applyChange: seedMonth },
      { label: 'Reinstall', applyChange: () => reinstallApp(device) },
      { label: 'Reset', applyChange: () => resetBrowserDevice(device) },
    ],
  };
}

function createPlanMembership(planName: PlanName, now: Date): Membership {
  if (planName === 'free') return FREE_MEMBERSHIP;
  if (planName === 'expiredVip') return createMembership('annualVip', subYears(now, 1));
  return createMembership(planName, now);
}

function getPlanName({ billing, clock }: BrowserServices): PlanName {
  const { source, expiresAt } = billing.membership;
  if (source !== 'annual') return source ?? 'free';
  return expiresAt !== null && new Date(expiresAt) <= clock.getNow() ? 'expiredVip' : 'annualVip';
}
