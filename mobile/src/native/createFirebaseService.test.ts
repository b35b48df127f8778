import AsyncStorage from '@react-native-async-storage/async-storage';
import { httpsCallable } from 'firebase/functions';
import { expect, it, vi } from 'vitest';
import { createFirebaseService } from './createFirebaseService';

vi.mock('@react-native-async-storage/async-storage', () => ({ default: { getItem: vi.fn() } }));
vi.mock('firebase/auth', () => ({
  getReactNativePersistence: (storage: object) => ({ storage }),
  initializeAuth: (app: object, dependencies: object) => ({ app, ...dependencies }),
}));

/** Like React Native's, it accepts text that is not a URL. */
class LenientUrl {
  origin: string;
  pathname = '/';
  constructor(text: string) {
    this.origin = /^https?:\/\/[^/]+/.exec(text)?.[0] ?? '';
  }
}
const fetch = vi.fn(async (_url: string) => Response.json({ result: null }));
vi.stubGlobal('URL', LenientUrl);
vi.stubGlobal('fetch', fetch);

const firebase = createFirebaseService({ apiKey: 'key', projectId: 'demo-phone', appId: 'app' });

it('persists the signed-in user in AsyncStorage', () => {
  expect(firebase.auth).toHaveProperty('persistence.storage', AsyncStorage);
});

it.each(['auth', 'firestore', 'functions'] as const)('connects %s to the project', (name) => {
  expect(firebase[name].app.options.projectId).toBe('demo-phone');
});

it('sends a callable to the project’s functions', async () => {
  await httpsCallable(firebase.functions, 'createJob')();
  expect(fetch.mock.lastCall?.[0]).toBe(
    'https://us-central1-demo-phone.cloudfunctions.net/createJob',
  );
});
