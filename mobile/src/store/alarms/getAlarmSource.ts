import {
  listUpcomingLegs,
  resolveLegs,
  type AlarmSource,
  type TravelState,
} from '@cuelight/domain';
import type { JobData } from '../../sync/AccountState';
import { getJobSchedule } from '../timeline/getJobSchedule';
import { getPlannedLegs } from '../travel/getPlannedLegs';

export function getAlarmSource(jobData: JobData, travel: TravelState, now: number): AlarmSource {
  const { job, role, clientDetails, checklistEntries, alarmOverrides } = jobData;
  const upcomingLegs = listUpcomingLegs(getPlannedLegs(jobData), now);
  return {
    job,
    role,
    clientDetails,
    checklistEntries,
    alarmOverrides,
    timedItems: getJobSchedule(jobData).timedItems,
    legs: resolveLegs(upcomingLegs, { job, role, travel }),
  };
}
