import {
  formatCount,
  formatDateAndTime,
  formatTimeZoneCity,
  listUnresolvedLocations,
  type AlarmPlan,
  type TimeFormat,
  type TravelLeg,
} from '@cuelight/domain';
import type { PermissionStatus } from '../../services/PermissionService';
import type { JobData } from '../../sync/AccountState';
import { ALARM_PROBLEM_TEXTS, type AlarmProblem } from './findAlarmProblem';

export type ReadinessAction =
  | 'fixAlarms'
  | 'retryCountdown'
  | 'allowLocation'
  | 'reviewLocations'
  | 'editJob'
  | 'addTime'
  | 'typeDriveTime';

export interface Check {
  isReady: boolean;
  title: string;
  subtitle: string;
  action?: ReadinessAction;
}

export interface ReadinessInput {
  jobData: JobData;
  legs: readonly TravelLeg[];
  plan: AlarmPlan | null;
  problem: AlarmProblem | null;
  hasCountdownFailed: boolean;
  locationStatus: PermissionStatus | undefined;
  format: TimeFormat;
}

function checkAlarms({ jobData, plan, problem, format }: ReadinessInput): Check {
  if (problem !== null) {
    const { title, consequence } = ALARM_PROBLEM_TEXTS[problem];
    return { isReady: false, title, subtitle: consequence, action: 'fixAlarms' };
  }
  if (plan === null) return { isReady: false, title: 'Setting your alarms…', subtitle: '' };

  const { id, isRemovedFromCalendar } = jobData.job;
  const scheduled = plan.scheduledAlarms.filter(({ jobId, itemId }) => jobId === id && itemId);
  const deferredCount = plan.deferredAlarms.filter(({ jobId }) => jobId === id).length;
  const lastAlarm = scheduled.at(-1);
  const coverage = lastAlarm ? `Through ${formatDateAndTime(lastAlarm.fireAt, format)}. ` : '';
  if (deferredCount > 0) {
    return {
      isReady: false,
      title: `${scheduled.length} of ${scheduled.length + deferredCount} alarms set`,
      subtitle: `${coverage}Your phone can’t hold more. Open Cuelight as alarms pass to set the rest.`,
    };
  }
  if (!lastAlarm) {
    return {
      isReady: false,
      title: 'No alarms set',
      subtitle: 'None is left to ring for this job.',
    };
  }
  const note = isRemovedFromCalendar ? 'They ring until you delete this job.' : '';
  return {
    isReady: true,
    title: `Notifications on, ${formatCount(scheduled.length, 'alarm')} set`,
    subtitle: (coverage + note).trim(),
  };
}

function checkRunSheet({ jobData }: ReadinessInput): Check {
  const { items, isLoaded, role } = jobData;
  if (!isLoaded) {
    return {
      isReady: false,
      title: 'Run sheet isn’t on this phone',
      subtitle: 'Connect once before the day to save it.',
    };
  }
  if (items.length === 0) {
    const subtitle =
      role === 'owner' ? 'Add it to get alarms and leave times.' : 'The owner hasn’t added it yet.';
    return { isReady: false, title: 'No run sheet yet', subtitle };
  }
  const untimedItems = items.filter(({ originalStart }) => originalStart === null);
  const [firstUntimedItem] = untimedItems;
  if (firstUntimedItem) {
    const title = `${formatCount(untimedItems.length, 'item has', 'items have')} no time or alarm`;
    const itemTitle = firstUntimedItem.title;
    return role === 'owner'
      ? { isReady: false, title, subtitle: `Add a time to ${itemTitle}.`, action: 'addTime' }
      : { isReady: false, title, subtitle: `Ask the owner for the time of ${itemTitle}.` };
  }
  return {
    isReady: true,
    title: 'Run sheet saved on this phone',
    subtitle: 'It works without signal.',
  };
}

function listLocationChecks({ jobData }: ReadinessInput): Check[] {
  const { job, items, role } = jobData;
  if (role !== 'owner') return [];
  const checks: Check[] = [];
  if (job.venueLat === null) {
    checks.push({
      isReady: false,
      title: 'The venue isn’t on the map',
      subtitle: `Times are in ${formatTimeZoneCity(job.timeZone)} time. Set the venue to check that, and to get drive times.`,
      action: 'editJob',
    });
  }
  const locations = listUnresolvedLocations(items);
  if (locations.length > 0) {
    const names = locations.slice(0, 3).map(({ text }) => text);
    checks.push({
      isReady: false,
      title: `${formatCount(locations.length, 'location')} to confirm`,
      subtitle: `Counted as the venue for now: ${names.join('; ')}${locations.length > names.length ? '…' : ''}`,
      action: 'reviewLocations',
    });
  }
  return checks;
}

function checkDriveTimes({ legs, locationStatus }: ReadinessInput): Check {
  const missingLegs = legs.filter(({ drive }) => drive === null);
  const wouldLocationHelp = legs.some(
    ({ origin, destination, drive }) =>
      origin === 'venue' && destination.coordinates !== null && drive?.computedAt !== null,
  );
  const [firstMissingLeg] = missingLegs;
  if (locationStatus !== 'granted' && wouldLocationHelp) {
    return {
      isReady: false,
      title: 'Location is off',
      subtitle: 'Allow it to get leave times from where you are.',
      action: 'allowLocation',
    };
  }
  if (firstMissingLeg) {
    return {
      isReady: false,
      title: `${formatCount(missingLegs.length, 'drive has', 'drives have')} no leave time`,
      subtitle: `Type the drive time to ${firstMissingLeg.itemTitle}.`,
      action: 'typeDriveTime',
    };
  }
  if (legs.length === 0) {
    return { isReady: true, title: 'No drives ahead', subtitle: 'Nothing needs a leave time.' };
  }
  return {
    isReady: true,
    title: `${formatCount(legs.length, 'drive time')} saved`,
    subtitle: 'Estimates leave out traffic.',
  };
}

const COUNTDOWN_FAILURE: Check = {
  isReady: false,
  title: 'Couldn’t update the Lock Screen',
  subtitle: 'Its countdown may be out of date. Tap to try again.',
  action: 'retryCountdown',
};

export function listReadinessChecks(input: ReadinessInput): Check[] {
  const hasTimedItem = input.jobData.items.some(({ originalStart }) => originalStart !== null);
  if (!hasTimedItem) {
    return input.problem ? [checkAlarms(input), checkRunSheet(input)] : [checkRunSheet(input)];
  }
  return [
    checkAlarms(input),
    ...(input.hasCountdownFailed ? [COUNTDOWN_FAILURE] : []),
    checkRunSheet(input),
    ...listLocationChecks(input),
    checkDriveTimes(input),
  ];
}
