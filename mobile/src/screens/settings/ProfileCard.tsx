import type { User } from '@cuelight/domain';
import { useNavigation } from '@react-navigation/native';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { IconTile } from '../../ui/IconTile';
import { ListGroup } from '../../ui/ListGroup';
import { ListRow } from '../../ui/ListRow';

export function ProfileCard({ user }: { user: User }): ReactElement {
  const navigation = useNavigation();
  return (
    <ListGroup>
      <ListRow
        leading={<IconTile icon={UserRound} size={52} />}
        title={user.displayName || 'Add your name'}
        subtitle={user.profession || 'Crew see your name and what you do'}
        onPress={() => navigation.navigate('Profile')}
      />
    </ListGroup>
  );
}
