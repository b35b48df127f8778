import { expect, it } from 'vitest';
import type { PreviewDriver } from '../../dev/screenshots/Scene';
import { seedWedding } from '../support';
import { openPhone } from './openPhone';

// Like TalkBack, and unlike Testing Library, `getByRole` ignores `aria-modal`.

async function openShiftSheet(): Promise<PreviewDriver> {
  const driver = await openPhone({ user: (await seedWedding()).owner });
  await driver.press('Today', 'tab');
  await driver.press(/^Shift the day/);
  await driver.page.getByRole('dialog').waitFor();
  return driver;
}

it('hides the screen under an open sheet from screen readers', async () => {
  const { page } = await openShiftSheet();
  await expect.poll(() => page.getByRole('tab').count()).toBe(0);
});

it('exposes the screen again once the sheet closes', async () => {
  const { page, press } = await openShiftSheet();
  await press('Close sheet');
  await expect.poll(() => page.getByRole('tab').count()).toBe(4);
});
