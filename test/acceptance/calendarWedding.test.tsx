import { addDays, getUtcOffsetMs, type Alarm } from '@cuelight/domain';
import { waitFor } from '@testing-library/react-native';
import { seedUser } from '../../dev/seeds';
import { getFutureDate, setGoogleEvents } from '../../dev/seeds/googleEvents';
import type { GoogleEvent } from '../../dev/servers/google/FakeGoogleAccount';
import { launchApp, type TestApp } from '../support/launchApp';
import { pullToRefresh } from '../support/pullToRefresh';

// A planner whose phone is in Sydney has a wedding in Rome, on the weekend that Rome's clocks change.

const TIME_ZONE = 'Europe/Rome';
const RUN_SHEET = 'Friday\n16:00 Rehearsal\nSaturday\n15:00 Ceremony\nSunday\n11:00-13:00 Brunch';

/** The server syncs by the real clock, so the date is the next change that is two weeks away or more. */
function findClockChangeDate(): string {
  const getOffsetAtNoon = (date: string): number =>
    getUtcOffsetMs(Date.parse(`${date}T12:00Z`), TIME_ZONE);
  const date = Array.from({ length: 300 }, (_value, index) => getFutureDate(14 + index)).find(
    (candidate) => getOffsetAtNoon(candidate) !== getOffsetAtNoon(addDays(candidate, -1)),
  );
  if (!date) throw new Error(`${TIME_ZONE} has no daylight-saving change within 300 days`);
  return date;
}

const FRIDAY = addDays(findClockChangeDate(), -2);
const NEXT_FRIDAY = addDays(FRIDAY, 7);

function buildWedding(friday: string): GoogleEvent {
  return {
    id: 'wedding',
    summary: 'Giulia & Tom wedding',
    start: { dateTime: `${friday}T12:00:00Z`, timeZone: TIME_ZONE },
    end: { dateTime: `${addDays(friday, 2)}T12:00:00Z`, timeZone: TIME_ZONE },
  };
}

/** "2027-03-26 15:50". It uses `Intl`, so that the app's own conversions are not checked by themselves. */
function formatInRome(instant: number): string {
  return new Date(instant).toLocaleString('sv', { timeZone: TIME_ZONE }).slice(0, 16);
}

function listFireTimes(app: TestApp, kind: Alarm['kind']): string[] {
  const alarms = app.services.push.getScheduledAlarms().filter((alarm) => alarm.kind === kind);
  return alarms.map(({ fireAt }) => formatInRome(fireAt));
}

function getSchedule(app: TestApp) {
  const segments = app.services.countdown.getSegments();
  return {
    alarms: listFireTimes(app, 'item'),
    reminders: listFireTimes(app, 'clientReminder'),
    countdown: [segments[0]?.startsAt ?? 0, segments.at(-1)?.endsAt ?? 0].map(formatInRome),
  };
}

function buildExpectedSchedule(friday: string): ReturnType<typeof getSchedule> {
  const [saturday, sunday] = [addDays(friday, 1), addDays(friday, 2)];
  return {
    alarms: [`${friday} 15:50`, `${saturday} 14:50`, `${sunday} 10:50`],
    reminders: [`${addDays(friday, -3)} 09:00`],
    countdown: [`${friday} 00:00`, `${sunday} 13:00`],
  };
}

async function waitForSchedule(app: TestApp, expectedSchedule: object): Promise<void> {
  await waitFor(() => expect(getSchedule(app)).toEqual(expectedSchedule));
}

async function subscribeAndConnectCalendar(app: TestApp): Promise<void> {
  await app.press(/^Connect calendar/);
  await app.press(/^Subscribe to Solo/);
  await app.press('Connect Google Calendar');
  await app.screen.findByText('1 upcoming job');
  await app.press('Back');
}

async function importRunSheet(app: TestApp): Promise<void> {
  await app.press(/^Giulia & Tom/);
  await app.press('Run sheet');
  await app.press(/^Paste text/);
  await app.type('Run sheet text', RUN_SHEET);
  await app.press('Read run sheet');
  await app.press('Add to timeline');
  await app.screen.findByRole('tab', { name: 'Timeline' });
  await app.press('Back');
}

async function syncEvent(app: TestApp, user: { id: string }, event: GoogleEvent): Promise<void> {
  await setGoogleEvents(user, [event]);
  await pullToRefresh(app);
}

test('the alarms, reminder and countdown keep Rome’s clock times as the calendar event changes', async () => {
  const user = await seedUser();
  await setGoogleEvents(user, [buildWedding(FRIDAY)]);
  const app = await launchApp({
    user,
    configure: ({ signIn }) => signIn.setCalendarAuthCode(user.id),
  });

  await subscribeAndConnectCalendar(app);
  await importRunSheet(app);
  await waitForSchedule(app, buildExpectedSchedule(FRIDAY));

  await syncEvent(app, user, buildWedding(NEXT_FRIDAY));
  await waitForSchedule(app, buildExpectedSchedule(NEXT_FRIDAY));

  await syncEvent(app, user, { ...buildWedding(NEXT_FRIDAY), status: 'cancelled' });
  await waitForSchedule(app, { ...buildExpectedSchedule(NEXT_FRIDAY), reminders: [] });

  await syncEvent(app, user, buildWedding(NEXT_FRIDAY));
  await waitForSchedule(app, buildExpectedSchedule(NEXT_FRIDAY));
});
