import { describe, expect, it } from 'vitest';
import { buildUser, type User } from '../schemas';
import { getUploadsLeft } from './jobCharge';

const NOW = Date.parse('2027-03-13T00:00Z');

describe('getUploadsLeft without a job', () => {
  it.each<[string, Partial<User>, number]>([
    ['counts the 3 uploads of an event credit', { eventCredits: 1, extraUploads: 1 }, 4],
    [
      'ignores an event credit that a tier leaves unspent',
      { planTier: 'mini', eventCredits: 1 },
      5,
    ],
    ['is 0 when extra uploads cannot pay for the job', { extraUploads: 3 }, 0],
  ])('%s', (_name, fields, expected) => {
    const user = buildUser({ id: 'user', purchaseAccountToken: '', createdAt: 0, ...fields });

    expect(getUploadsLeft(user, null, NOW)).toBe(expected);
  });
});
