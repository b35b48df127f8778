import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useConfirm } from '../ui/ConfirmProvider';

/**
 * Asks before a changed form is left. Call the result before navigating away after a save.
 */
export function useDiscardGuard(isChanged: boolean): () => void {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const isLeavingAllowed = useRef(false);

  usePreventRemove(isChanged, async ({ data }) => {
    const shouldLeave =
      isLeavingAllowed.current ||
      (await confirm({
        title: 'Discard changes?',
        message: 'What you changed here hasn’t been saved.',
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
        isDestructive: true,
      }));
    if (shouldLeave) navigation.dispatch(data.action);
  });

  return () => {
    isLeavingAllowed.current = true;
  };
}
