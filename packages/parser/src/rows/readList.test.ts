import { describe, expect, it } from 'vitest';
import { formatItems, parseLines } from '../../fixtures/builders';

const EXPECTED = ['14:00 Ceremony', '15:00 Drinks', '18:00 Dinner'];

describe('layouts', () => {
  it.each([
    ['a numbered list', '1. 2pm - Ceremony\n2. 3pm - Drinks\n3. 6pm - Dinner'],
    ['times after titles', 'Ceremony ..... 2pm\nDrinks ..... 3pm\nDinner ..... 6pm'],
    ['times above titles', '2pm\nCeremony\n\n3pm\nDrinks\n\n6pm\nDinner'],
    ['times below titles', 'Ceremony\n2pm\n\nDrinks\n3pm\n\nDinner\n6pm'],
    [
      'labelled fields',
      'Event: Ceremony\nTime: 2pm\n\nEvent: Drinks\nTime: 3pm\n\nEvent: Dinner\nTime: 6pm',
    ],
    [
      'booked hours above the rows',
      'Contracted hours: 1pm - 9pm\n\nCeremony (2pm)\nDrinks (3pm)\nDinner (6pm)',
    ],
    ['a tide time above the rows', 'High tide: 1:50pm\n\nCeremony: 2pm\nDrinks: 3pm\nDinner: 6pm'],
    ['numbers in brackets', '(1) Ceremony - 2pm\n(2) Drinks - 3pm\n(3) Dinner - 6pm'],
    ['times below titles, then a sign-off', 'Ceremony\n2pm\nDrinks\n3pm\nDinner\n6pm\nThanks, Kim'],
    [
      'labelled fields with no blank lines',
      'Event: Ceremony\nTime: 2pm\nNotes: Be early\nEvent: Drinks\nTime: 3pm\nNotes: Cash\nEvent: Dinner\nTime: 6pm\nNotes: Buffet',
    ],
    [
      'bold titles before sentences',
      '2pm **Ceremony** Guests are seated first.\n3pm **Drinks** The bar opens outside.\n6pm **Dinner** Top table goes first.',
    ],
    ['ends that are not known', '2pm - TBD: Ceremony\n3pm-? Drinks\n6pm Dinner'],
    [
      'titles above a time and a room',
      'Ceremony\n2pm, Elms\n\nDrinks\n3pm, Oaks\n\nDinner\n6pm, Shed',
    ],
    ['a bare hour after a title', 'Ceremony: 2pm\nDrinks: 3\nDinner: 6pm'],
    [
      'links',
      '2pm [Ceremony](https://example.com/1)\n3pm [Drinks](https://example.com/2)\n6pm Dinner',
    ],
    ['tags before times', '(All) 14.00 Ceremony\n(Bar) 15.00 Drinks\n(Chef) 18.00 Dinner'],
    ['a list with Roman numerals', 'I. 2pm Ceremony\nII. 3pm Drinks\nIII. 6pm Dinner'],
    [
      'titles above a time and a speaker',
      'Ceremony\n2pm | Ada\n\nDrinks\n3pm | Sam\n\nDinner\n6pm | Kim',
    ],
    [
      'the boxes above a call sheet',
      'Kim Lee   Day shoot   Sunrise 10:07am\nCeremony 2pm\nDrinks 3pm\nDinner 6pm',
    ],
    ['one paragraph', 'The plan: 2pm Ceremony, 3pm Drinks, 6pm Dinner'],
    ['sentences', 'Ceremony at 2pm. Drinks at 3pm. Dinner at 6pm.'],
    ['clauses joined by "and"', 'Ceremony is at 2pm, Drinks at 3pm and Dinner at 6pm'],
    ['titles with no space after the time', '2pmCeremony\n3:00pmDrinks\n18:00Dinner'],
    ['lengths before titles', '2pm   30:00   Ceremony\n3pm   45:00   Drinks\n6pm   50:00   Dinner'],
    [
      'an introduction with a time',
      'We start at 2pm so here goes:\n2pm Ceremony\n3pm Drinks\n6pm Dinner',
    ],
    [
      'a letter',
      'Further to our meeting on the third of May at 4pm, here is the plan\n\nCeremony 2pm\nDrinks 3pm\nDinner 6pm',
    ],
    ['a quoted e-mail', 'Sent: 1 March 2027 9:14 AM\n> 2pm Ceremony\n> 3pm Drinks\n> 6pm Dinner'],
    ['a chat message', '[01/03/2027, 09:14] Ada: 💍 *2pm* Ceremony\n🥂 3pm Drinks\n🍽️ 6 Dinner'],
    ['a numbered list with times last', '1. Ceremony 2pm\n2. Drinks 3pm\n3. Dinner 6pm'],
    ['a row with its time last', '2pm Ceremony\nDrinks at 3pm\n6pm Dinner'],
  ])('reads %s', async (_, text) => {
    expect(await formatItems(parseLines(text))).toEqual(EXPECTED);
  });
});

describe('fields', () => {
  it('reads a location after @', async () => {
    expect(await formatItems(parseLines('2pm Vows @ Elm Lawn'))).toEqual(['14:00 Vows @ Elm Lawn']);
  });

  it('reads an end from a duration', async () => {
    expect(await formatItems(parseLines('2pm Vows (1h 15m)'))).toEqual(['14:00-15:15 Vows']);
  });

  it('reads the field of each row that names a place as its location', async () => {
    const sheet = parseLines(
      '2pm | Vows | Chapel',
      '3pm | Drinks | Terrace',
      '6pm | Dinner | Barn',
    );
    expect((await sheet).items.map((item) => item.location)).toEqual(['Chapel', 'Terrace', 'Barn']);
  });

  it('reads a day from a field of the row', async () => {
    const sheet = parseLines(
      'Haldi | 12 March | 10am',
      'Sangeet | 12 March | 7pm',
      'Vows | 13 March | 11am',
    );
    expect(await formatItems(sheet)).toEqual(['10:00 Haldi', '19:00 Sangeet', '+1 11:00 Vows']);
  });

  it('makes an item of each bullet under a time with no title', async () => {
    const sheet = parseLines('10am', '• Talk', '• Workshop');
    expect(await formatItems(sheet)).toEqual(['10:00 Talk', '10:00 Workshop']);
  });

  it('makes an item of each of two times that share a title', async () => {
    expect(await formatItems(parseLines('10pm & 11pm Shuttle'))).toEqual([
      '22:00 Shuttle',
      '23:00 Shuttle',
    ]);
  });

  it('makes an item of each time in an enumeration', async () => {
    expect((await parseLines('11am, 1pm and 3pm Tour')).items).toHaveLength(3);
  });

  it('ends a location at the next label', async () => {
    expect(await formatItems(parseLines('2pm Vows', 'Where: Elms Who: Sam'))).toEqual([
      '14:00 Vows @ Elms',
    ]);
  });

  it('takes the title from below a room that is beside the time', async () => {
    const sheet = parseLines(
      '2pm Chapel',
      'Vows',
      '',
      '3pm Terrace',
      'Drinks',
      '',
      '6pm Barn',
      'Dinner',
    );
    expect((await formatItems(sheet))[0]).toBe('14:00 Vows @ Chapel');
  });

  it('reads a form whose labels are in cells of their own', async () => {
    expect(await formatItems(parseLines('Function   Vows   Time   2pm'))).toEqual(['14:00 Vows']);
  });

  it('takes the label of a time as the title when there is no other', async () => {
    const sheet = parseLines('Toasts: 7pm', 'Cake: 7:30pm', 'Dessert: 7:45pm', 'Hora: 8pm');
    expect(await formatItems(sheet)).toContain('20:00 Hora');
  });

  it('reads a bare hour in a series of times', async () => {
    const sheet = parseLines('2pm vows / 3pm drinks / 6 dinner / 8pm band');
    expect(await formatItems(sheet)).toContain('18:00 dinner');
  });

  it('reads a duration between a time and its title', async () => {
    const sheet = parseLines('2pm', '30 min', 'Vows', '', '3pm', '2 hr', 'Drinks');
    expect(await formatItems(sheet)).toEqual(['14:00-14:30 Vows', '15:00-17:00 Drinks']);
  });

  it('keeps the text on both sides of a time in the title', async () => {
    const sheet = parseLines('Florist: 8am delivery', 'DJ: 1pm Sound check', 'Vans: 9pm pickup');
    expect(await formatItems(sheet)).toEqual([
      '08:00 Florist delivery',
      '13:00 DJ Sound check',
      '21:00 Vans pickup',
    ]);
  });

  it('reads a four-digit time after CALL', async () => {
    const sheet = parseLines('CALL 0630 Crew', 'CALL 0700 Cast', '0800 First shot');
    expect(await formatItems(sheet)).toEqual([
      '06:30 CALL Crew',
      '07:00 CALL Cast',
      '08:00 First shot',
    ]);
  });

  it('moves a second sentence to the notes', async () => {
    const { items } = await parseLines('2pm First look. No guests.');
    expect(items).toMatchObject([{ title: 'First look', notes: 'No guests' }]);
  });

  it('keeps a name after an abbreviation in the title', async () => {
    const { items } = await parseLines('2pm Toast by Capt. Holt');
    expect(items[0]?.title).toBe('Toast by Capt. Holt');
  });

  it('does not take the time zone after TBC for the title', async () => {
    const sheet = parseLines('14:00 BST  Kick-off', 'TBC BST  Trophy lift');
    expect(await formatItems(sheet)).toContain('none Trophy lift');
  });

  it('does not read the number of a set as the start of a range', async () => {
    const sheet = parseLines('Doors - 7pm', 'Set 1 - 8:15pm', 'DJ set 9 - 11pm');
    expect(await formatItems(sheet)).toEqual(['19:00 Doors', '20:15 Set 1', '21:00-23:00 DJ set']);
  });

  it('reads a labelled location after other details', async () => {
    const sheet = parseLines('2pm Vows', 'Sam Reed · Room: Elms');
    expect(await formatItems(sheet)).toEqual(['14:00 Vows @ Elms']);
  });

  it('keeps the text after a numbered label in the title', async () => {
    const sheet = parseLines('9am Setup 1: Wide', '10am Setup 2: Close', '11am Setup 3: Insert');
    expect(await formatItems(sheet)).toContain('09:00 Setup 1: Wide');
  });

  it('makes an item of each line with a location under one time', async () => {
    const sheet = parseLines(
      '11am',
      'Zines @ Room 3',
      'Grants @ Room 4',
      '',
      '1pm',
      'Lunch @ Hall',
    );
    expect(await formatItems(sheet)).toEqual([
      '11:00 Zines @ Room 3',
      '11:00 Grants @ Room 4',
      '13:00 Lunch @ Hall',
    ]);
  });

  it('does not read a year in a title as the start of a range', async () => {
    const sheet = parseLines('Welcome - 9am', 'Plans for 2028 - 9:20am', 'Lunch - 1pm');
    expect(await formatItems(sheet)).toContain('09:20 Plans for 2028');
  });

  it('joins a wrapped title', async () => {
    const { items } = await parseLines('2pm  Photos with the', '     grandparents', '3pm  Drinks');
    expect(items[0]?.title).toBe('Photos with the grandparents');
  });

  it('keeps a time word that starts a title', async () => {
    const sheet = parseLines('Toasts 8pm', 'Midnight snacks 10pm', 'Last song 11pm');
    expect(await formatItems(sheet)).toContain('22:00 Midnight snacks');
  });
});

describe('text that is not an item', () => {
  it('makes a sub-bullet with a time a note', async () => {
    const { items } = await parseLines('• 2pm Vows', '    ◦ Seated by 1:45pm', '• 3pm Drinks');
    expect(items.map((item) => item.notes)).toEqual(['Seated by 1:45pm', '']);
  });

  it.each([
    ['a sub-bullet that starts with a time', '    - 2:15 Readings'],
    ['an indented length', '    1:30 each'],
    ['a sentence among titles', 'The gate shuts at 2:45pm.'],
  ])('does not make an item of %s', async (_, line) => {
    const sheet = parseLines('2pm Ceremony', line, '3pm Drinks', '6pm Dinner');
    expect(await formatItems(sheet)).toEqual(EXPECTED);
  });

  it('keeps sub-bullets as items under a row that is a range', async () => {
    const sheet = parseLines('2-3pm Photos', '    - 2:15pm Family', '3pm Drinks', '6pm Dinner');
    expect(await formatItems(sheet)).toContain('14:15 Family');
  });

  it('returns the header and the footer as unassigned lines', async () => {
    const sheet = await parseLines(
      '10-12 Mill Road',
      '',
      '2pm Vows',
      '3pm Drinks',
      '6pm Dinner',
      '',
      'Parking is $4.50',
    );
    expect(sheet.unassignedLines).toEqual(['10-12 Mill Road', 'Parking is $4.50']);
  });

  it('does not read the office hours of a signature as an item', async () => {
    const sheet = parseLines('2pm Ceremony', '3pm Drinks', '6pm Dinner', '', 'Tue-Sat 10am-6pm');
    expect(await formatItems(sheet)).toEqual(EXPECTED);
  });

  it('does not read a phone number as a range', async () => {
    const sheet = parseLines('555-410-2200 Kim', '', '2pm Ceremony', '3pm Drinks', '6pm Dinner');
    expect(await formatItems(sheet)).toEqual(EXPECTED);
  });

  it('keeps a title over the length limit whole in the notes', async () => {
    const title = 'Toast'.repeat(50);
    expect((await parseLines(`2pm ${title}`)).items[0]?.notes).toBe(title);
  });
});
