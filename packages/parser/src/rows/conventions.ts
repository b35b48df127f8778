import type { Notation } from '../language/clocks';
import { isBareNumber, type TimeMention } from '../language/times';
import { findMaximum, getShare } from '../statistics';
import type { ListLine } from './listLines';

/** Where most rows of a sheet have their time. A `trailing` sheet includes times inside titles. */
export type ListStyle = 'leading' | 'trailing' | 'alone';

/** How a whole sheet writes its times. A line of its header or footer is judged against these. */
export interface Conventions {
  style: ListStyle;
  /** The sheet has a time that is more than a bare number. */
  hasClockTimes: boolean;
  /** The shares of those times that are written as 1430 and as 2.30. */
  digitsShare: number;
  dotShare: number;
}

const ENDS_WITH_DASH = / [-–—]$/;

/** `tableRowCount` rows of tables count as lines that start with a time. */
function detectListStyle(lines: ListLine[], tableRowCount: number): ListStyle {
  const positions = lines.flatMap(({ timed }) =>
    timed?.time.start && !isBareNumber(timed.time) ? timed.position : [],
  );
  function count(...counted: string[]): number {
    return positions.filter((position) => counted.includes(position)).length;
  }
  const timeCellCount = lines.filter(
    ({ timed, spans }) =>
      timed?.position === 'trailing' && spans.length === 2 && spans[1]?.text === timed.time.text,
  ).length;
  const afterDashCount = lines.filter(
    ({ timed }) => timed?.position === 'trailing' && ENDS_WITH_DASH.test(timed.rest),
  ).length;
  const weights = {
    leading: count('leading') + tableRowCount * 2,
    alone: count('alone'),
    // Notes and headers mention times too, but seldom start with one or set it apart.
    trailing: count('trailing', 'inline') / 2 + timeCellCount * 0.8 + afterDashCount * 0.4,
  };
  return (
    findMaximum<ListStyle>(['leading', 'alone', 'trailing'], (style) => weights[style]) ?? 'leading'
  );
}

export function detectConventions(lines: ListLine[], tableTimes: TimeMention[]): Conventions {
  const times = [...lines.flatMap(({ timed }) => timed?.time ?? []), ...tableTimes].filter(
    (time) => !isBareNumber(time),
  );
  function getNotationShare(notation: Notation): number {
    return getShare(times, ({ start }) => start?.notation === notation);
  }
  return {
    style: detectListStyle(lines, tableTimes.length),
    hasClockTimes: times.length > 0,
    digitsShare: getNotationShare('digits'),
    dotShare: getNotationShare('dot'),
  };
}
