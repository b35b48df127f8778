import { DAY_MS } from '@cuelight/domain';
import { act, waitFor } from '@testing-library/react-native';
import { readJob, readUser } from '../../functions/src/common/documents';
import { SAMPLE_NOW, seedJob, seedUser } from '../../dev/seeds';
import { launchApp, type LaunchOptions, type TestApp } from '../support/launchApp';

const PENDING_DOWNGRADE = {
  planTier: 'solo',
  planRenewsAt: Date.parse('2027-04-02T00:00Z'),
  nextPlan: { tier: 'mini', period: 'month' },
} as const;

async function openPlans(options: LaunchOptions): Promise<TestApp> {
  const app = await launchApp(options);
  await app.press('Plans', 'tab');
  return app;
}

describe('a plan gate', () => {
  it('acceptance check 8: opens Plans when a user without a plan taps Add job', async () => {
    const app = await launchApp({ user: await seedUser() });
    await app.press(/^Add job/);
    expect(await app.screen.findByRole('heading', { name: 'Plans' })).toBeTruthy();
    expect(await app.screen.findByText(/A new job needs a plan or one event/)).toBeTruthy();
  });

  it('continues to the job form after one event is bought', async () => {
    const app = await launchApp({ user: await seedUser() });
    await app.press(/^Add job/);
    await app.press(/^Buy One event/);
    expect(await app.screen.findByRole('button', { name: 'Save job' })).toBeTruthy();
  });

  it('continues to the calendar after a subscription', async () => {
    const app = await launchApp({ user: await seedUser() });
    await app.press(/^Connect calendar/);
    await app.press(/^Subscribe to Solo/);
    expect(await app.screen.findByRole('button', { name: 'Connect Google Calendar' })).toBeTruthy();
  });

  it('applies a bought event to the job whose upload it stopped', async () => {
    const user = await seedUser();
    const { job } = await seedJob(user, { title: 'Gala' });
    const app = await launchApp({ user, now: Date.parse(job.startDate) - 10 * DAY_MS });
    await app.press(/^Gala/);
    await app.press('Run sheet');
    await app.press(/^Buy One event/);
    await app.screen.findByRole('button', { name: /^Paste text/ });
    expect(await readJob(job.id)).toMatchObject({ paidEvent: true, eventUploadsLeft: 3 });
  });
});

describe('Plans', () => {
  it('shows the allowance of a new subscription', async () => {
    const app = await openPlans({ user: await seedUser() });
    await app.press(/^Mini/, 'radio');
    await app.press('Subscribe to Mini · $7.99 a month');
    expect(await app.screen.findByLabelText('5 of 5 uploads left')).toBeTruthy();
  });

  it('confirms a downgrade that the store defers', async () => {
    const app = await openPlans({ user: await seedUser() });
    await app.press(/^Subscribe to Solo/);
    await app.screen.findByText('You’re on Solo');
    // The App Store answers a downgrade with the current subscription's transaction.
    const [transaction] = await app.services.billing.currentEntitlements();
    app.services.billing.purchase = async () => ({ status: 'purchased', transaction });
    await app.press(/^Mini,/, 'radio');
    await app.press(/^Switch to Mini/);
    expect(await app.screen.findByText('Mini Monthly starts when your plan renews')).toBeTruthy();
  });

  it('shows a downgrade that starts at the renewal', async () => {
    const app = await openPlans({ user: await seedUser(PENDING_DOWNGRADE), now: SAMPLE_NOW });
    expect(await app.screen.findByText('Changes to Mini Monthly on 2 Apr')).toBeTruthy();
  });

  it('does not sell the plan that already starts at the renewal', async () => {
    const app = await openPlans({ user: await seedUser(PENDING_DOWNGRADE), now: SAMPLE_NOW });
    await app.press(/^Mini,.*starts next/, 'radio');
    expect(app.screen.queryByRole('button', { name: /^Switch to/ })).toBeNull();
  });

  it('leaves the plan unchanged when the store refuses', async () => {
    const user = await seedUser({ planTier: 'mini' });
    const app = await openPlans({
      user,
      configure: ({ billing }) => billing.setOutcome('failure'),
    });
    await app.press(/^Co,/, 'radio');
    await app.press(/^Switch to Co/);
    await app.screen.findByText(/The store couldn’t complete that/);
    expect(await readUser(user.id)).toMatchObject({ planTier: 'mini' });
  });

  it('grants a pending purchase on the next foreground after its approval', async () => {
    const app = await openPlans({
      user: await seedUser(),
      configure: ({ billing }) => billing.setOutcome('pending'),
    });
    await app.press(/^Buy 3 uploads/);
    await app.screen.findByText(/waiting for the store’s approval/);
    app.services.billing.setOutcome('success');
    await act(async () => app.services.lifecycle.enterForeground());
    expect(await app.screen.findByText('3 extra uploads')).toBeTruthy();
  });

  it('leaves a transaction unfinished while the server has not granted it', async () => {
    const app = await openPlans({ user: await seedUser() });
    const { billing, connectivity } = app.services;
    const { purchase } = billing;
    billing.purchase = (request) =>
      purchase(request).finally(() => act(() => connectivity.setOnline(false)));
    await app.press(/^Buy One event/);
    await app.screen.findByText(/we’re still confirming it/);
    expect(billing.listUnfinishedReceipts()).toMatchObject([{ productId: 'event' }]);
  });

  it('completes an interrupted purchase on launch', async () => {
    const user = await seedUser();
    const app = await launchApp({
      user,
      async configure({ billing }) {
        await billing.purchase({ productId: 'pack3', accountToken: user.purchaseAccountToken });
      },
    });
    await waitFor(() => expect(app.services.billing.listUnfinishedReceipts()).toEqual([]));
    expect(await readUser(user.id)).toMatchObject({ extraUploads: 3 });
  });

  it('explains a restored purchase that belongs to another account', async () => {
    const buyer = await seedUser();
    const app = await openPlans({ user: await seedUser() });
    await app.services.billing.purchase({
      productId: 'solo_month',
      accountToken: buyer.purchaseAccountToken,
    });
    await app.press('Restore purchases');
    expect(await app.screen.findByText(/belongs to another Cuelight account/)).toBeTruthy();
  });
});
