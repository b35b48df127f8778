import { SAMPLE_PLACES } from './samplePlaces';
import type { ItemSeed } from './seedJob';

function buildVenueLocation(location: string): Partial<ItemSeed> {
  return { location, locationStatus: 'atVenue' };
}

const BOATHOUSE_LOCATION: Partial<ItemSeed> = {
  location: 'The Boathouse',
  locationStatus: 'exact',
  lat: SAMPLE_PLACES.boathouse.latitude,
  lng: SAMPLE_PLACES.boathouse.longitude,
};

export const WEDDING_ITEMS: ItemSeed[] = [
  {
    title: 'Hair and make-up',
    start: '11:00',
    ...buildVenueLocation('The Cottage'),
    checklist: ['Dress on the veranda', 'Rings and invitations', 'Amara with her sisters'],
    tickedCount: 3,
  },
  { title: 'First look', start: '13:30', ...buildVenueLocation('Rose garden') },
  { title: 'Guests arrive', start: '14:30' },
  {
    title: 'Ceremony',
    start: '14:50',
    end: '15:40',
    ...buildVenueLocation('The Chapel'),
    notes: 'No flash. Stay behind the last pew during the vows.',
    checklist: ['Processional', 'Theo’s reaction', 'Readings', 'Ring exchange', 'First kiss'],
    tickedCount: 3,
  },
  {
    title: 'Family photos',
    start: '15:45',
    ...buildVenueLocation('Chapel lawn'),
    checklist: [
      'Couple with both families',
      'Amara with grandparents',
      'Siblings and partners',
      'Theo with his mother',
      'Theo with his father',
      'Cousins',
      'Wedding party',
      'Everyone, from the steps',
    ],
  },
  { title: 'Reception entrance', start: '17:45', ...BOATHOUSE_LOCATION, alarmLeadMin: 15 },
  { title: 'Speeches', start: '19:30', ...BOATHOUSE_LOCATION },
  { title: 'First dance', start: '21:00', ...BOATHOUSE_LOCATION },
  { title: 'Cake cutting', start: '21:20', ...BOATHOUSE_LOCATION },
  { title: 'Sparkler exit', start: '22:00', ...BOATHOUSE_LOCATION },
  { title: 'Pack down', start: '01:00', dayOffset: 1, ...BOATHOUSE_LOCATION },
];
