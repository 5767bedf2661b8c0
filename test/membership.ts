import { createMembership } from '@/dev/FakeBilling';
import type { FakeServices } from '@/dev/FakeServices';
import type { Entitlement } from '@/domain/membership/entitlement';
import type { ProductId } from '@/domain/membership/products';
import { ENTITLEMENT_COLLECTION } from '@/store/membershipSlice';

import { seedRecords } from './device';

/** Times without a zone are local. */
export function buildAnnualEntitlement(times: { expiresAt: string; lastChecked: string }): Entitlement {
  return {
    tier: 'vip',
    source: 'annual',
    expiresAt: new Date(times.expiresAt).toISOString(),
    lastChecked: new Date(times.lastChecked).toISOString(),
  };
}

/** Gives both the store account and the cache a plan that was bought at the device's current time. */
export function seedPlan(device: FakeServices, productId: ProductId) {
  const now = device.clock.getNow();
  const membership = createMembership(productId, now);
  device.billing.membership = membership;
  seedRecords(device, ENTITLEMENT_COLLECTION, [{ ...membership, lastChecked: now.toISOString() }]);
}

/** Caches `entitlement` and makes the store unreachable, so that no refresh replaces it. */
export function seedOfflineEntitlement(device: FakeServices, entitlement: Entitlement) {
  device.billing.outcome = 'unreachable';
  seedRecords(device, ENTITLEMENT_COLLECTION, [entitlement]);
}
