import { describe, expect, it } from 'vitest';
import { createTextFile, formatItems, parseLines } from '../../fixtures/builders';
import { parseRunSheet } from '../parseRunSheet';

async function listDays(...lines: string[]): Promise<number[]> {
  return (await parseLines(...lines)).items.map((item) => item.dayOffset);
}

describe('days', () => {
  it('moves times after midnight to the next day', async () => {
    const sheet = parseLines(
      'Saturday',
      '11:30am Prep',
      '12:15pm Vows',
      '11:45pm Exit',
      '12:30am Bus',
    );
    expect(await formatItems(sheet)).toEqual([
      '11:30 Prep',
      '12:15 Vows',
      '23:45 Exit',
      '+1 00:30 Bus',
    ]);
  });

  it('does not read page counts as dates', async () => {
    expect(
      await listDays('Kitchen - 5/8', '9am Scene 1', '', 'Garden - 2/8', '2pm Scene 2'),
    ).toEqual([0, 0]);
  });

  it('keeps an out-of-order row on the same day', async () => {
    expect(await listDays('10:00 Bride prep', '9:30 Groom prep')).toEqual([0, 0]);
  });

  it('keeps a parallel track on the same day after one that passes midnight', async () => {
    expect(await listDays('8pm Band', '1am Pack down', '', 'CATERING', '3pm Set up')).toEqual([
      0, 1, 0,
    ]);
  });

  it.each([
    ['Friday', 'Sunday'],
    ['Day 1', 'Day 3'],
    ['Rehearsal - 3/12', 'Brunch - 3/14'],
    ['12 March', 'March 14th'],
    ['Rehearsal (Fri 3/12)', 'Brunch (Sun 3/14)'],
    ['vendredi 12 mars', 'dimanche 14 mars'],
  ])('counts two days from "%s" to "%s"', async (first, second) => {
    expect(await listDays(first, '6pm Drinks', second, '10am Brunch')).toEqual([0, 2]);
  });

  it('counts from the first day of the sheet when the job has another date', async () => {
    const sheet = await parseLines('Saturday 20 March 2027', '2pm Vows');
    expect([sheet.startDate, sheet.items[0]?.dayOffset]).toEqual(['2027-03-20', 0]);
  });

  it.each(['2027-03-06', '2027-06-03'])(
    'reads 03.06.27 as %s for a job on that day',
    async (startDate) => {
      const sheet = await parseRunSheet({
        files: [createTextFile('03.06.27\n2pm Vows')],
        startDate,
      });
      expect(sheet.startDate).toBe(startDate);
    },
  );

  it.each(['Updated 1 March 2027', 'Date: Mon, Mar 1, 2027 at 4:12 PM'])(
    'does not take "%s" for the date of the event',
    async (line) => {
      expect((await parseLines(line, '2pm Vows')).startDate).toBeNull();
    },
  );
});

describe('morning or afternoon', () => {
  it('infers it from the order of the rows', async () => {
    const sheet = parseLines('9:00 Prep', '12:30 Photos', '4:00 Vows', '9:00 Band', '12:30 Bus');
    expect(await formatItems(sheet)).toEqual([
      '09:00 Prep',
      '12:30 Photos',
      '16:00 Vows',
      '21:00 Band',
      '+1 00:30 Bus',
    ]);
  });

  it('reads the hours of a 24-hour sheet literally', async () => {
    expect(await formatItems(parseLines('04:30 Rig', '17:00 Doors'))).toEqual([
      '04:30 Rig',
      '17:00 Doors',
    ]);
  });
});

describe('warnings', () => {
  it.each([
    ['3.45 Photos', 'Read from “3.45”. Afternoon?'],
    ['TBC Photos', 'Sheet says “TBC”'],
    ['~4pm Photos', 'Sheet says “~4pm”'],
    ['3:75pm Photos', 'Sheet says “3:75pm”'],
    ['Fpm - Photos', 'Sheet says “Fpm”'],
    ['1pm Photos', 'Earlier than the row above'],
    ['3pm Photos (moved to 4pm)', 'The sheet mentions a change. Check the time.'],
    ['3pm | 4pm', 'No title given'],
    ['3pm Photos CANCELLED', 'The sheet mentions a change. Check the time.'],
    ['3pm → 4pm Photos', 'Read as a start and an end. Is it a new time?'],
    ['3pm Photos\n    - 3:15pm Family', 'Times in the notes get no alarm. Add them as rows?'],
  ])('marks the row "%s"', async (line, message) => {
    const { items } = await parseLines('2pm Vows', line, '6pm Dinner');
    expect(items.map((item) => item.warnings.map((warning) => warning.message))).toEqual([
      [],
      [message],
      [],
    ]);
  });

  it('marks a morning that follows the night with no heading', async () => {
    const { items } = await parseLines('11pm Last dance', '10am Brunch');
    expect(items[1]).toMatchObject({ dayOffset: 1, warnings: [{ code: 'ambiguousDay' }] });
  });
});

describe('other documents', () => {
  it.each([
    ['song lengths', 'Harvest Moon 5:03\nDreams 4:17\nBanana Pancakes 3:12'],
    ['video chapters', '0:00 Intro\n1:42 Lenses\n4:18 Lighting'],
    ['opening hours', 'Monday 9:00 - 17:00\nTuesday 9:00 - 17:00\nFriday 9:00 - 19:00'],
    ['a log', '2:41 PM Delivered\n8:12 AM Out for delivery\n4:55 AM Sorted\n3:18 AM Received'],
    ['opening hours', 'Monday 9am - 5pm\nTuesday 9am - 5pm\nFriday 9am - 4pm\nSaturday 10am - 1pm'],
  ])('refuses %s', async (_, text) => {
    await expect(parseLines(text)).rejects.toMatchObject({ reason: 'notRunSheet' });
  });

  it('accepts dotted times that are far apart under day headings', async () => {
    expect(await listDays('Friday', '7.00 Dock', '13.00 Build', 'Saturday', '9.00 Expo')).toEqual([
      0, 0, 1,
    ]);
  });

  it('accepts four-digit times that are far apart when one has a leading zero', async () => {
    expect(await listDays('0600 Unload', '1300 Rig', '2200 Load out')).toEqual([0, 0, 0]);
  });
});

describe('the event', () => {
  it('reads the title, date and venue from the header', async () => {
    const sheet = await parseLines(
      'Ada & Sam Wedding Run Sheet',
      'Saturday 13th March',
      'Rosewood House, 14 Mill Road',
      '',
      '2pm Vows',
    );
    expect(sheet).toMatchObject({
      title: 'Ada & Sam Wedding',
      startDate: '2027-03-13',
      venue: 'Rosewood House, 14 Mill Road',
      isWedding: true,
    });
  });

  it('leaves out what the sheet does not state', async () => {
    expect(await parseLines('9am Keynote')).toMatchObject({
      title: null,
      startDate: null,
      venue: null,
      isWedding: false,
    });
  });
});

it('puts a line-up that starts with its last act in order', async () => {
  const { items } = await parseLines('Nightjar 1:30am', 'Okoro 11pm', 'Mika 9:30pm', 'Doors 9pm');
  expect(items.map((item) => `${item.dayOffset} ${item.title}`)).toEqual([
    '0 Doors',
    '0 Mika',
    '0 Okoro',
    '1 Nightjar',
  ]);
});

it('warns about a row with two times and no dash, of which one may be struck out', async () => {
  const { items } = await parseLines('09:00 Doors', '09:25 09:40 Welcome', '10:35 Demo');
  expect(items[1]?.warnings.map(({ code }) => code)).toContain('lowConfidence');
});

it.each([
  ['a note that has the form of a row', ['2pm Vows', '    Confetti - 9:30am']],
  ['a title with a second time', ['2pm Doors; 2:30 Welcome']],
])('warns about %s, which gets no alarm', async (_, lines) => {
  const { items } = await parseLines(...lines, '3pm Drinks', '6pm Dinner');
  expect(items[0]?.warnings).toMatchObject([{ code: 'lowConfidence' }]);
});

it('reads a padded first time before dawn as the morning', async () => {
  const { items } = await parseLines('04:30 Crew call', '05:30 First shot', '12:00 Lunch');
  expect(items.map((item) => item.startTime)).toEqual(['04:30', '05:30', '12:00']);
});

it('takes morning or afternoon from a heading', async () => {
  const { items } = await parseLines('Morning', '6:10 Draping', '7:40 Puja');
  expect(items.map((item) => item.startTime)).toEqual(['06:10', '07:40']);
});

it('keeps the rows on one day when the only date follows the first of them', async () => {
  const sheet = await parseLines('9am Rig', '', 'Saturday 13 March', '2pm Vows', '3pm Drinks');
  expect(sheet.items.map((item) => item.dayOffset)).toEqual([0, 0, 0]);
});
