import { describe, expect, it } from 'vitest';
import { getAllowance } from '../allowance/allowance';
import { buildUser, userSchema, type User } from '../schemas';
import { getPlanFields, type Entitlement } from './plan';

const PURCHASED_AT = Date.parse('2027-01-31T10:00Z');
const EXPIRES_AT = Date.parse('2028-01-31T10:00Z');
const NEW_USER = buildUser({ id: 'user', purchaseAccountToken: 'token', createdAt: 0 });
const SOLO: Entitlement = {
  productId: 'solo_year',
  purchasedAt: PURCHASED_AT,
  expiresAt: EXPIRES_AT,
  willRenew: true,
  renewalProductId: 'solo_year',
};

function applyEntitlements(user: User, entitlements: Entitlement[], now = PURCHASED_AT): User {
  return { ...user, ...getPlanFields(user, entitlements, now) };
}

const SUBSCRIBER = { ...applyEntitlements(NEW_USER, [SOLO]), periodUploadsUsed: 7 };

describe('getPlanFields', () => {
  it('resets a yearly plan from 31 January on 28 February and then on 31 March', () => {
    expect(SUBSCRIBER.periodResetAt).toBe(Date.parse('2027-02-28T10:00Z'));
    expect(getAllowance(SUBSCRIBER, null, Date.parse('2027-03-01'))).toMatchObject({
      monthlyLeft: 20,
      resetAt: Date.parse('2027-03-31T10:00Z'),
    });
  });

  it('keeps the month’s usage on a tier change', () => {
    expect(applyEntitlements(SUBSCRIBER, [{ ...SOLO, productId: 'co_month' }])).toMatchObject({
      planTier: 'co',
      periodUploadsUsed: 7,
    });
  });

  it('starts a new month when a lapsed user subscribes again', () => {
    expect(applyEntitlements(applyEntitlements(SUBSCRIBER, []), [SOLO])).toMatchObject({
      periodUploadsUsed: 0,
    });
  });

  it('takes the highest of two tiers', () => {
    expect(applyEntitlements(NEW_USER, [{ ...SOLO, productId: 'mini_year' }, SOLO])).toMatchObject({
      planTier: 'solo',
    });
  });

  it.each([
    [true, 'solo'],
    [false, 'none'],
  ])('just after the expiry, turns willRenew %s into the tier %s', (willRenew, planTier) => {
    expect(applyEntitlements(SUBSCRIBER, [{ ...SOLO, willRenew }], EXPIRES_AT + 1)).toMatchObject({
      planTier,
    });
  });

  it('records when a refunded plan ended', () => {
    expect(applyEntitlements(SUBSCRIBER, [], PURCHASED_AT + 5)).toMatchObject({
      planExpiresAt: PURCHASED_AT + 5,
    });
  });

  it('changes nothing for a user who never had a plan', () => {
    expect(applyEntitlements(NEW_USER, [])).toEqual(NEW_USER);
  });
});

describe('nextPlan', () => {
  const downgrade: Entitlement = { ...SOLO, renewalProductId: 'mini_month' };

  it('is the tier and period that start at the renewal', () => {
    expect(applyEntitlements(SUBSCRIBER, [downgrade])).toMatchObject({
      planTier: 'solo',
      nextPlan: { tier: 'mini', period: 'month' },
    });
  });

  it.each<[string, Entitlement[]]>([
    ['renews unchanged', [SOLO]],
    ['is cancelled', [{ ...downgrade, willRenew: false }]],
    ['has ended', []],
  ])('is cleared when the subscription %s', (_case, entitlements) => {
    const user = applyEntitlements(SUBSCRIBER, [downgrade]);
    expect(applyEntitlements(user, entitlements).nextPlan).toBeNull();
  });

  it('is null in a stored user that lacks the field', () => {
    const { nextPlan, ...storedUser } = SUBSCRIBER;
    expect(userSchema.parse(storedUser).nextPlan).toBeNull();
  });
});
