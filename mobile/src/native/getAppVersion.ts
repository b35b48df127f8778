import { getBuildNumber, getVersion } from 'react-native-device-info';

export function getAppVersion(): string {
  return `${getVersion()} (${getBuildNumber()})`;
}
