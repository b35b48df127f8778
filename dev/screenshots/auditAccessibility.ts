import { MINIMUM_TOUCH_TARGET } from '@cuelight/theme';
import axe from 'axe-core';
import type { Page } from 'playwright-core';

const AXE_OPTIONS: axe.RunOptions = {
  runOnly: ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'],
  resultTypes: ['violations'],
  rules: {
    // These two concern keyboard focus in a browser.
    'scrollable-region-focusable': { enabled: false },
    'aria-hidden-focus': { enabled: false },
    // A phone reads a card as one element, whose label summarizes its text in speaking order.
    'label-content-name-mismatch': { enabled: false },
  },
};

const CONTROL_SELECTOR = ['button', 'link', 'tab', 'checkbox', 'radio', 'switch', 'slider']
  .map((role) => `[role=${role}]`)
  .concat('button', 'a[href]', 'textarea', 'input:not([type=checkbox])')
  .join(',');

async function findAxeViolations(page: Page): Promise<string[]> {
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(axe.source);
  return page.evaluate(
    async (options) => {
      // An open sheet dims and disables everything behind it.
      const scope =
        [...document.querySelectorAll('[aria-modal=true]')].at(-1) ??
        document.getElementById('root') ??
        document;
      const { violations } = await (window as unknown as { axe: typeof axe }).axe.run(
        scope,
        options,
      );
      return violations.flatMap(({ id, nodes }) =>
        nodes.map(({ element, html, any, all, none }) => {
          const label = element?.getAttribute('aria-label') ?? element?.textContent ?? '';
          return `${id}: ${[...any, ...all, ...none][0]?.message} at "${label.slice(0, 60) || html}"`;
        }),
      );
    },
    { ...AXE_OPTIONS, elementRef: true },
  );
}

function findSmallTargets(page: Page): Promise<string[]> {
  return page.evaluate(
    ({ selector, minimumSize }) =>
      [...document.querySelectorAll<HTMLElement>(selector)]
        .filter((control) => control.checkVisibility() && !control.closest('[aria-hidden=true]'))
        .filter(
          ({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < minimumSize,
        )
        .map((control) => {
          const label = control.ariaLabel ?? control.textContent;
          return `touch-target: "${label}" is ${control.offsetWidth} x ${control.offsetHeight} points`;
        }),
    { selector: CONTROL_SELECTOR, minimumSize: MINIMUM_TOUCH_TARGET },
  );
}

/** Checks contrast, labels, roles and touch target sizes, and returns the violations. */
export async function auditAccessibility(page: Page): Promise<string[]> {
  return [...(await findAxeViolations(page)), ...(await findSmallTargets(page))];
}
