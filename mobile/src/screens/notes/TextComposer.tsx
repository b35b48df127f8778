import { LIMITS } from '@cuelight/domain';
import MicOff from 'lucide-react-native/icons/mic-off';
import Trash from 'lucide-react-native/icons/trash-2';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSession } from '../../hooks/useSession';
import { Button } from '../../ui/Button';
import { IconButton } from '../../ui/IconButton';
import { Notice } from '../../ui/Notice';
import { Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { TextField } from '../../ui/TextField';
import type { DraftComposerProps } from './VoiceComposer';

export function TextComposer({ draft, stamp, onDiscard }: DraftComposerProps): ReactElement {
  const { composer } = useSession().notes;
  const isEditing = draft.mode === 'editing';
  return (
    <>
      {draft.mode === 'voiceFailed' ? (
        <Notice
          tone="warning"
          icon={MicOff}
          message={`Voice stopped. Your note is saved at ${stamp}, so type the rest.`}
        />
      ) : (
        <Text variant="overline" color="primary" isTabular maxFontSizeMultiplier={1.5}>
          {isEditing ? `Editing · stamped ${stamp}` : `Stamped ${stamp}`}
        </Text>
      )}
      <TextField
        label="Note"
        isLabelHidden
        placeholder="What happened?"
        value={draft.note.text}
        onChangeText={composer.setText}
        onSubmitEditing={composer.save}
        submitBehavior="blurAndSubmit"
        returnKeyType="done"
        maxLength={LIMITS.notesCharacters}
        autoFocus
        multiline
        style={styles.input}
      />
      <Row>
        <IconButton icon={Trash} label="Delete note" color="error" onPress={onDiscard} />
        {isEditing && <IconButton icon={X} label="Cancel" onPress={composer.cancel} />}
        <Button
          label="Save"
          accessibilityLabel="Save note"
          onPress={composer.save}
          style={styles.save}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ input: { minHeight: 72, maxHeight: 120 }, save: { flex: 1 } });
