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
  return (
    <Screen>
      <ScreenHeader title="Shared job" exit="close" />
      {state.status === 'loaded' ? (
        <Invitation
          token={token}
          preview={state.preview}
          onOpenJob={() =>
            navigation.replace('JobDetail', { jobId: state.preview.job.id, tab: 'timeline' })
          }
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
