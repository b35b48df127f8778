import { listCalendarsCallable, type Calendar, type HiddenEvent } from '@cuelight/domain';
import { useCallback, useEffect, useState } from 'react';
import { useDevice } from '../../hooks/useRuntime';
import { useSession } from '../../hooks/useSession';
import { getUserMessage } from '../../sync/createFunctionCaller';

interface Overview {
  calendars: Calendar[];
  hiddenEvents: HiddenEvent[];
}

interface OverviewState {
  /** A failed reload keeps the last result. */
  overview: Overview | null;
  errorMessage: string | null;
  /** Never rejects. */
  loadOverview(): Promise<void>;
}

export function useCalendarOverview(): OverviewState {
  const { callFunction } = useSession();
  const isOnline = useDevice((state) => state.isOnline);
  const [overview, setOverview] = useState<Overview | null>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  const loadOverview = useCallback(async () => {
    setErrorMessage(null);
    try {
      setOverview(await callFunction(listCalendarsCallable, {}));
    } catch (error) {
      setErrorMessage(getUserMessage(error));
    }
  }, [callFunction]);

  useEffect(() => {
    if (isOnline) void loadOverview();
  }, [isOnline, loadOverview]);

  return { overview, errorMessage, loadOverview };
}
