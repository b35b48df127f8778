import { listIntervals } from '../language/clocks';
import { findLeadingTime } from '../language/times';
import { findMaximum, getPairs, getSum } from '../statistics';
import { groupLines, mergeRuns } from './lines';
import { hasTitle } from './panels';
import { groupTimeColumns, isOnlyTime, isTimeSpan } from './timeColumns';
import type { Block, Line, TableRow, TextRun } from './types';
import { joinCellLines } from './wrapping';

/** A time with the lines of text that are directly above and below it. */
interface Card {
  time: TextRun;
  texts: TextRun[];
  /** Spans the width of the card, at the height of its first line. */
  bounds: TextRun;
}

const FEWEST_CARDS = 3;
const MOST_SPANS = 400;
/** In font sizes. */
const WIDEST_PITCH_IN_CARD = 1.9;

function areStacked(above: TextRun, below: TextRun): boolean {
  const pitch = below.middle - above.middle;
  const overlaps = above.left < below.right && below.left < above.right;
  return overlaps && pitch < Math.min(above.size, below.size) * WIDEST_PITCH_IN_CARD;
}

/** Groups `spans`, which are in order from the top, into stacks. */
function groupStacks(spans: TextRun[]): TextRun[][] {
  const stacks: TextRun[][] = [];
  for (const span of spans) {
    const stack = stacks.findLast((members) => members.some((above) => areStacked(above, span)));
    if (stack) stack.push(span);
    else stacks.push([span]);
  }
  return stacks;
}

function createCard(stack: TextRun[]): Card | [] {
  const [time, ...otherTimes] = stack.filter(({ text }) => isOnlyTime(text));
  const texts = stack.filter((span) => span !== time);
  if (!time || otherTimes.length > 0 || !texts.some(hasTitle)) return [];
  return { time, texts, bounds: { ...mergeRuns(stack), middle: stack[0]?.middle ?? 0 } };
}

/** Cards in one column are a list, and those in several separate columns are panels. */
function areInColumns(cards: Card[]): boolean {
  const columns = groupTimeColumns(
    cards.map(({ time }) => time),
    1,
  ).map((times) => cards.filter(({ time }) => times.includes(time)).map(({ bounds }) => bounds));
  const extents = columns.map((bounds) => mergeRuns(bounds));
  return (
    columns.filter((column) => column.length > 1).length >= columns.length * 0.7 &&
    getPairs(extents).every(([left, right]) => left.right < right.left)
  );
}

/** Returns `cards` from left to right or row by row, whichever puts their times in better order. */
function sortCards(cards: Card[]): Card[] {
  const across = cards.toSorted((a, b) => a.time.left - b.time.left);
  const byRow = across.toSorted(({ bounds: a }, { bounds: b }) =>
    Math.abs(a.middle - b.middle) < a.size * 2 ? 0 : a.middle - b.middle,
  );
  function measureOrder(sorted: Card[]): number {
    return -getSum(
      listIntervals(sorted.flatMap(({ time }) => findLeadingTime(time.text)?.start ?? [])),
    );
  }
  return findMaximum([across, byRow], measureOrder) ?? cards;
}

function createRow({ time, texts }: Card, wrapWidth: number): TableRow {
  return {
    cells: [time.text, joinCellLines(texts, wrapWidth)],
    confidences: [time.confidence, mergeRuns(texts).confidence],
    middle: time.middle,
  };
}

/** Reads cards that are in no columns, as on a horizontal timeline. Returns null for other layouts. */
export function analyzeScatteredCards(lines: Line[]): Block[] | null {
  const spans = lines.flatMap((line) => line.spans);
  if (spans.length > MOST_SPANS) return null;
  const cards = groupStacks(spans).flatMap(createCard);
  const timeCount = spans.filter(isTimeSpan).length;
  if (cards.length < Math.max(FEWEST_CARDS, timeCount * 0.9) || areInColumns(cards)) return null;

  const inCards = new Set(cards.flatMap(({ time, texts }) => [time, ...texts]));
  const top = Math.min(...cards.map(({ bounds }) => bounds.middle));
  const others = spans.filter((span) => !inCards.has(span));
  const wrapWidth = Math.max(...cards.map(({ bounds }) => bounds.right - bounds.left));
  return [
    { kind: 'list', lines: groupLines(others.filter(({ middle }) => middle < top)) },
    { kind: 'table', rows: sortCards(cards).map((card) => createRow(card, wrapWidth)) },
    { kind: 'sidebar', lines: groupLines(others.filter(({ middle }) => middle >= top)) },
  ];
}
