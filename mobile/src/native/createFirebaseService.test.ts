import AsyncStorage from '@react-native-async-storage/async-storage';
import { expect, it, vi } from 'vitest';
import { createFirebaseService } from './createFirebaseService';

vi.mock('@react-native-async-storage/async-storage', () => ({ default: { getItem: vi.fn() } }));
vi.mock('firebase/auth', () => ({
  getReactNativePersistence: (storage: object) => ({ storage }),
  initializeAuth: (app: object, dependencies: object) => ({ app, ...dependencies }),
}));

const firebase = createFirebaseService({ apiKey: 'key', projectId: 'demo-phone', appId: 'app' });

it('persists the signed-in user in AsyncStorage', () => {
  expect(firebase.auth).toHaveProperty('persistence.storage', AsyncStorage);
});

it.each(['auth', 'firestore', 'functions'] as const)('connects %s to the project', (name) => {
  expect(firebase[name].app.options.projectId).toBe('demo-phone');
});
