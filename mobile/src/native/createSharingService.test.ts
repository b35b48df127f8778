import { expect, it, vi } from 'vitest';
import { createSharingService } from './createSharingService';

const open = vi.hoisted(() => vi.fn());
vi.mock('react-native-share', () => ({ default: { open } }));
vi.mock('@react-native-clipboard/clipboard', () => ({ default: {} }));

it('shares text without treating a dismissal as a failure', async () => {
  await createSharingService().shareText('Join my crew');
  expect(open).toHaveBeenLastCalledWith({ message: 'Join my crew', failOnCancel: false });
});

it('shares a file by its URI', async () => {
  await createSharingService().shareFile({ uri: 'file:///cache/Job.edl', name: 'Job.edl' });
  expect(open.mock.lastCall?.[0]).toMatchObject({ url: 'file:///cache/Job.edl' });
});
