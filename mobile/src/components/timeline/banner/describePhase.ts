import {
  addDays,
  EVENT_DAY_START_MINUTE,
  formatCount,
  formatDate,
  formatTimeFromDate,
  getInstant,
  getLocalDate,
  type TimedItem,
  type TimeFormat,
  type TimelinePhase,
} from '@cuelight/domain';
import type { Checklist } from '../../../store/checklists/getChecklists';

/** The banner's text: a status line, and below it the item that the timer counts down to. */
export interface BannerContent {
  status: string;
  statusDetail: string | null;
  /** How much of the current item has passed, from 0 to 1. */
  progress: number | null;
  featuredItem: TimedItem;
  overline: string;
  detail: string;
  timer: { target: number; caption: string | null } | null;
}

interface BannerInput {
  phase: TimelinePhase;
  now: number;
  format: TimeFormat;
  checklists: ReadonlyMap<string, Checklist>;
}

function describeItem({ item }: TimedItem, checklist: Checklist | undefined): string {
  const remainingCount = checklist ? checklist.shots.length - checklist.takenCount : 0;
  return [item.location, remainingCount > 0 && formatCount(remainingCount, 'shot')]
    .filter(Boolean)
    .join(' · ');
}

/** `null` when there is neither a current nor a next item. */
export function describePhase({
  phase,
  now,
  format,
  checklists,
}: BannerInput): BannerContent | null {
  const { kind, next, leaveAt } = phase;
  const [current, ...otherCurrentItems] = phase.current;
  const featuredItem = next ?? current;
  if (!featuredItem) return null;
  const today = getLocalDate(now, format.timeZone);

  function formatInstant(instant: number, referenceDate = today): string {
    return formatTimeFromDate(instant, referenceDate, format);
  }

  function describeStatus(): Pick<BannerContent, 'status' | 'statusDetail'> {
    if (kind === 'leaveNow' && leaveAt !== null) {
      return { status: 'Leave now', statusDetail: `leave time ${formatInstant(leaveAt)}` };
    }
    if (current) {
      const otherCount = otherCurrentItems.length > 0 ? ` +${otherCurrentItems.length}` : '';
      return {
        status: next ? `Now · ${current.item.title}${otherCount}` : `Now${otherCount}`,
        statusDetail:
          current.end === null
            ? `since ${formatInstant(current.start)}`
            : `until ${formatInstant(current.end)}`,
      };
    }
    const isToday = featuredItem?.date === today;
    const leaveDetail = leaveAt === null ? null : `leave ${formatInstant(leaveAt)}`;
    if (kind === 'gap') {
      const nextEventDayStart = getInstant(
        { date: addDays(today, 1), minuteOfDay: EVENT_DAY_START_MINUTE },
        format.timeZone,
      );
      const isSameEventDay = next !== null && next.start < nextEventDayStart;
      return {
        status: isSameEventDay ? 'Between items' : 'Done for today',
        statusDetail: leaveDetail,
      };
    }
    const status = isToday || !next ? 'Today' : formatDate(next.date, 'long');
    return { status, statusDetail: leaveDetail };
  }

  function getTimer(): BannerContent['timer'] {
    if (!next) return current?.end ? { target: current.end, caption: 'left' } : null;
    if (leaveAt === null) return { target: next.start, caption: null };
    return kind === 'leaveNow'
      ? { target: next.start, caption: 'until it starts' }
      : { target: leaveAt, caption: 'until you leave' };
  }

  const position = kind === 'before' ? 'First' : 'Next';
  return {
    ...describeStatus(),
    progress:
      current && kind === 'inProgress'
        ? (now - current.start) / (current.currentUntil - current.start)
        : null,
    featuredItem,
    overline: next
      ? `${position} · ${formatInstant(next.start, kind === 'before' ? next.date : today)}`
      : 'Last item',
    detail: describeItem(featuredItem, checklists.get(featuredItem.item.id)),
    timer: getTimer(),
  };
}
