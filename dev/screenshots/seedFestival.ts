import { addDays, formatMinuteOfDay } from '@cuelight/domain';
import { SAMPLE_DATE, seedJob, seedUser, type ItemSeed, type SeededUser } from '../seeds';

const DAY_COUNT = 5;
const ITEMS_PER_DAY = 100;
const FIRST_START_MINUTE = 8 * 60;
const ITEM_MINUTES = 8;

/** The item in progress at `SAMPLE_NOW`, which is on the fourth day. */
export const CURRENT_FESTIVAL_TITLE = 'Act 356';

/** Every third item is long, so that the rows differ in height. */
function buildFestivalItem(index: number): ItemSeed {
  const title = `Act ${index + 1}`;
  const timing = {
    dayOffset: Math.floor(index / ITEMS_PER_DAY),
    start: formatMinuteOfDay(FIRST_START_MINUTE + (index % ITEMS_PER_DAY) * ITEM_MINUTES, true),
  };
  if (index % 3 !== 2) return { title, ...timing };
  return {
    ...timing,
    title: `${title}: The Southern Highlands Youth Philharmonic with the Illawarra Community Gospel Choir`,
    location: 'Amphitheatre, lower terrace beside the boat ramp',
    locationStatus: 'atVenue',
    checklist: ['Wide of the whole stage from the mixing desk, with the crowd in the foreground'],
  };
}

/** Seeds a job of 500 items with long titles, and returns its owner. */
export async function seedFestival(): Promise<SeededUser> {
  const owner = await seedUser({ planTier: 'solo' });
  await seedJob(owner, {
    title: 'Harbour Lights International Festival of Music and Dance',
    startDate: addDays(SAMPLE_DATE, -3),
    endDate: addDays(SAMPLE_DATE, 1),
    items: Array.from({ length: DAY_COUNT * ITEMS_PER_DAY }, (_, index) =>
      buildFestivalItem(index),
    ),
  });
  return owner;
}
