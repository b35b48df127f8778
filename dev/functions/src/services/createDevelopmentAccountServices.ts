import { generateKeyPairSync } from 'node:crypto';
import type { AccountServices } from '../../../../functions/src/account/AccountServices';
import { getFakeServerUrl } from '../../../backend/addresses';

export function createDevelopmentAccountServices(): AccountServices {
  return {
    secrets: [],
    getAppleSettings: () => ({
      baseUrl: getFakeServerUrl('appleSignIn'),
      clientId: 'app.cuelight.mobile',
      teamId: 'DEVTEAM',
      keyId: 'DEVKEY',
      privateKey: generateKeyPairSync('ec', { namedCurve: 'P-256' })
        .privateKey.export({ type: 'pkcs8', format: 'pem' })
        .toString(),
    }),
  };
}
