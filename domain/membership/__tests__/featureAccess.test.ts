import { buildAnnualEntitlement, buildEntitlement } from '@/test/membership';

import { getFeatureAccess, type PaidFeature, unlocksFeature } from '../featureAccess';

const PAID_FEATURES: PaidFeature[] = [
  'alarmLimit',
  'avatars',
  'ringtones',
  'album',
  'twoHand',
  'frames',
  'collage',
];

test.each([
  ['free', []],
  ['vip', ['alarmLimit', 'avatars', 'ringtones', 'album']],
  ['svip', PAID_FEATURES],
] as const)('the %s tier unlocks %j', (tier, expected) => {
  expect(PAID_FEATURES.filter((feature) => unlocksFeature(tier, feature))).toEqual(expected);
});

test('the free tier allows three alarms', () => {
  expect(getFeatureAccess(buildEntitlement(null), new Date('2027-01-11')).alarmLimit).toBe(3);
});

test('a lifetime plan stays valid however long the store is unreachable', () => {
  expect(getFeatureAccess(buildEntitlement('lifetimeSvip'), new Date('2047-01-11')).tier).toBe('svip');
});

describe('an annual plan that expires on 2027-01-11 at 12:00', () => {
  const expiresAt = '2027-01-11T12:00';

  it.each([
    ['vip', '2027-01-11T11:59:59.999'],
    ['free', '2027-01-11T12:00'],
  ])('is %s at %s if the store has confirmed the expiry', (expectedTier, now) => {
    const entitlement = buildAnnualEntitlement({ expiresAt, lastChecked: expiresAt });

    expect(getFeatureAccess(entitlement, new Date(now)).tier).toBe(expectedTier);
  });

  it.each([
    ['vip', '2027-01-11T12:00'],
    ['vip', '2027-01-18T11:59:59.999'],
    ['free', '2027-01-18T12:00'],
  ])('is %s at %s if the store last answered before the expiry', (expectedTier, now) => {
    const entitlement = buildAnnualEntitlement({ expiresAt, lastChecked: '2027-01-11T11:59' });

    expect(getFeatureAccess(entitlement, new Date(now)).tier).toBe(expectedTier);
  });
});
