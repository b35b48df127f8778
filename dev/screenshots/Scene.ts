import type { Page } from 'playwright-core';
import type { PermissionStatuses } from '../fakes/createFakePermissions';
import type { PreviewServices } from '../preview/createPreviewServices';

export type Role = Parameters<Page['getByRole']>[0];

export interface OpenOptions {
  /** Omit it to open signed out. */
  user?: { id: string };
  /** The default is `SAMPLE_NOW`. */
  now?: number;
  isOffline?: boolean;
  permissions?: Partial<PermissionStatuses>;
  /** The link that launches the app. */
  link?: string;
}

export interface PreviewDriver {
  page: Page;
  /** Loads the preview and waits for its first screen. */
  open(options?: OpenOptions): Promise<void>;
  /** A string matches the whole name if any control has it, else a part. The default role is `button`. */
  press(name: string | RegExp, role?: Role): Promise<void>;
  /** Runs `action` in the page. It cannot use outer variables, so pass them as `argument`. */
  control<Result, Argument = undefined>(
    action: (services: PreviewServices, argument: Argument) => Result,
    argument?: Argument,
  ): Promise<Awaited<Result>>;
}

export interface SceneContext extends PreviewDriver {
  /** Records the screen in both themes as `<scene>-<suffix>`. */
  capture(suffix?: string): Promise<void>;
}

/** Each file in scenes/ exports `scenes: Scene[]`. */
export interface Scene {
  name: string;
  run(context: SceneContext): Promise<void>;
}
