import { setTimeout as delay } from 'node:timers/promises';

const POLL_INTERVAL_MS = 50;

/** Polls `getValue` and resolves to its first truthy result. */
export async function waitUntil<Value>(
  getValue: () => Value | Promise<Value>,
  timeoutMs = 30_000,
): Promise<NonNullable<Value>> {
  const deadline = Date.now() + timeoutMs;
  for (;;) {
    const value = await getValue();
    if (value) return value;
    if (Date.now() > deadline) {
      throw new Error(`No truthy result within ${timeoutMs} ms from ${getValue.toString()}`);
    }
    await delay(POLL_INTERVAL_MS);
  }
}
