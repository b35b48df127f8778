import {
  formatCount,
  formatTimeZoneCity,
  planMarkers,
  type Editor,
  type FieldNote,
} from '@cuelight/domain';
import { useNavigation } from '@react-navigation/native';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import { useMemo, type ReactElement } from 'react';
import { NoteJobLoader, type NoteJob } from '../../components/notes/NoteJobLoader';
import { useNotes } from '../../components/notes/useNotes';
import { useSession } from '../../hooks/useSession';
import type { ScreenProps } from '../../navigation/routes';
import { MessageState } from '../../ui/MessageState';
import { Screen, ScreenScroll } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { Section } from '../../ui/Section';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { SwitchRow } from '../../ui/SwitchRow';
import { Text } from '../../ui/Text';
import { ClipStartFields } from './ClipStartFields';
import { EDITOR_GUIDES } from './editors';
import { ExportFooter } from './ExportFooter';
import { ImportSteps } from './ImportSteps';
import { MarkerPreview } from './MarkerPreview';
import { TimelineChoices } from './TimelineChoices';
import { useExportOptions } from './useExportOptions';

const TITLE = 'Export markers';

const EDITOR_SEGMENTS = Object.entries(EDITOR_GUIDES).map(([value, { name }]) => ({
  value: value as Editor,
  label: name,
}));

function ExportForm({ noteJob, notes }: { noteJob: NoteJob; notes: FieldNote[] }): ReactElement {
  const { timeZone } = noteJob.job;
  const { exportChoices } = useSession().notes;
  const { options, usesMovedTimes, setUsesMovedTimes, setClipStart } = useExportOptions(
    noteJob,
    notes,
  );
  const plan = useMemo(() => planMarkers(options), [options]);
  const movedCount = notes.filter(({ shiftMinutes }) => shiftMinutes !== 0).length;

  return (
    <>
      <ScreenScroll>
        <SegmentedControl
          label="Editor"
          segments={EDITOR_SEGMENTS}
          value={options.editor}
          onChange={(editor) => exportChoices.setState({ editor })}
        />
        <Section title="Clip start" detail={`${formatTimeZoneCity(timeZone)} time`}>
          <ClipStartFields
            clipStart={options.clipStart}
            timeZone={timeZone}
            onChange={setClipStart}
          />
          <Text variant="caption" color="textSecondary">
            When your camera started recording, by this phone’s clock.
          </Text>
        </Section>
        <TimelineChoices>
          {movedCount > 0 && (
            <SwitchRow
              title="Use moved times"
              subtitle={`${formatCount(movedCount, 'note')} moved with a shift. Leave this off to match your footage.`}
              value={usesMovedTimes}
              onChange={setUsesMovedTimes}
            />
          )}
        </TimelineChoices>
        <MarkerPreview plan={plan} />
        <ImportSteps editor={options.editor} />
      </ScreenScroll>
      <ExportFooter options={options} markerCount={plan.markers.length} />
    </>
  );
}

function Export(noteJob: NoteJob): ReactElement {
  const { id: jobId, title } = noteJob.job;
  const navigation = useNavigation();
  const notes = useNotes(jobId);
  return (
    <Screen>
      <ScreenHeader title={TITLE} subtitle={title} exit="back" />
      {notes.length > 0 ? (
        <ExportForm noteJob={noteJob} notes={notes} />
      ) : (
        <ScreenScroll>
          <MessageState
            icon={Clapperboard}
            title="No notes to export"
            message="Each note you take on the day becomes a marker in Premiere, Resolve or Final Cut."
            action={{
              label: 'Open notes',
              onPress: () => navigation.navigate('Notes', { jobId }, { pop: true }),
            }}
          />
        </ScreenScroll>
      )}
    </Screen>
  );
}

export function ExportScreen({ route }: ScreenProps<'Export'>): ReactElement {
  return (
    <NoteJobLoader jobId={route.params.jobId} title={TITLE}>
      {(noteJob) => <Export {...noteJob} />}
    </NoteJobLoader>
  );
}
