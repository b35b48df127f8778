import { formatTime } from '@cuelight/domain';
import BatteryFull from 'lucide-react-native/icons/battery-full';
import Plane from 'lucide-react-native/icons/plane';
import Signal from 'lucide-react-native/icons/signal';
import Wifi from 'lucide-react-native/icons/wifi';
import type { ReactElement } from 'react';
import type { PreviewServices } from '../createPreviewServices';
import { useRefresh } from '../useRefresh';
import { useIsTopDark } from './useIsTopDark';

export function SystemBars({ services }: { services: PreviewServices }): ReactElement {
  useRefresh();
  const colorScheme = useIsTopDark() ? 'dark' : 'light';
  const { clock, connectivity } = services;
  const time = formatTime(clock.now(), {
    timeZone: clock.getTimeZone(),
    uses24HourClock: clock.uses24HourClock(),
  });
  const icons = connectivity.isOnline() ? [Signal, Wifi, BatteryFull] : [Plane, BatteryFull];
  return (
    <>
      <div className="status-bar" style={{ colorScheme }}>
        <span>{time.replace(/ [ap]m$/, '')}</span>
        <span className="status-icons">
          {icons.map((Icon, index) => (
            <Icon key={index} size={18} color="currentColor" />
          ))}
        </span>
      </div>
      <div className="home-indicator" />
    </>
  );
}
