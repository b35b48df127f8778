import {
  deriveAlarms,
  EMPTY_ALARM_HISTORY,
  EMPTY_TRAVEL_STATE,
  planAlarms,
} from '@cuelight/domain';
import { expect, it } from 'vitest';
import {
  ALARM_SETTINGS,
  buildJobData,
  getJobInstant,
} from '../../../../test/fixtures/alarmFixtures';
import { getAlarmSource } from '../../store/alarms/getAlarmSource';
import type { JobData } from '../../sync/AccountState';
import { listReadinessChecks, type ReadinessInput } from './listReadinessChecks';

const NOW = getJobInstant('09:00', -1);
const CEREMONY = { title: 'Ceremony', start: '14:00', driveMinutes: 30 };
const UNTYPED_CEREMONY = { ...CEREMONY, driveMinutes: null };

function listProblems(jobData: JobData, input: Partial<ReadinessInput> = {}): string[] {
  const source = getAlarmSource(jobData, EMPTY_TRAVEL_STATE, NOW);
  const alarms = deriveAlarms([source], ALARM_SETTINGS);
  const checks = listReadinessChecks({
    jobData,
    legs: source.legs,
    plan: planAlarms(alarms, { history: EMPTY_ALARM_HISTORY, now: NOW, limit: 60 }),
    problem: null,
    hasCountdownFailed: false,
    locationStatus: 'granted',
    format: { timeZone: jobData.job.timeZone, uses24HourClock: true },
    ...input,
  });
  return checks.filter(({ isReady }) => !isReady).map(({ title }) => title);
}

it('finds no problem in a prepared job', () => {
  expect(listProblems(buildJobData([CEREMONY]))).toEqual([]);
});

it('reports denied notifications', () => {
  expect(listProblems(buildJobData([CEREMONY]), { problem: 'notificationsDenied' })).toEqual([
    'Notifications are off',
  ]);
});

it('reports a run sheet that has not reached the phone', () => {
  expect(listProblems({ ...buildJobData([]), isLoaded: false })).toEqual([
    'Run sheet isn’t on this phone',
  ]);
});

it('reports an item without a time', () => {
  expect(listProblems(buildJobData([CEREMONY, { title: 'Cake' }]))).toEqual([
    '1 item has no time or alarm',
  ]);
});

it('reports an unresolved location to the owner', () => {
  expect(listProblems(buildJobData([{ ...CEREMONY, location: 'The Chapel' }]))).toEqual([
    '1 location to confirm',
  ]);
});

it('reports no unresolved location to crew, who cannot set it', () => {
  const jobData = buildJobData([{ ...CEREMONY, location: 'The Chapel' }]);
  expect(listProblems({ ...jobData, role: 'crew' })).toEqual([]);
});

it('reports a drive without a leave time', () => {
  expect(listProblems(buildJobData([UNTYPED_CEREMONY]))).toEqual(['1 drive has no leave time']);
});

it('asks for location when the first drive has no typed time', () => {
  expect(listProblems(buildJobData([UNTYPED_CEREMONY]), { locationStatus: 'denied' })).toEqual([
    'Location is off',
  ]);
});

it('does not ask for location when the first drive has a typed time', () => {
  expect(listProblems(buildJobData([CEREMONY]), { locationStatus: 'denied' })).toEqual([]);
});
