import { waitFor } from '@testing-library/react-native';
import { getSampleInstant, SAMPLE_DATE, seedCrewMember, seedUser } from '../../dev/seeds';
import { launchApp, type TestApp } from '../support/launchApp';
import { readRunSheetFixture } from '../support/runSheetFixtures';

const REVISED_SHEET = `Saturday 13 March 2027
1:00pm First look
2:30pm Ceremony
3:15pm Family photos
6:00pm Dinner`;

async function expectItemAlarms(app: TestApp, fireTimesByTitle: Record<string, string>) {
  const expectedAlarms = Object.entries(fireTimesByTitle).map(([title, fireTime]) => ({
    title,
    fireAt: getSampleInstant(fireTime),
  }));
  await waitFor(() =>
    expect(
      app.services.push.getScheduledAlarms().filter(({ kind }) => kind === 'item'),
    ).toMatchObject(expectedAlarms),
  );
}

/** The fixture states no date. */
async function importFirstSheet(app: TestApp) {
  await app.screen.findByText('Your first job starts here');
  await app.press(/^Upload run sheet/);
  app.services.files.queuePick([readRunSheetFixture('twelve-items.pdf')]);
  await app.press(/^Choose a PDF or file/);
  await app.press('Choose the date');
  await app.type('Date (YYYY-MM-DD)', SAMPLE_DATE);
  await app.press('Done');
  await app.press('Add to timeline');
  await app.screen.findByRole('tab', { name: 'Timeline', selected: true });
}

async function importRevisedSheet(app: TestApp) {
  await app.press('Overview', 'tab');
  await app.press('Run sheet');
  await app.press(/^Paste text/);
  await app.type('Run sheet text', REVISED_SHEET);
  await app.press('Read run sheet');
  await app.press('Update timeline');
  await app.screen.findByRole('tab', { name: 'Timeline', selected: true });
}

async function launchSecondShooter(ownerApp: TestApp, now: number): Promise<TestApp> {
  const jobs = ownerApp.runtime.store.getState().session?.account.getState().jobs ?? {};
  const user = await seedUser();
  for (const { job } of Object.values(jobs)) await seedCrewMember(job, user);
  return launchApp({ user, now });
}

it('keeps both shooters’ alarms right through a revised sheet and a late ceremony without signal', async () => {
  const user = await seedUser({ planTier: 'solo' });
  const app = await launchApp({ user, now: getSampleInstant('10:00', -9) });
  await importFirstSheet(app);
  await waitFor(() =>
    expect(app.services.push.getScheduledAlarms()).toContainEqual(
      expect.objectContaining({ title: 'Ceremony at 14:00', fireAt: getSampleInstant('13:50') }),
    ),
  );

  await app.setTime(getSampleInstant('21:30', -1));
  await importRevisedSheet(app);
  await expectItemAlarms(app, {
    'First look at 13:00': '12:50',
    'Ceremony at 14:30': '14:20',
    'Family photos at 15:15': '15:05',
    'Dinner at 18:00': '17:50',
  });

  const lateStart = getSampleInstant('14:55');
  const lateAlarms = { 'Family photos at 15:40': '15:30', 'Dinner at 18:25': '18:15' };
  await app.setOnline(false);
  await app.setTime(lateStart);
  await app.restart();
  // A clock that stands still keeps the shift at 25 minutes on a slow machine.
  jest.spyOn(app.services.clock, 'now').mockReturnValue(lateStart);
  await app.press(/^Ceremony, 14:30/);
  await app.press('Starts now');
  await expectItemAlarms(app, lateAlarms);
  await waitFor(() =>
    expect(app.services.countdown.getSegments()[0]).toMatchObject({
      current: { title: 'Ceremony', startsAt: lateStart },
      endsAt: getSampleInstant('15:40'),
    }),
  );

  const secondShooterApp = await launchSecondShooter(app, lateStart);
  await app.setOnline(true);
  await expectItemAlarms(secondShooterApp, lateAlarms);
});
