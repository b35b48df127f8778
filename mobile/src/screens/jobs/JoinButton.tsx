import Link from 'lucide-react-native/icons/link';
import type { ReactElement } from 'react';
import { Button } from '../../ui/Button';

export function JoinButton({ onPress }: { onPress(): void }): ReactElement {
  return (
    <Button label="Join with a crew link" icon={Link} variant="text" isCompact onPress={onPress} />
  );
}
