import type { Page } from 'playwright-core';
import { beforeAll, expect, it } from 'vitest';
import type { PreviewDriver } from '../../dev/screenshots/Scene';
import { CURRENT_FESTIVAL_TITLE, seedFestival } from '../../dev/screenshots/seedFestival';
import { getSampleInstant, type SeededUser } from '../support';
import { openPhone } from './openPhone';

/** In points. A row that is scrolled to has only its day's sticky heading above it. */
const MAXIMUM_DISTANCE_FROM_BANNER = 80;

let owner: SeededUser;

beforeAll(async () => {
  owner = await seedFestival();
});

async function expectRowAtTop(page: Page, title: string): Promise<void> {
  async function isRowAtTop(): Promise<boolean> {
    const banner = await page.getByRole('button', { name: /^Now · /i }).boundingBox();
    const row = await page.getByRole('button', { name: new RegExp(`^${title}, `) }).boundingBox();
    const distance = banner && row ? row.y - (banner.y + banner.height) : -1;
    return distance >= 0 && distance <= MAXIMUM_DISTANCE_FROM_BANNER;
  }
  await expect.poll(isRowAtTop, { timeout: 30_000 }).toBe(true);
}

async function openToday(): Promise<PreviewDriver> {
  const driver = await openPhone({ user: owner });
  await driver.press('Today', 'tab');
  return driver;
}

it('opens a timeline of 500 items at the current one', async () => {
  const { page } = await openToday();
  await expectRowAtTop(page, CURRENT_FESTIVAL_TITLE);
});

it('returns to the current item on Now', async () => {
  const { page, press } = await openToday();
  await expectRowAtTop(page, CURRENT_FESTIVAL_TITLE);
  await page.mouse.move(200, 500);
  await page.mouse.wheel(0, -20_000);
  await press('Back to now');
  await expectRowAtTop(page, CURRENT_FESTIVAL_TITLE);
});

it('scrolls to the new current item when the app returns to the foreground', async () => {
  const { page, control } = await openToday();
  await expectRowAtTop(page, CURRENT_FESTIVAL_TITLE);
  await control(
    ({ clock, lifecycle }, instant) => {
      lifecycle.enterBackground();
      clock.setTime(instant);
      lifecycle.enterForeground();
    },
    getSampleInstant('12:02', 1),
  );
  await expectRowAtTop(page, 'Act 431');
});

it('scrolls to the earlier item that a shift makes the current one', async () => {
  const { page, press } = await openPhone({ user: await seedFestival() });
  await press('Today', 'tab');
  await expectRowAtTop(page, CURRENT_FESTIVAL_TITLE);
  await press(/^Shift/);
  await press('5 minutes later');
  await press('Shift 5 min later');
  await expectRowAtTop(page, 'Act 355');
});

it('renders only part of the 500 items in the Add shots sheet', async () => {
  const { page, press } = await openPhone({ user: owner });
  await press('Jobs', 'tab');
  await press(/^Harbour Lights/);
  await press('Checklists', 'tab');
  await press('Add shots');
  const rows = page.getByRole('dialog').getByRole('button', { name: /^Act \d+/ });
  await rows.first().waitFor();
  expect(await rows.count()).toBeLessThan(100);
});
