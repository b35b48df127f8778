interface ListPublisher<Entry> {
  /** Sends `list` unless it equals the last one that was accepted. Resolves to false on failure. */
  publish(list: readonly Entry[]): Promise<boolean>;
  /** Makes the next `publish` send its list, because the system's copy may have changed. */
  invalidate(): void;
}

export function createListPublisher<Entry>(
  send: (list: readonly Entry[]) => Promise<void>,
): ListPublisher<Entry> {
  let acceptedJson: string | null = null;
  let isInvalidated = false;

  return {
    async publish(list) {
      const json = JSON.stringify(list);
      if (json === acceptedJson && !isInvalidated) return true;
      isInvalidated = false;
      acceptedJson = await send(list).then(
        () => json,
        () => null,
      );
      return acceptedJson !== null;
    },
    invalidate() {
      isInvalidated = true;
    },
  };
}
