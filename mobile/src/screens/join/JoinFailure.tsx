import { useNavigation } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Hourglass from 'lucide-react-native/icons/hourglass';
import SearchX from 'lucide-react-native/icons/search-x';
import Unlink from 'lucide-react-native/icons/unlink';
import type { ReactElement } from 'react';
import { getUserMessage, RequestError } from '../../sync/createFunctionCaller';
import { MessageState } from '../../ui/MessageState';

export function JoinFailure({ error, onRetry }: { error: unknown; onRetry(): void }): ReactElement {
  const navigation = useNavigation();
  const goToJobs = {
    label: 'Go to Jobs',
    onPress: () => navigation.navigate('Tabs', { screen: 'Jobs' }, { pop: true }),
  };
  const retry = { label: 'Try again', onPress: onRetry };

  switch (error instanceof RequestError && error.reason) {
    case 'linkRevoked':
      return (
        <MessageState
          icon={Unlink}
          tone="neutral"
          title="This link was turned off"
          message="Ask the person who sent it for a new one."
          action={goToJobs}
        />
      );
    case 'linkUnknown':
      return (
        <MessageState
          icon={SearchX}
          tone="neutral"
          title="This link doesn’t work"
          message="Check that you have the whole link, or ask for it again."
          action={goToJobs}
        />
      );
    case 'offline':
      return (
        <MessageState
          icon={CloudOff}
          tone="neutral"
          title="You’re offline"
          message="Joining needs a connection. The job appears here as soon as you have signal."
          action={retry}
        />
      );
    case 'rateLimited':
      return (
        <MessageState
          icon={Hourglass}
          tone="warning"
          title="Wait a moment"
          message={getUserMessage(error)}
          action={retry}
        />
      );
    default:
      return (
        <MessageState
          icon={CircleAlert}
          tone="error"
          title="Couldn’t open this link"
          message={getUserMessage(error)}
          action={retry}
        />
      );
  }
}
