/** The public identity of the released apps. An empty value omits what depends on it. */
export interface AppListing {
  appleTeamId: string;
  /** The SHA-256 fingerprints of the Android signing certificates. */
  androidFingerprints: string[];
  appStoreUrl: string;
  playStoreUrl: string;
}

export interface SharingServices {
  getAppListing(): AppListing;
}
