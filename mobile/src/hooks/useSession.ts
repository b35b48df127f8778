import { DEFAULT_USER_PREFERENCES, type UserPreferences } from '@cuelight/domain';
import { createContext, useContext } from 'react';
import { useStore } from 'zustand';
import type { Session } from '../store/startSession';
import type { AccountState } from '../sync/AccountState';

export const ActiveSessionContext = createContext<Session | null>(null);

export function useSession(): Session {
  const session = useContext(ActiveSessionContext);
  if (!session) throw new Error('useSession was called outside ActiveSessionContext');
  return session;
}

/** `select` must return a stable value; derive new objects with `useMemo` or `useShallow`. */
export function useAccount<Selection>(select: (state: AccountState) => Selection): Selection {
  return useStore(useSession().account, select);
}

export function usePreferences(): UserPreferences {
  return useAccount((state) => state.user ?? DEFAULT_USER_PREFERENCES);
}
