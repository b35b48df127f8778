import { expect, it, vi } from 'vitest';
import { createHapticsService } from './createHapticsService';

const trigger = vi.hoisted(() => vi.fn());
vi.mock('react-native-haptic-feedback', () => ({ trigger }));

it("translates a kind to the library's feedback type", () => {
  createHapticsService().trigger('success');
  expect(trigger).toHaveBeenCalledWith('notificationSuccess');
});
