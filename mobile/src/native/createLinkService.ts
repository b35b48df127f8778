import type { Coordinates } from '@cuelight/domain';
import { Linking, Platform } from 'react-native';
import { getBundleId } from 'react-native-device-info';
import type { LinkService } from '../services/LinkService';

export function createLinkService(): LinkService {
  return {
    getInitialUrl: () => Linking.getInitialURL(),
    onUrl(listener) {
      const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
      return () => subscription.remove();
    },
    openUrl: (url) => Linking.openURL(url),
    openDirections: (destination) => Linking.openURL(getDirectionsUrl(destination)),
    openSubscriptions: () =>
      Linking.openURL(
        Platform.OS === 'ios'
          ? 'https://apps.apple.com/account/subscriptions'
          : `https://play.google.com/store/account/subscriptions?package=${getBundleId()}`,
      ),
  };
}

function getDirectionsUrl(destination: Coordinates | string): string {
  const query = encodeURIComponent(
    typeof destination === 'string'
      ? destination
      : `${destination.latitude},${destination.longitude}`,
  );
  return Platform.OS === 'ios'
    ? `https://maps.apple.com/?daddr=${query}&dirflg=d`
    : `https://www.google.com/maps/dir/?api=1&destination=${query}&travelmode=driving`;
}
