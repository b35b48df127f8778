import { formatDate, type Review, type ReviewRow } from '@cuelight/domain';

export type RowFilter = 'all' | 'marked' | 'changed';

export interface CardPosition {
  isFirst: boolean;
  isLast: boolean;
}

type CardEntry =
  | { kind: 'row'; key: string; reviewRow: ReviewRow }
  | { kind: 'unlisted'; key: string; unlistedItem: Review['unlistedItems'][number] }
  | { kind: 'line'; key: string; text: string };

export type ReviewEntry =
  | { kind: 'heading'; key: string; title: string; detail?: string }
  | { kind: 'addRow'; key: string }
  | (CardEntry & CardPosition);

function buildSection(title: string, entries: CardEntry[], detail?: string): ReviewEntry[] {
  if (entries.length === 0) return [];
  return [
    { kind: 'heading', key: `heading/${entries[0]?.key}`, title, detail },
    ...entries.map((entry, index) => ({
      ...entry,
      isFirst: index === 0,
      isLast: index === entries.length - 1,
    })),
  ];
}

export function isMarked({ warnings }: ReviewRow): boolean {
  return warnings.length > 0;
}

/** Each day's rows stay in sheet order, so that they can be read beside the source. */
function listDayEntries(review: Review, rows: readonly ReviewRow[]): ReviewEntry[] {
  const dates = [...new Set(review.rows.map(({ date }) => date))].sort();
  return dates.flatMap((date, index) =>
    buildSection(
      // Until the date is decided, it must not read as one that the sheet states.
      review.dateQuestion ? `Day ${index + 1}` : formatDate(date, 'long'),
      rows
        .filter((reviewRow) => reviewRow.date === date)
        .map((reviewRow) => ({ kind: 'row', key: `row/${reviewRow.row.id}`, reviewRow })),
    ),
  );
}

function listUnlistedEntries({ unlistedItems }: Review): ReviewEntry[] {
  return buildSection(
    'Not on this sheet',
    unlistedItems.map((unlistedItem) => ({
      kind: 'unlisted',
      key: `item/${unlistedItem.item.id}`,
      unlistedItem,
    })),
  );
}

export function listReviewEntries(
  review: Review,
  unassignedLines: readonly string[],
  filter: RowFilter,
): ReviewEntry[] {
  if (filter === 'marked') return listDayEntries(review, review.rows.filter(isMarked));
  if (filter === 'changed') {
    const changedRows = review.rows.filter(({ change }) => change !== 'unchanged');
    return [...listDayEntries(review, changedRows), ...listUnlistedEntries(review)];
  }
  return [
    ...listDayEntries(review, review.rows),
    { kind: 'addRow', key: 'addRow' },
    ...listUnlistedEntries(review),
    ...buildSection(
      'Other text',
      unassignedLines.map((text, index) => ({ kind: 'line', key: `line/${index}`, text })),
      'Tap to add',
    ),
  ];
}
