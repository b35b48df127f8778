import { useRef, useState } from 'react';
import { getUserMessage } from '../sync/createFunctionCaller';

export interface RequestState {
  isPending: boolean;
  /** The last failure, in the user's words. */
  errorMessage: string | null;
  /** Runs `action` unless one is running. Never rejects. */
  run(action: () => Promise<unknown>): Promise<void>;
  clearError(): void;
}

/** The state of an action that the user starts and that can fail. */
export function useRequest(): RequestState {
  const [isPending, setIsPending] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const isRunning = useRef(false);

  async function run(action: () => Promise<unknown>): Promise<void> {
    if (isRunning.current) return;
    isRunning.current = true;
    setIsPending(true);
    setErrorMessage(null);
    try {
      await action();
    } catch (error) {
      setErrorMessage(getUserMessage(error));
    } finally {
      isRunning.current = false;
      setIsPending(false);
    }
  }

  return { isPending, errorMessage, run, clearError: () => setErrorMessage(null) };
}
