import type { CountdownSegment } from '@cuelight/domain';
import { beforeEach, expect, it, vi } from 'vitest';
import type { Spec } from '../specs/NativeCountdown';
import { createCountdownService } from './createCountdownService';

const show = vi.hoisted(() => vi.fn<Spec['show']>());
vi.mock('../specs/NativeCountdown', () => ({ nativeCountdown: { show } }));

function createSegment(text: string): CountdownSegment {
  const interval = { startsAt: Date.UTC(2020, 0, 1), endsAt: Date.UTC(2020, 0, 2) };
  const entry = { kind: 'item', title: text, detail: text, timeLabel: 'Sun 12:30 pm' } as const;
  return {
    ...interval,
    jobId: 'j'.repeat(64),
    jobTitle: text,
    current: { ...interval, title: text, endLabel: 'until Sun 12:30 pm' },
    upcoming: Array.from({ length: 4 }, () => ({ ...entry, startsAt: interval.endsAt })),
  };
}

beforeEach(() => vi.resetAllMocks());

it('passes the segments as JSON', async () => {
  const segments = [createSegment('Vows')];
  await createCountdownService().show(segments);
  expect(show).toHaveBeenCalledWith(JSON.stringify(segments), []);
});

it('keeps a segment with the longest text under the 4 KB limit of a Live Activity', async () => {
  await createCountdownService().show([createSegment('💍'.repeat(200))]);
  expect(Buffer.byteLength(show.mock.lastCall?.[0] ?? '')).toBeLessThan(4000);
});

it('truncates text between code points', async () => {
  await createCountdownService().show([createSegment('💍'.repeat(200))]);
  expect(show.mock.lastCall?.[0]).toContain(`"${'💍'.repeat(59)}…"`);
});

it('accepts another call after a native failure', async () => {
  const countdown = createCountdownService();
  show.mockRejectedValueOnce(new Error('No App Group'));
  await expect(countdown.show([])).rejects.toThrow('No App Group');
  await expect(countdown.show([])).resolves.toBeUndefined();
});
