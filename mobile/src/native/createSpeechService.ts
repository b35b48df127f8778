import Voice, { type SpeechResultsEvent } from '@dev-amirzubair/react-native-voice';
import { Platform } from 'react-native';
import { getLocales } from 'react-native-localize';
import type { SpeechListener, SpeechService } from '../services/SpeechService';

/** The recognizer can fail to answer `stop`, for example after losing its connection. */
const FINAL_RESULT_TIMEOUT_MS = 3000;
/** Both platforms report levels of about 0 to 10. */
const MAXIMUM_VOLUME = 10;

export function createSpeechService(): SpeechService {
  let activeListener: SpeechListener | null = null;
  let finalResultTimer: ReturnType<typeof setTimeout> | undefined;
  let released: Promise<unknown> = Promise.resolve();

  function endSession(error: Error | null): void {
    const listener = activeListener;
    if (!listener) {
      return;
    }
    activeListener = null;
    clearTimeout(finalResultTimer);
    // The session has its outcome already; a failure to release surfaces in the next `start`.
    released = Promise.allSettled([Voice.destroy()]);
    listener.onEnd(error);
  }

  function reportTranscript({ value }: SpeechResultsEvent): void {
    if (value?.[0]) {
      activeListener?.onTranscript(value[0]);
    }
  }

  Voice.onSpeechVolumeChanged = ({ value = 0 }) =>
    activeListener?.onVolume(Math.min(1, Math.max(0, value / MAXIMUM_VOLUME)));
  Voice.onSpeechError = ({ error }) =>
    endSession(new Error(`Speech recognition failed: ${error?.message}`));
  if (Platform.OS === 'ios') {
    // iOS sends every transcript as a result, and ends with `onSpeechEnd`.
    Voice.onSpeechResults = reportTranscript;
    Voice.onSpeechEnd = () => endSession(null);
  } else {
    // Android sends `onSpeechEnd` first, and ends with its only result.
    Voice.onSpeechPartialResults = reportTranscript;
    Voice.onSpeechResults = (event) => {
      reportTranscript(event);
      endSession(null);
    };
  }

  async function startSession(listener: SpeechListener): Promise<void> {
    try {
      await released;
      await Voice.start(getLocale(), { REQUEST_PERMISSIONS_AUTO: false });
    } catch (error) {
      if (activeListener === listener) {
        endSession(new Error('Speech recognition failed to start.', { cause: error }));
      }
    }
  }

  return {
    start(listener) {
      endSession(null);
      activeListener = listener;
      void startSession(listener);
    },
    stop() {
      if (activeListener) {
        clearTimeout(finalResultTimer);
        finalResultTimer = setTimeout(() => endSession(null), FINAL_RESULT_TIMEOUT_MS);
        Voice.stop().catch(endSession);
      }
    },
  };
}

function getLocale(): string {
  return getLocales()[0]?.languageTag ?? 'en-US';
}
