import { act } from '@testing-library/react-native';
import { getSampleInstant, SAMPLE_PLACES, seedUser } from '../../dev/seeds';
import { seedUpload } from '../../dev/seeds/seedUpload';
import { describeItemRow } from '../../mobile/src/components/timeline/rows/describeItemRow';
import { launchApp, type TestApp } from '../support/launchApp';
import { openToday, waitForRow } from '../support/openToday';

// An item row calls describeItemRow once on each render.
jest.mock('../../mobile/src/components/timeline/rows/describeItemRow', () => {
  const actual = jest.requireActual('../../mobile/src/components/timeline/rows/describeItemRow');
  return { describeItemRow: jest.fn(actual.describeItemRow) };
});

const EVENING_ITEMS = [
  { title: 'Canapés', start: '17:00' },
  { title: 'First dance', start: '21:00' },
];

/** The matching texts, in screen order. */
function listTexts(app: TestApp, pattern: RegExp): string[] {
  return app.screen.getAllByText(pattern).map(({ props }) => String(props.children));
}

it('check 4: lists 01:00 after 22:00 on a Saturday job under Sunday', async () => {
  const { app } = await openToday({
    items: [
      { title: 'Sparkler exit', start: '22:00' },
      { title: 'Pack down', start: '01:00', dayOffset: 1 },
    ],
  });
  await waitForRow(app, /^Pack down, 01:00, Sun 14/);
  expect(listTexts(app, /^(22:00|Sunday 14 March|01:00)$/)).toEqual([
    '22:00',
    'Sunday 14 March',
    '01:00',
  ]);
});

it('check 10: shows golden hour and sunset between items at 17:00 and 21:00', async () => {
  const { latitude, longitude } = SAMPLE_PLACES.fernleighEstate;
  const { app } = await openToday({
    isWedding: true,
    venueLat: latitude,
    venueLng: longitude,
    items: EVENING_ITEMS,
  });
  expect(listTexts(app, /^(17:00|Golden hour|Sunset|21:00)$/)).toEqual([
    '17:00',
    'Golden hour',
    'Sunset',
    '21:00',
  ]);
});

it('asks for the venue of a wedding that has no coordinates', async () => {
  const { app } = await openToday({ isWedding: true, items: EVENING_ITEMS });
  expect(app.screen.getByText('Add venue to see golden hour')).toBeOnTheScreen();
});

it('names the job’s zone once the phone is in another', async () => {
  const { app } = await openToday({ items: EVENING_ITEMS });
  expect(app.screen.queryByText('Sydney time')).toBeNull();
  await act(async () => app.services.clock.setTimeZone('Europe/London'));
  await app.screen.findAllByText('Sydney time');
  await waitForRow(app, /^Canapés, 17:00/);
});

it('makes an item current when the clock reaches its start', async () => {
  const { app } = await openToday({ items: EVENING_ITEMS });
  await app.setTime(getSampleInstant('17:00'));
  await app.screen.findByText('Now · Canapés');
  await waitForRow(app, /^Canapés, 17:00, now/);
});

it('renders no row on a clock tick that changes no item', async () => {
  const { app } = await openToday({ items: EVENING_ITEMS }, getSampleInstant('16:30'));
  await app.setOnline(false);
  jest.mocked(describeItemRow).mockClear();
  await app.setTime(getSampleInstant('16:35') + 30_000);
  expect(app.screen.getByRole('timer')).toHaveTextContent(/^24:/);
  expect(describeItemRow).not.toHaveBeenCalled();
});

it('warns that a revised sheet is not on the timeline yet', async () => {
  const { app, job } = await openToday({ items: EVENING_ITEMS });
  await seedUpload(job, { rows: [{ title: 'Canapés', startTime: '16:30' }] });
  await app.press('Check it');
  await app.screen.findByRole('button', { name: 'Update timeline' });
});

it('offers an upload or a first item for a job without items', async () => {
  const { app } = await openToday({});
  await app.press('Upload run sheet');
  await app.screen.findByRole('button', { name: /^Paste text/ });
});

it('says that nothing is coming up when the user has no job', async () => {
  const app = await launchApp({ user: await seedUser() });
  await app.press('Today', 'tab');
  await app.screen.findByText('Nothing coming up');
});

it('keeps an item that runs past midnight current, with its time left', async () => {
  const { app } = await openToday(
    { items: [{ title: 'Reception', start: '19:20', end: '01:10' }] },
    getSampleInstant('00:30', 1),
  );
  await waitForRow(app, /^Reception, 19:20, .*now/);
  expect(app.screen.getByRole('timer')).toHaveTextContent(/^(40:00|39:\d\d)$/);
});

it('shows 14:00 on both days of a job across a daylight-saving change', async () => {
  const { app } = await openToday({
    startDate: '2027-10-30',
    endDate: '2027-10-31',
    timeZone: 'Europe/Rome',
    items: [
      { title: 'Vows', originalStart: Date.parse('2027-10-30T12:00Z') },
      { title: 'Lunch', originalStart: Date.parse('2027-10-31T13:00Z'), dayOffset: 1 },
    ],
  });
  await waitForRow(app, /^Vows, 14:00, Sat 30/);
  await waitForRow(app, /^Lunch, 14:00, Sun 31/);
});
