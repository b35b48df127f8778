import { searchPlacesCallable, type Coordinates, type Place } from '@cuelight/domain';
import { useEffect, useState } from 'react';
import { useDevice } from '../../hooks/useRuntime';
import { useSession } from '../../hooks/useSession';
import { getUserMessage } from '../../sync/createFunctionCaller';

const DEBOUNCE_MS = 400;
const MINIMUM_QUERY_LENGTH = 2;

export type PlaceSearch =
  | { status: 'idle' | 'offline' | 'loading' }
  | { status: 'found'; places: Place[] }
  | { status: 'failed'; message: string; retry(): void };

/** Searches for `text` once it stops changing, and again when the phone comes back online. */
export function usePlaceSearch(text: string, near: Coordinates | null): PlaceSearch {
  const { callFunction } = useSession();
  const isOnline = useDevice((state) => state.isOnline);
  const [outcome, setOutcome] = useState<{ query: string; search: PlaceSearch } | null>(null);
  // The bias is fixed at mount, so that a caller's new object does not start another search.
  const [bias] = useState(near);
  const query = text.trim();
  const isSearchable = query.length >= MINIMUM_QUERY_LENGTH;
  const currentSearch = outcome?.query === query ? outcome.search : null;
  const shouldSearch = isSearchable && isOnline && currentSearch === null;

  useEffect(() => {
    if (!shouldSearch) return;
    let isCurrent = true;
    const timeout = setTimeout(async () => {
      const search = await callFunction(searchPlacesCallable, { query, near: bias }).then(
        ({ places }): PlaceSearch => ({ status: 'found', places }),
        (error: unknown): PlaceSearch => ({
          status: 'failed',
          message: getUserMessage(error),
          retry: () => setOutcome(null),
        }),
      );
      if (isCurrent) setOutcome({ query, search });
    }, DEBOUNCE_MS);
    return () => {
      isCurrent = false;
      clearTimeout(timeout);
    };
  }, [callFunction, query, bias, shouldSearch]);

  if (!isSearchable) return { status: 'idle' };
  return currentSearch ?? { status: isOnline ? 'loading' : 'offline' };
}
