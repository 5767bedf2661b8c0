import type { ReactElement } from 'react';

import { useAppStore } from '@/hooks/useAppStore';

import { describePlan } from './membershipText';
import { Notice } from '../ui/Notice';

/** The plan that the user has or last had. */
export function CurrentPlan(): ReactElement {
  const entitlement = useAppStore((state) => state.entitlement);
  const now = useAppStore((state) => state.now);
  const { name, summary, terms } = describePlan(entitlement, now);

  if (terms) return <Notice icon="calendar-outline" title={`${name} · ${summary}`} message={terms} />;
  return <Notice kind="info" icon="ribbon" title={name} message={`${summary}. Thank you!`} />;
}
