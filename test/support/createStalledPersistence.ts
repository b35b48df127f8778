import { inMemoryPersistence, type Persistence } from 'firebase/auth';

type PersistenceClass = new () => { _get(key: string): Promise<unknown> };

/**
 * Auth reports no state until `resume` is called, as when it waits for a token refresh with a weak
 * signal. The SDK has no public way to delay it, so this overrides the persistence's read.
 */
export function createStalledPersistence(): { persistence: Persistence; resume(): void } {
  let resume = () => {};
  const resumed = new Promise<void>((resolve) => (resume = resolve));

  class StalledPersistence extends (inMemoryPersistence as unknown as PersistenceClass) {
    override _get(key: string) {
      return resumed.then(() => super._get(key));
    }
  }

  return { persistence: StalledPersistence as unknown as Persistence, resume };
}
