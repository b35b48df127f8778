import type { BillingService } from './BillingService';
import type { ClockService } from './ClockService';
import type { ConnectivityService } from './ConnectivityService';
import type { CountdownService } from './CountdownService';
import type { FileService } from './FileService';
import type { FirebaseService } from './FirebaseService';
import type { HapticsService } from './HapticsService';
import type { LifecycleService } from './LifecycleService';
import type { LinkService } from './LinkService';
import type { LocationService } from './LocationService';
import type { NativeComponents } from './NativeComponents';
import type { PermissionService } from './PermissionService';
import type { PushService } from './PushService';
import type { SharingService } from './SharingService';
import type { SignInService } from './SignInService';
import type { SpeechService } from './SpeechService';
import type { StorageService } from './StorageService';

export interface AppInfo {
  version: string;
  /** The origin of share links, without a trailing slash. */
  shareBaseUrl: string;
  termsUrl: string;
  privacyUrl: string;
}

/** Everything outside the app's own code. The entry point supplies it. */
export interface Services {
  appInfo: AppInfo;
  billing: BillingService;
  clock: ClockService;
  components: NativeComponents;
  connectivity: ConnectivityService;
  countdown: CountdownService;
  files: FileService;
  firebase: FirebaseService;
  haptics: HapticsService;
  lifecycle: LifecycleService;
  links: LinkService;
  location: LocationService;
  permissions: PermissionService;
  push: PushService;
  sharing: SharingService;
  signIn: SignInService;
  speech: SpeechService;
  storage: StorageService;
}
