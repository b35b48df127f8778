import { SECOND_MS, type FieldNote } from '@cuelight/domain';
import { SAMPLE_PLACES } from './samplePlaces';
import { getClockInstant, SAMPLE_DATE } from './sampleTime';
import { seedCrewMember, seedJob, seedNote, type SeededJob } from './seedJob';
import { seedUser, type SeededUser } from './seedUser';
import { WEDDING_ITEMS } from './weddingItems';

export interface WeddingOptions {
  date?: string;
  ownerFields?: Partial<SeededUser>;
  crewMemberFields?: Partial<SeededUser>;
}

export interface SeededWedding extends SeededJob {
  owner: SeededUser;
  crewMember: SeededUser;
}

const WEDDING_NOTES: [clockTime: string, seconds: number, FieldNote['source'], text: string][] = [
  ['14:52', 8, 'typed', 'Drone pass over the vines, second take is the one'],
  ['15:09', 41, 'voice', 'Theo tears up as the doors open, camera B'],
  ['15:18', 3, 'voice', 'Grandmother’s reading, use for the trailer'],
];

/** Seeds a wedding that runs 15 minutes late, with its owner, two crew members and notes. */
export async function seedWedding(options: WeddingOptions = {}): Promise<SeededWedding> {
  const { date = SAMPLE_DATE, ownerFields, crewMemberFields } = options;
  const [owner, crewMember, planner] = await Promise.all([
    seedUser({
      displayName: 'Maya Lindqvist',
      profession: 'Videographer',
      planTier: 'solo',
      periodUploadsUsed: 1,
      ...ownerFields,
    }),
    seedUser({ displayName: 'Jonah Reyes', profession: 'Second shooter', ...crewMemberFields }),
    seedUser({ displayName: 'Tess Okafor', profession: 'Planner' }),
  ]);

  const seededJob = await seedJob(owner, {
    title: 'Amara & Theo',
    startDate: date,
    venueAddress: 'Fernleigh Estate, Bowral NSW',
    venueLat: SAMPLE_PLACES.fernleighEstate.latitude,
    venueLng: SAMPLE_PLACES.fernleighEstate.longitude,
    isWedding: true,
    shiftMinutes: 15,
    hasAppliedUpload: true,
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
  return { ...seededJob, owner, crewMember };
}
