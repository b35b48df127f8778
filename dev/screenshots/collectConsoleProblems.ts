import type { Page } from 'playwright-core';

/** Messages that only the browser build prints, and that say nothing about the app on a phone. */
const BROWSER_ONLY_PATTERNS = [
  // The browser logs every refused callable. The app shows the refusal itself.
  /Failed to load resource: the server responded with a status of (400|401|403|404|409|429|503)/,
  // Libraries use these React Native APIs, which react-native-web deprecates or lacks.
  /props\.pointerEvents is deprecated/,
  /style props are deprecated\. Use "(box|text)Shadow"/,
  /`useNativeDriver` is not supported/,
  /BackHandler is not supported on web/,
  /Reduced motion setting is enabled/,
];

/** Returns a list that receives the page's errors and warnings from now on. */
export function collectConsoleProblems(page: Page): string[] {
  const problems: string[] = [];
  page.on('pageerror', (error) => problems.push(error.stack ?? error.message));
  page.on('console', (message) => {
    const text = message.text();
    const isProblem = message.type() === 'error' || message.type() === 'warning';
    if (isProblem && !BROWSER_ONLY_PATTERNS.some((pattern) => pattern.test(text))) {
      problems.push(`console.${message.type()}: ${text} (${message.location().url})`);
    }
  });
  return problems;
}
