import {
  alarmHistorySchema,
  DEFAULT_USER_PREFERENCES,
  deriveAlarms,
  deriveCountdownSegments,
  EMPTY_ALARM_HISTORY,
  HOUR_MS,
  planAlarms,
  SECOND_MS,
  type Alarm,
  type AlarmPlan,
  type AlarmSettings,
  type CountdownSegment,
} from '@cuelight/domain';
import { createStore, type StoreApi } from 'zustand';
import { createRetryTimer } from '../../sync/retryTimer';
import { createCoalescedTask } from '../createCoalescedTask';
import type { SessionContext } from '../SessionContext';
import type { TravelStore } from '../travel/createTravelStore';
import { createListPublisher } from './createListPublisher';
import { getAlarmSource } from './getAlarmSource';

/** Long enough to lock the phone, which is how a real alarm finds it. */
export const TEST_ALARM_DELAY_SECONDS = 10;

interface AlarmStatus {
  /** `null` until the first reconciliation. */
  plan: AlarmPlan | null;
  hasSchedulingFailed: boolean;
  hasCountdownFailed: boolean;
}

export interface AlarmStore {
  status: StoreApi<AlarmStatus>;
  /** Gives the system the alarms and the countdown, even if they are unchanged. Never rejects. */
  reconcile(): Promise<void>;
  /** Resolves to whether the system accepted the alarm. */
  scheduleTestAlarm(): Promise<boolean>;
  /** Shows the system's notification prompt, at most once per session. */
  requestPermissionOnce(): void;
}

function buildTestAlarm(fireAt: number, { alarmStyle }: AlarmSettings): Alarm {
  return {
    id: 'test',
    kind: 'test',
    jobId: null,
    itemId: null,
    fireAt,
    title: 'Test alarm',
    body: 'Your alarms will ring like this.',
    style: alarmStyle,
  };
}

export function createAlarmStore(
  context: SessionContext,
  travel: Pick<TravelStore, 'store'>,
): AlarmStore {
  const { account, device } = context;
  const { clock, countdown, lifecycle, push } = context.services;
  const history = context.createLocalStore('alarms', alarmHistorySchema, EMPTY_ALARM_HISTORY);
  const status = createStore<AlarmStatus>(() => ({
    plan: null,
    hasSchedulingFailed: false,
    hasCountdownFailed: false,
  }));
  const alarmPublisher = createListPublisher<Alarm>((alarms) => push.schedule(alarms));
  const countdownPublisher = createListPublisher<CountdownSegment>((list) => countdown.show(list));
  const requestUpdate = createCoalescedTask(updateAlarms);
  const retryTimer = createRetryTimer(() => void requestUpdate());
  let boundaryTimeout: ReturnType<typeof setTimeout> | undefined;
  let pendingLimit: number | undefined;
  let testAlarmAt = -Infinity;
  let hasRequestedPermission = false;
  let isStopped = false;

  function getSettings(): AlarmSettings {
    const { defaultLeadMin, alarmStyle } = account.getState().user ?? DEFAULT_USER_PREFERENCES;
    const { timeZone, uses24HourClock } = device.store.getState();
    return { defaultLeadMin, alarmStyle, phoneTimeZone: timeZone, uses24HourClock };
  }

  /** A passing alarm frees a slot for the next, and the Live Activity cannot advance by itself. */
  function updateAtNextBoundary(alarms: Alarm[], segments: CountdownSegment[], now: number): void {
    const segmentBoundaries = segments
      .slice(0, 1)
      .flatMap(({ startsAt, endsAt }) => [startsAt, endsAt]);
    const boundaries = [...alarms.map(({ fireAt }) => fireAt), ...segmentBoundaries];
    const nextBoundary = Math.min(now + HOUR_MS, ...boundaries.filter((instant) => instant > now));
    clearTimeout(boundaryTimeout);
    boundaryTimeout = setTimeout(requestUpdate, nextBoundary - now);
  }

  async function publishAlarmsAndCountdown(limit: number): Promise<void> {
    const now = clock.now();
    const settings = getSettings();
    const sources = Object.values(account.getState().jobs).map((jobData) =>
      getAlarmSource(jobData, travel.store.getState(), now),
    );
    const testAlarms = testAlarmAt > now ? [buildTestAlarm(testAlarmAt, settings)] : [];
    const plan = planAlarms(deriveAlarms(sources, settings), {
      history: history.getState(),
      now,
      limit: limit - testAlarms.length,
    });
    const alarms = [...testAlarms, ...plan.scheduledAlarms];
    const segments = deriveCountdownSegments(sources, settings, now);
    updateAtNextBoundary(alarms, segments, now);

    const [isScheduled, isShown] = await Promise.all([
      alarmPublisher.publish(alarms),
      countdownPublisher.publish(segments),
    ]);
    if (isStopped) return;
    // An alarm that the system refused must not count as rung once its time passes.
    history.setState(isScheduled ? plan.history : { jobIds: plan.history.jobIds });
    status.setState({ plan, hasSchedulingFailed: !isScheduled, hasCountdownFailed: !isShown });
  }

  async function updateAlarms(): Promise<void> {
    // Before the jobs have loaded, an empty list would cancel alarms that are still right.
    if (isStopped || !account.getState().hasLoadedJobs) return;
    try {
      pendingLimit ??= (await push.register()).pendingLimit;
      if (!isStopped) await publishAlarmsAndCountdown(pendingLimit);
    } catch {
      status.setState({ hasSchedulingFailed: true });
    }

    const { hasSchedulingFailed, hasCountdownFailed } = status.getState();
    if (!isStopped && (hasSchedulingFailed || hasCountdownFailed)) retryTimer.schedule();
    else retryTimer.reset();
  }

  function reconcile(): Promise<void> {
    alarmPublisher.invalidate();
    countdownPublisher.invalidate();
    return requestUpdate();
  }

  const subscriptions = [
    account.subscribe(({ jobs, user, hasLoadedJobs }, previous) => {
      const isChanged =
        jobs !== previous.jobs ||
        user !== previous.user ||
        hasLoadedJobs !== previous.hasLoadedJobs;
      if (isChanged) void requestUpdate();
    }),
    travel.store.subscribe(() => void requestUpdate()),
    device.store.subscribe(() => void reconcile()),
    lifecycle.onForeground(() => void reconcile()),
    clock.onChange(() => void reconcile()),
  ];
  context.onStop(() => {
    isStopped = true;
    subscriptions.forEach((unsubscribe) => unsubscribe());
    clearTimeout(boundaryTimeout);
    retryTimer.reset();
  });
  void requestUpdate();

  return {
    status,
    reconcile,
    async scheduleTestAlarm() {
      testAlarmAt = clock.now() + TEST_ALARM_DELAY_SECONDS * SECOND_MS;
      await reconcile();
      const { plan, hasSchedulingFailed } = status.getState();
      return plan !== null && !hasSchedulingFailed;
    },
    requestPermissionOnce() {
      if (hasRequestedPermission) return;
      hasRequestedPermission = true;
      // The banner keeps offering the prompt if this request fails.
      device.requestPermission('notifications').catch(() => undefined);
    },
  };
}
