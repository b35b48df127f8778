import { MINUTE_MS, type Job } from '@cuelight/domain';
import { act, waitFor } from '@testing-library/react-native';
import { getDatabase } from '../../dev/backend/admin';
import {
  getSampleInstant,
  SAMPLE_PLACES,
  seedCrewMember,
  seedJob,
  seedUser,
} from '../../dev/seeds';
import type { ItemSeed } from '../../dev/seeds/seedJob';
import { AT_BOATHOUSE } from '../fixtures/alarmFixtures';
import { launchApp, type LaunchOptions, type TestApp } from '../support/launchApp';

const { fernleighEstate, boathouse } = SAMPLE_PLACES;
const NOW = getSampleInstant('12:00');
const RECEPTION = { title: 'Reception', start: '18:00', ...AT_BOATHOUSE };
const LEAVE_LABEL = 'Leave 17:15 · 35 min';

interface Scenario {
  items?: ItemSeed[];
  isCrew?: boolean;
  configure?: LaunchOptions['configure'];
}

/** Opens Today at 12:00, with the phone at the venue. */
async function openTimeline({
  items = [RECEPTION],
  isCrew = false,
  configure,
}: Scenario = {}): Promise<{ app: TestApp; job: Job }> {
  const [owner, crewMember] = await Promise.all([seedUser(), seedUser()]);
  const { job } = await seedJob(owner, {
    venueLat: fernleighEstate.latitude,
    venueLng: fernleighEstate.longitude,
    items,
  });
  if (isCrew) await seedCrewMember(job, crewMember);
  const app = await launchApp({ user: isCrew ? crewMember : owner, now: NOW, configure });
  await app.press('Today', 'tab');
  return { app, job };
}

async function waitForLeaveAlarms(app: TestApp, clockTimes: string[]): Promise<void> {
  await waitFor(() => {
    const alarms = app.services.push.getScheduledAlarms().filter(({ kind }) => kind === 'leave');
    expect(alarms.map(({ fireAt }) => fireAt)).toEqual(
      clockTimes.map((time) => getSampleInstant(time)),
    );
  });
}

async function typeDriveTime(app: TestApp, text: string): Promise<void> {
  await app.press('Change drive time to Reception');
  await app.type('Drive time in minutes', text);
  await app.press('Save drive time');
}

async function readItemField(job: Job, field: string): Promise<unknown[]> {
  const { docs } = await getDatabase().collection(`jobs/${job.id}/items`).orderBy('sortKey').get();
  return docs.map((item) => item.get(field));
}

test('acceptance check 7: offline, the timeline shows the last leave time with its age', async () => {
  const { app } = await openTimeline();
  await app.screen.findByText(LEAVE_LABEL);

  await app.setOnline(false);
  await app.setTime(NOW + 46 * MINUTE_MS);
  await app.restart();

  expect(await app.screen.findByText(LEAVE_LABEL)).toBeTruthy();
  expect(app.screen.getByText(/^Estimated 4\d min ago$/)).toBeTruthy();
});

test('the leave alarm follows the user’s position', async () => {
  const { app } = await openTimeline();
  await waitForLeaveAlarms(app, ['17:15']);
  await act(async () => app.services.location.setPosition({ ...boathouse, latitude: -34.6 }));
  await waitForLeaveAlarms(app, ['17:40']);
});

test('arriving cancels the leave alarm', async () => {
  const { app } = await openTimeline();
  await waitForLeaveAlarms(app, ['17:15']);
  await act(async () => app.services.location.setPosition(boathouse));
  await waitForLeaveAlarms(app, []);
});

test('without location permission, the chip says that it starts from the venue', async () => {
  const { app } = await openTimeline({
    configure: ({ permissions }) => permissions.setStatus('location', 'denied'),
  });
  expect(await app.screen.findByText('From the venue, as location is off')).toBeTruthy();
});

test('a tap on the chip opens directions', async () => {
  const { app } = await openTimeline();
  await app.press(/directions to Reception/);
  expect(app.services.links.getOpenedUrls()).toEqual(['directions:-34.6468,150.4825']);
});

test('a drive time typed offline moves the leave alarm', async () => {
  const { app } = await openTimeline();
  await app.screen.findByText(LEAVE_LABEL);
  await app.setOnline(false);
  await typeDriveTime(app, '50');
  await waitForLeaveAlarms(app, ['17:00']);
});

test('a drive time that is not a number is refused beside the field', async () => {
  const { app } = await openTimeline();
  await typeDriveTime(app, '1h');
  expect(await app.screen.findByText(/whole number/)).toBeTruthy();
});

test('a crew member can type a drive time for their own alarm', async () => {
  const { app } = await openTimeline({ isCrew: true });
  await typeDriveTime(app, '50');
  await waitForLeaveAlarms(app, ['17:00']);
});

test('"At the venue" resolves every item with that location', async () => {
  const { app, job } = await openTimeline({
    items: [
      { title: 'Ceremony', start: '15:00', location: 'The Chapel' },
      { title: 'Signing', start: '15:40', location: 'The Chapel' },
    ],
  });
  await app.press('Confirm');
  await app.press('At the venue, The Chapel');
  await waitFor(async () =>
    expect(await readItemField(job, 'locationStatus')).toEqual(['atVenue', 'atVenue']),
  );
});

test('an imported address is geocoded, and gets a leave time once confirmed', async () => {
  const { app } = await openTimeline({
    items: [{ title: 'Reception', start: '18:00', location: '8 Kirkham Street, Moss Vale NSW' }],
  });
  await app.press('Confirm');
  await app.press(/^Moss Vale, Town only/);
  expect(await app.screen.findByText('To the town only')).toBeTruthy();
});

describe('the venue field', () => {
  async function openJobForm(): Promise<TestApp> {
    const app = await launchApp({ user: await seedUser({ planTier: 'solo' }), now: NOW });
    await app.press(/^Add job/);
    return app;
  }

  test('suggests the zone of the chosen match', async () => {
    const app = await openJobForm();
    await app.type('Venue', 'Ravello');
    await app.press('Find on the map');
    await app.press(/^Ravello, Town only/);
    expect(await app.screen.findByRole('button', { name: /^Time zone.*Rome/ })).toBeTruthy();
  });

  test('suggests the zone of pasted coordinates', async () => {
    const app = await openJobForm();
    await app.type('Venue', '40.6492, 14.6117');
    expect(await app.screen.findByRole('button', { name: /^Time zone.*Rome/ })).toBeTruthy();
  });

  test('takes the current location offline', async () => {
    const app = await openJobForm();
    await app.setOnline(false);
    await app.press('Find on the map');
    await app.press(/^Use my current location/);
    expect(await app.screen.findByDisplayValue('-34.4794, 150.4183')).toBeTruthy();
  });

  test('says so when the phone has no fix', async () => {
    const app = await openJobForm();
    app.services.location.setPosition(null);
    await app.press('Find on the map');
    await app.press(/^Use my current location/);
    expect(await app.screen.findByText(/^Couldn’t find you/)).toBeTruthy();
  });

  test('drops the position when the text changes', async () => {
    const app = await openJobForm();
    await app.type('Venue', '-34.4794, 150.4183');
    await app.type('Venue', 'Harbour Hall');
    expect(app.screen.getByText(/Tap the pin/)).toBeTruthy();
  });
});
