import { getBackend, LOOPBACK_HOST } from './addresses';

// Importing this module points the Admin SDK of the current process at the emulators.
const { projectId, ports } = getBackend();

Object.assign(process.env, {
  GCLOUD_PROJECT: projectId,
  FIREBASE_CONFIG: JSON.stringify({ projectId }),
  FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK_HOST}:${ports.auth}`,
  FIRESTORE_EMULATOR_HOST: `${LOOPBACK_HOST}:${ports.firestore}`,
  METADATA_SERVER_DETECTION: 'none',
});
