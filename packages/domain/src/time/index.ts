export * from './calendarDates';
export * from './formatTime';
export * from './timeZones';
