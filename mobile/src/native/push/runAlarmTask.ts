import createLimiter from 'p-limit';

/** Runs the changes to the system's alarms one at a time, in the order of the calls. */
export const runAlarmTask = createLimiter(1);
