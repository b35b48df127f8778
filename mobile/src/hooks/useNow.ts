import { useCallback, useSyncExternalStore } from 'react';
import { useServices } from './useRuntime';

/**
 * Calls `select` with the current time on each multiple of `intervalMs`, and renders again only
 * when its result changes. The result must be a primitive.
 */
export function useClockSelector<Selection extends string | number | boolean | null>(
  intervalMs: number,
  select: (now: number) => Selection,
): Selection {
  const { clock, lifecycle } = useServices();

  const subscribe = useCallback(
    (notify: () => void) => {
      let timeout: ReturnType<typeof setTimeout>;
      function handleTick(): void {
        clearTimeout(timeout);
        timeout = setTimeout(handleTick, intervalMs - (clock.now() % intervalMs));
        notify();
      }
      handleTick();
      const subscriptions = [clock.onChange(handleTick), lifecycle.onForeground(handleTick)];
      return () => {
        clearTimeout(timeout);
        subscriptions.forEach((unsubscribe) => unsubscribe());
      };
    },
    [clock, lifecycle, intervalMs],
  );

  return useSyncExternalStore(subscribe, () =>
    select(Math.floor(clock.now() / intervalMs) * intervalMs),
  );
}

/** The current time, rounded down to `intervalMs`. Use it in the smallest component that shows it. */
export function useNow(intervalMs: number): number {
  return useClockSelector(intervalMs, (now) => now);
}
