import type { AppInfo } from '../../mobile/src/services/Services';

export function buildFakeAppInfo(version = '1.0.0'): AppInfo {
  return {
    version,
    shareBaseUrl: 'https://cuelight.example',
    termsUrl: 'https://cuelight.example/terms',
    privacyUrl: 'https://cuelight.example/privacy',
  };
}
