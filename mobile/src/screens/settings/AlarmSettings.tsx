import { formatDuration } from '@cuelight/domain';
import BellDot from 'lucide-react-native/icons/bell-dot';
import Timer from 'lucide-react-native/icons/timer';
import { useState, type ReactElement } from 'react';
import { AlarmStyleRow } from '../../components/alarms/AlarmStyleRow';
import { TestAlarmRow } from '../../components/alarms/TestAlarmRow';
import { usePermissionAction } from '../../hooks/usePermissionAction';
import { useDevice, useServices } from '../../hooks/useRuntime';
import { useSession } from '../../hooks/useSession';
import { updatePreferences } from '../../store/account/accountActions';
import { ChoiceSheet } from '../../ui/ChoiceSheet';
import { ListGroup } from '../../ui/ListGroup';
import { ListRow } from '../../ui/ListRow';
import { Section } from '../../ui/Section';

function formatLead(minutes: number): string {
  return minutes === 0 ? 'At the start' : `${formatDuration(minutes)} before`;
}

const LEAD_CHOICES = [0, 2, 5, 10, 15, 20, 30, 45, 60].map((value) => ({
  value,
  label: formatLead(value),
}));

function NotificationRow(): ReactElement {
  const { permissions } = useServices();
  const allowPermission = usePermissionAction();
  const { notifications, exactAlarms } = useDevice((state) => state.permissions);
  const row = { icon: BellDot, title: 'Notifications' };

  if (notifications !== 'granted') {
    return (
      <ListRow
        {...row}
        tone="warning"
        subtitle={
          notifications === 'denied' ? 'Off. Alarms can’t ring' : 'Not set up. Tap to allow alarms'
        }
        onPress={() => void allowPermission('notifications')}
      />
    );
  }
  if (exactAlarms === 'denied') {
    return (
      <ListRow
        {...row}
        tone="warning"
        subtitle="On, but alarms may ring late"
        onPress={() => void allowPermission('exactAlarms')}
      />
    );
  }
  return (
    <ListRow
      {...row}
      subtitle="On"
      onPress={() => void permissions.openSettings('notifications')}
    />
  );
}

export function AlarmSettings({ defaultLeadMin }: { defaultLeadMin: number }): ReactElement {
  const session = useSession();
  const [isChoosingLead, setIsChoosingLead] = useState(false);
  return (
    <Section title="Alarms">
      <ListGroup>
        <ListRow
          icon={Timer}
          title="Default alarm"
          subtitle={formatLead(defaultLeadMin)}
          onPress={() => setIsChoosingLead(true)}
        />
        <AlarmStyleRow />
        <NotificationRow />
        <TestAlarmRow />
      </ListGroup>
      {isChoosingLead && (
        <ChoiceSheet
          title="Default alarm"
          choices={LEAD_CHOICES}
          value={defaultLeadMin}
          onChange={(minutes) => void updatePreferences(session, { defaultLeadMin: minutes })}
          onClose={() => setIsChoosingLead(false)}
        />
      )}
    </Section>
  );
}
