import { format } from 'date-fns/format';

import type { Entitlement, Tier } from '@/domain/membership/entitlement';
import { getPlanStatus, RENEWAL_GRACE_DAYS } from '@/domain/membership/planStatus';
import type { Product, ProductId } from '@/domain/membership/products';

export interface PlanDescription {
  name: string;
  /** One short line. */
  summary: string;
  /** What happens next, for a plan that can expire. */
  terms?: string;
}

export const TIER_NAMES: Record<Tier, string> = { free: 'Free', vip: 'VIP', svip: 'SVIP' };

/** Buying a lifetime plan does not end a subscription, and an app cannot cancel one. */
export const CANCEL_SUBSCRIPTION_REMINDER =
  "Cancel your yearly VIP in your store account, so that it doesn't renew.";

const BUY_ACTIONS: Record<ProductId, string> = {
  annualVip: 'Buy VIP',
  lifetimeVip: 'Buy lifetime VIP',
  lifetimeSvip: 'Buy SVIP',
  svipUpgrade: 'Upgrade',
};

export function describePlan(entitlement: Entitlement, now: Date): PlanDescription {
  const status = getPlanStatus(entitlement, now);

  switch (status.state) {
    case 'free':
      return { name: 'Free plan', summary: 'See what VIP adds' };
    case 'lifetime':
      return { name: `Lifetime ${TIER_NAMES[entitlement.tier]}`, summary: 'Yours for good' };
    case 'subscribed':
      return {
        name: 'Yearly VIP',
        summary: `Paid until ${formatDate(status.expiresAt)}`,
        terms: `It renews each year until you cancel in your store account. If you're offline that day, you keep VIP for ${RENEWAL_GRACE_DAYS} more days.`,
      };
    case 'gracePeriod':
      return {
        name: 'Yearly VIP',
        summary: `Go online by ${formatDate(status.graceEndsAt)}`,
        terms: "The store hasn't confirmed your renewal yet. You keep VIP until that day.",
      };
    case 'expired':
      return {
        name: 'Free plan',
        summary: `VIP ended on ${formatDate(status.expiresAt)}`,
        terms: 'Your pandas and ringtones come back when you join again.',
      };
  }
}

export function formatBuyLabel({ id, price }: Product): string {
  return `${BUY_ACTIONS[id]} · ${price}${id === 'annualVip' ? ' a year' : ''}`;
}

export function formatProductTerms({ id, price }: Product, hasSubscription: boolean): string {
  if (id === 'annualVip') return `Renews at ${price} a year.\nCancel any time in your store account.`;
  return `Pay once. ${hasSubscription ? CANCEL_SUBSCRIPTION_REMINDER : 'Yours for good.'}`;
}

function formatDate(date: Date): string {
  return format(date, 'd MMM yyyy');
}
