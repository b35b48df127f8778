import type { Coordinates } from '@cuelight/domain';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import LocateOff from 'lucide-react-native/icons/locate-off';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { usePermissionAction } from '../../hooks/usePermissionAction';
import { useDevice, useRuntime } from '../../hooks/useRuntime';
import { ListRow } from '../../ui/ListRow';
import { useColors } from '../../ui/theme';
import { useAnnouncement } from '../../ui/useAnnouncement';

const SUBTITLES = {
  idle: 'If you’re there now',
  locating: 'Finding you…',
  failed: 'Couldn’t find you. Step outside and try again.',
  denied: 'Location is off. Tap to open settings.',
};

export function CurrentLocationRow({
  onLocate,
}: {
  onLocate(coordinates: Coordinates): void;
}): ReactElement {
  const { device, services } = useRuntime();
  const isDenied = useDevice((state) => state.permissions.location === 'denied');
  const fixPermission = usePermissionAction();
  const [progress, setProgress] = useState<'idle' | 'locating' | 'failed'>('idle');
  const colors = useColors();
  const isMounted = useRef(false);
  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
    };
  }, []);

  useAnnouncement(progress === 'idle' ? null : SUBTITLES[progress]);

  async function locate(): Promise<void> {
    const isGranted = (): boolean => device.store.getState().permissions.location === 'granted';
    if (!isGranted()) await fixPermission('location');
    if (!isGranted()) return;
    setProgress('locating');
    const coordinates = await services.location.getCurrentPosition().catch(() => null);
    // A fix can take seconds, in which the user can close the sheet or choose another place.
    if (!isMounted.current) return;
    setProgress(coordinates ? 'idle' : 'failed');
    if (coordinates) onLocate(coordinates);
  }

  const hasProblem = isDenied || progress === 'failed';
  return (
    <ListRow
      icon={hasProblem ? LocateOff : LocateFixed}
      tone={hasProblem ? 'warning' : 'primary'}
      title="Use my current location"
      subtitle={SUBTITLES[isDenied ? 'denied' : progress]}
      trailing={
        progress === 'locating' ? (
          <ActivityIndicator aria-hidden color={colors.primary} />
        ) : undefined
      }
      onPress={() => void locate()}
    />
  );
}
