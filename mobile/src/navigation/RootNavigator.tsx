import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { CalendarScreen } from '../screens/calendar/CalendarScreen';
import { ExportScreen } from '../screens/export/ExportScreen';
import { ImportScreen } from '../screens/import/ImportScreen';
import { ItemEditorScreen } from '../screens/itemEditor/ItemEditorScreen';
import { JobDetailScreen } from '../screens/jobDetail/JobDetailScreen';
import { JobFormScreen } from '../screens/jobForm/JobFormScreen';
import { JoinScreen } from '../screens/join/JoinScreen';
import { NotesScreen } from '../screens/notes/NotesScreen';
import { PlanGateScreen } from '../screens/plans/PlanGateScreen';
import { ReviewScreen } from '../screens/review/ReviewScreen';
import { DeleteAccountScreen } from '../screens/settings/DeleteAccountScreen';
import { LicencesScreen } from '../screens/settings/LicencesScreen';
import { ProfileScreen } from '../screens/settings/ProfileScreen';
import { ShareScreen } from '../screens/share/ShareScreen';
import { EmailSignInScreen } from '../screens/signIn/EmailSignInScreen';
import { SignInScreen } from '../screens/signIn/SignInScreen';
import type { RootParams } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootParams>();

export function SignedOutNavigator(): ReactElement {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="EmailSignIn" component={EmailSignInScreen} />
    </Stack.Navigator>
  );
}

export function SignedInNavigator(): ReactElement {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="JobDetail" component={JobDetailScreen} />
      <Stack.Screen name="Notes" component={NotesScreen} />
      <Stack.Screen name="Export" component={ExportScreen} />
      <Stack.Screen name="Share" component={ShareScreen} />
      <Stack.Screen name="Calendar" component={CalendarScreen} />
      <Stack.Screen name="Licences" component={LicencesScreen} />
      <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
      {/* Forms are not native modals, which would cover the sheets and toasts. */}
      <Stack.Group screenOptions={{ animation: 'slide_from_bottom' }}>
        <Stack.Screen name="JobForm" component={JobFormScreen} />
        <Stack.Screen name="Import" component={ImportScreen} />
        <Stack.Screen name="Review" component={ReviewScreen} />
        <Stack.Screen name="ItemEditor" component={ItemEditorScreen} />
        <Stack.Screen name="Join" component={JoinScreen} />
        <Stack.Screen name="PlanGate" component={PlanGateScreen} />
        <Stack.Screen name="Profile" component={ProfileScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
