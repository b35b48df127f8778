import { addDays, type User } from '@cuelight/domain';
import { SAMPLE_DATE } from './sampleTime';
import { seedCrewMember, seedJob, type ItemSeed } from './seedJob';
import { seedUser } from './seedUser';

const ONE_DAY_ITEMS: ItemSeed[] = [
  { title: 'Arrive and set up', start: '13:00' },
  { title: 'Ceremony', start: '15:00', end: '15:40' },
  { title: 'Portraits', start: '16:15' },
  { title: 'Dinner', start: '18:30' },
  { title: 'Finish', start: '22:00' },
];

const THREE_DAY_ITEMS: ItemSeed[] = [
  { title: 'Mehndi', start: '14:00' },
  { title: 'Sangeet', start: '19:00', end: '23:00' },
  { title: 'Baraat', start: '09:30', dayOffset: 1 },
  { title: 'Ceremony', start: '11:00', end: '13:00', dayOffset: 1 },
  { title: 'Reception', start: '18:30', dayOffset: 1 },
  { title: 'Farewell brunch', start: '10:30', dayOffset: 2 },
];

/** Seeds three jobs after `date`, one of them as crew, and two before it. */
export async function seedOtherJobs(user: User, date = SAMPLE_DATE): Promise<void> {
  const photographer = await seedUser({
    displayName: 'Noor Haddad',
    profession: 'Photographer',
    planTier: 'co',
  });
  const withRunSheet = { hasAppliedUpload: true, isWedding: true, items: ONE_DAY_ITEMS };

  const [sharedJob] = await Promise.all([
    seedJob(photographer, {
      ...withRunSheet,
      title: 'Priya & Dev',
      startDate: addDays(date, 14),
      endDate: addDays(date, 16),
      venueAddress: 'Lakeview Pavilion',
      items: THREE_DAY_ITEMS,
    }),
    seedJob(user, {
      title: 'Northwind sales summit',
      startDate: addDays(date, 6),
      endDate: addDays(date, 7),
      venueAddress: 'Harbour Convention Centre',
      source: 'calendar',
    }),
    seedJob(user, {
      ...withRunSheet,
      title: 'Hazel & Jun',
      startDate: addDays(date, 28),
      venueAddress: 'Cliff House',
      clientDetails: { clientName: 'Hazel' },
    }),
    seedJob(user, {
      ...withRunSheet,
      title: 'Isla & Marco',
      startDate: addDays(date, -14),
      venueAddress: 'The Old Dairy, Berry',
    }),
    seedJob(user, {
      ...withRunSheet,
      title: 'Grace & Oliver',
      startDate: addDays(date, -42),
      venueAddress: 'Wattle Ridge Winery',
    }),
  ]);
  await seedCrewMember(sharedJob.job, photographer, 'owner');
  await seedCrewMember(sharedJob.job, user);
}
