import { XMLParser, XMLValidator } from 'fast-xml-parser';
import { describe, expect, it } from 'vitest';
import { HOUR_MS, SECOND_MS } from '../time';
import { exportMarkers } from './exportMarkers';
import { editorSchema, type MarkerOptions } from './planMarkers';

const CLIP_START = Date.UTC(2027, 2, 13, 3, 50);

const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  parseTagValue: false,
  isArray: (name) => name === 'marker',
});

function buildNote(offsetMs: number, text = 'Vows'): MarkerOptions['notes'][number] {
  return { text, capturedAt: CLIP_START + offsetMs };
}

function runExport(options: Partial<MarkerOptions>): ReturnType<typeof exportMarkers> {
  return exportMarkers({
    editor: 'resolve',
    frameRate: '25',
    clipStart: CLIP_START,
    title: 'Amara & Theo',
    notes: [buildNote(10 * SECOND_MS)],
    ...options,
  });
}

function readFinalCutSequence(options: Partial<MarkerOptions>) {
  const { content } = runExport({ ...options, editor: 'finalCut' });
  return parser.parse(content).fcpxml.library.event.project.sequence;
}

function readPremiereSequence(options: Partial<MarkerOptions>) {
  return parser.parse(runExport({ ...options, editor: 'premiere' }).content).xmeml.sequence;
}

function listEdlNames(content: string): string[] {
  return [...content.matchAll(/\|M:(.*) \|D:1\r\n/g)].map(([, name = '']) => name);
}

describe.each(editorSchema.options)('for %s', (editor) => {
  it('counts the notes before the clip start as skipped', () => {
    const notes = [buildNote(-HOUR_MS), buildNote(-1), buildNote(0)];
    expect(runExport({ editor, notes }).skippedCount).toBe(2);
  });

  it('writes the markers in time order', () => {
    const notes = [buildNote(9000, 'Second'), buildNote(1000, 'First')];
    expect(runExport({ editor, notes }).content).toMatch(/First.*Second/s);
  });

  it('names a note that has no text', () => {
    expect(runExport({ editor, notes: [buildNote(0, ' \n')] }).content).toContain('Marked moment');
  });

  it('replaces control characters and lone surrogates, and keeps surrogate pairs', () => {
    const notes = [buildNote(0, 'a\u0000\u000Bb\uD83D c\uFFFEd 🎬')];
    expect(runExport({ editor, notes }).content).toContain('a b\uFFFD c d 🎬');
  });
});

describe('Final Cut', () => {
  it('writes a marker time as a multiple of the frame duration', () => {
    expect(readFinalCutSequence({ frameRate: '29.97' }).spine.gap.marker).toEqual([
      { start: '299299/30000s', duration: '1001/30000s', value: 'Vows' },
    ]);
  });

  it('starts the sequence, the gap and the markers at the start timecode', () => {
    expect(readFinalCutSequence({ startTimecode: '01:00:00:00' })).toMatchObject({
      tcStart: '90000/25s',
      spine: { gap: { offset: '90000/25s', start: '90000/25s', marker: [{ start: '90250/25s' }] } },
    });
  });

  it('extends the gap past the last marker', () => {
    expect(readFinalCutSequence({}).spine.gap.duration).toBe('500/25s');
  });

  it('declares drop-frame timecode', () => {
    expect(readFinalCutSequence({ frameRate: '59.94', isDropFrame: true }).tcFormat).toBe('DF');
  });

  it('is well formed without markers', () => {
    expect(XMLValidator.validate(runExport({ editor: 'finalCut', notes: [] }).content)).toBe(true);
  });
});

describe('Premiere', () => {
  it.each([
    ['23.976', '24', 'TRUE', '86313'],
    ['24', '24', 'FALSE', '86400'],
    ['25', '25', 'FALSE', '90000'],
    ['29.97', '30', 'TRUE', '107892'],
    ['30', '30', 'FALSE', '108000'],
    ['50', '50', 'FALSE', '180000'],
    ['59.94', '60', 'TRUE', '215784'],
  ] as const)('writes one hour at %s fps', (frameRate, timebase, ntsc, frame) => {
    expect(readPremiereSequence({ frameRate, notes: [buildNote(HOUR_MS)] })).toMatchObject({
      rate: { timebase, ntsc },
      marker: [{ name: 'Vows', in: frame, out: '-1' }],
    });
  });

  it('counts marker frames from the sequence start, whatever its timecode', () => {
    const options = {
      frameRate: '29.97',
      isDropFrame: true,
      startTimecode: '01:00:00:00',
    } as const;
    expect(readPremiereSequence(options)).toMatchObject({
      timecode: { string: '01:00:00;00', frame: '107892', displayformat: 'DF' },
      marker: [{ in: '299' }],
    });
  });
});

describe('Resolve', () => {
  it('writes a marker EDL that starts at one hour', () => {
    expect(runExport({}).content.split('\r\n')).toEqual([
      'TITLE: Amara & Theo',
      'FCM: NON-DROP FRAME',
      '',
      '001  001      V     C        01:00:10:00 01:00:10:01 01:00:10:00 01:00:10:01  ',
      ' |C:ResolveColorBlue |M:Vows |D:1',
      '',
      '',
    ]);
  });

  it('follows a timeline that starts at zero', () => {
    expect(runExport({ startTimecode: '00:00:00:00' }).content).toContain(' 00:00:10:00 ');
  });

  it.each([
    [false, 'FCM: NON-DROP FRAME', '00:59:56:12'],
    [true, 'FCM: DROP FRAME', '01:00:00;00'],
  ])('labels 3,600 s at 29.97 fps with isDropFrame %s', (isDropFrame, mode, timecode) => {
    const notes = [buildNote(HOUR_MS)];
    const { content } = runExport({
      frameRate: '29.97',
      startTimecode: '00:00:00:00',
      isDropFrame,
      notes,
    });
    expect(content).toContain(`${mode}\r\n\r\n001  001      V     C        ${timecode} `);
  });

  it('keeps field separators and line breaks out of a name', () => {
    const notes = [buildNote(0, 'Rings |D:9\r\nKiss\u2028Exit')];
    expect(listEdlNames(runExport({ notes }).content)).toEqual(['Rings /D:9 Kiss Exit']);
  });

  it('prefixes a name that starts with a digit', () => {
    const notes = [buildNote(0, '3 cheers')];
    expect(listEdlNames(runExport({ notes }).content)).toEqual(['Note: 3 cheers']);
  });

  it('merges the notes of one frame', () => {
    const notes = [buildNote(0, 'Rings'), buildNote(39, 'Kiss'), buildNote(40, 'Exit')];
    expect(listEdlNames(runExport({ notes }).content)).toEqual(['Rings / Kiss', 'Exit']);
  });

  it('continues in a further file after 999 events', () => {
    const notes = Array.from({ length: 1000 }, (_, index) => buildNote(index * SECOND_MS));
    const result = runExport({ notes });
    const files = [result, ...result.additionalFiles];
    expect(files.map(({ fileName, content }) => [fileName, listEdlNames(content).length])).toEqual([
      ['Amara & Theo markers 1 of 2.edl', 999],
      ['Amara & Theo markers 2 of 2.edl', 1],
    ]);
  });

  it('reports the notes whose event would reach 24 hours', () => {
    const notes = [
      buildNote(23 * HOUR_MS - 80),
      buildNote(23 * HOUR_MS - 40),
      buildNote(30 * HOUR_MS),
    ];
    expect(runExport({ notes })).toMatchObject({
      content: expect.stringContaining('23:59:59:23 23:59:59:24'),
      outOfRangeCount: 2,
      skippedCount: 0,
    });
  });
});

describe('the file name', () => {
  it.each([
    ['finalCut', 'Amara & Theo markers.fcpxml'],
    ['resolve', 'Amara & Theo markers.edl'],
    ['premiere', 'Amara & Theo markers.xml'],
  ] as const)('has the extension that %s imports', (editor, fileName) => {
    expect(runExport({ editor }).fileName).toBe(fileName);
  });

  it('has no path or reserved characters', () => {
    expect(runExport({ title: '../AC/DC: "Live"?' }).fileName).toBe('AC DC Live markers.edl');
  });

  it('fits in 255 bytes', () => {
    const { fileName } = runExport({ title: '🎬'.repeat(100) });
    expect(new TextEncoder().encode(fileName).length).toBeLessThanOrEqual(255);
  });
});

it.each([
  [{ editor: 'avid' }, /editor "avid"/],
  [{ frameRate: '48' }, /frameRate "48"/],
  [{ isDropFrame: true }, /isDropFrame requires/],
  [{ clipStart: NaN }, /clipStart NaN/],
  [{ notes: [buildNote(NaN)] }, /notes\[0\]\.capturedAt/],
  [{ startTimecode: '1:00' }, /timecode "1:00"/],
  [{ startTimecode: '01:00:00:25' }, /timecode "01:00:00:25"/],
  [
    { frameRate: '29.97', isDropFrame: true, startTimecode: '00:01:00;00' },
    /timecode "00:01:00;00"/,
  ],
])('names the invalid option in %j', (options, message) => {
  expect(() => runExport(options as Partial<MarkerOptions>)).toThrow(message);
});
