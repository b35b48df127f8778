import { disconnectCalendarCallable } from '@cuelight/domain';
import { doc, getDoc } from 'firebase/firestore';
import { describe, expect, it } from 'vitest';
import { buildGoogleEvent, setGoogleEvents } from '../../../dev/seeds/googleEvents';
import { CALENDAR_SCOPES } from '../../../dev/servers/google/FakeGoogleAccount';
import {
  readGoogleAccount,
  updateGoogleAccount,
} from '../../../dev/servers/google/fakeGoogleClient';
import { readConnection, updateConnection } from '../../../functions/src/calendar/connections';
import { getUserReference, readUser } from '../../../functions/src/common/documents';
import { createTestUser, runScheduledFunction } from '../../support';
import {
  connectGoogleAccount,
  createConnectedUser,
  createGoogleUser,
  listJobs,
  listJobTitles,
  requestSync,
} from '../../support/calendar';

const GALA = buildGoogleEvent('Gala');
const SERVER_ERRORS = Array.from({ length: 4 }, () => ({ status: 503, reason: 'backendError' }));

describe('connectCalendar', () => {
  it('syncs the primary calendar', async () => {
    expect(await connectGoogleAccount(await createGoogleUser([GALA]))).toEqual({
      addedJobCount: 1,
      changedJobCount: 0,
    });
  });

  it('needs a tier', async () => {
    await expect(connectGoogleAccount(await createTestUser())).rejects.toMatchObject({
      details: { reason: 'planRequired' },
    });
  });

  it('does not store the refresh token as plain text', async () => {
    const user = await createConnectedUser([]);
    expect(JSON.stringify(await readConnection(user.id))).not.toContain(`refresh.${user.id}`);
  });

  it('stores the connection where its user cannot read it', async () => {
    const user = await createConnectedUser([]);
    await expect(getDoc(doc(user.firestore, 'calendarConnections', user.id))).rejects.toMatchObject(
      { code: 'permission-denied' },
    );
  });

  it('refuses an invalid auth code', async () => {
    await expect(
      connectGoogleAccount(await createTestUser({ planTier: 'solo' })),
    ).rejects.toMatchObject({
      details: { reason: 'authCodeRefused' },
    });
  });

  it('asks for a reconnection after partial consent', async () => {
    const user = await createGoogleUser([GALA], { scopes: CALENDAR_SCOPES.slice(1) });
    await expect(connectGoogleAccount(user)).rejects.toMatchObject({
      details: { reason: 'partialConsent' },
    });
    expect(await readUser(user.id)).toMatchObject({
      calendarConnected: false,
      calendarNeedsReconnect: true,
    });
  });

  it('succeeds on the second attempt when an earlier grant withholds the refresh token', async () => {
    const user = await createGoogleUser([GALA], { hasGrant: true });
    await expect(connectGoogleAccount(user)).rejects.toMatchObject({
      details: { reason: 'noRefreshToken' },
    });
    expect(await connectGoogleAccount(user)).toEqual({ addedJobCount: 1, changedJobCount: 0 });
  });

  it('adds no second job after a disconnection', async () => {
    const user = await createConnectedUser([GALA]);
    await user.call(disconnectCalendarCallable, {});
    await connectGoogleAccount(user);
    expect(await listJobTitles(user)).toEqual(['Gala']);
  });
});

describe('disconnectCalendar', () => {
  it('revokes the grant and deletes the token', async () => {
    const user = await createConnectedUser([]);
    await user.call(disconnectCalendarCallable, {});
    expect(await readGoogleAccount(user.id)).toMatchObject({ hasGrant: false });
    expect(await readConnection(user.id)).toBeUndefined();
  });

  it('keeps the jobs', async () => {
    const user = await createConnectedUser([GALA]);
    await user.call(disconnectCalendarCallable, {});
    expect(await listJobTitles(user)).toEqual(['Gala']);
  });

  it('succeeds when the grant is already revoked', async () => {
    const user = await createConnectedUser([]);
    await updateGoogleAccount(user.id, { hasGrant: false });
    await user.call(disconnectCalendarCallable, {});
    expect(await readUser(user.id)).toMatchObject({ calendarConnected: false });
  });
});

describe('syncCalendar after a failure', () => {
  it('refuses a lapsed plan', async () => {
    const user = await createConnectedUser([]);
    await getUserReference(user.id).update({ planExpiresAt: Date.now() - 1 });
    await expect(requestSync(user)).rejects.toMatchObject({ details: { reason: 'planRequired' } });
  });

  it('asks for a reconnection when the grant was revoked', async () => {
    const user = await createConnectedUser([]);
    await updateGoogleAccount(user.id, { hasGrant: false });
    await expect(requestSync(user)).rejects.toMatchObject({
      details: { reason: 'reconnectRequired' },
    });
    expect(await readUser(user.id)).toMatchObject({ calendarNeedsReconnect: true });
  });

  it('asks for a reconnection when a scope was withdrawn', async () => {
    const user = await createConnectedUser([]);
    const failure = { status: 403, reason: 'insufficientPermissions' };
    await updateGoogleAccount(user.id, { failures: [failure, failure] });
    await expect(requestSync(user)).rejects.toMatchObject({
      details: { reason: 'reconnectRequired' },
    });
  });

  it.each([
    { status: 401, reason: 'authError' },
    { status: 403, reason: 'rateLimitExceeded' },
    { status: 429, reason: 'rateLimitExceeded' },
    { status: 500, reason: 'backendError' },
  ])('retries status $status with reason $reason', async (failure) => {
    expect(await listJobTitles(await createConnectedUser([GALA], { failures: [failure] }))).toEqual(
      ['Gala'],
    );
  });

  it('applies nothing when a later page keeps failing', async () => {
    const user = await createConnectedUser([GALA]);
    const jobsBefore = await listJobs(user);
    await setGoogleEvents(user, [buildGoogleEvent('Launch'), GALA]);
    await updateGoogleAccount(user.id, { pageSize: 1, failures: [null, ...SERVER_ERRORS] });
    await expect(requestSync(user)).rejects.toMatchObject({
      details: { reason: 'googleUnavailable' },
    });
    expect(await listJobs(user)).toEqual(jobsBefore);
  });
});

describe('syncDueCalendars', () => {
  it('syncs only the connections that are due', async () => {
    const users = await Promise.all([createConnectedUser([]), createConnectedUser([])]);
    await Promise.all(users.map((user) => setGoogleEvents(user, [GALA])));
    await updateConnection(users[0].id, { nextSyncAt: 0 });
    await runScheduledFunction('syncDueCalendars');
    expect(await Promise.all(users.map(listJobTitles))).toEqual([['Gala'], []]);
  });

  it('skips a lapsed plan', async () => {
    const user = await createConnectedUser([]);
    await setGoogleEvents(user, [GALA]);
    await getUserReference(user.id).update({ planExpiresAt: Date.now() - 1 });
    await updateConnection(user.id, { nextSyncAt: 0 });
    await runScheduledFunction('syncDueCalendars');
    expect(await listJobs(user)).toEqual([]);
  });

  it('postpones a connection whose sync fails', async () => {
    const user = await createConnectedUser([]);
    await updateGoogleAccount(user.id, { failures: SERVER_ERRORS });
    await updateConnection(user.id, { nextSyncAt: 0 });
    await runScheduledFunction('syncDueCalendars');
    expect((await readConnection(user.id))?.nextSyncAt).toBeGreaterThan(Date.now());
  });
});
