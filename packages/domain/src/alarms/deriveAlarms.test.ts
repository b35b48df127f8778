import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  ALARM_SETTINGS,
  AT_BOATHOUSE,
  buildAlarmSource,
  getJobInstant,
} from '../../../../test/fixtures/alarmFixtures';
import { buildClientDetails, type AlarmOverride } from '../schemas';
import { addDays, countDaysBetween, getLocalTime, listTimeZones, MINUTE_MS } from '../time';
import { deriveAlarms } from './deriveAlarms';
import type { AlarmSource } from './types';

const CEREMONY = { title: 'Ceremony', start: '14:00' };
const RECEPTION = { title: 'Reception', start: '18:00', driveMinutes: 35, ...AT_BOATHOUSE };

function listFireTimes(source: AlarmSource): number[] {
  return deriveAlarms([source], ALARM_SETTINGS).map(({ fireAt }) => fireAt);
}

function addOverride(source: AlarmSource, fields: Partial<AlarmOverride>): AlarmSource {
  const override = { id: 'Ceremony', jobId: 'job', leadMin: null, isOff: false, updatedAt: 0 };
  return { ...source, alarmOverrides: [{ ...override, ...fields }] };
}

describe('item alarms', () => {
  it('ring at the default lead', () => {
    expect(listFireTimes(buildAlarmSource([CEREMONY]))).toEqual([getJobInstant('13:50')]);
  });

  it('ring at the start with a lead of 0', () => {
    const source = buildAlarmSource([{ ...CEREMONY, alarmLeadMin: 0 }]);
    expect(listFireTimes(source)).toEqual([getJobInstant('14:00')]);
  });

  it('use the user’s override before the item’s lead', () => {
    const source = addOverride(buildAlarmSource([{ ...CEREMONY, alarmLeadMin: 30 }]), {
      leadMin: 5,
    });
    expect(listFireTimes(source)).toEqual([getJobInstant('13:55')]);
  });

  it('do not exist for an untimed item', () => {
    expect(listFireTimes(buildAlarmSource([{ title: 'Cake' }]))).toEqual([]);
  });

  it('move with a shift', () => {
    const source = buildAlarmSource([{ ...CEREMONY, alarmLeadMin: 30 }], { shiftMinutes: 45 });
    expect(listFireTimes(source)).toEqual([getJobInstant('14:15')]);
  });

  it('state the start, the location and the job', () => {
    const source = buildAlarmSource([{ ...CEREMONY, location: 'The Chapel' }]);
    expect(deriveAlarms([source], { ...ALARM_SETTINGS, uses24HourClock: false })).toMatchObject([
      { title: 'Ceremony at 2:00\u00A0pm', body: 'The Chapel · Amara & Theo' },
    ]);
  });

  it('remain for a job that was removed from the calendar', () => {
    const source = buildAlarmSource([CEREMONY], { isRemovedFromCalendar: true });
    expect(listFireTimes(source)).toHaveLength(1);
  });
});

describe('an alarm for 14:30 in Rome on 2027-10-30', () => {
  const source = buildAlarmSource([{ title: 'Vows', start: '14:30', alarmLeadMin: 0 }], {
    startDate: '2027-10-30',
    timeZone: 'Europe/Rome',
  });

  it.each([
    ['Europe/London', 'Vows at 14:30 Rome time'],
    ['Europe/Rome', 'Vows at 14:30'],
    ['Europe/Paris', 'Vows at 14:30'],
    ['Unknown/Zone', 'Vows at 14:30 Rome time'],
  ])('rings at 12:30 UTC on a phone in %s, titled "%s"', (phoneTimeZone, title) => {
    expect(deriveAlarms([source], { ...ALARM_SETTINGS, phoneTimeZone })).toMatchObject([
      { fireAt: Date.parse('2027-10-30T12:30Z'), title },
    ]);
  });
});

describe('leave alarms', () => {
  it('ring the drive time and 10 minutes before the item', () => {
    expect(deriveAlarms([buildAlarmSource([RECEPTION])], ALARM_SETTINGS)[1]).toMatchObject({
      kind: 'leave',
      fireAt: getJobInstant('17:15'),
      title: 'Leave now for Reception',
      body: '35 min drive to The Boathouse · Starts 18:00',
    });
  });

  it('are turned off with their item’s alarm', () => {
    const source = addOverride(buildAlarmSource([RECEPTION]), { id: 'Reception', isOff: true });
    expect(listFireTimes(source)).toEqual([]);
  });
});

describe('reminders', () => {
  const withoutUpload = buildAlarmSource([], { hasAppliedUpload: false });
  const withClient = { ...buildAlarmSource([]), clientDetails: buildClientDetails() };

  it('ask for the run sheet at 09:00, 7, 3 and 1 days before the job', () => {
    expect(listFireTimes(withoutUpload)).toEqual(
      [-7, -3, -1].map((day) => getJobInstant('09:00', day)),
    );
  });

  it('default to messaging the client at 09:00, 3 days before the job', () => {
    expect(listFireTimes(withClient)).toEqual([getJobInstant('09:00', -3)]);
  });

  it('use the time that the owner chose for the client', () => {
    const clientDetails = buildClientDetails({ clientReminderAt: 1234 });
    expect(listFireTimes({ ...withClient, clientDetails })).toEqual([1234]);
  });

  it('are not given to crew', () => {
    expect(listFireTimes({ ...withoutUpload, role: 'crew' })).toEqual([]);
  });

  it('stop when the job is removed from the calendar', () => {
    const job = { ...withoutUpload.job, isRemovedFromCalendar: true };
    expect(listFireTimes({ ...withClient, job })).toEqual([]);
  });
});

describe('in any zone and on any date', () => {
  const PARAMETERS = { seed: 3, numRuns: 200 };
  const zones = fc.constantFrom(...listTimeZones());
  const jobFields = fc.record({
    timeZone: zones,
    startDate: fc.integer({ min: 0, max: 730 }).map((day) => addDays('2027-01-01', day)),
  });
  const itemLists = fc
    .array(
      fc.record({
        start: fc.constantFrom('00:00', '01:30', '02:30', '09:15', '14:00', '23:55'),
        dayOffset: fc.integer({ min: 0, max: 2 }),
        alarmLeadMin: fc.option(fc.integer({ min: 0, max: 240 })),
        driveMinutes: fc.option(fc.integer({ min: 0, max: 1440 })),
      }),
      { maxLength: 8 },
    )
    .map((items) => items.map((item, index) => ({ ...item, title: `Item ${index}` })));

  it('a shift moves every item and leave alarm by exactly its minutes', () => {
    const shifts = fc.integer({ min: -1440, max: 1440 });
    const property = fc.property(jobFields, itemLists, shifts, (job, items, shiftMinutes) => {
      expect(listFireTimes(buildAlarmSource(items, { ...job, shiftMinutes }))).toEqual(
        listFireTimes(buildAlarmSource(items, job)).map((time) => time + shiftMinutes * MINUTE_MS),
      );
    });
    fc.assert(property, PARAMETERS);
  });

  it('the phone’s zone changes no alarm’s time', () => {
    const property = fc.property(jobFields, itemLists, zones, (job, items, phoneTimeZone) => {
      const source = buildAlarmSource(items, { ...job, hasAppliedUpload: false });
      const alarms = deriveAlarms([source], { ...ALARM_SETTINGS, phoneTimeZone });
      expect(alarms.map(({ fireAt }) => fireAt)).toEqual(listFireTimes(source));
    });
    fc.assert(property, PARAMETERS);
  });

  it('every alarm has its own id', () => {
    const property = fc.property(jobFields, itemLists, (job, items) => {
      const sources = ['first', 'second'].map((id) =>
        buildAlarmSource(items, { ...job, id, hasAppliedUpload: false }),
      );
      const ids = deriveAlarms(sources, ALARM_SETTINGS).map(({ id }) => id);
      expect(new Set(ids).size).toBe(ids.length);
    });
    fc.assert(property, PARAMETERS);
  });

  it('run sheet reminders are at 09:00 in the job’s zone', () => {
    const property = fc.property(jobFields, (job) => {
      const localTimes = listFireTimes(buildAlarmSource([], { ...job, hasAppliedUpload: false }))
        .map((fireAt) => getLocalTime(fireAt, job.timeZone))
        .map(({ date, minuteOfDay }) => [countDaysBetween(date, job.startDate), minuteOfDay]);
      expect(localTimes).toEqual([7, 3, 1].map((dayCount) => [dayCount, 540]));
    });
    fc.assert(property, PARAMETERS);
  });
});
