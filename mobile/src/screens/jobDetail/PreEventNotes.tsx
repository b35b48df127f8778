import { LIMITS } from '@cuelight/domain';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { FormTextField } from '../../components/FormTextField';
import { OnlyYouLabel } from '../../components/OnlyYouLabel';
import { useSession } from '../../hooks/useSession';
import { updateClientDetails } from '../../store/jobs/jobActions';
import type { JobData } from '../../sync/AccountState';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Section } from '../../ui/Section';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';

const TITLE = 'Pre-event notes';

interface PreEventNotesProps {
  jobData: JobData;
  notes: string;
}

/** Dismissing the sheet saves too, so a stray swipe loses no text. */
function NotesSheet({
  jobData,
  notes,
  onClose,
}: PreEventNotesProps & { onClose(): void }): ReactElement {
  const session = useSession();
  const { control, getValues, formState } = useForm({ defaultValues: { preEventNotes: notes } });

  function saveNotes(): void {
    const { preEventNotes } = getValues();
    if (preEventNotes !== formState.defaultValues?.preEventNotes) {
      void updateClientDetails(session, jobData, { preEventNotes: preEventNotes.trim() });
    }
    onClose();
  }

  return (
    <Sheet title={TITLE} onClose={saveNotes}>
      <FormTextField
        control={control}
        name="preEventNotes"
        label="Your notes"
        isLabelHidden
        placeholder="Parking, gear, family details, must-have moments"
        hint="Your crew can’t see these."
        multiline
        maxLength={LIMITS.notesCharacters}
        style={styles.input}
      />
      <Button label="Save notes" onPress={saveNotes} />
    </Sheet>
  );
}

export function PreEventNotes({ jobData, notes }: PreEventNotesProps): ReactElement {
  const [isEditing, setIsEditing] = useState(false);
  return (
    <Section title={TITLE} detail={<OnlyYouLabel />}>
      <Card
        aria-label={notes ? `Edit pre-event notes, ${notes}` : 'Add pre-event notes'}
        onPress={() => setIsEditing(true)}
      >
        {notes ? (
          <Text>{notes}</Text>
        ) : (
          <Text color="primary" weight="semibold">
            Add pre-event notes
          </Text>
        )}
      </Card>
      {isEditing && (
        <NotesSheet jobData={jobData} notes={notes} onClose={() => setIsEditing(false)} />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({ input: { height: 180 } });
