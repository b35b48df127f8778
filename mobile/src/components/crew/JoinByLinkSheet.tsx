import { useNavigation } from '@react-navigation/native';
import Link from 'lucide-react-native/icons/link';
import { useState, type ReactElement } from 'react';
import { useServices } from '../../hooks/useRuntime';
import { findShareToken } from '../../store/destinations';
import { Button } from '../../ui/Button';
import { Sheet } from '../../ui/Sheet';
import { TextField } from '../../ui/TextField';

function LinkForm({ onSubmit }: { onSubmit(token: string): void }): ReactElement {
  const { sharing } = useServices();
  const [text, setText] = useState('');
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  function submitText(value: string): void {
    const token = findShareToken(value);
    if (token) onSubmit(token);
    else setErrorMessage('That isn’t a Cuelight link. Copy the whole link and paste it again.');
  }

  async function pasteLink(): Promise<void> {
    const clipboardText = await sharing.readClipboard().catch(() => '');
    if (!clipboardText) return setErrorMessage('There’s nothing to paste. Copy the link first.');
    setText(clipboardText);
    submitText(clipboardText);
  }

  return (
    <>
      <TextField
        label="Crew link"
        icon={Link}
        placeholder="https://…"
        hint="The link, or the whole message it came in. You don’t need a plan."
        errorMessage={errorMessage}
        value={text}
        onChangeText={(value) => {
          setText(value);
          setErrorMessage(null);
        }}
        onSubmitEditing={() => submitText(text)}
        autoCapitalize="none"
        autoCorrect={false}
        inputMode="url"
        returnKeyType="go"
        trailing={<Button label="Paste" variant="text" isCompact onPress={pasteLink} />}
      />
      <Button label="Continue" isDisabled={!text.trim()} onPress={() => submitText(text)} />
    </>
  );
}

export function JoinByLinkSheet({ onClose }: { onClose(): void }): ReactElement {
  const navigation = useNavigation();

  function openJoin(token: string): void {
    onClose();
    navigation.navigate('Join', { token });
  }

  return (
    <Sheet title="Join a shared job" onClose={onClose}>
      <LinkForm onSubmit={openJoin} />
    </Sheet>
  );
}
