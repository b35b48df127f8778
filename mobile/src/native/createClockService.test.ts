import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { createClockService } from './createClockService';

const getTimeZone = vi.hoisted(() => vi.fn(() => 'Europe/London'));
vi.mock('react-native-localize', () => ({ getTimeZone, uses24HourClock: () => true }));

const lifecycle = { onForeground: vi.fn((_listener: () => void) => vi.fn()) };

beforeEach(() => {
  vi.useFakeTimers();
  vi.resetAllMocks();
});
afterEach(() => vi.useRealTimers());

it('reports a zone change in the foreground once', () => {
  const listener = vi.fn();
  createClockService(lifecycle).onChange(listener);
  getTimeZone.mockReturnValue('Europe/Rome');
  vi.advanceTimersByTime(120_000);
  expect(listener).toHaveBeenCalledOnce();
});

it('reports a return to the foreground', () => {
  const listener = vi.fn();
  createClockService(lifecycle).onChange(listener);
  lifecycle.onForeground.mock.lastCall?.[0]();
  expect(listener).toHaveBeenCalledOnce();
});

it('stops polling on unsubscribe', () => {
  const unsubscribe = createClockService(lifecycle).onChange(vi.fn());
  unsubscribe();
  expect(vi.getTimerCount()).toBe(0);
});
