import { rmSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import type { Browser, BrowserContext } from 'playwright-core';
import { WORKSPACE_ROOT } from '../../scripts/release/workspaceRoot';
import { BACKENDS } from '../backend/addresses';
import { runWithBackend } from '../backend/startBackend';
import { ensurePreview } from '../preview/startPreview';
import { importAreaModules, parseAreaFilter } from '../scripts/importAreaModules';
import { runScript } from '../scripts/runScript';
import { auditAccessibility } from './auditAccessibility';
import { launchChromium } from './launchChromium';
import { createPhoneContext, type PhoneOptions } from './previewDriver';
import { runScene, SCENES_DIRECTORY } from './runScene';
import type { Scene } from './Scene';
import { writeContactSheets } from './writeContactSheets';

// Usage: npm run screenshots [-- AREA[/TEXT]] [--narrow] [--large-text] [--12-hour] [--audit]

const VARIANT_FLAGS = ['narrow', 'large-text', '12-hour'] as const;

const { values: flags, positionals } = parseArgs({
  allowPositionals: true,
  options: {
    narrow: { type: 'boolean' },
    'large-text': { type: 'boolean' },
    '12-hour': { type: 'boolean' },
    audit: { type: 'boolean' },
  },
});

const phone: PhoneOptions = {
  isNarrow: flags.narrow,
  hasLargeText: flags['large-text'],
  uses12HourClock: flags['12-hour'],
  pixelRatio: 2,
};

/** Returns the number of scenes with problems. */
async function writeArea(
  browser: Browser,
  context: BrowserContext,
  area: string,
  scenes: Scene[],
): Promise<number> {
  const directoryName = [area, ...VARIANT_FLAGS.filter((flag) => flags[flag])].join('-');
  const areaDirectory = path.join(WORKSPACE_ROOT, 'artifacts/screenshots', directoryName);
  const captureNames: string[] = [];
  let failureCount = 0;

  for (const scene of scenes) {
    const failureImagePath = path.join(areaDirectory, `${scene.name}-failure.png`);
    rmSync(failureImagePath, { force: true });
    const problems = await runScene(context, scene, {
      phone,
      failureImagePath,
      async inspectCapture({ page, name, theme }) {
        await page.screenshot({ path: path.join(areaDirectory, `${name}-${theme}.png`) });
        if (theme === 'dark') captureNames.push(name);
        return flags.audit ? auditAccessibility(page) : [];
      },
    });
    console.log(`${problems.length === 0 ? 'ok  ' : 'FAIL'} ${area}/${scene.name}`);
    for (const problem of problems) console.log(`     ${problem}`);
    if (problems.length > 0) failureCount += 1;
  }

  for (const sheetPath of await writeContactSheets(browser, areaDirectory, captureNames)) {
    console.log(`Wrote ${sheetPath}`);
  }
  return failureCount;
}

runScript(async () => {
  const filter = parseAreaFilter(positionals[0]);
  const modules = await importAreaModules<{ scenes: Scene[] }>(
    SCENES_DIRECTORY,
    '.ts',
    filter.matchesArea,
  );
  const areas = modules
    .map(({ area, exports }) => ({
      area,
      scenes: exports.scenes.filter(({ name }) => filter.matchesName(name)),
    }))
    .filter(({ scenes }) => scenes.length > 0);
  if (areas.length === 0) throw new Error(`No scene matches filter "${positionals[0]}"`);

  return runWithBackend(BACKENDS.test, async () => {
    const preview = await ensurePreview(BACKENDS.test);
    const browser = await launchChromium();
    const context = await createPhoneContext(browser, phone);
    let failureCount = 0;
    for (const { area, scenes } of areas)
      failureCount += await writeArea(browser, context, area, scenes);
    await browser.close();
    await preview.stop();
    return failureCount > 0 ? 1 : 0;
  });
});
