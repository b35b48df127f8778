import type { ChecklistEntry } from '@cuelight/domain';
import { spacing } from '@cuelight/theme';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ShotRow } from '../../components/checklists/ShotRow';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import { useSession } from '../../hooks/useSession';
import { setShotDeleted } from '../../store/checklists/checklistActions';
import type { Checklist } from '../../store/checklists/getChecklists';
import type { JobData } from '../../sync/AccountState';
import { Button } from '../../ui/Button';
import { IconButton } from '../../ui/IconButton';
import { ListGroup } from '../../ui/ListGroup';
import { Section } from '../../ui/Section';
import { Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { TextField } from '../../ui/TextField';
import { useToast } from '../../ui/ToastProvider';
import type { ShotInput } from './useShotInput';

const LINE_BREAK_PATTERN = /[\r\n]/;

interface ShotChecklistEditorProps {
  jobData: JobData;
  checklist: Checklist | undefined;
  /** The shots of an item that is not saved yet. */
  unsavedShots: readonly string[];
  input: ShotInput;
  onAdd(shots: string[]): void;
  onRemoveUnsaved(index: number): void;
}

/** Ticks and deletions are written at once, so closing the editor cannot discard them. */
export function ShotChecklistEditor(props: ShotChecklistEditorProps): ReactElement {
  const { jobData, checklist, unsavedShots, input, onAdd, onRemoveUnsaved } = props;
  const session = useSession();
  const showToast = useToast();
  const isNarrow = useIsNarrowLayout();

  function addTypedShots(text: string): void {
    const shots = input.takeShots(text);
    if (shots) onAdd(shots);
  }

  function changeText(text: string): void {
    // Return and a pasted list both insert a line break. A refused list stays editable.
    const isNewLineBreak = LINE_BREAK_PATTERN.test(text) && !LINE_BREAK_PATTERN.test(input.text);
    if (isNewLineBreak) addTypedShots(text);
    else input.setText(text);
  }

  function deleteShot(entry: ChecklistEntry): void {
    setShotDeleted(session, jobData.job.id, entry, true);
    const onPress = (): void => setShotDeleted(session, jobData.job.id, entry, false);
    showToast({ message: 'Shot deleted', actions: [{ label: 'Undo', onPress }] });
  }

  return (
    <Section
      title="Shot checklist"
      detail={checklist && `${checklist.takenCount} of ${checklist.shots.length}`}
    >
      {(checklist || unsavedShots.length > 0) && (
        <ListGroup>
          {checklist?.shots.map((shot) => (
            <ShotRow
              key={shot.entry.id}
              jobData={jobData}
              shot={shot}
              onDelete={() => deleteShot(shot.entry)}
            />
          ))}
          {unsavedShots.map((text, index) => (
            <Row key={index} style={styles.unsavedShot}>
              <Text weight="medium" style={styles.unsavedText}>
                {text}
              </Text>
              <IconButton
                icon={X}
                label={`Delete ${text}`}
                variant="plain"
                color="textSecondary"
                onPress={() => onRemoveUnsaved(index)}
              />
            </Row>
          ))}
        </ListGroup>
      )}
      <TextField
        label="Add a shot, or paste a list"
        isLabelHidden
        placeholder={isNarrow ? 'Add a shot' : 'Add a shot, or paste a list'}
        icon={Plus}
        multiline
        numberOfLines={input.text === '' ? 1 : undefined}
        value={input.text}
        errorMessage={input.errorMessage}
        onChangeText={changeText}
        style={styles.input}
        trailing={
          input.text.trim() !== '' && (
            <Button
              label="Add"
              accessibilityLabel="Add shot"
              variant="text"
              isCompact
              onPress={() => addTypedShots(input.text)}
            />
          )
        }
      />
    </Section>
  );
}

const styles = StyleSheet.create({
  unsavedShot: { paddingLeft: 14, padding: spacing.xs },
  unsavedText: { flex: 1 },
  input: { minHeight: 48, paddingVertical: 14 },
});
