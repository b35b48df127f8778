import { COLLECTION_PATHS, type RunSheetItem } from '@cuelight/domain';
import { act, fireEvent, waitFor } from '@testing-library/react-native';
import { getDatabase } from '../../dev/backend/admin';
import { getSampleInstant, seedJob, seedUser } from '../../dev/seeds';
import { launchApp, type TestApp } from '../support/launchApp';
import { openToday, waitForRow } from '../support/openToday';

const CEREMONY = { title: 'Ceremony', start: '14:00' };

async function pickTime(app: TestApp, field: RegExp, clockTime: string): Promise<void> {
  await app.press(field);
  await app.type('Time (HH:mm)', clockTime);
  await app.press('Done');
}

function getItemReference({ jobId, id }: RunSheetItem) {
  return getDatabase().collection(COLLECTION_PATHS.items(jobId)).doc(id);
}

async function waitForAlarms(app: TestApp, clockTimes: string[]): Promise<void> {
  await waitFor(() =>
    expect(app.services.push.getScheduledAlarms().map(({ fireAt }) => fireAt)).toEqual(
      clockTimes.map((clockTime) => getSampleInstant(clockTime)),
    ),
  );
}

it('adds an item offline, with its shots and its alarm', async () => {
  const { app } = await openToday({});
  await app.setOnline(false);
  await app.press('Add item');
  await app.type('Title', 'Speeches');
  await pickTime(app, /^Starts, /, '19:00');
  await app.type('Add a shot, or paste a list', 'Best man\nToast');
  await app.press('Save');
  await waitForRow(app, /^Speeches, 19:00, 0 of 2 shots/);
  await waitForAlarms(app, ['18:50']);
});

it('stores every edited field on the server', async () => {
  const { app, items } = await openToday({ items: [CEREMONY] });
  await app.press(/^Ceremony, /);
  await app.type('Title', ' Vows ');
  await pickTime(app, /^Ends, /, '14:40');
  await app.press(/^Day, /);
  await app.press(/^Sunday 14 March/, 'radio');
  await app.type('Location', 'The Chapel');
  await app.press('Other', 'radio');
  await app.type('Minutes before the start', '45');
  await app.press('Set alarm');
  await app.type('Notes', 'No flash');
  await app.type('Drive time to here, in minutes', '20');
  await app.press(/^Fixed time/, 'switch');
  await app.press('Save');
  await waitFor(async () =>
    expect((await getItemReference(items[0]).get()).data()).toMatchObject({
      title: 'Vows',
      originalStart: getSampleInstant('14:00', 1),
      originalEnd: getSampleInstant('14:40', 1),
      location: 'The Chapel',
      alarmLeadMin: 45,
      notes: 'No flash',
      driveMinutes: 20,
      isFixed: true,
    }),
  );
});

it('gives an untimed item a time through Add time', async () => {
  const { app } = await openToday({ items: [CEREMONY, { title: 'Cake' }] });
  await app.press(/^Cake, Add time/);
  await pickTime(app, /^Starts, Add time/, '21:00');
  await app.press('Save');
  await waitForRow(app, /^Cake, 21:00/);
});

it('shows a time typed during a shift as typed, and keeps it after Reset', async () => {
  const { app } = await openToday({
    items: [CEREMONY, { title: 'Cake', start: '21:00' }],
    shiftMinutes: 30,
  });
  await app.press(/^Ceremony, /);
  await pickTime(app, /^Starts, 14:30/, '15:00');
  await app.press('Save');
  await waitForRow(app, /^Ceremony, 15:00, alarm/);
  await app.press(/^Shift the day/);
  await app.press('Reset to the original times');
  await waitForAlarms(app, ['14:50', '20:50']);
});

it('says which instant replaces a time that daylight saving skips', async () => {
  const { app } = await openToday({ startDate: '2027-10-03', items: [CEREMONY] });
  await app.press(/^Ceremony, /);
  await pickTime(app, /^Starts, /, '02:30');
  await app.screen.findByText(/skip 02:30 on this day\. Using 03:30/);
});

it('says which instant it chose for a time that daylight saving repeats', async () => {
  const { app } = await openToday({ startDate: '2027-04-04', items: [CEREMONY] });
  await app.press(/^Ceremony, /);
  await pickTime(app, /^Starts, /, '02:30');
  await app.screen.findByText(/02:30.*twice.*UTC\+11:00/);
});

it('does not promise an alarm whose time has passed', async () => {
  const { app } = await openToday({ items: [CEREMONY] }, getSampleInstant('13:55'));
  await app.press(/^Ceremony, /);
  await app.screen.findByText('Alarm · was due at 13:50');
});

it('cancels the alarm of an item that is set to Off', async () => {
  const { app } = await openToday({ items: [CEREMONY] });
  await waitForAlarms(app, ['13:50']);
  await app.press(/^Ceremony, /);
  await app.press('Off', 'radio');
  await app.press('Save');
  await waitForAlarms(app, []);
});

it('refuses an item without a title', async () => {
  const { app } = await openToday({});
  await app.press('Add item');
  await app.press('Save');
  await app.screen.findByText('Give this item a title.');
});

it('asks before it discards a change', async () => {
  const { app } = await openToday({ items: [CEREMONY] });
  await app.press(/^Ceremony, /);
  await app.type('Title', 'Vows');
  await app.press('Close');
  await app.press('Keep editing');
  expect(app.screen.getByLabelText('Title')).toHaveDisplayValue('Vows');
});

it('keeps another device’s change to a field that the user did not edit', async () => {
  const { app, items } = await openToday({ items: [CEREMONY] });
  await app.press(/^Ceremony, /);
  await app.type('Title', 'Vows');
  await getItemReference(items[0]).update({ originalStart: getSampleInstant('15:00') });
  await waitForAlarms(app, ['14:50']);
  await app.press('Save');
  await waitForRow(app, /^Vows, 15:00/);
});

it('restores a deleted item with its shots on Undo', async () => {
  const { app } = await openToday({ items: [{ ...CEREMONY, checklist: ['Rings'] }] });
  await app.press(/^Ceremony, /);
  await app.press('Delete item');
  await app.screen.findByText('No run sheet yet');
  await app.press('Undo');
  await waitForRow(app, /^Ceremony, 14:00, 0 of 1 shot/);
});

it('opens the item of a tapped alarm', async () => {
  const { app, job, items } = await openToday({ items: [CEREMONY] }, getSampleInstant('13:50'));
  await act(async () =>
    app.services.push.tapAlarm({ kind: 'item', jobId: job.id, itemId: items[0].id }),
  );
  await app.screen.findByText('Starts in 10 min');
});

it('explains a tapped alarm whose item was removed', async () => {
  const { app, job } = await openToday({ items: [CEREMONY] });
  await act(async () =>
    app.services.push.tapAlarm({ kind: 'item', jobId: job.id, itemId: 'removed' }),
  );
  await app.screen.findByText('This item was removed');
});

it('refuses a 1,001st item and names the limit', async () => {
  const user = await seedUser({ planTier: 'solo' });
  const items = Array.from({ length: 1000 }, (_, index) => ({ title: `Item ${index}` }));
  await seedJob(user, { items });
  const app = await launchApp({ user, now: getSampleInstant('09:00') });
  await app.press('Today', 'tab');
  const [addButton] = await app.screen.findAllByRole('button', { name: /^Add an item on/ });
  await act(async () => fireEvent.press(addButton));
  await app.screen.findByText(/^A job holds up to 1,000 items/);
});

it('does not call a time that was shifted into a repeated hour the first one', async () => {
  // Sydney's clocks go back from 03:00 to 02:00 on this date.
  const { app } = await openToday({
    startDate: '2027-04-04',
    endDate: '2027-04-04',
    shiftMinutes: 90,
    items: [{ title: 'Pack down', start: '01:30' }],
  });

  await app.press(/^Pack down, /);

  await app.screen.findByRole('button', { name: 'Starts, 02:00' });
  expect(app.screen.queryByText(/Using the first/)).toBeNull();
});

it('rings on the next day for a start that is changed across midnight', async () => {
  const { app } = await openToday({ items: [{ title: 'Pack down', start: '23:45' }] });
  await app.press(/^Pack down, /);

  await pickTime(app, /^Starts, /, '00:15');
  await app.press('Save');

  await waitFor(() =>
    expect(app.services.push.getScheduledAlarms()).toMatchObject([
      { fireAt: getSampleInstant('00:05', 1) },
    ]),
  );
});

it('rings on the next day for a time that is added after an item ending at midnight', async () => {
  const party = {
    title: 'Party',
    start: '17:30',
    originalEnd: getSampleInstant('00:00', 1),
  };
  const { app } = await openToday({ items: [party, { title: 'Pack down' }] });
  await app.press(/^Pack down, /);

  await pickTime(app, /^Starts, /, '00:15');
  await app.press('Save');

  await waitFor(() =>
    expect(app.services.push.getScheduledAlarms().at(-1)?.fireAt).toBe(
      getSampleInstant('00:05', 1),
    ),
  );
});

it('adds an item to the day in progress of a job with several days', async () => {
  const seed = { endDate: '2027-03-14', items: [CEREMONY] };
  const { app } = await openToday(seed, getSampleInstant('09:00', 1));
  await app.press('Add item');
  await app.type('Title', 'Brunch');

  await pickTime(app, /^Starts, /, '11:00');
  await app.press('Save');

  await waitFor(() =>
    expect(app.services.push.getScheduledAlarms()).toMatchObject([
      { fireAt: getSampleInstant('10:50', 1) },
    ]),
  );
});
