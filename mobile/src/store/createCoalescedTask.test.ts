import { expect, it, vi } from 'vitest';
import { createCoalescedTask } from './createCoalescedTask';

it('shares one run among the requests that wait together', async () => {
  const task = vi.fn(async () => {});
  const requestRun = createCoalescedTask(task);
  await Promise.all([requestRun(), requestRun(), requestRun()]);
  expect(task).toHaveBeenCalledTimes(1);
});

it('runs again after a request that arrives during a run', async () => {
  const events: string[] = [];
  let secondRun: Promise<void> | undefined;
  const requestRun = createCoalescedTask(async () => {
    events.push('start');
    secondRun ??= requestRun();
    await new Promise(setImmediate);
    events.push('end');
  });
  await requestRun();
  await secondRun;
  expect(events).toEqual(['start', 'end', 'start', 'end']);
});

it('keeps running after a failure', async () => {
  const task = vi.fn(async () => {}).mockRejectedValueOnce(new Error('Task failed'));
  const requestRun = createCoalescedTask(task);
  await expect(requestRun()).rejects.toThrow();
  await expect(requestRun()).resolves.toBeUndefined();
});
