import type { Locator } from 'playwright-core';
import { expect, it } from 'vitest';
import type { PreviewDriver } from '../../dev/screenshots/Scene';
import { seedUpload } from '../../dev/seeds/seedUpload';
import { seedWedding, type SeededUser } from '../support';
import { openPhone } from './openPhone';

/** Opens Today, which is scrolled past the first rows, at 200% text on a 320-point phone. */
async function openToday(user: SeededUser): Promise<PreviewDriver> {
  const driver = await openPhone({ user }, { isNarrow: true, hasLargeText: true });
  await driver.press('Today', 'tab');
  await driver.page.getByRole('button', { name: /^Ceremony, / }).waitFor();
  return driver;
}

/** True if `locator` is on the screen and nothing covers its centre. */
function isInView(locator: Locator): Promise<boolean> {
  return locator.filter({ visible: true }).evaluate((element) => {
    const { x, y, width, height } = element.getBoundingClientRect();
    return element.contains(document.elementFromPoint(x + width / 2, y + height / 2));
  });
}

async function openTodayWithTwoNotices(): Promise<PreviewDriver> {
  const { owner, job } = await seedWedding();
  await seedUpload(job, { rows: [{ title: 'Ceremony', startTime: '15:30' }] });
  const driver = await openToday(owner);
  await driver.page.getByRole('button', { name: 'Check it' }).waitFor();
  await driver.control(({ connectivity }) => connectivity.setOnline(false));
  return driver;
}

it('keeps the offline notice in view', async () => {
  const { page, control } = await openToday((await seedWedding()).owner);
  await control(({ connectivity }) => connectivity.setOnline(false));
  expect(await isInView(page.getByText(/^Offline\./).last())).toBe(true);
});

it('keeps one summary of several notices in view', async () => {
  const { page } = await openTodayWithTwoNotices();
  expect(await isInView(page.getByText('New run sheet. Offline.'))).toBe(true);
});

it('closes the notices when one of them opens a screen', async () => {
  const { page, press } = await openTodayWithTwoNotices();
  await press('Details');
  await press('Check it');
  await page.getByRole('button', { name: 'Update timeline' }).waitFor();
  expect(await page.getByRole('dialog').count()).toBe(0);
});

it('keeps each 12-hour time of the row editor on one line', async () => {
  const { owner, job } = await seedWedding();
  await seedUpload(job, { rows: [{ title: 'Brunch', startTime: '10:30', endTime: '12:30' }] });
  const phone = { isNarrow: true, hasLargeText: true, uses12HourClock: true };
  const { page, press } = await openPhone({ user: owner }, phone);
  await press('Today', 'tab');
  await press('Check it');
  await press(/^Edit Brunch/);
  const times = page.getByRole('dialog').getByText(/^1[02]:30\s[ap]m$/);
  await times.first().waitFor();
  const lineCounts = await times.evaluateAll((elements) =>
    elements.map((element) => {
      const range = document.createRange();
      range.selectNodeContents(element);
      return range.getClientRects().length;
    }),
  );
  expect(lineCounts).toEqual([1, 1]);
});
