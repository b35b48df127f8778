/** One line of a widget. Text is formatted here, so that native code only displays it. */
export interface CountdownEntry {
  kind: 'item' | 'leave' | 'sun';
  title: string;
  /** Such as "Chapel lawn · 8 shots"; can be empty. */
  detail: string;
  startsAt: number;
  timeLabel: string;
}

export interface CountdownCurrentItem {
  title: string;
  startsAt: number;
  endsAt: number;
  /** Such as "until 15:55". */
  endLabel: string;
}

/** What to display during `[startsAt, endsAt)`. */
export interface CountdownSegment {
  jobId: string;
  jobTitle: string;
  startsAt: number;
  endsAt: number;
  current: CountdownCurrentItem | null;
  /** Up to four entries, earliest first. The timer counts down to the first, else to `endsAt`. */
  upcoming: CountdownEntry[];
}
