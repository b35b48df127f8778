import { formatCount } from '@cuelight/domain';
import { spacing } from '@cuelight/theme';
import { useNavigation } from '@react-navigation/native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Share from 'lucide-react-native/icons/share';
import Unlink from 'lucide-react-native/icons/unlink';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView, useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { NoteJobLoader, type NoteJob } from '../../components/notes/NoteJobLoader';
import { useNotes } from '../../components/notes/useNotes';
import { SyncStatus } from '../../components/SyncStatus';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import { useDevice } from '../../hooks/useRuntime';
import { useSession } from '../../hooks/useSession';
import type { ScreenProps } from '../../navigation/routes';
import { Button } from '../../ui/Button';
import { IconButton } from '../../ui/IconButton';
import { Notice } from '../../ui/Notice';
import { Screen, SCREEN_MARGIN } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { useToast } from '../../ui/ToastProvider';
import { ComposerPanel } from './ComposerPanel';
import { NoteList } from './NoteList';

/** Hidden while the keyboard is open, to leave a small phone room for the text field. */
function Notices({ isFormer }: Pick<NoteJob, 'isFormer'>): ReactElement | null {
  const isOnline = useDevice((state) => state.isOnline);
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  if (isKeyboardVisible) return null;
  return (
    <View style={styles.notices}>
      {isOnline ? (
        <SyncStatus />
      ) : (
        <Notice icon={CloudOff} message="Offline. Notes are saved on this phone." />
      )}
      {isFormer && (
        <Notice icon={Unlink} message="You’re no longer on this job. Your notes are still yours." />
      )}
    </View>
  );
}

function ExportButton({ jobId }: { jobId: string }): ReactElement {
  const navigation = useNavigation();
  const props = {
    label: 'Export',
    icon: Share,
    onPress: () => navigation.navigate('Export', { jobId }),
  };
  const isNarrow = useIsNarrowLayout();
  return isNarrow ? <IconButton {...props} /> : <Button {...props} variant="outline" isCompact />;
}

function Notes(noteJob: NoteJob): ReactElement {
  const { job, isFormer } = noteJob;
  const { bottom } = useSafeAreaInsets();
  const notes = useNotes(job.id);
  const subtitle =
    notes.length > 0 ? `${job.title} · ${formatCount(notes.length, 'note')}` : job.title;

  return (
    // The keyboard covers the home bar, so the panel's padding for it goes behind the keyboard.
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottom} style={styles.screen}>
      <Screen>
        <ScreenHeader title="Notes" subtitle={subtitle} exit="back">
          {notes.length > 0 && <ExportButton jobId={job.id} />}
        </ScreenHeader>
        <Notices isFormer={isFormer} />
        <NoteList {...noteJob} notes={notes} />
        <ComposerPanel {...noteJob} />
      </Screen>
    </KeyboardAvoidingView>
  );
}

export function NotesScreen({ navigation, route }: ScreenProps<'Notes'>): ReactElement {
  const { composer } = useSession().notes;
  const showToast = useToast();

  // An earlier screen's toast would put its Undo over the record button.
  useEffect(() => showToast(null), [showToast]);

  useEffect(() => {
    const subscriptions = [
      navigation.addListener('blur', composer.save),
      navigation.addListener('beforeRemove', composer.save),
    ];
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }, [navigation, composer]);

  return (
    <NoteJobLoader jobId={route.params.jobId} title="Notes">
      {(noteJob) => <Notes {...noteJob} />}
    </NoteJobLoader>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  notices: { gap: spacing.sm, paddingHorizontal: SCREEN_MARGIN, paddingBottom: spacing.xs },
});
