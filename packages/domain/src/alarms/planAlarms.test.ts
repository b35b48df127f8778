import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  ALARM_SETTINGS,
  BOATHOUSE,
  buildAlarmSource,
  getJobInstant,
  VENUE,
  type ItemFixture,
} from '../../../../test/fixtures/alarmFixtures';
import { formatMinuteOfDay, MINUTE_MS } from '../time';
import { deriveAlarms } from './deriveAlarms';
import { CATCH_UP_DELAY_MS, EMPTY_ALARM_HISTORY, planAlarms, type AlarmPlan } from './planAlarms';
import type { AlarmSource } from './types';

/** The result plans with the history of its previous call, as the app does. */
function createPlanner(limit = 60): (now: number, ...sources: AlarmSource[]) => AlarmPlan {
  let history = EMPTY_ALARM_HISTORY;
  return (now, ...sources) => {
    const plan = planAlarms(deriveAlarms(sources, ALARM_SETTINGS), { history, now, limit });
    history = plan.history;
    return plan;
  };
}

function listFireTimes(plan: AlarmPlan, kind = 'item'): number[] {
  return plan.scheduledAlarms.filter((alarm) => alarm.kind === kind).map(({ fireAt }) => fireAt);
}

function buildCeremony(shiftMinutes = 0): AlarmSource {
  return buildAlarmSource([{ title: 'Ceremony', start: '14:00', alarmLeadMin: 30 }], {
    shiftMinutes,
  });
}

function buildTypedDrive(driveMinutes: number | null, shiftMinutes = 0): AlarmSource {
  return buildAlarmSource([{ title: 'Reception', start: '18:00', driveMinutes }], { shiftMinutes });
}

/** A drive whose `minutes` are a route estimate. */
function buildDrive(minutes: number | null, shiftMinutes = 0, coordinates = VENUE): AlarmSource {
  const source = buildTypedDrive(minutes, shiftMinutes);
  const legs = source.legs.map((leg) => ({
    ...leg,
    destination: { ...leg.destination, coordinates },
    drive: leg.drive && { ...leg.drive, computedAt: getJobInstant('08:00') },
  }));
  return { ...source, legs };
}

function buildItems(count: number): ItemFixture[] {
  return Array.from({ length: count }, (_value, index) => ({
    title: `Item ${index}`,
    start: formatMinuteOfDay(8 * 60 + index * 10, true),
  }));
}

describe('three jobs with 130 future alarms', () => {
  const sources = [
    buildAlarmSource(buildItems(40), {
      id: 'third',
      startDate: '2027-03-27',
      hasAppliedUpload: false,
    }),
    buildAlarmSource(buildItems(45), { id: 'first' }),
    buildAlarmSource(buildItems(45), { id: 'second', startDate: '2027-03-20' }),
  ];
  const dayBefore = getJobInstant('12:00', -1);

  it('schedule the earliest within the limit, and no reminder', () => {
    const { scheduledAlarms } = createPlanner()(dayBefore, ...sources);
    expect(scheduledAlarms.map(({ jobId }) => jobId)).toEqual([
      ...Array(45).fill('first'),
      ...Array(15).fill('second'),
    ]);
  });

  it('report the rest as deferred', () => {
    expect(createPlanner()(dayBefore, ...sources).deferredAlarms).toHaveLength(70);
  });

  it('ask, in the last scheduled alarm, for the app to be opened', () => {
    const { scheduledAlarms } = createPlanner()(dayBefore, ...sources);
    expect(scheduledAlarms.at(-1)?.body).toContain('Open Cuelight');
  });

  it('are replenished as alarms pass', () => {
    const plan = createPlanner();
    plan(dayBefore, ...sources);
    const { scheduledAlarms } = plan(getJobInstant('12:00', 1), ...sources);
    expect(scheduledAlarms.map(({ jobId }) => jobId)).toEqual([
      ...Array(45).fill('second'),
      ...Array(15).fill('third'),
    ]);
  });
});

it('gives the slots that item alarms leave to the earliest reminders', () => {
  const source = buildAlarmSource(buildItems(2), { hasAppliedUpload: false });
  const plan = createPlanner(3)(getJobInstant('12:00', -5), source);
  expect(listFireTimes(plan, 'runSheetReminder')).toEqual([getJobInstant('09:00', -3)]);
});

describe('an alarm whose time has passed while its item is ahead', () => {
  const now = getJobInstant('13:20');

  it('rings at once if a shift moved it there', () => {
    const plan = createPlanner();
    plan(now, buildCeremony());
    expect(listFireTimes(plan(now, buildCeremony(-20)))).toEqual([now + CATCH_UP_DELAY_MS]);
  });

  it('is not postponed by the next plan', () => {
    const plan = createPlanner();
    plan(now, buildCeremony());
    plan(now, buildCeremony(-20));
    expect(listFireTimes(plan(now + 3000, buildCeremony(-20)))).toEqual([now + CATCH_UP_DELAY_MS]);
  });

  it('catches up only once', () => {
    const plan = createPlanner();
    plan(now, buildCeremony());
    plan(now, buildCeremony(-20));
    expect(listFireTimes(plan(now + MINUTE_MS, buildCeremony(-20)))).toEqual([]);
  });

  it('rings at once for an item that was just added', () => {
    const plan = createPlanner();
    const speeches = { title: 'Speeches', start: '19:00' };
    plan(now, buildAlarmSource([speeches]));
    const source = buildAlarmSource([{ title: 'Confetti', start: '13:25' }, speeches]);
    expect(listFireTimes(plan(now, source))[0]).toBe(now + CATCH_UP_DELAY_MS);
  });

  it('stays silent if it has rung', () => {
    const plan = createPlanner();
    plan(now, buildCeremony());
    expect(listFireTimes(plan(getJobInstant('13:40'), buildCeremony(-5)))).toEqual([]);
  });

  it('stays silent when its item had started and is then shifted a little later', () => {
    const plan = createPlanner();
    plan(now, buildCeremony());
    plan(getJobInstant('14:02'), buildCeremony());
    expect(listFireTimes(plan(getJobInstant('14:03'), buildCeremony(10)))).toEqual([]);
  });

  it('rings at once when it has rung and its item is then postponed by hours', () => {
    const plan = createPlanner();
    plan(now, buildCeremony());
    const later = getJobInstant('16:50');
    expect(listFireTimes(plan(later, buildCeremony(180)))).toEqual([later + CATCH_UP_DELAY_MS]);
  });

  it('rings at once when several small shifts add up to a postponement', () => {
    const plan = createPlanner();
    plan(now, buildCeremony());
    plan(getJobInstant('14:05'), buildCeremony(20));
    const later = getJobInstant('14:25');
    expect(listFireTimes(plan(later, buildCeremony(40)))).toEqual([later + CATCH_UP_DELAY_MS]);
  });

  it('stays silent when it has rung and a shift to an earlier time is undone', () => {
    const plan = createPlanner();
    plan(now, buildCeremony());
    plan(getJobInstant('13:35'), buildCeremony(-45));
    expect(listFireTimes(plan(getJobInstant('13:35'), buildCeremony()))).toEqual([]);
  });

  it('rings only once for such a postponement', () => {
    const plan = createPlanner();
    plan(now, buildCeremony());
    plan(getJobInstant('16:50'), buildCeremony(180));
    expect(listFireTimes(plan(getJobInstant('16:51'), buildCeremony(180)))).toEqual([]);
  });

  it('stays silent for a job that has just reached the phone', () => {
    const plan = createPlanner();
    plan(getJobInstant('13:40'), buildCeremony());
    expect(listFireTimes(plan(getJobInstant('13:41'), buildCeremony()))).toEqual([]);
  });

  it('stays silent for the item that starts now', () => {
    const plan = createPlanner();
    plan(now, buildCeremony());
    expect(listFireTimes(plan(now, buildCeremony(-39)))).toEqual([]);
  });
});

it('rings again when a shift moves an alarm that has rung into the future', () => {
  const plan = createPlanner();
  plan(getJobInstant('13:00'), buildCeremony());
  expect(listFireTimes(plan(getJobInstant('13:40'), buildCeremony(45)))).toEqual([
    getJobInstant('14:15'),
  ]);
});

describe('a leave alarm', () => {
  it('rings at once when a longer estimate puts it in the past', () => {
    const plan = createPlanner();
    const now = getJobInstant('17:00');
    plan(now, buildDrive(35));
    expect(listFireTimes(plan(now, buildDrive(55)), 'leave')).toEqual([now + CATCH_UP_DELAY_MS]);
  });

  it('does not repeat as the estimate shrinks during the drive', () => {
    const plan = createPlanner();
    plan(getJobInstant('17:00'), buildDrive(35));
    expect(listFireTimes(plan(getJobInstant('17:25'), buildDrive(20)), 'leave')).toEqual([]);
  });

  it('does not repeat when the user arrives and then moves away', () => {
    const plan = createPlanner();
    plan(getJobInstant('17:00'), buildDrive(35));
    plan(getJobInstant('17:45'), buildDrive(null));
    expect(listFireTimes(plan(getJobInstant('17:50'), buildDrive(3)), 'leave')).toEqual([]);
  });

  it('rings again for a second departure after a stop on the way', () => {
    const plan = createPlanner();
    plan(getJobInstant('08:00'), buildDrive(480));
    expect(listFireTimes(plan(getJobInstant('15:00'), buildDrive(20)), 'leave')).toEqual([
      getJobInstant('17:30'),
    ]);
  });

  it('rings again when a typed drive time is corrected', () => {
    const plan = createPlanner();
    plan(getJobInstant('16:00'), buildTypedDrive(50));
    expect(listFireTimes(plan(getJobInstant('17:05'), buildTypedDrive(20)), 'leave')).toEqual([
      getJobInstant('17:30'),
    ]);
  });

  it('rings again when its destination is corrected', () => {
    const plan = createPlanner();
    plan(getJobInstant('16:00'), buildDrive(50));
    const source = buildDrive(20, 0, BOATHOUSE);
    expect(listFireTimes(plan(getJobInstant('17:05'), source), 'leave')).toEqual([
      getJobInstant('17:30'),
    ]);
  });

  it('rings again when its item is shifted later', () => {
    const plan = createPlanner();
    plan(getJobInstant('17:00'), buildDrive(35));
    expect(listFireTimes(plan(getJobInstant('17:20'), buildDrive(35, 20)), 'leave')).toEqual([
      getJobInstant('17:35'),
    ]);
  });
});

it('rings at least once for an item that stays ahead through any sequence of shifts', () => {
  const steps = fc.array(
    fc.record({
      elapsedMinutes: fc.integer({ min: 1, max: 20 }),
      shiftMinutes: fc.integer({ min: -60, max: 60 }),
    }),
    { maxLength: 10 },
  );
  const property = fc.property(steps, (shifts) => {
    const plan = createPlanner();
    let now = getJobInstant('12:30');
    let [pendingAt] = listFireTimes(plan(now, buildCeremony()));
    for (const { elapsedMinutes, shiftMinutes } of shifts) {
      now += elapsedMinutes * MINUTE_MS;
      const startsAt = getJobInstant('14:00') + shiftMinutes * MINUTE_MS;
      const hasRung = pendingAt !== undefined && pendingAt <= now;
      if (hasRung || startsAt - now <= MINUTE_MS) return;
      [pendingAt] = listFireTimes(plan(now, buildCeremony(shiftMinutes)));
      expect(pendingAt).toBeGreaterThan(now);
      expect(pendingAt).toBeLessThan(startsAt);
    }
  });
  fc.assert(property, { seed: 5, numRuns: 300 });
});
