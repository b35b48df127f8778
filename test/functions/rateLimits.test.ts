import {
  estimateRoutesCallable,
  HOUR_MS,
  joinSharedJobCallable,
  parseUploadCallable,
  previewSharedJobCallable,
  requestSignInCodeCallable,
  searchPlacesCallable,
} from '@cuelight/domain';
import { Timestamp } from 'firebase-admin/firestore';
import { describe, expect, it } from 'vitest';
import { DAILY_ADDRESS_LIMIT, HOURLY_ADDRESS_LIMIT } from '../../functions/src/account/emailSignIn';
import { getRateLimitReference, type RateLimit } from '../../functions/src/common/rateLimit';
import { JOIN_RATE_LIMIT } from '../../functions/src/sharing/joinSharedJob';
import {
  ROUTE_RATE_LIMIT,
  SEARCH_RATE_LIMIT,
} from '../../functions/src/travel/createTravelFunctions';
import { PARSE_RATE_LIMIT } from '../../functions/src/uploads/parseUpload';
import { BOATHOUSE, VENUE } from '../fixtures/alarmFixtures';
import { createId, createTestUser, SAMPLE_DATE, seedJob, type TestUser } from '../support';

interface LimitedCall {
  name: string;
  limit: RateLimit;
  /** The field of the user that the limit counts by. */
  subject: 'id' | 'email';
  sendRequest(user: TestUser): Promise<unknown>;
}

async function seedShareToken(): Promise<{ token: string }> {
  const token = createId();
  await seedJob(await createTestUser(), { shareToken: token });
  return { token };
}

function requestCode(user: TestUser): Promise<unknown> {
  return user.call(requestSignInCodeCallable, { email: user.email });
}

const LIMITED_CALLS: LimitedCall[] = [
  {
    name: 'hourly sign-in codes',
    limit: HOURLY_ADDRESS_LIMIT,
    subject: 'email',
    sendRequest: requestCode,
  },
  {
    name: 'daily sign-in codes',
    limit: DAILY_ADDRESS_LIMIT,
    subject: 'email',
    sendRequest: requestCode,
  },
  {
    name: 'parseUpload',
    limit: PARSE_RATE_LIMIT,
    subject: 'id',
    sendRequest: (user) =>
      user.call(parseUploadCallable, {
        uploadId: createId(),
        jobId: null,
        timeZone: 'Europe/Rome',
        today: SAMPLE_DATE,
        kind: 'text',
        content: { text: '1:00pm First look\n2:00pm Ceremony\n6:00pm Dinner' },
      }),
  },
  {
    name: 'previewSharedJob',
    limit: JOIN_RATE_LIMIT,
    subject: 'id',
    sendRequest: async (user) => user.call(previewSharedJobCallable, await seedShareToken()),
  },
  {
    name: 'joinSharedJob',
    limit: JOIN_RATE_LIMIT,
    subject: 'id',
    sendRequest: async (user) => user.call(joinSharedJobCallable, await seedShareToken()),
  },
  {
    name: 'estimateRoutes',
    limit: ROUTE_RATE_LIMIT,
    subject: 'id',
    sendRequest: (user) =>
      user.call(estimateRoutesCallable, { routes: [{ origin: VENUE, destination: BOATHOUSE }] }),
  },
  {
    name: 'searchPlaces',
    limit: SEARCH_RATE_LIMIT,
    subject: 'id',
    sendRequest: (user) => user.call(searchPlacesCallable, { query: '52.37, 4.9', near: null }),
  },
];

describe.each(LIMITED_CALLS)('the rate limit of $name', ({ limit, subject, sendRequest }) => {
  async function createUserWithCount(count: number, expiresAt: number): Promise<TestUser> {
    const user = await createTestUser({ planTier: 'solo' });
    await getRateLimitReference(limit, user[subject]).set({
      count,
      expiresAt: Timestamp.fromMillis(expiresAt),
    });
    return user;
  }

  it('admits its last request and refuses the next', async () => {
    const user = await createUserWithCount(limit.maximumCount - 1, Date.now() + HOUR_MS);
    await sendRequest(user);
    await expect(sendRequest(user)).rejects.toMatchObject({ details: { reason: 'rateLimited' } });
  });

  it('admits a request after its window', async () => {
    const user = await createUserWithCount(limit.maximumCount, Date.now() - 1);
    await expect(sendRequest(user)).resolves.toBeDefined();
  });
});
