import path from 'node:path';
import type { BrowserContext, Page } from 'playwright-core';
import { collectConsoleProblems } from './collectConsoleProblems';
import { createPreviewDriver, stopPhonePage, type PhoneOptions } from './previewDriver';
import type { Scene } from './Scene';

export const SCENES_DIRECTORY = path.join(__dirname, 'scenes');

export const THEMES = ['light', 'dark'] as const;

export interface Capture {
  page: Page;
  name: string;
  theme: (typeof THEMES)[number];
}

export interface SceneOptions {
  phone?: PhoneOptions;
  /** Returns the problems that it finds on the screen. */
  inspectCapture(capture: Capture): Promise<string[]>;
  /** Where to write the screen at which the scene throws. */
  failureImagePath?: string;
}

/** Waits for a pause in DOM changes. The limit covers screens that animate without end. */
async function waitForStableLayout(page: Page): Promise<void> {
  await page.evaluate(async () => {
    const quietPeriodMs = 200;
    const deadline = performance.now() + 2000;
    let changedAt = performance.now();
    const observer = new MutationObserver(() => (changedAt = performance.now()));
    observer.observe(document.body, { subtree: true, childList: true, attributes: true });
    do {
      await new Promise(requestAnimationFrame);
      await new Promise(requestAnimationFrame);
    } while (performance.now() < Math.min(changedAt + quietPeriodMs, deadline));
    observer.disconnect();
  });
}

/** Returns the scene's problems: its exception, console errors and warnings, and inspection results. */
export async function runScene(
  context: BrowserContext,
  scene: Scene,
  options: SceneOptions,
): Promise<string[]> {
  const page = await context.newPage();
  const problems = collectConsoleProblems(page);

  async function capture(suffix?: string): Promise<void> {
    const name = suffix ? `${scene.name}-${suffix}` : scene.name;
    for (const theme of THEMES) {
      await page.emulateMedia({ colorScheme: theme });
      await waitForStableLayout(page);
      const findings = await options.inspectCapture({ page, name, theme });
      problems.push(...findings.map((finding) => `${name}: ${finding}`));
    }
  }

  try {
    await scene.run({ ...createPreviewDriver(page, options.phone), capture });
  } catch (error) {
    problems.push(error instanceof Error ? (error.stack ?? error.message) : String(error));
    if (options.failureImagePath) await page.screenshot({ path: options.failureImagePath });
  }
  const distinctProblems = [...new Set(problems)];
  await stopPhonePage(page);
  await page.close();
  return distinctProblems;
}
