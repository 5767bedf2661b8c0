import { FREE_MEMBERSHIP } from '@/domain/membership/entitlement';
import type { PromptedPermission } from '@/services/Permissions';
import { minutesInDay, minutesInHour } from 'date-fns/constants';
import { format } from 'date-fns/format';

import { advanceClock, missNextAlarm } from './clockControls';
import type { BrowserServices } from '../browser/BrowserServices';
import { switchCameraMode } from '../browser/cameraMode';
import { resetBrowserDevice } from '../browser/startBrowserDevice';
import { seedDrawnPhotos } from '../drawnPhotos';
import { createMembership } from '../FakeBilling';

export interface PanelControl {
  label: string;
  isSelected?: boolean;
  isDisabled?: boolean;
  applyChange: () => unknown;
}

interface PanelGroup {
  title: string;
  controls: PanelControl[];
}

const TIME_FORMAT = 'EEE d MMM, HH:mm:ss';
const SEEDED_DAY_COUNT = 30;

/** Describes the panel for the current state of `device`. */
export function listPanelGroups(device: BrowserServices): PanelGroup[] {
  const { billing, clock, permissions, storage } = device;

  return [
    createAlarmGroup(device),
    createClockGroup(device),
    createChoiceGroup('Camera', ['webcam', 'simulated'], device.cameraMode, switchCameraMode),
    createChoiceGroup(
      'Plan',
      ['free', 'annualVip', 'lifetimeVip', 'lifetimeSvip'],
      getPlanName(device),
      (plan) => {
        billing.membership = plan === 'free' ? FREE_MEMBERSHIP : createMembership(plan, clock.getNow());
      },
    ),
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

function createAlarmGroup(device: BrowserServices): PanelGroup {
  const { scheduler } = device;
  const nextTrigger = scheduler.listPendingTriggers().at(0);

  return {
    title: nextTrigger ? `Next trigger: ${format(nextTrigger.firesAt, TIME_FORMAT)}` : 'No alarm is set',
    controls: [
      { label: 'Fire next alarm', isDisabled: !nextTrigger, applyChange: () => scheduler.fireNextTrigger() },
      {
        label: 'Stop on lock screen',
        isDisabled: !scheduler.getPlayback(),
        applyChange: () => scheduler.stopFromLockScreen(),
      },
      { label: 'Miss next alarm', isDisabled: !nextTrigger, applyChange: () => missNextAlarm(device) },
    ],
  };
}

function createClockGroup(device: BrowserServices): PanelGroup {
  const minutesByLabel = {
    '+1 minute': 1,
    '+10 minutes': 10,
    '+1 hour': minutesInHour,
    '+1 day': minutesInDay,
  };

  return {
    title: `Clock: ${format(device.clock.getNow(), TIME_FORMAT)}`,
    controls: Object.entries(minutesByLabel).map(([label, minuteCount]) => ({
      label,
      applyChange: () => advanceClock(device, minuteCount),
    })),
  };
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
      { label: 'Reset', applyChange: () => resetBrowserDevice(device) },
    ],
  };
}

function createChoiceGroup<T extends string>(
  title: string,
  options: T[],
  selectedOption: T,
  selectOption: (option: T) => void,
): PanelGroup {
  return {
    title,
    controls: options.map((option) => ({
      label: option,
      isSelected: option === selectedOption,
      applyChange: () => selectOption(option),
    })),
  };
}

function getPlanName({ billing }: BrowserServices): 'free' | 'annualVip' | 'lifetimeVip' | 'lifetimeSvip' {
  const { source } = billing.membership;
  return source === 'annual' ? 'annualVip' : (source ?? 'free');
}
