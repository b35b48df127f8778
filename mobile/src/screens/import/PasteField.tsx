import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useServices } from '../../hooks/useRuntime';
import { Button } from '../../ui/Button';
import { TextField } from '../../ui/TextField';
import { useToast } from '../../ui/ToastProvider';

interface PasteFieldProps {
  text: string;
  onChange(text: string): void;
}

export function PasteField({ text, onChange }: PasteFieldProps): ReactElement {
  const { sharing } = useServices();
  const showToast = useToast();

  async function pasteClipboard(): Promise<void> {
    const clipboardText = await sharing.readClipboard().catch(() => '');
    if (clipboardText.trim() === '')
      showToast({ message: 'Copy the run sheet first, then paste it here.' });
    else onChange(text.trim() === '' ? clipboardText : `${text}\n${clipboardText}`);
  }

  return (
    <>
      <Button
        label="Paste from clipboard"
        icon={ClipboardPaste}
        variant="soft"
        onPress={pasteClipboard}
      />
      <TextField
        label="Run sheet text"
        placeholder={'2:00pm Ceremony\n3:15pm Portraits\n6:00pm Reception'}
        hint="Greetings and contact details can stay in."
        value={text}
        onChangeText={onChange}
        multiline
        autoCorrect={false}
        style={styles.input}
      />
    </>
  );
}

const styles = StyleSheet.create({ input: { height: 200 } });
