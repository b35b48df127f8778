import type { SharedJobPreview } from '@cuelight/domain';
import { useEffect, useState } from 'react';
import { useDevice } from '../../hooks/useRuntime';
import { useSession } from '../../hooks/useSession';
import { previewSharedJob } from '../../store/sharing/shareActions';

type PreviewState =
  | { status: 'loading' }
  | { status: 'loaded'; preview: SharedJobPreview }
  | { status: 'failed'; error: unknown };

/** Loads again by itself when the connection returns after a failure. */
export function useSharedJobPreview(token: string): { state: PreviewState; reload(): void } {
  const session = useSession();
  const isOnline = useDevice((device) => device.isOnline);
  const [state, setState] = useState<PreviewState>({ status: 'loading' });
  const isLoading = state.status === 'loading';

  useEffect(() => {
    if (!isOnline) return;
    setState((current) => (current.status === 'failed' ? { status: 'loading' } : current));
  }, [isOnline]);

  useEffect(() => {
    if (!isLoading) return;
    let isCurrent = true;
    previewSharedJob(session, token).then(
      (preview) => isCurrent && setState({ status: 'loaded', preview }),
      (error: unknown) => isCurrent && setState({ status: 'failed', error }),
    );
    return () => {
      isCurrent = false;
    };
  }, [session, token, isLoading]);

  return { state, reload: () => setState({ status: 'loading' }) };
}
