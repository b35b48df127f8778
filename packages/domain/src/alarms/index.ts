export * from './deriveAlarms';
export * from './getAlarmLead';
export * from './planAlarms';
export * from './reminders';
export * from './types';
