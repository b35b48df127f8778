import { describe, expect, it } from 'vitest';
import { buildItem } from '../schemas';
import { matchRows } from './matchRows';
import { getRowTimes, type SheetRow } from './sheetRows';

const SCHEDULE = { startDate: '2027-03-13', timeZone: 'Australia/Sydney' };

function parseRow(line: string): SheetRow {
  return {
    title: line.slice(6),
    startTime: line.slice(0, 5),
    endTime: null,
    dayOffset: 0,
    location: null,
    notes: '',
  };
}

/** Each line is "HH:mm Title". Returns the matched item's line for each row. */
function matchLines(itemLines: string[], rowLines: string[]): (string | null)[] {
  const items = itemLines.map((line) =>
    buildItem({
      id: line,
      jobId: 'job',
      title: line.slice(6),
      sortKey: 0,
      ...getRowTimes(parseRow(line), SCHEDULE),
    }),
  );
  return matchRows(rowLines.map(parseRow), items, SCHEDULE).map((item) => item?.id ?? null);
}

describe('matchRows', () => {
  it.each([
    ['14:00 Ceremony', '15:00 CEREMONY!'],
    ['11:00 Hair & make-up', '11:30 Hair and makeup'],
    ['14:00 Ceremony', '14:30 Wedding ceremony'],
    ['14:00 Ceremony', '14:30 Cerernony'],
    ['20:00 Cake cutting', '20:30 Cutting the cake'],
    ['19:00 Speech', '19:30 Speeches'],
    ['15:00 Group photo', '15:30 Group photos'],
    ['15:00 Family photos', '15:00 Family portraits'],
    ['16:00 Apéritif', '16:30 Aperitif'],
    ['14:00 挙式', '15:00 挙式'],
  ])('matches "%s" with "%s"', (itemLine, rowLine) => {
    expect(matchLines([itemLine], [rowLine])).toEqual([itemLine]);
  });

  it.each([
    ['10:00 Bride prep', '09:30 Groom prep'],
    ['13:00 First look', '21:00 First dance'],
    ['19:00 Speech 1', '19:00 Speech 2'],
    ['14:00 Ceremony', '14:00 Lunch'],
    ['10:00 Workshop room A', '11:00 Workshop room B'],
  ])('does not match "%s" with "%s"', (itemLine, rowLine) => {
    expect(matchLines([itemLine], [rowLine])).toEqual([null]);
  });

  it('matches repeated titles in order when the whole day moves', () => {
    const matches = matchLines(['10:00 Break', '11:00 Break'], ['11:00 Break', '12:00 Break']);

    expect(matches).toEqual(['10:00 Break', '11:00 Break']);
  });

  it('matches the nearest repeated title when one is dropped', () => {
    const matches = matchLines(
      ['10:00 Break', '13:00 Break', '15:00 Break'],
      ['10:05 Break', '15:10 Break'],
    );

    expect(matches).toEqual(['10:00 Break', '15:00 Break']);
  });

  it('prefers an equal title to a similar one at the same time', () => {
    const matches = matchLines(['14:00 Ceremony'], ['14:00 Ceremony rehearsal', '16:00 Ceremony']);

    expect(matches).toEqual([null, '14:00 Ceremony']);
  });
});
