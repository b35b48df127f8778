import type { Browser, BrowserContext } from 'playwright-core';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { auditAccessibility } from '../../dev/screenshots/auditAccessibility';
import { launchChromium } from '../../dev/screenshots/launchChromium';
import { createPhoneContext } from '../../dev/screenshots/previewDriver';
import { runScene, SCENES_DIRECTORY } from '../../dev/screenshots/runScene';
import type { Scene } from '../../dev/screenshots/Scene';
import { importAreaModules } from '../../dev/scripts/importAreaModules';

const modules = await importAreaModules<{ scenes: Scene[] }>(SCENES_DIRECTORY, '.ts', () => true);

let browser: Browser;
let context: BrowserContext;

beforeAll(async () => {
  browser = await launchChromium();
  context = await createPhoneContext(browser);
});

afterAll(() => browser.close());

describe.each(modules)('$area', ({ exports: { scenes } }) => {
  it.each(scenes)(
    'scene $name has no accessibility violation or console warning',
    async (scene) => {
      const problems = await runScene(context, scene, {
        inspectCapture: ({ page }) => auditAccessibility(page),
      });

      expect(problems).toEqual([]);
    },
  );
});
