import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { buildItem, runSheetItemSchema, type RunSheetItem } from '../schemas';
import { formatMinuteOfDay } from '../time';
import { compareSheet } from './compareSheet';
import { mergeSheet } from './mergeSheet';
import { getRowTimes, type SheetRow } from './sheetRows';

const JOB = { id: 'job', startDate: '2027-03-13', timeZone: 'Australia/Sydney' };

function buildRow(
  title: string,
  startTime: string | null,
  fields: Partial<SheetRow> = {},
): SheetRow {
  return { title, startTime, endTime: null, dayOffset: 0, location: null, notes: '', ...fields };
}

function buildStoredItem(
  title: string,
  startTime: string | null,
  fields: Partial<RunSheetItem> = {},
): RunSheetItem {
  const times = getRowTimes(buildRow(title, startTime, { dayOffset: fields.dayOffset ?? 0 }), JOB);
  return buildItem({
    id: 'stored',
    jobId: JOB.id,
    title,
    sortKey: 0,
    source: 'upload',
    ...times,
    ...fields,
  });
}

let createdIdCount = 0;

/** Confirms the sheet with the review's default choices. */
function applySheet(rows: SheetRow[], items: RunSheetItem[]): RunSheetItem[] {
  const comparison = compareSheet(rows, items, JOB);
  const confirmedSheet = {
    rows: comparison.rows.map(({ row, match }) => ({ ...row, itemId: match?.item.id ?? null })),
    removedItemIds: comparison.unlistedItems
      .filter(({ isOnSheetDay }) => isOnSheetDay)
      .map(({ item }) => item.id),
  };
  return mergeSheet(confirmedSheet, items, JOB, () => `created-${(createdIdCount += 1)}`).items;
}

function listTitles(items: RunSheetItem[]): string[] {
  return items.map(({ title }) => title);
}

describe('a revised sheet', () => {
  it('moves an item and keeps its id and settings', () => {
    const item = buildStoredItem('Ceremony', '14:00', {
      alarmLeadMin: 30,
      isFixed: true,
      notes: 'No flash',
    });

    const items = applySheet([buildRow('Ceremony', '15:00')], [item]);

    expect(items).toEqual([{ ...item, originalStart: Date.parse('2027-03-13T15:00+11:00') }]);
  });

  it('appends only the new lines of the notes', () => {
    const item = buildStoredItem('Ceremony', '14:00', { notes: 'Rings with Sam\nCamera B left' });

    const [revised] = applySheet(
      [buildRow('Ceremony', '14:00', { notes: 'Rings with Sam\nUnplugged' })],
      [item],
    );

    expect(revised?.notes).toBe('Rings with Sam\nCamera B left\nUnplugged');
  });

  it('keeps a time that the sheet leaves out', () => {
    const item = buildStoredItem('Cake cutting', '20:00');

    expect(applySheet([buildRow('Cake cutting', null)], [item])).toEqual([item]);
  });

  it('drops the position and drive time of a changed location', () => {
    const item = buildStoredItem('Dinner', '18:00', {
      location: 'Barn',
      lat: 1,
      lng: 2,
      locationStatus: 'exact',
      driveMinutes: 20,
    });

    const [revised] = applySheet([buildRow('Dinner', '18:00', { location: 'Boathouse' })], [item]);

    expect(revised).toMatchObject({
      lat: null,
      lng: null,
      locationStatus: 'unresolved',
      driveMinutes: null,
    });
  });

  it('gives a new item the confirmed position of the same location', () => {
    const item = buildStoredItem('Dinner', '18:00', {
      location: 'Barn',
      lat: 1,
      lng: 2,
      locationStatus: 'exact',
    });

    const [added] = applySheet([buildRow('Speeches', '19:00', { location: 'barn' })], [item]);

    expect(added).toMatchObject({ title: 'Speeches', lat: 1, lng: 2, locationStatus: 'exact' });
  });

  it('removes an uploaded item that it does not list', () => {
    const items = applySheet(
      [buildRow('Ceremony', '14:00')],
      [buildStoredItem('First look', '13:00')],
    );

    expect(listTitles(items)).toEqual(['Ceremony']);
  });

  it('removes an unlisted item after midnight with its evening', () => {
    const items = applySheet(
      [buildRow('Exit', '22:00')],
      [buildStoredItem('Pack down', '01:00', { dayOffset: 1 })],
    );

    expect(listTitles(items)).toEqual(['Exit']);
  });

  it('leaves the items of a day that it does not cover', () => {
    const firstDayLunch = buildStoredItem('Lunch', '12:00');

    const items = applySheet([buildRow('Lunch', '12:30', { dayOffset: 1 })], [firstDayLunch]);

    expect(items).toEqual([
      firstDayLunch,
      expect.objectContaining({ title: 'Lunch', dayOffset: 1 }),
    ]);
  });

  it('keeps a manual item after the item that preceded it', () => {
    const storedItems = [
      buildStoredItem('Ceremony', '14:00'),
      buildStoredItem('Swap cards', null, { id: 'manual', source: 'manual' }),
    ];

    const items = applySheet(
      [buildRow('Arrive', '13:00'), buildRow('Ceremony', '14:00'), buildRow('Dinner', '18:00')],
      storedItems,
    );

    expect(listTitles(items)).toEqual(['Arrive', 'Ceremony', 'Swap cards', 'Dinner']);
  });

  it('adds a row whose item was deleted after the review', () => {
    const sheet = {
      rows: [{ ...buildRow('Ceremony', '14:00'), itemId: 'gone' }],
      removedItemIds: [],
    };

    expect(mergeSheet(sheet, [], JOB, () => 'created').items).toMatchObject([{ id: 'created' }]);
  });

  it('ends a row on the next day when its end precedes its start', () => {
    const [item] = applySheet([buildRow('Party', '19:20', { endTime: '01:10' })], []);

    expect(item?.originalEnd).toBe(Date.parse('2027-03-14T01:10+11:00'));
  });
});

describe('a sheet with a start before 05:00', () => {
  const SATURDAY_ROWS = [
    buildRow('Ceremony', '14:00'),
    buildRow('Exit', '22:00'),
    buildRow('Pack down', '01:00', { dayOffset: 1 }),
  ];
  const SUNDAY_ROWS = [
    buildRow('Crew call', '04:30', { dayOffset: 1 }),
    buildRow('Sunrise', '06:00', { dayOffset: 1 }),
    buildRow('Pack down', '11:00', { dayOffset: 1 }),
  ];

  function listIds(items: RunSheetItem[]): string[] {
    return items.map(({ id }) => id).sort();
  }

  it('leaves the items of the day before', () => {
    const saturdayItems = applySheet(SATURDAY_ROWS, []);

    expect(applySheet(SUNDAY_ROWS, saturdayItems).slice(0, 3)).toEqual(saturdayItems);
  });

  it('keeps that start when the day before is revised', () => {
    const items = applySheet(SUNDAY_ROWS, applySheet(SATURDAY_ROWS, []));

    expect(listIds(applySheet(SATURDAY_ROWS, items))).toEqual(listIds(items));
  });

  it('moves that start when a revision puts it after 05:00', () => {
    const ceremony = buildRow('Ceremony', '11:00');
    const items = applySheet([buildRow('Hair', '04:30'), ceremony], []);

    expect(listIds(applySheet([buildRow('Hair', '05:30'), ceremony], items))).toEqual(
      listIds(items),
    );
  });

  it('moves a start that directly follows the evening of another sheet', () => {
    const doors = buildRow('Doors', '09:00', { dayOffset: 1 });
    const items = applySheet(
      [buildRow('Load in', '00:30', { dayOffset: 1 }), doors],
      applySheet(SATURDAY_ROWS, []),
    );

    const revisedItems = applySheet([buildRow('Load in', '00:45', { dayOffset: 1 }), doors], items);

    expect(listIds(revisedItems)).toEqual(listIds(items));
  });
});

describe('a sheet with a repeated title', () => {
  it('keeps the time that the user gave to its untimed row', () => {
    const items = [
      buildStoredItem('Photos', '15:00', { id: 'afternoon' }),
      buildStoredItem('Photos', '19:00', { id: 'evening', sortKey: 1000 }),
    ];

    expect(applySheet([buildRow('Photos', '15:00'), buildRow('Photos', null)], items)).toEqual(
      items,
    );
  });

  it('gives a new time to the untimed item', () => {
    const items = applySheet(
      [buildRow('Photos', '15:00'), buildRow('Photos', '19:00')],
      [buildStoredItem('Photos', '15:00'), buildStoredItem('Photos', null, { id: 'untimed' })],
    );

    expect(items.map(({ id }) => id)).toEqual(['stored', 'untimed']);
  });

  it('keeps an item on its day when another day loses the title', () => {
    const items = applySheet(
      [
        buildRow('Welcome', '09:00'),
        buildRow('Lunch', '12:00', { dayOffset: 1 }),
        buildRow('Lunch', '12:00', { dayOffset: 2 }),
      ],
      [
        buildStoredItem('Lunch', '12:00'),
        buildStoredItem('Lunch', '12:00', { id: 'second-day', dayOffset: 1 }),
      ],
    );

    expect(items.find(({ id }) => id === 'second-day')?.dayOffset).toBe(1);
  });
});

describe('any sequence of sheets', () => {
  const clockTimes = fc
    .integer({ min: 0, max: 47 })
    .map((index) => formatMinuteOfDay(index * 30, true));
  const sheets = fc.array(
    fc.record({
      title: fc.constantFrom(
        'Break',
        'Lunch',
        'Ceremony',
        'Wedding ceremony',
        'Speech 1',
        'Speech 2',
        'Family photos',
        'Family portraits',
      ),
      dayOffset: fc.integer({ min: 0, max: 1 }),
      startTime: fc.option(clockTimes),
      endTime: fc.option(clockTimes),
      location: fc.option(fc.constantFrom('Barn', 'Chapel')),
      notes: fc.constantFrom('', 'No flash'),
    }),
    { minLength: 1, maxLength: 25 },
  );

  function checkProperty(check: (first: SheetRow[], second: SheetRow[]) => void): void {
    fc.assert(fc.property(sheets, sheets, check), { seed: 1, numRuns: 200 });
  }

  it('changes nothing when a sheet is applied twice', () => {
    checkProperty((rows) => {
      const items = applySheet(rows, []);

      expect(applySheet(rows, items)).toEqual(items);
    });
  });

  it('stores the start of every timed row', () => {
    checkProperty((first, second) => {
      const items = applySheet(second, applySheet(first, []));

      for (const row of second.filter(({ startTime }) => startTime !== null)) {
        const { originalStart } = getRowTimes(row, JOB);
        expect(items).toContainEqual(expect.objectContaining({ title: row.title, originalStart }));
      }
    });
  });

  it('never removes a manual item', () => {
    checkProperty((first, second) => {
      const manualItems = applySheet(first, []).map((item) => ({
        ...item,
        source: 'manual' as const,
      }));

      const ids = applySheet(second, manualItems).map(({ id }) => id);

      expect(ids).toEqual(expect.arrayContaining(manualItems.map(({ id }) => id)));
    });
  });

  it('produces valid items with distinct ids', () => {
    checkProperty((first, second) => {
      const items = applySheet(second, applySheet(first, []));

      expect(new Set(items.map((item) => runSheetItemSchema.parse(item).id)).size).toBe(
        items.length,
      );
    });
  });
});
