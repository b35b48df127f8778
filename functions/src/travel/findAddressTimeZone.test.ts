import { expect, it } from 'vitest';
import { findAddressTimeZone } from './findAddressTimeZone';

const HOME_TIME_ZONE = 'Australia/Sydney';

it.each([
  ['1 Main St, Napa, CA 94558, USA', 'America/Los_Angeles'],
  ['12 Windsor Road, Perth WA 6000, Australia', 'Australia/Perth'],
  ['Ubud, Bali', 'Asia/Makassar'],
  ['Queenstown 9300, New Zealand', 'Pacific/Auckland'],
  ['Richmond, UK', 'Europe/London'],
  ['Athens, Georgia', 'America/New_York'],
  ['Spokane, Washington, USA', 'America/Los_Angeles'],
  ['Paris, Texas', 'America/Chicago'],
])('finds the zone of the town in "%s"', async (address, expectedTimeZone) => {
  expect(await findAddressTimeZone(address, HOME_TIME_ZONE)).toBe(expectedTimeZone);
});

it.each([
  ['Villa Cimbrone, Via Santa Chiara, 26, 84010 Ravello SA, Italy', 'Europe/Rome'],
  ['Marienplatz 8, 80331 München, Germany', 'Europe/Berlin'],
  ['A lodge by the fjord, Norway', 'Europe/Oslo'],
  ['Fiji', 'Pacific/Fiji'],
])('finds the zone of the country in "%s"', async (address, expectedTimeZone) => {
  expect(await findAddressTimeZone(address, HOME_TIME_ZONE)).toBe(expectedTimeZone);
});

it('finds the zone of coordinates', async () => {
  expect(await findAddressTimeZone('52.37, 4.9', HOME_TIME_ZONE)).toBe('Europe/Amsterdam');
});

it.each([
  ['is empty', ''],
  ['is a word that is also a town', 'Home'],
  ['names a town without its area', 'London'],
  ['names towns in several zones', 'Richmond, Australia'],
  ['names a region that its only known town is not in', 'Fremantle NSW 2000, Australia'],
  ['has a word that is also a state code', 'Richmond in the garden'],
  ['names a country with several clocks', 'A beach, Mexico'],
  ['names a country that is also a state', 'Barnsley Resort, Georgia'],
])('finds no zone for an address that %s', async (_case, address) => {
  expect(await findAddressTimeZone(address, HOME_TIME_ZONE)).toBeNull();
});

it('finds no zone for a country that is also a town in the home zone', async () => {
  expect(await findAddressTimeZone('The Lake House, Denmark', 'Australia/Perth')).toBeNull();
});

it('finds the zone of such a country when the address names one of its towns', async () => {
  expect(await findAddressTimeZone('84010 Ravello SA, Italy', 'America/Chicago')).toBe(
    'Europe/Rome',
  );
});

it.each([
  ['Home, WA', 'Australia/Perth'],
  ['Home, WA', 'America/New_York'],
  ['Home, Washington', 'America/New_York'],
  ['Church, IA', 'America/New_York'],
  ['Office', 'America/New_York'],
])('finds no zone for the small namesake in "%s" from %s', async (address, homeTimeZone) => {
  expect(await findAddressTimeZone(address, homeTimeZone)).toBeNull();
});

it('finds the zone of a small town with a postal code', async () => {
  expect(await findAddressTimeZone('Yountville, CA 94599', 'America/New_York')).toBe(
    'America/Los_Angeles',
  );
});

it.each([
  ['Kent, WA', 'Australia/Perth'],
  ['Ontario, CA', 'America/Toronto'],
])('finds no zone abroad for the abbreviation in "%s" from %s', async (address, homeTimeZone) => {
  expect(await findAddressTimeZone(address, homeTimeZone)).toBeNull();
});

it('finds the zone of an abbreviation in the home country', async () => {
  expect(await findAddressTimeZone('Napa, CA', 'America/New_York')).toBe('America/Los_Angeles');
});

it('finds no zone for a country that is also a first name', async () => {
  expect(await findAddressTimeZone('With Sam, Jordan', HOME_TIME_ZONE)).toBeNull();
});
