export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

const datesByEpochDay = new Map<number, string>();

/** Returns the `YYYY-MM-DD` date that is `epochDay` days after 1970-01-01. */
export function getDateOfEpochDay(epochDay: number): string {
  let date = datesByEpochDay.get(epochDay);
  if (date === undefined) {
    date = new Date(epochDay * DAY_MS).toISOString().slice(0, 10);
    datesByEpochDay.set(epochDay, date);
  }
  return date;
}

export function getEpochDay(date: string): number {
  return Date.parse(date) / DAY_MS;
}

export function addDays(date: string, dayCount: number): string {
  return getDateOfEpochDay(getEpochDay(date) + dayCount);
}

/** Negative when `endDate` is before `startDate`. */
export function countDaysBetween(startDate: string, endDate: string): number {
  return getEpochDay(endDate) - getEpochDay(startDate);
}
