import { COLLECTION_PATHS } from '@cuelight/domain';
import { waitFor } from '@testing-library/react-native';
import { getSampleInstant, seedJob, seedUser, seedWedding } from '../../dev/seeds';
import { buildGoogleEvent } from '../../dev/seeds/googleEvents';
import { createConnectedUser } from '../support/calendar';
import { launchApp } from '../support/launchApp';
import { readCollection } from '../support/storedDocuments';

const FOUR_DAYS_BEFORE = getSampleInstant('09:00', -4);

describe('Job Detail', () => {
  it('sends pre-event notes that were typed offline', async () => {
    const user = await seedUser();
    const { job } = await seedJob(user);
    const app = await launchApp({ user, now: FOUR_DAYS_BEFORE });
    await app.press(/^Test job/);
    await app.press('Add pre-event notes');
    await app.setOnline(false);

    await app.type('Your notes', 'Park behind the barn.');
    await app.press('Save notes');
    await app.setOnline(true);

    await waitFor(async () =>
      expect(await readCollection(COLLECTION_PATHS.clientDetails(job.id))).toMatchObject([
        { preEventNotes: 'Park behind the barn.' },
      ]),
    );
  });

  it('reschedules the client reminder', async () => {
    const user = await seedUser();
    await seedJob(user);
    const app = await launchApp({ user, now: FOUR_DAYS_BEFORE });
    await app.press(/^Test job/);
    await app.press(/^Message the client/);

    await app.press(/^Time, 09:00/);
    await app.type('Time (HH:mm)', '18:30');
    await app.press('Done');

    await waitFor(() =>
      expect(app.services.push.getScheduledAlarms()).toContainEqual(
        expect.objectContaining({ kind: 'clientReminder', fireAt: getSampleInstant('18:30', -3) }),
      ),
    );
  });

  it('removes a calendar event that is not a job', async () => {
    const app = await launchApp({ user: await createConnectedUser([buildGoogleEvent('Dentist')]) });
    await app.press(/^Dentist/);

    await app.press(/^Not a job/);
    await app.press('Hide event');

    expect(await app.screen.findByText('Your first job starts here')).toBeOnTheScreen();
  });

  it('removes the alarms of a crew member who leaves', async () => {
    const { crewMember } = await seedWedding();
    const app = await launchApp({ user: crewMember, now: FOUR_DAYS_BEFORE });
    await app.press(/^Amara & Theo/);
    await waitFor(() => expect(app.services.push.getScheduledAlarms()).not.toEqual([]));

    await app.press(/^Leave this job/);
    await app.press('Leave job');

    await waitFor(() => expect(app.services.push.getScheduledAlarms()).toEqual([]));
  });

  it('shows crew neither client details nor the edit button', async () => {
    const { crewMember } = await seedWedding();
    const app = await launchApp({ user: crewMember, now: FOUR_DAYS_BEFORE });

    await app.press(/^Amara & Theo/);
    await app.screen.findByText('Leave this job');

    expect(app.screen.queryByText(/Message Amara|Park behind the barn/)).toBeNull();
    expect(app.screen.queryByRole('button', { name: 'Edit job' })).toBeNull();
  });
});
