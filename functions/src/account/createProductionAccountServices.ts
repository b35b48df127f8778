import { defineSecret, defineString } from 'firebase-functions/params';
import type { AccountServices } from './AccountServices';

export function createProductionAccountServices(): AccountServices {
  const clientId = defineString('APPLE_SIGN_IN_CLIENT_ID', { description: 'The iOS bundle id' });
  const teamId = defineString('APPLE_TEAM_ID');
  const keyId = defineString('APPLE_SIGN_IN_KEY_ID');
  const privateKey = defineSecret('APPLE_SIGN_IN_PRIVATE_KEY');
  return {
    secrets: [privateKey],
    getAppleSettings: () => ({
      baseUrl: 'https://appleid.apple.com',
      clientId: clientId.value(),
      teamId: teamId.value(),
      keyId: keyId.value(),
      privateKey: privateKey.value(),
    }),
  };
}
