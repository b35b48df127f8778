import { onTestFinished } from 'vitest';
import { launchChromium } from '../../dev/screenshots/launchChromium';
import {
  createPhoneContext,
  createPreviewDriver,
  stopPhonePage,
  type PhoneOptions,
} from '../../dev/screenshots/previewDriver';
import type { OpenOptions, PreviewDriver } from '../../dev/screenshots/Scene';

/** Opens the preview in a browser that closes when the test ends. */
export async function openPhone(
  options: OpenOptions,
  phone?: PhoneOptions,
): Promise<PreviewDriver> {
  const browser = await launchChromium();
  const page = await (await createPhoneContext(browser, phone)).newPage();
  onTestFinished(async () => {
    await stopPhonePage(page);
    await browser.close();
  });
  const driver = createPreviewDriver(page, phone);
  await driver.open(options);
  return driver;
}
