import { LEAVE_BUFFER_MINUTES } from '@cuelight/domain';
import { useNavigation } from '@react-navigation/native';
import Car from 'lucide-react-native/icons/car';
import FileText from 'lucide-react-native/icons/file-text';
import LogOut from 'lucide-react-native/icons/log-out';
import Mail from 'lucide-react-native/icons/mail';
import Scale from 'lucide-react-native/icons/scale';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { CalendarSettingsRow } from '../../components/calendar/CalendarSettingsRow';
import { SyncStatus } from '../../components/SyncStatus';
import { useRuntime } from '../../hooks/useRuntime';
import { useAccount, useSession } from '../../hooks/useSession';
import { updatePreferences } from '../../store/account/accountActions';
import { ListGroup } from '../../ui/ListGroup';
import { ListRow } from '../../ui/ListRow';
import { Screen, ScreenScroll } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { Section } from '../../ui/Section';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { Skeleton } from '../../ui/Skeleton';
import { SwitchRow } from '../../ui/SwitchRow';
import { Text } from '../../ui/Text';
import { AlarmSettings } from './AlarmSettings';
import { ProfileCard } from './ProfileCard';
import { useSignOut } from './useSignOut';

const THEME_SEGMENTS = [
  { value: 'system', label: 'Automatic' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;

function AccountSettings(): ReactElement {
  const session = useSession();
  const user = useAccount((state) => state.user);
  if (!user) return <Skeleton heights={[80, 240, 180]} />;
  return (
    <>
      <ProfileCard user={user} />
      <AlarmSettings defaultLeadMin={user.defaultLeadMin} />
      <Section title="Jobs">
        <ListGroup>
          <CalendarSettingsRow />
          <SwitchRow
            icon={Mail}
            title="Reminder emails"
            subtitle="Run sheets and client messages"
            value={user.isReminderMailEnabled}
            onChange={(isReminderMailEnabled) =>
              void updatePreferences(session, { isReminderMailEnabled })
            }
          />
          <ListRow
            icon={Car}
            title="Travel mode"
            subtitle={`Drive, with ${LEAVE_BUFFER_MINUTES} minutes to spare`}
          />
        </ListGroup>
      </Section>
    </>
  );
}

export function SettingsScreen(): ReactElement {
  const navigation = useNavigation();
  const runtime = useRuntime();
  const { appInfo, links } = runtime.services;
  const theme = useStore(runtime.store, (state) => state.preferences.theme);
  const signOut = useSignOut();

  return (
    <Screen>
      <ScreenHeader title="Settings" />
      <ScreenScroll>
        <SyncStatus />
        <AccountSettings />
        <Section title="Appearance">
          <SegmentedControl
            label="Theme"
            segments={THEME_SEGMENTS}
            value={theme}
            onChange={runtime.setTheme}
          />
        </Section>
        <Section title="About">
          <ListGroup>
            <ListRow
              icon={ShieldCheck}
              tone="neutral"
              title="Privacy policy"
              onPress={() => void links.openUrl(appInfo.privacyUrl)}
            />
            <ListRow
              icon={FileText}
              tone="neutral"
              title="Terms of use"
              onPress={() => void links.openUrl(appInfo.termsUrl)}
            />
            <ListRow
              icon={Scale}
              tone="neutral"
              title="Licences and credits"
              onPress={() => navigation.navigate('Licences')}
            />
          </ListGroup>
        </Section>
        <Section title="Account">
          <ListGroup>
            <ListRow
              icon={LogOut}
              tone="neutral"
              title="Sign out"
              trailing={null}
              onPress={() => void signOut()}
            />
            <ListRow
              icon={Trash}
              tone="error"
              title="Delete account"
              onPress={() => navigation.navigate('DeleteAccount')}
            />
          </ListGroup>
        </Section>
        <Text variant="caption" color="textSecondary" align="center">
          Cuelight {appInfo.version}
        </Text>
      </ScreenScroll>
    </Screen>
  );
}
