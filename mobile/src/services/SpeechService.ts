export interface SpeechListener {
  /** The whole transcript so far, which replaces the previous one. */
  onTranscript(text: string): void;
  /** The input level, from 0 to 1. */
  onVolume(level: number): void;
  /** Called once, after the last transcript. `error` is `null` unless recognition failed. */
  onEnd(error: Error | null): void;
}

export interface SpeechService {
  /** A failure to start is reported through `listener.onEnd`. */
  start(listener: SpeechListener): void;
  /** Stops recording; the final transcript and `onEnd` follow. */
  stop(): void;
}
