import { expect, it, vi } from 'vitest';
import { createLocationService } from './createLocationService';

const geolocation = vi.hoisted(() => ({
  getCurrentPosition: vi.fn(),
  watchPosition: vi.fn(() => 7),
  clearWatch: vi.fn(),
}));
vi.mock('react-native-geolocation-service', () => ({ default: geolocation }));

it('returns only the coordinates of a position', async () => {
  geolocation.getCurrentPosition.mockImplementation((onSuccess) =>
    onSuccess({ coords: { latitude: 1, longitude: 2, accuracy: 30 } }),
  );
  expect(await createLocationService().getCurrentPosition()).toEqual({ latitude: 1, longitude: 2 });
});

it('rejects when the phone has no fix', async () => {
  geolocation.getCurrentPosition.mockImplementation((_onSuccess, onError) =>
    onError({ code: 3, message: 'Timed out' }),
  );
  await expect(createLocationService().getCurrentPosition()).rejects.toThrow('code 3: Timed out');
});

it('clears the watch on unsubscribe', () => {
  const unsubscribe = createLocationService().watchPosition(vi.fn());
  unsubscribe();
  expect(geolocation.clearWatch).toHaveBeenCalledWith(7);
});
