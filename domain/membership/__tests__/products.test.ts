import { buildEntitlement } from '@/test/membership';

import { findDefaultProduct, listOfferedProductIds, type Product } from '../products';

describe('listOfferedProductIds', () => {
  it.each([
    [null, ['annualVip', 'lifetimeVip', 'lifetimeSvip']],
    ['annualVip', ['lifetimeVip', 'lifetimeSvip']],
    ['lifetimeVip', ['svipUpgrade']],
    ['lifetimeSvip', []],
  ] as const)('offers an owner of %s %j', (ownedId, expected) => {
    expect(listOfferedProductIds(buildEntitlement(ownedId), new Date('2027-06-01'))).toEqual(expected);
  });

  it('offers the annual plan again after it has expired', () => {
    expect(listOfferedProductIds(buildEntitlement('annualVip'), new Date('2028-06-01'))).toContain(
      'annualVip',
    );
  });
});

describe('findDefaultProduct', () => {
  const products: Product[] = [
    { id: 'annualVip', price: '£1' },
    { id: 'lifetimeVip', price: '£2' },
    { id: 'lifetimeSvip', price: '£3' },
  ];

  it.each([
    ['annualVip', undefined],
    ['annualVip', 'alarmLimit'],
    ['lifetimeSvip', 'collage'],
  ] as const)('returns %s for the feature %s', (expectedId, feature) => {
    expect(findDefaultProduct(products, feature)?.id).toBe(expectedId);
  });
});
