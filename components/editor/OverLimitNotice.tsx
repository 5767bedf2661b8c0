import type { ReactElement } from 'react';

import { ACCESS_BY_TIER } from '@/domain/membership/featureAccess';
import { useAppStore } from '@/hooks/useAppStore';

import { Notice } from '../ui/Notice';

interface OverLimitNoticeProps {
  alarmId: string;
}

/** Warns, before any editing, that an alarm beyond the membership's limit cannot be saved. */
export function OverLimitNotice({ alarmId }: OverLimitNoticeProps): ReactElement | null {
  const isOverLimit = useAppStore((state) => state.alarms.find(({ id }) => id === alarmId)?.isOverLimit);
  if (!isOverLimit) return null;

  return (
    <Notice
      icon="lock-closed"
      title="This alarm is locked"
      message={`The free plan has ${ACCESS_BY_TIER.free.alarmLimit} alarms. To use this one, delete others or join VIP.`}
    />
  );
}
