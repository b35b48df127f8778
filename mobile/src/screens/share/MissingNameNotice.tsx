import { useNavigation } from '@react-navigation/native';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { useAccount } from '../../hooks/useSession';
import { Notice } from '../../ui/Notice';

export function MissingNameNotice(): ReactElement | null {
  const navigation = useNavigation();
  const hasNoName = useAccount(({ user }) => user?.displayName === '');
  if (!hasNoName) return null;
  return (
    <Notice
      tone="warning"
      icon={UserRound}
      message="Your crew can’t see who this link is from."
      action={{ label: 'Add your name', onPress: () => navigation.navigate('Profile') }}
    />
  );
}
