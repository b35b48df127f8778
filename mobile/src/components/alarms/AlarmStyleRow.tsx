import Vibrate from 'lucide-react-native/icons/vibrate';
import type { ReactElement } from 'react';
import { usePreferences, useSession } from '../../hooks/useSession';
import { updatePreferences } from '../../store/account/accountActions';
import { SwitchRow } from '../../ui/SwitchRow';

export function AlarmStyleRow(): ReactElement {
  const session = useSession();
  const isVibrateOnly = usePreferences().alarmStyle === 'vibrate';
  return (
    <SwitchRow
      icon={Vibrate}
      title="Vibrate only"
      subtitle={isVibrateOnly ? 'No alarm makes a sound' : 'For a ceremony or speeches'}
      value={isVibrateOnly}
      onChange={(isOn) =>
        void updatePreferences(session, { alarmStyle: isOn ? 'vibrate' : 'sound' })
      }
    />
  );
}
