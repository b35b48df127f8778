import type { StoreApi } from 'zustand';

/** Resolves to true once `predicate` holds for the store's state, or to false after `timeoutMs`. */
export function waitForState<State>(
  store: StoreApi<State>,
  predicate: (state: State) => boolean,
  timeoutMs: number,
): Promise<boolean> {
  if (predicate(store.getState())) return Promise.resolve(true);
  return new Promise((resolve) => {
    const timeout = setTimeout(() => finish(false), timeoutMs);
    const unsubscribe = store.subscribe((state) => {
      if (predicate(state)) finish(true);
    });
    function finish(result: boolean): void {
      clearTimeout(timeout);
      unsubscribe();
      resolve(result);
    }
  });
}
