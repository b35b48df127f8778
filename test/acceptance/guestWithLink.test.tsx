import { waitFor } from '@testing-library/react-native';
import { createId, getSampleInstant, seedCrewMember, seedJob, seedUser } from '../../dev/seeds';
import { getJobReference } from '../../functions/src/common/documents';
import { revokeShareLink } from '../../functions/src/sharing/revokeShareLink';
import { launchApp, type TestApp } from '../support/launchApp';
import { waitForMail } from '../support/mail';

async function seedSharedJob() {
  const owner = await seedUser({ displayName: 'Maya' });
  const { job } = await seedJob(owner, {
    title: 'Gala',
    shareToken: createId(),
    items: [{ title: 'First dance', start: '21:00' }],
  });
  await seedCrewMember(job, owner, 'owner');
  return job;
}

async function signUpAndJoin(app: TestApp) {
  const email = `${createId()}@example.com`.toLowerCase();
  await app.press('Email me a code');
  await app.type('Email', email);
  await app.press('Send code');
  await app.type('Code', (await waitForMail(email)).text.match(/\d{6}/)[0]);
  await app.type('Your name', 'Remy');
  await app.press('Join');
  await app.screen.findByText(/^Shared by Maya/);
}

async function setOwnAlarm(app: TestApp) {
  await app.press(/^First dance, /);
  await app.press('30 minutes before', 'radio');
  await app.press('Close');
}

async function takeNoteOffline(app: TestApp, text: string) {
  await app.setOnline(false);
  await app.press('Back');
  app.services.speech.setTranscript(text);
  await app.press('Take a note');
  await app.press('Stop and save');
  await app.screen.findByText('Gala · 1 note');
}

async function expectAlarmTimes(app: TestApp, clockTimes: string[]) {
  await waitFor(() =>
    expect(app.services.push.getScheduledAlarms().map(({ fireAt }) => fireAt)).toEqual(
      clockTimes.map((clockTime) => getSampleInstant(clockTime)),
    ),
  );
}

it('takes a DJ with only the link from sign-up to an export after revocation', async () => {
  const job = await seedSharedJob();
  const app = await launchApp({
    now: getSampleInstant('19:00'),
    configure: ({ links }) => links.setInitialUrl(`cuelight://join/${job.shareToken}`),
  });
  await signUpAndJoin(app);
  await setOwnAlarm(app);
  await expectAlarmTimes(app, ['20:30']);

  await getJobReference(job.id).update({ shiftMinutes: 25 });
  await expectAlarmTimes(app, ['20:55']);

  await takeNoteOffline(app, 'Floor is full');
  await revokeShareLink(job);
  await app.setOnline(true);
  await expectAlarmTimes(app, []);

  await app.press('Back');
  await app.press('Open notes');
  await app.press('Export');
  await app.press('Export 1 marker');
  await waitFor(() => expect(app.services.sharing.getSharedItems()).toHaveLength(1));
  const [{ uri }] = app.services.sharing.getSharedItems();
  expect(await app.services.files.readText(uri)).toContain('Floor is full');
});
