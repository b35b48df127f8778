import { getNoteTime, type FieldNote, type JobSummary } from '@cuelight/domain';
import { spacing } from '@cuelight/theme';
import Keyboard from 'lucide-react-native/icons/keyboard';
import Mic from 'lucide-react-native/icons/mic';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useStampFormatter } from '../../components/notes/useStampFormatter';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';

interface NoteCardProps {
  note: FieldNote;
  job: JobSummary;
  /** The item that the note fell in. */
  contextLabel: string | null;
  isSelected: boolean;
  onPress(): void;
}

export function NoteCard({
  note,
  job,
  contextLabel,
  isSelected,
  onPress,
}: NoteCardProps): ReactElement {
  const formatStamp = useStampFormatter(job);
  const time = formatStamp(getNoteTime(note));
  const originalTime = note.shiftMinutes === 0 ? null : formatStamp(note.capturedAt);
  const text = note.text || 'Marked moment. Tap to add words.';
  const labels = [time, originalTime, contextLabel, text];

  return (
    <Card
      aria-label={labels.filter(Boolean).join(', ')}
      accessibilityHint={originalTime ? 'Moved with a shift. Edits the note' : 'Edits the note'}
      isFlush
      isSelected={isSelected}
      onPress={onPress}
      style={styles.card}
    >
      <Row wraps justify="space-between" style={styles.header}>
        <Row wraps style={styles.header}>
          <Icon source={note.source === 'voice' ? Mic : Keyboard} size={15} color="primary" />
          <Text variant="label" color="primary" isTabular>
            {time}
          </Text>
          {originalTime && (
            <Text variant="caption" color="textSecondary" isTabular isStruck>
              {originalTime}
            </Text>
          )}
        </Row>
        {contextLabel && (
          <Text variant="caption" color="textSecondary" numberOfLines={1} style={styles.context}>
            {contextLabel}
          </Text>
        )}
      </Row>
      <Text color={note.text ? 'text' : 'textSecondary'}>{text}</Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.xs,
    marginBottom: spacing.sm,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
  },
  header: { maxWidth: '100%', rowGap: 0 },
  context: { flexShrink: 1 },
});
