import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactElement } from 'react';
import { usePermissionAction } from '../../hooks/usePermissionAction';
import { useSession } from '../../hooks/useSession';
import { TEST_ALARM_DELAY_SECONDS } from '../../store/alarms/createAlarmStore';
import { ListRow } from '../../ui/ListRow';
import { useToast } from '../../ui/ToastProvider';

export function TestAlarmRow(): ReactElement {
  const { alarms, device } = useSession();
  const fixPermission = usePermissionAction();
  const showToast = useToast();

  async function testAlarm(): Promise<void> {
    const getStatus = (): string | undefined => device.store.getState().permissions.notifications;
    if (getStatus() === 'undetermined') await fixPermission('notifications');
    if (getStatus() !== 'granted') {
      showToast({
        message: 'Notifications are off, so it can’t ring.',
        actions: [{ label: 'Turn on', onPress: () => void fixPermission('notifications') }],
      });
      return;
    }
    const isScheduled = await alarms.scheduleTestAlarm();
    showToast({
      message: isScheduled
        ? `Lock your phone. It rings in ${TEST_ALARM_DELAY_SECONDS} seconds.`
        : 'Couldn’t set the test alarm. Try again.',
    });
  }

  return (
    <ListRow
      icon={BellRing}
      title="Test an alarm"
      subtitle="Check that you’ll notice it"
      onPress={() => void testAlarm()}
    />
  );
}
