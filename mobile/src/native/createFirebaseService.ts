import AsyncStorage from '@react-native-async-storage/async-storage';
import { initializeApp, type FirebaseOptions } from 'firebase/app';
import { getReactNativePersistence, initializeAuth } from 'firebase/auth';
import { getFirestore } from 'firebase/firestore';
import { getFunctions } from 'firebase/functions';
import type { FirebaseService } from '../services/FirebaseService';

const FUNCTIONS_REGION = 'us-central1';

export function createFirebaseService(options: FirebaseOptions): FirebaseService {
  const app = initializeApp(options);
  return {
    auth: initializeAuth(app, { persistence: getReactNativePersistence(AsyncStorage) }),
    firestore: getFirestore(app),
    // The SDK recognizes a region by `new URL(region)` throwing. React Native's URL never throws,
    // so with a region, even the default one, every call goes to a URL without a host.
    functions: getFunctions(
      app,
      `https://${FUNCTIONS_REGION}-${options.projectId}.cloudfunctions.net`,
    ),
  };
}
