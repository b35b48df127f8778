import {
  CATCH_UP_DELAY_MS,
  formatMinuteOfDay,
  MINUTE_MS,
  type Alarm,
  type Job,
} from '@cuelight/domain';
import { act, waitFor } from '@testing-library/react-native';
import { getDatabase } from '../../dev/backend/admin';
import { getSampleInstant, seedCrewMember, seedJob, seedUser } from '../../dev/seeds';
import type { JobSeed } from '../../dev/seeds/seedJob';
import { launchApp, type LaunchOptions, type TestApp } from '../support/launchApp';

const NOW = getSampleInstant('09:00');
const CEREMONY = { title: 'Ceremony', start: '14:00' };

function buildItems(count: number, firstHour: number): JobSeed['items'] {
  return Array.from({ length: count }, (_value, index) => ({
    title: `Item ${index}`,
    start: formatMinuteOfDay(firstHour * 60 + index * 15, true),
  }));
}

async function launchWithJob(
  seed: JobSeed = {},
  options: LaunchOptions = {},
): Promise<{ app: TestApp; job: Job }> {
  const user = await seedUser();
  const { job } = await seedJob(user, { items: [CEREMONY], ...seed });
  return { app: await launchApp({ user, now: NOW, ...options }), job };
}

async function waitForAlarms(app: TestApp, expectedAlarms: Partial<Alarm>[]): Promise<void> {
  await waitFor(() => expect(app.services.push.getScheduledAlarms()).toMatchObject(expectedAlarms));
}

async function openOverview(app: TestApp, title = 'Test job'): Promise<void> {
  await app.press('Jobs', 'tab');
  await app.press(new RegExp(`^${title}`));
  await app.press('Overview', 'tab');
}

test('a start after the system’s list was cleared restores each future alarm once', async () => {
  const { app } = await launchWithJob({ items: buildItems(5, 10) });
  await waitForAlarms(app, Array(5).fill({}));
  await app.setOnline(false);
  jest.spyOn(app.services.clock, 'now').mockReturnValue(getSampleInstant('10:10'));
  await app.services.push.schedule([]);

  await app.restart();

  await waitForAlarms(
    app,
    ['10:30', '10:45', '11:00'].map((time) => ({
      fireAt: getSampleInstant(time) - 10 * MINUTE_MS,
    })),
  );
});

test('a cold start offline never reduces the alarms of 40 stored items', async () => {
  const { app } = await launchWithJob({ items: buildItems(40, 10) });
  await waitForAlarms(app, Array(40).fill({}));
  await app.setOnline(false);
  const schedule = jest.spyOn(app.services.push, 'schedule');

  await app.restart();
  await act(() => app.runtime.refresh());

  expect(new Set(schedule.mock.calls.map(([alarms]) => alarms.length))).toEqual(new Set([40]));
});

test('an alarm set in London for 14:30 in Rome still rings at 12:30 UTC after the flight', async () => {
  const { app } = await launchWithJob(
    {
      startDate: '2027-10-30',
      timeZone: 'Europe/Rome',
      items: [{ title: 'Vows', start: '14:30', alarmLeadMin: 0 }],
    },
    {
      now: Date.parse('2027-10-29T12:00Z'),
      configure: ({ clock }) => clock.setTimeZone('Europe/London'),
    },
  );
  const fireAt = Date.parse('2027-10-30T12:30Z');
  await waitForAlarms(app, [{ fireAt, title: 'Vows at 14:30 Rome time' }]);

  await act(async () => app.services.clock.setTimeZone('Europe/Rome'));

  await waitForAlarms(app, [{ fireAt, title: 'Vows at 14:30' }]);
});

test('with 130 future alarms, Overview says how far the scheduled ones reach', async () => {
  const user = await seedUser();
  await Promise.all([
    seedJob(user, { title: 'First', items: buildItems(45, 10) }),
    seedJob(user, { title: 'Second', startDate: '2027-03-20', items: buildItems(45, 10) }),
    seedJob(user, { title: 'Third', startDate: '2027-03-27', items: buildItems(40, 10) }),
  ]);
  const app = await launchApp({ user, now: NOW });
  await openOverview(app, 'Second');

  expect(await app.screen.findByText('19 of 45 alarms set')).toBeTruthy();
  expect(app.screen.getByText(/^Through Sat 20 Mar, 14:20/)).toBeTruthy();
});

describe('on a crew member’s phone', () => {
  async function launchAsCrew(now: number): Promise<{ app: TestApp; job: Job }> {
    const [owner, user] = await Promise.all([seedUser(), seedUser()]);
    const { job } = await seedJob(owner, { items: [CEREMONY] });
    await seedCrewMember(job, user);
    const app = await launchApp({
      user,
      configure: ({ clock }) => void jest.spyOn(clock, 'now').mockReturnValue(now),
    });
    return { app, job };
  }

  test('the owner’s reminders are not scheduled', async () => {
    const { app } = await launchAsCrew(getSampleInstant('08:00', -8));
    await waitForAlarms(app, [{ kind: 'item' }]);
  });

  test('an alarm that the owner shifts into the past rings at once', async () => {
    const now = getSampleInstant('13:40');
    const { app, job } = await launchAsCrew(now);
    await waitForAlarms(app, [{ fireAt: getSampleInstant('13:50') }]);

    await getDatabase().doc(`jobs/${job.id}`).update({ shiftMinutes: -15 });

    await waitForAlarms(app, [{ fireAt: now + CATCH_UP_DELAY_MS, title: 'Ceremony at 13:45' }]);
  });

  test('losing access clears the alarms and the countdown', async () => {
    const { app, job } = await launchAsCrew(NOW);
    await waitForAlarms(app, [{ kind: 'item' }]);

    await getDatabase()
      .doc(`jobs/${job.id}`)
      .update({ memberIds: [job.ownerId] });

    await waitForAlarms(app, []);
    expect(app.services.countdown.getSegments()).toEqual([]);
  });
});

test('denied notifications show a banner that opens the system’s settings', async () => {
  const { app } = await launchWithJob(
    {},
    { configure: ({ permissions }) => permissions.setStatus('notifications', 'denied') },
  );
  await app.screen.findByText(/Notifications are off/);
  await app.press('Open settings');
  expect(app.services.permissions.openedSettings).toEqual(['notifications']);
});

test('the banner leaves when exact alarms are allowed in the system’s settings', async () => {
  const { app } = await launchWithJob(
    {},
    { configure: ({ permissions }) => permissions.setStatus('exactAlarms', 'denied') },
  );
  await app.screen.findByText(/can ring late/);
  app.services.permissions.setStatus('exactAlarms', 'granted');
  await act(async () => app.services.lifecycle.enterForeground());
  await waitFor(() => expect(app.screen.queryByText(/can ring late/)).toBeNull());
});

test('the notification prompt waits until there is an alarm', async () => {
  const user = await seedUser();
  const app = await launchApp({
    user,
    now: NOW,
    configure: ({ permissions }) => permissions.setStatus('notifications', 'undetermined'),
  });
  const getStatus = (): string => app.services.permissions.getStatuses().notifications;
  await app.screen.findByRole('button', { name: /^Add job/ });
  expect(getStatus()).toBe('undetermined');

  await seedJob(user, { items: [CEREMONY] });

  await waitFor(() => expect(getStatus()).toBe('granted'));
});

test('a scheduling failure is shown until the alarms are set', async () => {
  const { app } = await launchWithJob(
    {},
    { configure: ({ push }) => push.setFailure(new Error('Scheduling failed')) },
  );
  await app.screen.findByText(/Couldn’t set your alarms/);
  app.services.push.setFailure(null);
  await waitFor(() => expect(app.screen.queryByText(/Couldn’t set your alarms/)).toBeNull());
});

test('"Vibrate only" silences the pending alarms', async () => {
  const { app } = await launchWithJob();
  await openOverview(app);
  await app.press(/^Vibrate only/, 'switch');
  await waitForAlarms(app, [{ style: 'vibrate' }]);
});

test('the test alarm is scheduled beside the real ones', async () => {
  const { app } = await launchWithJob();
  await openOverview(app);
  await app.press(/^Test an alarm/);
  await waitForAlarms(app, [{ kind: 'test' }, { kind: 'item' }]);
});

test('Overview opens the item that has no time', async () => {
  const { app } = await launchWithJob({ items: [CEREMONY, { title: 'Cake' }] });
  await openOverview(app);
  await app.press(/^1 item has no time or alarm/);
  await app.screen.findByDisplayValue('Cake');
});

test('a countdown failure leaves Overview after a successful retry', async () => {
  const { app } = await launchWithJob(
    {},
    { configure: ({ countdown }) => countdown.setFailure(new Error('The countdown failed')) },
  );
  await openOverview(app);
  await app.screen.findByText('Couldn’t update the Lock Screen');
  app.services.countdown.setFailure(null);
  await waitFor(() => expect(app.screen.queryByText('Couldn’t update the Lock Screen')).toBeNull());
});
