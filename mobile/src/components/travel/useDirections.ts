import type { TravelDestination } from '@cuelight/domain';
import { useServices } from '../../hooks/useRuntime';
import { useToast } from '../../ui/ToastProvider';

/** Returns an action that opens the maps app, or `null` if `destination` has no address or position. */
export function useDirections({
  name,
  coordinates,
  isApproximate,
}: TravelDestination): (() => void) | null {
  const { links } = useServices();
  const showToast = useToast();
  // The maps app can find an address of which this app knows only the town. Without a comma the
  // name has no town, and "The barn" would match anywhere.
  const target = isApproximate && name.includes(',') ? name : (coordinates ?? name);
  if (!target) return null;
  return () => {
    links
      .openDirections(target)
      .catch(() => showToast({ message: 'Couldn’t open your maps app.' }));
  };
}
