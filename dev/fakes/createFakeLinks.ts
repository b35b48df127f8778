import type { LinkService } from '../../mobile/src/services/LinkService';
import { createEmitter } from './createEmitter';

export interface FakeLinks extends LinkService {
  /** Sets the link that launches the app. */
  setInitialUrl(url: string | null): void;
  /** Delivers a link to the running app. */
  receiveUrl(url: string): void;
  /** Lists what the app opened, with directions as `directions:DESTINATION`. */
  getOpenedUrls(): readonly string[];
}

export function createFakeLinks(): FakeLinks {
  const incomingUrls = createEmitter<string>();
  const openedUrls: string[] = [];
  let initialUrl: string | null = null;

  async function openUrl(url: string): Promise<void> {
    openedUrls.push(url);
  }

  return {
    getInitialUrl: async () => initialUrl,
    onUrl: incomingUrls.subscribe,
    openUrl,
    openDirections: (destination) =>
      openUrl(
        typeof destination === 'string'
          ? `directions:${destination}`
          : `directions:${destination.latitude},${destination.longitude}`,
      ),
    openSubscriptions: () => openUrl('store:subscriptions'),
    setInitialUrl(url) {
      initialUrl = url;
    },
    receiveUrl: incomingUrls.emit,
    getOpenedUrls: () => openedUrls,
  };
}
