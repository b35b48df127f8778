import fc from 'fast-check';
import { XMLParser, XMLValidator } from 'fast-xml-parser';
import Timecode from 'smpte-timecode';
import { describe, expect, it } from 'vitest';
import { HOUR_MS } from '../time';
import { exportMarkers } from './exportMarkers';
import { FRAME_RATES, supportsDropFrame, type FrameRate } from './frameRates';
import { editorSchema, type Editor, type MarkerOptions } from './planMarkers';

const RUN_OPTIONS = { seed: 7, numRuns: 200 };
const CLIP_START = Date.UTC(2027, 2, 13);

const EXACT_RATES: Record<FrameRate, [number, number]> = {
  '23.976': [24_000, 1001],
  '24': [24, 1],
  '25': [25, 1],
  '29.97': [30_000, 1001],
  '30': [30, 1],
  '50': [50, 1],
  '59.94': [60_000, 1001],
};

/** The `Char` production of XML 1.0. */
const XML_TEXT_PATTERN = /^[\t\n\r\u0020-\uD7FF\uE000-\uFFFD\u{10000}-\u{10FFFF}]*$/u;

const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  parseTagValue: false,
  htmlEntities: true,
  isArray: (name) => name === 'marker',
});

type Options = Required<MarkerOptions>;
type ReadMarkers = (content: string, options: Options) => { frame: number; text: string }[];

function countFrames(rationalTime: string, frameRate: FrameRate): number {
  const [numerator = 0n, denominator = 1n] = rationalTime.slice(0, -1).split('/').map(BigInt);
  const [rateNumerator, rateDenominator] = EXACT_RATES[frameRate];
  const dividend = numerator * BigInt(rateNumerator);
  const divisor = denominator * BigInt(rateDenominator);
  return dividend % divisor === 0n ? Number(dividend / divisor) : NaN;
}

/** Each reader shares no code with the exporter, and counts frames from the clip start. */
const READERS: Record<Editor, ReadMarkers> = {
  finalCut(content, { frameRate }) {
    const { gap } = parser.parse(content).fcpxml.library.event.project.sequence.spine;
    return gap.marker.map(({ start, value }: { start: string; value: string }) => ({
      frame: countFrames(start, frameRate) - countFrames(gap.start, frameRate),
      text: value,
    }));
  },
  premiere: (content) =>
    parser.parse(content).xmeml.sequence.marker.map((marker: { in: string; name: string }) => ({
      frame: Number(marker.in),
      text: marker.name,
    })),
  resolve(content, { frameRate, isDropFrame, startTimecode }) {
    const getFrame = (timecode: string): number =>
      Timecode(timecode, EXACT_RATES[frameRate], isDropFrame).frameCount;
    const events = content.matchAll(
      /^\d{3} +001 +V +C +(\S+) .*\r\n \|C:\w+ \|M:([^|\r\n]+) \|D:1\r$/gm,
    );
    return [...events].map(([, timecode = '', text = '']) => ({
      frame: getFrame(timecode) - getFrame(startTimecode),
      text,
    }));
  },
};

const SPECIAL_CHARACTERS = [...'<>&"\'|]; /'];
const printableText = fc
  .array(fc.constantFrom(...SPECIAL_CHARACTERS, '&amp;', ']]>', 'é', '誓', '🎬', '7'))
  .map((parts) => `a${parts.join('')}z`);
const arbitraryText = fc.string({
  unit: fc.oneof(
    fc.nat(0xffff).map((code) => String.fromCharCode(code)),
    fc.nat(0x20).map((code) => String.fromCharCode(code)),
    fc.constantFrom(...SPECIAL_CHARACTERS, '\uD800', '\uDFFF', '\uFFFF', '\u2028', '\u0085'),
  ),
});

function generateOptions(editor: Editor, text: fc.Arbitrary<string>): fc.Arbitrary<Options> {
  const offset = fc.integer({ min: 0, max: 12 * HOUR_MS });
  return fc
    .record({
      frameRate: fc.constantFrom(...FRAME_RATES),
      prefersDropFrame: fc.boolean(),
      startTimecode: fc.constantFrom('00:00:00:00', '01:00:00:00', '09:59:58:12'),
      title: text,
      note: fc.record({ text, capturedAt: offset.map((offsetMs) => CLIP_START + offsetMs) }),
    })
    .map(({ prefersDropFrame, note, ...options }) => ({
      ...options,
      editor,
      clipStart: CLIP_START,
      isDropFrame: prefersDropFrame && supportsDropFrame(options.frameRate),
      notes: [note],
    }));
}

function readBack(options: Options): ReturnType<ReadMarkers> {
  return READERS[options.editor](exportMarkers(options).content, options);
}

describe.each(editorSchema.options)('for %s', (editor) => {
  it('puts a note on the frame that was showing, whatever its text', () => {
    const property = fc.property(generateOptions(editor, arbitraryText), (options) => {
      const [numerator, denominator] = EXACT_RATES[options.frameRate];
      const expectedFrames = options.notes.map(({ capturedAt }) =>
        Number((BigInt(capturedAt - CLIP_START) * BigInt(numerator)) / BigInt(denominator * 1000)),
      );
      expect(readBack(options).map(({ frame }) => frame)).toEqual(expectedFrames);
    });
    fc.assert(property, RUN_OPTIONS);
  });

  it('keeps printable text', () => {
    const property = fc.property(generateOptions(editor, printableText), (options) => {
      const expectedTexts = options.notes.map(({ text }) =>
        editor === 'resolve' ? text.replaceAll('|', '/') : text,
      );
      expect(readBack(options).map(({ text }) => text)).toEqual(expectedTexts);
    });
    fc.assert(property, RUN_OPTIONS);
  });
});

it.each(['finalCut', 'premiere'] as const)(
  'writes well-formed XML for %s from any text',
  (editor) => {
    const property = fc.property(generateOptions(editor, arbitraryText), (options) => {
      const { content } = exportMarkers(options);
      expect(XMLValidator.validate(content)).toBe(true);
      expect(content).toMatch(XML_TEXT_PATTERN);
    });
    fc.assert(property, RUN_OPTIONS);
  },
);
