import { seedJob, seedUser, type SeededUser } from '../../seeds';
import type { Scene } from '../Scene';

const RESET_AT = Date.parse('2027-04-02T00:00Z');

const SOLO_PLAN: Partial<SeededUser> = {
  planTier: 'solo',
  periodUploadsUsed: 1,
  periodResetAt: RESET_AT,
  planRenewsAt: RESET_AT,
  planExpiresAt: RESET_AT,
};

export const scenes: Scene[] = [
  {
    name: 'subscribed',
    async run({ page, open, press, capture, control }) {
      await open({ user: await seedUser(SOLO_PLAN) });
      await press('Plans', 'tab');
      await page.getByText('of 20 uploads left').waitFor();
      await capture();

      await page
        .getByRole('link', { name: 'Privacy' })
        .evaluate((link) => link.scrollIntoView({ block: 'center' }));
      await capture('terms');

      await press('Yearly', 'radio');
      await press(/^Co,/, 'radio');
      await capture('change');

      await press(/^Switch to Co/);
      await page.getByText('You already pay for a plan').waitFor();
      await capture('billed-elsewhere');
      await press('Cancel');

      await control((services) => services.connectivity.setOnline(false));
      await page.getByText('Connect to buy or restore').waitFor();
      await capture('offline');
    },
  },
  {
    name: 'no-plan',
    async run({ page, open, press, capture, control }) {
      // The fake store dates a subscription by the real clock.
      await open({ user: await seedUser(), now: Date.now() });
      await control((services) => services.billing.setReachable(false));
      await press('Plans', 'tab');
      await page.getByText('Couldn’t load prices').waitFor();
      await capture('prices-failed');

      await control((services) => services.billing.setReachable(true));
      await press('Try again');
      await page.getByText('5 run sheets a month').waitFor();
      await capture();

      await control((services) => services.billing.setOutcome('failure'));
      await press(/^Subscribe to Solo/);
      await page.getByRole('alert').waitFor();
      await capture('refused');

      await control((services) => services.billing.setOutcome('pending'));
      await press(/^Subscribe to Solo/);
      await page.getByText('waiting for the store’s approval').waitFor();
      await capture('pending');

      await control((services) => services.billing.setOutcome('success'));
      await press('Check now');
      await page.getByText('of 20 uploads left').waitFor();
      await capture('approved');

      await control(({ billing }) => {
        const receipt = { store: 'playStore', productId: 'pack3', token: 'unknown' } as const;
        const transaction = { receipt, finish: async () => undefined };
        billing.purchase = async () => ({ status: 'purchased', transaction });
      });
      await press(/^Buy 3 uploads/);
      await page.getByText('still confirming it').waitFor();
      await capture('unconfirmed');
    },
  },
  {
    name: 'downgrade',
    async run({ page, open, press, capture }) {
      await open({
        user: await seedUser({ ...SOLO_PLAN, nextPlan: { tier: 'mini', period: 'month' } }),
      });
      await press('Plans', 'tab');
      await page.getByText('Starts next').waitFor();
      await capture();
    },
  },
  {
    name: 'lapsed',
    async run({ page, open, press, capture, control }) {
      const planExpiresAt = Date.parse('2027-03-02T00:00Z');
      await open({ user: await seedUser({ planExpiresAt, eventCredits: 1, extraUploads: 2 }) });
      await control((services) => {
        services.billing.getProducts = () => new Promise(() => undefined);
      });
      await press('Plans', 'tab');
      await page.getByText('Your plan has ended').waitFor();
      await capture('loading');

      await control((services) => services.connectivity.setOnline(false));
      await page.getByText('Plans need a connection').waitFor();
      await capture('offline');
    },
  },
  {
    name: 'gate',
    async run({ page, open, press, capture }) {
      await open({ user: await seedUser() });
      await press(/^Add job/);
      await page.getByText('5 run sheets a month').waitFor();
      await capture('add-job');

      await press('Close');
      await press(/^Connect calendar/);
      await page.getByText('Google Calendar needs a plan').waitFor();
      await capture('calendar');
    },
  },
  {
    name: 'gate-upload',
    async run({ page, open, press, capture }) {
      const user = await seedUser({ ...SOLO_PLAN, periodUploadsUsed: 20, eventCredits: 1 });
      await seedJob(user, { title: 'Hazel & Jun', startDate: '2027-04-10' });
      await open({ user });
      await press(/^Hazel & Jun/);
      await press('Run sheet');
      await page.getByText('5 run sheets a month').waitFor();
      await capture();
    },
  },
];
