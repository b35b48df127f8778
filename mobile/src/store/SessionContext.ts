import type { z } from 'zod';
import type { StoreApi } from 'zustand';
import type { Services } from '../services/Services';
import type { AccountState } from '../sync/AccountState';
import type { CallFunction } from '../sync/createFunctionCaller';
import type { RemoteDatabase } from '../sync/RemoteDatabase';
import type { SyncEngine } from '../sync/startSyncEngine';
import type { DeviceStore } from './createDeviceStore';

/** What every feature of a signed-in account builds on. */
export interface SessionContext {
  uid: string;
  services: Services;
  device: DeviceStore;
  account: StoreApi<AccountState>;
  write: SyncEngine['write'];
  openJob: SyncEngine['openJob'];
  dismissIssue: SyncEngine['dismissIssue'];
  fetchPastJobs: RemoteDatabase['fetchPastJobs'];
  /** Waits for Auth to restore the user, then calls the function. Rejects with a `RequestError`. */
  callFunction: CallFunction;
  /** Call it before a function that reads edited data. Rejects with a `RequestError`. */
  waitUntilWritesSent(): Promise<void>;
  createId(): string;
  /** A store that persists on this phone only, until sign-out. Create each `name` once. */
  createLocalStore<State extends object>(
    name: string,
    schema: z.ZodType<State>,
    initialState: State,
  ): StoreApi<State>;
  /** Registers cleanup, such as an unsubscribe, for when the session stops. */
  onStop(cleanUp: () => void): void;
}
