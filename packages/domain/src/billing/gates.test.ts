import { describe, expect, it } from 'vitest';
import { buildJob, buildUser, type User } from '../schemas';
import { getGateReason } from './gates';

const NOW = 1000;
const JOB = buildJob({
  id: 'job',
  ownerId: 'user',
  title: 'Gala',
  startDate: '2027-06-11',
  endDate: '2027-06-11',
  timeZone: 'UTC',
});

function buildTestUser(fields: Partial<User>): User {
  return buildUser({ id: 'user', purchaseAccountToken: 'token', createdAt: 0, ...fields });
}

describe('getGateReason', () => {
  it.each([
    ['addJob', {}, 'jobNeedsPlan'],
    ['addJob', { planTier: 'solo', planExpiresAt: NOW }, 'jobNeedsPlan'],
    ['addJob', { eventCredits: 1 }, null],
    ['addJob', { planTier: 'mini', periodUploadsUsed: 5 }, null],
    ['upload', { extraUploads: 3 }, 'jobNeedsPlan'],
    ['upload', { eventCredits: 1 }, null],
    ['upload', { planTier: 'mini', periodUploadsUsed: 5 }, 'noUploadsLeft'],
    ['calendar', { eventCredits: 1 }, 'calendarNeedsPlan'],
    ['calendar', { planTier: 'mini' }, null],
  ] as const)('for %s by a user with %j is %s', (kind, fields, expectedReason) => {
    expect(getGateReason(kind, buildTestUser(fields), null, NOW)).toBe(expectedReason);
  });

  it('allows an extra upload on an existing job without a plan', () => {
    expect(getGateReason('upload', buildTestUser({ extraUploads: 1 }), JOB, NOW)).toBeNull();
  });
});
