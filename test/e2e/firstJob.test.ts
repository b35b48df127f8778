import path from 'node:path';
import type { Browser } from 'playwright-core';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { collectConsoleProblems } from '../../dev/screenshots/collectConsoleProblems';
import { launchChromium } from '../../dev/screenshots/launchChromium';
import { createPhoneContext, createPreviewDriver } from '../../dev/screenshots/previewDriver';
import type { PreviewDriver } from '../../dev/screenshots/Scene';
import { WORKSPACE_ROOT } from '../../scripts/release/workspaceRoot';
import { getSampleInstant, seedUser, waitForMail } from '../support';

const RUN_SHEET_PATH = path.join(WORKSPACE_ROOT, 'packages/parser/fixtures/twelve-items.pdf');

let browser: Browser;

beforeAll(async () => {
  browser = await launchChromium();
});

afterAll(() => browser.close());

async function signInByEmail({ page, press }: PreviewDriver, email: string) {
  await press('Email me a code');
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await press('Send code');
  const [code = ''] = /\d{6}/.exec((await waitForMail(email)).text) ?? [];
  await page.getByRole('textbox', { name: 'Code' }).fill(code);
}

async function addJob({ page, press }: PreviewDriver, title: string) {
  await press(/^Add job/);
  await page.getByRole('textbox', { name: 'Title' }).fill(title);
  await press('Save job');
}

async function importRunSheet({ page, press }: PreviewDriver, filePath: string) {
  await press('Run sheet');
  const fileChooser = page.waitForEvent('filechooser');
  await press(/^Choose a PDF or file/);
  await (await fileChooser).setFiles(filePath);
  await page.getByText('12 items', { exact: true }).waitFor();
  await press('Add to timeline');
}

it('takes a Solo owner from sign-in to a running timeline with its alarms', async () => {
  const owner = await seedUser({ planTier: 'solo' });
  const page = await (await createPhoneContext(browser)).newPage();
  await page.emulateMedia({ reducedMotion: 'no-preference' });
  const consoleProblems = collectConsoleProblems(page);
  const driver = createPreviewDriver(page);
  await driver.open({ now: getSampleInstant('09:00') });

  await signInByEmail(driver, owner.email);
  await addJob(driver, 'Ada & Sam');
  await importRunSheet(driver, RUN_SHEET_PATH);

  await expect
    .poll(
      () =>
        driver.control(
          ({ push }) => push.getScheduledAlarms().filter(({ kind }) => kind === 'item').length,
        ),
      { timeout: 30_000 },
    )
    .toBe(12);
  await driver.control(({ clock }, instant) => clock.setTime(instant), getSampleInstant('14:10'));
  await page
    .getByText(/^Now · Ceremony/i)
    .filter({ visible: true })
    .waitFor();
  expect(consoleProblems).toEqual([]);
});
