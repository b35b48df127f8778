import type { PermissionName } from '../services/PermissionService';
import { useToast } from '../ui/ToastProvider';
import { useRuntime } from './useRuntime';

/** The result shows the system's prompt if it still can, and else opens the system's settings. */
export function usePermissionAction(): (name: PermissionName) => Promise<void> {
  const { device, services } = useRuntime();
  const showToast = useToast();

  return async (name) => {
    try {
      if (device.store.getState().permissions[name] === 'denied') {
        await services.permissions.openSettings(name);
      } else {
        await device.requestPermission(name);
      }
    } catch {
      showToast({ message: 'Open your phone’s Settings and allow it for Cuelight there.' });
    }
  };
}
