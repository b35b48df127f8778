import type { Browser, BrowserContext, Page } from 'playwright-core';
import { BACKENDS, getServerUrl } from '../backend/addresses';
import { SIGNED_OUT_LOGIN } from '../preview/previewParameters';
import { SAMPLE_NOW, SAMPLE_TIME_ZONE } from '../seeds/sampleTime';
import type { OpenOptions, PreviewDriver } from './Scene';

export interface PhoneOptions {
  isNarrow?: boolean;
  hasLargeText?: boolean;
  uses12HourClock?: boolean;
  /** The default is 1, which rasterizes a quarter of the pixels of 2. */
  pixelRatio?: number;
}

const ACTION_TIMEOUT_MS = 30_000;
/** The first load waits for Vite to bundle the dependencies. */
const LOAD_TIMEOUT_MS = 180_000;

/** Pages of one context share its HTTP cache, which makes every load after the first cheaper. */
export async function createPhoneContext(
  browser: Browser,
  phone: PhoneOptions = {},
): Promise<BrowserContext> {
  const context = await browser.newContext({
    viewport: phone.isNarrow ? { width: 320, height: 693 } : { width: 390, height: 844 },
    deviceScaleFactor: phone.pixelRatio,
    reducedMotion: 'reduce',
  });
  context.setDefaultTimeout(ACTION_TIMEOUT_MS);
  // tsx wraps named functions in `__name`, also those that Playwright sends to the page.
  await context.addInitScript('globalThis.__name = (value) => value;');
  return context;
}

function buildPhoneUrl(options: OpenOptions, phone: PhoneOptions): string {
  const { user, now = SAMPLE_NOW, isOffline = false, permissions = {}, link } = options;
  function listPermissions(status: string): string {
    return Object.entries(permissions)
      .flatMap(([name, value]) => (value === status ? [name] : []))
      .join(',');
  }
  const query = new URLSearchParams({
    login: user?.id ?? SIGNED_OUT_LOGIN,
    clock: new Date(now).toISOString(),
    zone: SAMPLE_TIME_ZONE,
    hours: phone.uses12HourClock ? '12' : '24',
    textScale: phone.hasLargeText ? '2' : '1',
    offline: String(isOffline),
    denied: listPermissions('denied'),
    undetermined: listPermissions('undetermined'),
    ...(link && { link }),
  });
  return `${getServerUrl('preview', BACKENDS.test)}/phone.html?${query}`;
}

/** Rejects as soon as the page throws or a module fails to load, instead of at the timeout. */
function loadPhonePage(page: Page, url: string): Promise<void> {
  return new Promise((resolve, reject) => {
    page.once('pageerror', reject);
    page.on('response', (response) => {
      if (response.request().resourceType() === 'script' && response.status() >= 400) {
        reject(new Error(`Module ${response.url()} failed with status ${response.status()}`));
      }
    });
    page
      .goto(url, { waitUntil: 'commit', timeout: LOAD_TIMEOUT_MS })
      .then(() =>
        page.waitForFunction(() => window.previewServices?.lifecycle.isSplashHidden(), null, {
          timeout: LOAD_TIMEOUT_MS,
          polling: 100,
        }),
      )
      .then(() => resolve(), reject);
  });
}

export async function stopPhonePage(page: Page): Promise<void> {
  await page.evaluate(() => window.stopPreview?.());
}

export function createPreviewDriver(page: Page, phone: PhoneOptions = {}): PreviewDriver {
  return {
    page,
    async open(options = {}) {
      await stopPhonePage(page);
      await loadPhonePage(page, buildPhoneUrl(options, phone));
    },
    async press(name, role = 'button') {
      const partialMatches = page.getByRole(role, { name });
      await partialMatches.last().waitFor();
      const exactMatches = page.getByRole(role, { name, exact: true });
      // The last match is the topmost, because sheets and later screens come later in the DOM.
      await ((await exactMatches.count()) > 0 ? exactMatches : partialMatches).last().click();
    },
    control: (action, argument) =>
      page.evaluate(`(${action.toString()})(window.previewServices, ${JSON.stringify(argument)})`),
  };
}
