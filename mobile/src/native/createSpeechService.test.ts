import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import type { SpeechService } from '../services/SpeechService';
import { createSpeechService } from './createSpeechService';

const { platform, voice, handlers } = vi.hoisted(() => {
  const handlers: Record<string, ((event: object) => void) | undefined> = {};
  const methods = { start: vi.fn(), stop: vi.fn(async () => {}), destroy: vi.fn() };
  return { platform: { OS: 'ios' }, voice: Object.assign(handlers, methods), handlers };
});
vi.mock('react-native', () => ({ Platform: platform }));
vi.mock('react-native-localize', () => ({ getLocales: () => [{ languageTag: 'en-AU' }] }));
vi.mock('@dev-amirzubair/react-native-voice', () => ({ default: voice }));

const listener = { onTranscript: vi.fn(), onVolume: vi.fn(), onEnd: vi.fn() };

async function startSpeech(os: string): Promise<SpeechService> {
  platform.OS = os;
  const speech = createSpeechService();
  speech.start(listener);
  await vi.runAllTimersAsync();
  return speech;
}

beforeEach(() => {
  vi.useFakeTimers();
  vi.resetAllMocks();
  delete handlers.onSpeechEnd;
});
afterEach(() => vi.useRealTimers());

it("recognizes the phone's language", async () => {
  await startSpeech('ios');
  expect(voice.start).toHaveBeenCalledWith('en-AU', expect.anything());
});

it('continues after a result on iOS', async () => {
  await startSpeech('ios');
  handlers.onSpeechResults?.({ value: ['Great'] });
  expect(listener.onTranscript).toHaveBeenCalledWith('Great');
  expect(listener.onEnd).not.toHaveBeenCalled();
});

it('delivers the result that follows the end of speech on Android', async () => {
  await startSpeech('android');
  handlers.onSpeechEnd?.({});
  handlers.onSpeechResults?.({ value: ['Great toast'] });
  expect(listener.onTranscript).toHaveBeenCalledWith('Great toast');
  expect(listener.onEnd).toHaveBeenCalledExactlyOnceWith(null);
});

it('keeps the partial transcript when the final result is empty', async () => {
  await startSpeech('android');
  handlers.onSpeechPartialResults?.({ value: ['Great'] });
  handlers.onSpeechResults?.({ value: [] });
  expect(listener.onTranscript).toHaveBeenCalledExactlyOnceWith('Great');
});

it('ends once after an error', async () => {
  await startSpeech('ios');
  handlers.onSpeechError?.({ error: { message: 'No network' } });
  handlers.onSpeechEnd?.({});
  expect(listener.onEnd).toHaveBeenCalledExactlyOnceWith(expect.any(Error));
});

it('reports a failure to start through onEnd', async () => {
  voice.start.mockRejectedValue(new Error('No recognizer'));
  await startSpeech('android');
  expect(listener.onEnd).toHaveBeenCalledExactlyOnceWith(expect.any(Error));
});

it('ends when the recognizer does not answer stop', async () => {
  (await startSpeech('android')).stop();
  await vi.runAllTimersAsync();
  expect(listener.onEnd).toHaveBeenCalledExactlyOnceWith(null);
});

it('clamps the volume to the range 0 to 1', async () => {
  await startSpeech('android');
  [-2, 5, 12].forEach((value) => handlers.onSpeechVolumeChanged?.({ value }));
  expect(listener.onVolume.mock.calls).toEqual([[0], [0.5], [1]]);
});
