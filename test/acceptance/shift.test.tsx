import { act, fireEvent, waitFor } from '@testing-library/react-native';
import { getSampleInstant } from '../../dev/seeds';
import type { TestApp } from '../support/launchApp';
import { openToday, waitForRow } from '../support/openToday';

const CEREMONY = { title: 'Ceremony', start: '14:00', alarmLeadMin: 30 };

const AFTERNOON_ITEMS = [
  CEREMONY,
  { title: 'Portraits', start: '16:00', end: '17:20' },
  { title: 'Reception', start: '17:30', isFixed: true },
];

async function turnWheel(app: TestApp, value: number): Promise<void> {
  const wheel = await app.screen.findByTestId('shift-wheel');
  await act(async () => fireEvent(wheel, 'valueChanged', { item: { value } }));
}

async function adjustWheel(app: TestApp, actionName: 'increment' | 'decrement'): Promise<void> {
  const wheel = await app.screen.findByRole('adjustable', { name: 'Total shift' });
  await act(async () => fireEvent(wheel, 'accessibilityAction', { nativeEvent: { actionName } }));
}

async function shiftWholeJob(app: TestApp, minutes: number): Promise<void> {
  await app.press(/^Shift the day/);
  await turnWheel(app, minutes);
  await app.press(/^Shift \d.* (later|earlier)$/);
}

it('check 5: +45 min shows 14:45 with 14:00 struck through, and rings at 14:15', async () => {
  const { app } = await openToday({ items: [CEREMONY] });
  await shiftWholeJob(app, 45);
  await app.screen.findByText('14:45');
  expect(app.screen.getByText('14:00')).toHaveStyle({ textDecorationLine: 'line-through' });
  await waitFor(() =>
    expect(app.services.push.getScheduledAlarms()).toMatchObject([
      { fireAt: getSampleInstant('14:15') },
    ]),
  );
});

it('check 6: the wheel stops at +24 h', async () => {
  const { app } = await openToday({ items: [CEREMONY] });
  await app.press('Shift the day');
  await turnWheel(app, 1435);
  await adjustWheel(app, 'increment');
  await adjustWheel(app, 'increment');
  expect(app.screen.getByRole('button', { name: '5 minutes later' })).toBeDisabled();
  await app.press('Shift 24 h later');
  await waitForRow(app, /^Ceremony, 14:00, was Sat 14:00, Sun 14/);
});

it('lets a screen reader move the wheel, with haptics', async () => {
  const { app } = await openToday({ items: [CEREMONY] });
  await app.press('Shift the day');
  await adjustWheel(app, 'decrement');
  expect(app.screen.getByRole('adjustable')).toHaveAccessibilityValue({ text: '5 min earlier' });
  expect(app.services.haptics.triggeredKinds).toEqual(['selection']);
});

it('counts each tap on + although the wheel reports the end of an earlier scroll', async () => {
  const { app } = await openToday({ items: [CEREMONY] });
  await app.press('Shift the day');
  await app.press('5 minutes later');
  await app.press('5 minutes later');
  await turnWheel(app, 5);
  expect(app.screen.getByRole('button', { name: 'Shift 10 min later' })).toBeEnabled();
});

it('opens the wheel on the total that the button shows', async () => {
  const { app } = await openToday({ items: [CEREMONY] });
  await app.press(/^Ceremony, 14:00/);
  await app.press('Shift from here');
  await turnWheel(app, 25);
  await app.press('Shift 25 min later');
  await app.press('Shift the day, now +25 min');
  expect(await app.screen.findByRole('adjustable')).toHaveAccessibilityValue({ now: 25 });
});

it('keeps a shift that was made offline after a restart', async () => {
  const { app } = await openToday({ items: [{ title: 'First dance', start: '20:00' }] });
  await app.setOnline(false);
  await shiftWholeJob(app, 5);
  await app.restart();
  await waitForRow(app, /^First dance, 20:05, was 20:00/);
});

it('lists Sunday 01:00 under Saturday after a shift of 90 minutes earlier', async () => {
  const { app } = await openToday({
    items: [{ title: 'Pack down', start: '01:00', dayOffset: 1 }],
  });
  await shiftWholeJob(app, -90);
  await waitForRow(app, /^Pack down, 23:30, was Sun 01:00/);
  expect(app.screen.queryByText('Sunday 14 March')).toBeNull();
});

it('returns to the previous shift on Undo', async () => {
  const { app } = await openToday({ items: [CEREMONY], shiftMinutes: 15 });
  await shiftWholeJob(app, 45);
  await waitForRow(app, /^Ceremony, 14:45/);
  await app.press('Undo');
  await waitForRow(app, /^Ceremony, 14:15, was 14:00/);
});

it('restores the original times on Reset', async () => {
  const { app } = await openToday({ items: [CEREMONY], shiftMinutes: 15 });
  await app.press(/^Shift the day/);
  await app.press('Reset to the original times');
  await waitForRow(app, /^Ceremony, 14:00, alarm/);
});

it('names the overlap with a fixed item before and after a shift from the next item', async () => {
  const { app } = await openToday({ items: AFTERNOON_ITEMS }, getSampleInstant('14:05'));
  await app.press('Shift the day');
  await app.press('From an item', 'radio');
  await turnWheel(app, 25);
  await app.screen.findByText('Portraits would overlap Reception by 15 min');
  await app.press('Shift 25 min later');
  await waitForRow(app, /^Portraits, 16:25, was 16:00, until 17:45, Overlaps Reception by 15 min/);
});

it('shifts from an item in one step with Starts now', async () => {
  const { app } = await openToday({ items: AFTERNOON_ITEMS }, getSampleInstant('14:07'));
  await app.press(/^Ceremony, /);
  await app.press('Starts now');
  await waitForRow(app, /^Ceremony, 14:07, was 14:00/);
  await waitForRow(app, /^Portraits, 16:07, was 16:00/);
});

it('asks before Starts now creates an overlap', async () => {
  const { app } = await openToday({ items: AFTERNOON_ITEMS }, getSampleInstant('14:25'));
  await app.press(/^Ceremony, /);
  await app.press('Starts now');
  await app.screen.findByText('Portraits would overlap Reception by 15 min.');
});
