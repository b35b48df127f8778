import fc from 'fast-check';
import { expect, it } from 'vitest';
import { FRAME_RATES, supportsDropFrame } from './frameRates';
import { formatTimecode, parseTimecode } from './timecode';

it.each([
  ['29.97', 1799, '00:00:59;29'],
  ['29.97', 1800, '00:01:00;02'],
  ['29.97', 17_981, '00:09:59;29'],
  ['29.97', 17_982, '00:10:00;00'],
  ['29.97', 107_892, '01:00:00;00'],
  ['59.94', 3600, '00:01:00;04'],
  ['59.94', 215_784, '01:00:00;00'],
] as const)('labels drop-frame %s fps frame %i as %s', (frameRate, frameIndex, timecode) => {
  expect(formatTimecode(frameIndex, { frameRate, isDropFrame: true })).toBe(timecode);
});

it('parses every label that it formats', () => {
  const property = fc.property(
    fc.constantFrom(...FRAME_RATES),
    fc.nat(2_000_000),
    (frameRate, frameIndex) => {
      const format = { frameRate, isDropFrame: supportsDropFrame(frameRate) };
      expect(parseTimecode(formatTimecode(frameIndex, format), format)).toBe(frameIndex);
    },
  );
  fc.assert(property, { seed: 7, numRuns: 1000 });
});
