import type { Billing, BillingFailure } from '../Billing';

function reportUnreachable(): Promise<BillingFailure> {
  return Promise.resolve({ status: 'unreachable' });
}

/** The billing of a build that is not connected to a store. It never grants a tier. */
export class UnavailableBilling implements Billing {
  getProducts = reportUnreachable;
  buy = reportUnreachable;
  restore = reportUnreachable;
  getEntitlement = reportUnreachable;
}
