import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Stack';
import { Text } from '../ui/Text';

/** Marks a section that crew cannot see. */
export function OnlyYouLabel(): ReactElement {
  return (
    <Row gap="xs">
      <Icon source={Lock} size={13} color="textSecondary" />
      <Text variant="caption" color="textSecondary">
        Only you
      </Text>
    </Row>
  );
}
