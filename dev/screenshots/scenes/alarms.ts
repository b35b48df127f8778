import { formatMinuteOfDay } from '@cuelight/domain';
import type { Page, Route } from 'playwright-core';
import { getSampleInstant, SAMPLE_PLACES, seedJob, seedUser, seedWedding } from '../../seeds';
import type { Scene, SceneContext } from '../Scene';

const { fernleighEstate, boathouse, sydney } = SAMPLE_PLACES;
const VENUE = {
  venueAddress: 'Fernleigh Estate, Bowral NSW',
  venueLat: fernleighEstate.latitude,
  venueLng: fernleighEstate.longitude,
};
const IMPORTED_ITEMS = [
  { title: 'Hair and make-up', start: '11:00', location: '8 Kirkham Street, Moss Vale NSW' },
  { title: 'Ceremony', start: '14:50', location: 'The Chapel' },
  { title: 'Signing', start: '15:30', location: 'The Chapel' },
  { title: 'Reception', start: '18:00', location: 'The Boathouse' },
  { title: 'Cake cutting' },
];

async function showText(page: Page, text: string | RegExp): Promise<void> {
  await page.getByText(text).filter({ visible: true }).first().scrollIntoViewIfNeeded();
}

async function showReadiness({ page, press }: SceneContext, title: RegExp): Promise<void> {
  await press('Jobs', 'tab');
  await press(title);
  await press('Overview', 'tab');
  await showText(page, 'Test an alarm');
}

export const scenes: Scene[] = [
  {
    name: 'banner',
    async run({ page, open, press, capture, control }) {
      await open({ user: (await seedWedding()).owner, permissions: { notifications: 'denied' } });
      await press('Today', 'tab');
      await showText(page, 'Family photos');
      await showText(page, /Notifications are off/);
      await capture('denied');
      await control(({ permissions, lifecycle }) => {
        permissions.setRequestOutcome('undetermined');
        permissions.setStatus('notifications', 'undetermined');
        lifecycle.enterForeground();
      });
      await showText(page, /Allow notifications/);
      await capture('undetermined');
      await control(({ permissions, lifecycle }) => {
        permissions.setStatus('notifications', 'granted');
        permissions.setStatus('exactAlarms', 'denied');
        lifecycle.enterForeground();
      });
      await showText(page, /can ring late/);
      await capture('inexact');
      await control(({ push, lifecycle }) => {
        push.setFailure(new Error('Scheduling failed'));
        lifecycle.enterForeground();
      });
      await showText(page, /Couldn’t set your alarms/);
      await capture('failed');
    },
  },
  {
    name: 'ready',
    async run(context) {
      const { page, open, press, capture } = context;
      await open({ user: (await seedWedding()).owner, now: getSampleInstant('09:41', -4) });
      await showReadiness(context, /^Amara & Theo/);
      await showText(page, 'All set');
      await capture();
      await press(/^Test an alarm/);
      await showText(page, /Lock your phone/);
      await capture('test-alarm');
    },
  },
  {
    name: 'countdown-failed',
    async run(context) {
      const { page, open, capture, control } = context;
      await open({ user: (await seedWedding()).owner });
      await showReadiness(context, /^Amara & Theo/);
      await control(({ countdown, lifecycle }) => {
        countdown.setFailure(new Error('The countdown could not be shown'));
        lifecycle.enterForeground();
      });
      await showText(page, /Couldn’t update the Lock Screen/);
      await capture();
    },
  },
  {
    name: 'not-ready',
    async run(context) {
      const { page, open, press, capture, control } = context;
      const user = await seedUser({ planTier: 'solo' });
      const conferenceItems = Array.from({ length: 62 }, (_value, index) => ({
        title: `Session ${index + 1}`,
        start: formatMinuteOfDay(7 * 60 + index * 10, true),
      }));
      await seedJob(user, {
        title: 'Sales summit',
        startDate: '2027-03-12',
        items: conferenceItems,
      });
      await seedJob(user, { title: 'Hazel & Jun', items: IMPORTED_ITEMS });
      await open({ user, now: getSampleInstant('09:41', -4), permissions: { location: 'denied' } });
      await showReadiness(context, /^Hazel & Jun/);
      await capture();
      await press(/locations to confirm/);
      await showText(page, /Town only/);
      await capture('locations');
      await control(({ connectivity }) => connectivity.setOnline(false));
      await press('Set location, The Boathouse');
      await showText(page, /Search needs signal/);
      await capture('search-offline');
    },
  },
  {
    name: 'locations-notice',
    async run({ page, open, press, capture }) {
      const user = await seedUser({ planTier: 'solo' });
      await seedJob(user, { title: 'Hazel & Jun', ...VENUE, items: IMPORTED_ITEMS });
      await open({ user, now: getSampleInstant('09:41', -4) });
      await press('Today', 'tab');
      await showText(page, /locations to confirm/);
      await capture();
    },
  },
  {
    name: 'drive',
    async run({ page, open, press, capture, control }) {
      const user = await seedUser({ planTier: 'solo' });
      await seedJob(user, {
        title: 'Hazel & Jun',
        ...VENUE,
        items: [
          { title: 'Sunrise portraits', start: '01:30' },
          {
            title: 'Breakfast',
            start: '04:00',
            location: 'Kangaroo Valley',
            locationStatus: 'approximate',
            lat: boathouse.latitude,
            lng: boathouse.longitude,
          },
          {
            title: 'Ferry',
            start: '07:00',
            location: 'Wharf',
            locationStatus: 'exact',
            lat: -8,
            lng: 115,
          },
        ],
      });
      await open({ user, now: getSampleInstant('21:00', -1) });
      await control(({ location }, position) => location.setPosition(position), sydney);
      await press('Today', 'tab');
      await showText(page, /day before/);
      await capture();
      await control(
        ({ connectivity, clock }, now) => {
          connectivity.setOnline(false);
          clock.setTime(now);
        },
        getSampleInstant('23:58', -1),
      );
      await showText(page, /Estimated 2 h ago/);
      await capture('offline');
      await press('Change drive time to Breakfast');
      await showText(page, /to spare/);
      await capture('sheet');
      await press('Close sheet');
      await control(({ permissions, lifecycle }) => {
        permissions.setStatus('location', 'denied');
        lifecycle.enterForeground();
      });
      await showText(page, /location is off/);
      await capture('location-off');
      await press('Add drive time, to Ferry');
      await press('Save drive time');
      await showText(page, /whole number/);
      await capture('sheet-empty');
    },
  },
  {
    name: 'current-location',
    async run({ page, open, press, capture, control }) {
      await open({ user: await seedUser({ planTier: 'solo' }) });
      await press(/^Add job/);
      await press('Find on the map');
      await control(({ location }) => {
        location.setPosition(null);
        location.setSearching(true);
      });
      await press(/^Use my current location/);
      await showText(page, 'Finding you…');
      await capture('searching');
      await control(({ location }) => location.setSearching(false));
      await showText(page, /Couldn’t find you/);
      await capture('no-fix');
    },
  },
  {
    name: 'location',
    async run({ page, open, press, capture }) {
      await open({ user: await seedUser({ planTier: 'solo' }) });
      await press(/^Add job/);
      await page.getByLabel('Venue', { exact: true }).fill('Villa Limone');
      await capture('unresolved');
      await press('Find on the map');
      const searchField = page.getByLabel('Address, town or coordinates');
      await searchField.click();
      await searchField.fill('Richmond');
      await page.getByText(/Not listed/).waitFor();
      await capture('matches');
      await searchField.fill('Castle Combe');
      await showText(page, /No match/);
      await capture('no-match');
      await searchField.fill('51.4934, -2.2285');
      await showText(page, 'Use these coordinates');
      await capture('coordinates');
      const heldSearch = new Promise<Route>((resolve) => {
        void page.route('**/searchPlaces', resolve, { times: 1 });
      });
      await searchField.fill('Ravello');
      await showText(page, 'Searching…');
      await capture('searching');
      const route = await heldSearch;
      await route.fulfill({
        json: { result: {} },
        headers: { 'Access-Control-Allow-Origin': '*' },
      });
      await showText(page, /Couldn’t reach/);
      await capture('failed');
      await press('Try again');
      await press(/^Ravello/);
      await showText(page, /centre of town/);
      await capture('town-only');
    },
  },
];
