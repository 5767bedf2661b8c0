import { createMembership } from '@/dev/FakeBilling';
import type { FakeServices } from '@/dev/FakeServices';
import { type Entitlement, FREE_MEMBERSHIP } from '@/domain/membership/entitlement';
import type { ProductId } from '@/domain/membership/products';
import { ENTITLEMENT_COLLECTION } from '@/store/membershipSlice';

import { seedRecords } from './device';

/** The entitlement after buying `productId` on 2027-01-01. Null gives the free tier. */
export function buildEntitlement(productId: ProductId | null): Entitlement {
  const purchasedAt = new Date('2027-01-01T12:00');
  const membership = productId ? createMembership(productId, purchasedAt) : FREE_MEMBERSHIP;
  return { ...membership, lastChecked: purchasedAt.toISOString() };
}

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

/** Simulates a reinstall: only the store account has the plan. */
export function seedUnrestoredPlan(device: FakeServices, productId: ProductId) {
  device.billing.membership = createMembership(productId, device.clock.getNow());
  device.billing.hasReceipt = false;
}

/** Caches `entitlement` and makes the store unreachable, so that no refresh replaces it. */
export function seedOfflineEntitlement(device: FakeServices, entitlement: Entitlement) {
  device.billing.outcome = 'unreachable';
  seedRecords(device, ENTITLEMENT_COLLECTION, [entitlement]);
}
