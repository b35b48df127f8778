import { FRAME_RATES, supportsDropFrame } from '@cuelight/domain';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { useSession } from '../../hooks/useSession';
import { ChoiceSheet } from '../../ui/ChoiceSheet';
import { Icon } from '../../ui/Icon';
import { ListGroup } from '../../ui/ListGroup';
import { ListRow } from '../../ui/ListRow';
import { Row } from '../../ui/Stack';
import { SwitchRow } from '../../ui/SwitchRow';
import { Text } from '../../ui/Text';
import { useHasLargeText } from '../../ui/useHasLargeText';

const FRAME_RATE_CHOICES = FRAME_RATES.map((value) => ({ value, label: `${value} fps` }));

const START_TIMECODE_CHOICES = [
  { value: '00:00:00:00', label: '00:00:00:00', description: 'Usual in Premiere and Final Cut' },
  { value: '01:00:00:00', label: '01:00:00:00', description: 'Usual in Resolve' },
  { value: '10:00:00:00', label: '10:00:00:00', description: 'Usual for broadcast' },
];

interface ValueRowProps {
  title: string;
  value: string;
  onPress(): void;
}

function ValueRow({ title, value, onPress }: ValueRowProps): ReactElement {
  const hasLargeText = useHasLargeText();
  if (hasLargeText) return <ListRow title={title} subtitle={value} onPress={onPress} />;
  const trailing = (
    <Row gap="xs">
      <Text color="textSecondary" isTabular>
        {value}
      </Text>
      <Icon source={ChevronRight} size={18} color="textSecondary" />
    </Row>
  );
  return (
    <ListRow
      title={title}
      aria-label={`${title}, ${value}`}
      trailing={trailing}
      onPress={onPress}
    />
  );
}

/** The remembered settings of the editor's timeline. `children` is a further row. */
export function TimelineChoices({ children }: { children?: ReactNode }): ReactElement {
  const { exportChoices } = useSession().notes;
  const { editor, frameRate, prefersDropFrame, startTimecodes } = useStore(exportChoices);
  const [openSheet, setOpenSheet] = useState<'frameRate' | 'startTimecode' | null>(null);

  return (
    <>
      <ListGroup>
        <ValueRow
          title="Frame rate"
          value={`${frameRate} fps`}
          onPress={() => setOpenSheet('frameRate')}
        />
        {supportsDropFrame(frameRate) && (
          <SwitchRow
            title="Drop-frame timecode"
            subtitle="On if your timeline shows a semicolon"
            value={prefersDropFrame}
            onChange={(value) => exportChoices.setState({ prefersDropFrame: value })}
          />
        )}
        <ValueRow
          title="Start timecode"
          value={startTimecodes[editor]}
          onPress={() => setOpenSheet('startTimecode')}
        />
        {children}
      </ListGroup>
      {openSheet === 'frameRate' && (
        <ChoiceSheet
          title="Frame rate"
          choices={FRAME_RATE_CHOICES}
          value={frameRate}
          onChange={(value) => exportChoices.setState({ frameRate: value })}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {openSheet === 'startTimecode' && (
        <ChoiceSheet
          title="Start timecode"
          choices={START_TIMECODE_CHOICES}
          value={startTimecodes[editor]}
          onChange={(value) =>
            exportChoices.setState({ startTimecodes: { ...startTimecodes, [editor]: value } })
          }
          onClose={() => setOpenSheet(null)}
        />
      )}
    </>
  );
}
