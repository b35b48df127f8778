import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import type { Services } from '../services/Services';
import { DialogDateTimePicker } from './components/DialogDateTimePicker';
import { InlineDateTimePicker } from './components/InlineDateTimePicker';
import { PdfViewer } from './components/PdfViewer';
import { createCountdownService } from './countdown/createCountdownService';
import { createClockService } from './createClockService';
import { createConnectivityService } from './createConnectivityService';
import { createFileService } from './createFileService';
import { createHapticsService } from './createHapticsService';
import { createLifecycleService } from './createLifecycleService';
import { createLinkService } from './createLinkService';
import { createLocationService } from './createLocationService';
import { createPermissionService } from './createPermissionService';
import { createSharingService } from './createSharingService';
import { createSpeechService } from './createSpeechService';
import { createPushService } from './push/createPushService';

export type DeviceServices = Omit<Services, 'appInfo' | 'billing' | 'firebase' | 'signIn'>;

/** The services that need no account or configuration. Call it once, while the entry file loads. */
export function createDeviceServices(): DeviceServices {
  const lifecycle = createLifecycleService();
  return {
    clock: createClockService(lifecycle),
    components:
      Platform.OS === 'ios'
        ? { PdfViewer, DateTimePicker: InlineDateTimePicker, dateTimePickerPresentation: 'inline' }
        : { PdfViewer, DateTimePicker: DialogDateTimePicker, dateTimePickerPresentation: 'dialog' },
    connectivity: createConnectivityService(lifecycle),
    countdown: createCountdownService(),
    files: createFileService(),
    haptics: createHapticsService(),
    lifecycle,
    links: createLinkService(),
    location: createLocationService(),
    permissions: createPermissionService(AsyncStorage),
    push: createPushService(),
    sharing: createSharingService(),
    speech: createSpeechService(),
    storage: AsyncStorage,
  };
}
