import type { SpeechListener, SpeechService } from '../../mobile/src/services/SpeechService';

export interface FakeSpeech extends SpeechService {
  /** Sets what the current recording, and each later one, recognizes. */
  setTranscript(text: string): void;
  getTranscript(): string;
  /** Ends the current recording with `error`. */
  fail(error: Error): void;
  isRecording(): boolean;
}

const SPEAKING_VOLUME = 0.7;

export function createFakeSpeech(): FakeSpeech {
  let transcript = 'Ring bearer drops the box, everyone laughs';
  let listener: SpeechListener | null = null;

  function emitTranscript(): void {
    listener?.onVolume(transcript ? SPEAKING_VOLUME : 0);
    listener?.onTranscript(transcript);
  }

  function endRecording(error: Error | null): void {
    const endedListener = listener;
    listener = null;
    queueMicrotask(() => endedListener?.onEnd(error));
  }

  // A recognizer reports asynchronously, never from inside `start` or `stop`.
  return {
    start(value) {
      listener = value;
      queueMicrotask(emitTranscript);
    },
    stop: () => endRecording(null),
    setTranscript(text) {
      transcript = text;
      emitTranscript();
    },
    getTranscript: () => transcript,
    fail: endRecording,
    isRecording: () => listener !== null,
  };
}
