import { StackActions, type NavigationContainerRef } from '@react-navigation/native';
import type { Destination } from '../store/destinations';
import type { RootParams } from './routes';

/** Pushes the destination, so that a form that was open keeps what the user typed. */
export function openDestination(
  navigation: NavigationContainerRef<RootParams>,
  destination: Destination,
): void {
  function push<Name extends keyof RootParams>(name: Name, params: RootParams[Name]): void {
    navigation.dispatch(StackActions.push(name, params));
  }

  switch (destination.kind) {
    case 'join':
      return push('Join', { token: destination.token });
    case 'item':
      return push('ItemEditor', { jobId: destination.jobId, itemId: destination.itemId });
    case 'timeline':
    case 'overview':
      return push('JobDetail', { jobId: destination.jobId, tab: destination.kind });
  }
}
