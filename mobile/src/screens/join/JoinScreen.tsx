import type { ReactElement } from 'react';
import type { ScreenProps } from '../../navigation/routes';
import { Screen, ScreenScroll } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { Skeleton } from '../../ui/Skeleton';
import { Invitation } from './Invitation';
import { JoinFailure } from './JoinFailure';
import { useSharedJobPreview } from './useSharedJobPreview';

export function JoinScreen({ navigation, route }: ScreenProps<'Join'>): ReactElement {
  const { token } = route.params;
  const { state, reload } = useSharedJobPreview(token);

  function openJob(jobId: string): void {
    // `replace` acts on the top screen, which is another one if the user left during a slow join.
    if (navigation.isFocused()) navigation.replace('JobDetail', { jobId, tab: 'timeline' });
  }

  return (
    <Screen>
      <ScreenHeader title="Shared job" exit="close" />
      {state.status === 'loaded' ? (
        <Invitation
          token={token}
          preview={state.preview}
          onOpenJob={() => openJob(state.preview.job.id)}
        />
      ) : (
        <ScreenScroll>
          {state.status === 'loading' ? (
            <Skeleton heights={[184, 196]} />
          ) : (
            <JoinFailure error={state.error} onRetry={reload} />
          )}
        </ScreenScroll>
      )}
    </Screen>
  );
}
