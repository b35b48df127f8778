import type { Callable } from '@cuelight/domain';
import { httpsCallable } from 'firebase/functions';
import { BACKENDS } from '../../dev/backend/addresses';
import {
  connectToEmulators,
  disconnectFromEmulators,
  signInAs,
} from '../../dev/backend/connectToEmulators';
import { seedUser, type SeededUser } from '../../dev/seeds';
import type { FirebaseService } from '../../mobile/src/services/FirebaseService';
import { addCleanup } from './cleanups';

export interface TestClient extends FirebaseService {
  /** Calls the function and checks its response against the callable's schema. */
  call<Request, Response>(
    callable: Callable<Request, Response>,
    request: Request,
  ): Promise<Response>;
}

export type TestUser = SeededUser & TestClient;

/** Creates a signed-out client, which the test runner closes. */
export function createTestClient(): TestClient {
  const firebase = connectToEmulators(BACKENDS.test);
  addCleanup(() => disconnectFromEmulators(firebase));
  return {
    ...firebase,
    async call(callable, request) {
      const options = { timeout: callable.timeoutMs };
      const { data } = await httpsCallable(firebase.functions, callable.name, options)(request);
      return callable.response.parse(data);
    },
  };
}

export async function signInTestUser(user: SeededUser): Promise<TestUser> {
  const client = createTestClient();
  await signInAs(client, user.id);
  return { ...user, ...client };
}

export async function createTestUser(fields: Partial<SeededUser> = {}): Promise<TestUser> {
  return signInTestUser(await seedUser(fields));
}
