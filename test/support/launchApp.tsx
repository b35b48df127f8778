import { act, fireEvent } from '@testing-library/react-native';
import { BACKENDS } from '../../dev/backend/addresses';
import {
  connectToEmulators,
  disconnectFromEmulators,
  signInAs,
} from '../../dev/backend/connectToEmulators';
import { createFakeServices, type FakeServices } from '../../dev/fakes/createFakeServices';
import { App } from '../../mobile/src/App';
import { startRuntime } from '../../mobile/src/store/startRuntime';
import { addCleanup } from './cleanups';
import { createStalledPersistence } from './createStalledPersistence';
import { renderSideBySide, type Queries } from './renderSideBySide';

export interface LaunchOptions {
  /** Omit it to launch signed out. */
  user?: { id: string };
  now?: number;
  /** Runs before the app starts. */
  configure?(services: FakeServices): void | Promise<void>;
}

/** The whole app on one phone. Launch two to test an owner and a crew member side by side. */
export class TestApp {
  runtime: ReturnType<typeof startRuntime>;
  /** The queries of this app only. */
  screen: Queries;
  private unmount: () => void;
  private resumeAuth?: () => void;

  constructor(readonly services: FakeServices) {
    this.start();
  }

  private start(): void {
    this.runtime = startRuntime({ ...this.services });
    const { queries, unmount } = renderSideBySide(<App runtime={this.runtime} />);
    this.screen = queries;
    this.unmount = unmount;
  }

  async stop(): Promise<void> {
    this.unmount();
    const runtimeStopped = this.runtime.stop();
    // Firestore cannot shut down while it waits for Auth.
    this.resumeAuth?.();
    await runtimeStopped;
    await disconnectFromEmulators(this.services.firebase);
  }

  /**
   * Keeps what a phone keeps: storage, the Auth session and the fakes. Firestore's cache is lost.
   * With `isAuthRestored: false`, Auth never reports its state.
   */
  async restart({ isAuthRestored = true } = {}): Promise<void> {
    const uid = this.services.firebase.auth.currentUser?.uid;
    await this.stop();
    if (isAuthRestored) {
      this.services.firebase = connectToEmulators(BACKENDS.test);
      if (uid) await signInAs(this.services.firebase, uid);
    } else {
      const { persistence, resume } = createStalledPersistence();
      this.services.firebase = connectToEmulators(BACKENDS.test, persistence);
      this.resumeAuth = resume;
    }
    this.start();
  }

  /** Waits until the control exists and is enabled, then presses it. */
  async press(name: string | RegExp, role = 'button'): Promise<void> {
    const control = await this.screen.findByRole(role, { name, disabled: false });
    // The handler can stay pending, as when it awaits a confirmation, so its result is discarded.
    await act(async () => void fireEvent.press(control));
  }

  async type(label: string | RegExp, text: string): Promise<void> {
    const input = await this.screen.findByLabelText(label);
    await act(async () => void fireEvent.changeText(input, text));
  }

  async setOnline(isOnline: boolean): Promise<void> {
    await act(async () => this.services.connectivity.setOnline(isOnline));
  }

  async setTime(instant: number): Promise<void> {
    await act(async () => this.services.clock.setTime(instant));
  }

  async openLink(url: string): Promise<void> {
    await act(async () => this.services.links.receiveUrl(url));
  }
}

export async function launchApp({ user, now, configure }: LaunchOptions = {}): Promise<TestApp> {
  const services = createFakeServices(BACKENDS.test);
  if (user) await signInAs(services.firebase, user.id);
  if (now !== undefined) services.clock.setTime(now);
  await configure?.(services);
  const app = new TestApp(services);
  addCleanup(() => app.stop());
  return app;
}
