import { SECOND_MS, type FieldNote, type User } from '@cuelight/domain';
import { createId } from './createId';
import { SAMPLE_PLACES } from './samplePlaces';
import { getClockInstant, SAMPLE_DATE } from './sampleTime';
import { seedCrewMember, seedJob, seedNote, type SeededJob } from './seedJob';
import { seedUser, type SeededUser } from './seedUser';
import { WEDDING_ITEMS } from './weddingItems';

export interface SeededWedding extends SeededJob {
  owner: SeededUser;
  crewMember: SeededUser;
}

const WEDDING_NOTES: [clockTime: string, seconds: number, FieldNote['source'], text: string][] = [
  ['14:52', 8, 'typed', 'Drone pass over the vines, second take is the one'],
  ['15:09', 41, 'voice', 'Theo tears up as the doors open, camera B'],
  ['15:18', 3, 'voice', 'Grandmother’s reading, use for the trailer'],
];

export const WEDDING_OWNER_FIELDS: Partial<SeededUser> = {
  displayName: 'Maya Lindqvist',
  profession: 'Videographer',
  planTier: 'solo',
  periodUploadsUsed: 1,
};

export const WEDDING_CREW_FIELDS: Partial<SeededUser> = {
  displayName: 'Jonah Reyes',
  profession: 'Second shooter',
};

/** Seeds a wedding that runs 15 minutes late, with checklists, notes and a second crew member. */
export async function seedWeddingJob(
  owner: User,
  crewMember: User,
  date: string,
  id = createId(),
): Promise<SeededJob> {
  const planner = await seedUser({ displayName: 'Tess Okafor', profession: 'Planner' });
  const seededJob = await seedJob(owner, {
    id,
    title: 'Amara & Theo',
    startDate: date,
    venueAddress: 'Fernleigh Estate, Bowral NSW',
    venueLat: SAMPLE_PLACES.fernleighEstate.latitude,
    venueLng: SAMPLE_PLACES.fernleighEstate.longitude,
    isWedding: true,
    shiftMinutes: 15,
    hasAppliedUpload: true,
    shareToken: createId(),
    memberIds: [owner.id, crewMember.id, planner.id],
    items: WEDDING_ITEMS.map((item) => ({ ...item, source: 'upload' })),
    clientDetails: {
      clientName: 'Amara',
      preEventNotes:
        'No flash in the chapel. Park behind the barn. Theo’s parents stand apart in group photos.',
    },
  });
  const { job } = seededJob;

  await seedCrewMember(job, owner, 'owner');
  await seedCrewMember(job, crewMember);
  await seedCrewMember(job, planner);
  await Promise.all(
    WEDDING_NOTES.map(([clockTime, seconds, source, text]) => {
      const capturedAt = getClockInstant(date, clockTime) + seconds * SECOND_MS;
      return seedNote(owner, job, { text, source, capturedAt });
    }),
  );
  return seededJob;
}

/** Seeds the wedding with a new owner and a new crew member. */
export async function seedWedding({ date = SAMPLE_DATE } = {}): Promise<SeededWedding> {
  const [owner, crewMember] = await Promise.all([
    seedUser(WEDDING_OWNER_FIELDS),
    seedUser(WEDDING_CREW_FIELDS),
  ]);
  return { ...(await seedWeddingJob(owner, crewMember, date)), owner, crewMember };
}
