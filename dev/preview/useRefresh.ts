import { useEffect, useReducer } from 'react';

const REFRESH_INTERVAL_MS = 500;

/** The fakes publish no changes, so their views render on a timer and when the result is called. */
export function useRefresh(): () => void {
  const [, refresh] = useReducer((count: number) => count + 1, 0);
  useEffect(() => {
    const timer = setInterval(refresh, REFRESH_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  return refresh;
}
