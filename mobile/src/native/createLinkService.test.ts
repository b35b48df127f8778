import { expect, it, vi } from 'vitest';
import { createLinkService } from './createLinkService';

const { platform, openURL } = vi.hoisted(() => ({ platform: { OS: 'ios' }, openURL: vi.fn() }));
vi.mock('react-native', () => ({ Platform: platform, Linking: { openURL } }));
vi.mock('react-native-device-info', () => ({ getBundleId: () => 'app.cuelight.mobile' }));

it('opens coordinates in Apple Maps on iOS', async () => {
  platform.OS = 'ios';
  await createLinkService().openDirections({ latitude: -33.8, longitude: 151.2 });
  expect(openURL).toHaveBeenLastCalledWith('https://maps.apple.com/?daddr=-33.8%2C151.2&dirflg=d');
});

it('encodes an address for Google Maps on Android', async () => {
  platform.OS = 'android';
  await createLinkService().openDirections('Rose & Crown');
  expect(openURL).toHaveBeenLastCalledWith(expect.stringContaining('=Rose%20%26%20Crown&'));
});

it("opens this app's Play subscriptions on Android", async () => {
  platform.OS = 'android';
  await createLinkService().openSubscriptions();
  expect(openURL).toHaveBeenLastCalledWith(expect.stringContaining('package=app.cuelight.mobile'));
});
