import {
  formatShiftWarning,
  formatTime,
  formatTimeFromDate,
  moveInterval,
  type ItemMove,
  type ShiftPreview,
  type TimeFormat,
} from '@cuelight/domain';
import { radii, spacing } from '@cuelight/theme';
import Sunset from 'lucide-react-native/icons/sunset';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useIsNarrowLayout } from '../../../hooks/useIsNarrowLayout';
import { Icon } from '../../../ui/Icon';
import { Divider } from '../../../ui/ListGroup';
import { Column, Row } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { createStyles } from '../../../ui/theme';

/** The sheet does not scroll, because the wheel does. */
const COMPACT_TEXT = { maxFontSizeMultiplier: 1.2 };
const MAXIMUM_VISIBLE_WARNINGS = 2;

interface MoveRowProps {
  label: string;
  move: ItemMove;
  format: TimeFormat;
}

function MoveRow({ label, move, format }: MoveRowProps): ReactElement {
  const styles = useStyles();
  const isNarrow = useIsNarrowLayout();
  const { item, start } = move.timedItem;
  const movedStart = moveInterval(move.timedItem, move.minutes).start;
  const newTime = formatTimeFromDate(movedStart, null, format);
  const originalStart = item.originalStart ?? start;
  return (
    <Row
      accessible
      role="group"
      aria-label={`${label}: ${item.title}, ${newTime}`}
      style={styles.move}
    >
      <Text {...COMPACT_TEXT} variant="overline" color="textSecondary" style={styles.position}>
        {label}
      </Text>
      <Text {...COMPACT_TEXT} weight="semibold" numberOfLines={1} style={styles.fill}>
        {item.title}
      </Text>
      {movedStart !== originalStart && !isNarrow && (
        <Text {...COMPACT_TEXT} variant="caption" color="textSecondary" isTabular isStruck>
          {formatTime(originalStart, format)}
        </Text>
      )}
      <Text {...COMPACT_TEXT} weight="bold" isTabular>
        {newTime}
      </Text>
    </Row>
  );
}

interface ShiftPreviewCardProps {
  preview: ShiftPreview;
  format: TimeFormat;
  /** Shown while there is no warning. */
  summary: string;
}

export function ShiftPreviewCard({
  preview,
  format,
  summary,
}: ShiftPreviewCardProps): ReactElement {
  const styles = useStyles();
  const { moves, warnings } = preview;
  const firstMove = moves[0];
  const lastMove = moves.at(-1);
  const hiddenCount = warnings.length - MAXIMUM_VISIBLE_WARNINGS;
  return (
    <Column gap="sm">
      {firstMove && lastMove && (
        <View style={styles.card}>
          <MoveRow label={moves.length > 1 ? 'First' : 'Only'} move={firstMove} format={format} />
          {moves.length > 1 && (
            <>
              <Divider />
              <MoveRow label="Last" move={lastMove} format={format} />
            </>
          )}
        </View>
      )}
      <Column gap="xs" justify="center" aria-live="polite" style={styles.warnings}>
        {warnings.slice(0, MAXIMUM_VISIBLE_WARNINGS).map((warning, index) => (
          <Row key={index}>
            <Icon source={'sunset' in warning ? Sunset : TriangleAlert} size={16} color="warning" />
            <Text
              {...COMPACT_TEXT}
              variant="caption"
              weight="medium"
              color="warning"
              numberOfLines={2}
              style={styles.fill}
            >
              {formatShiftWarning(warning, format)}
            </Text>
          </Row>
        ))}
        {hiddenCount > 0 && (
          <Text {...COMPACT_TEXT} variant="label" color="warning" align="center">
            and {hiddenCount} more
          </Text>
        )}
        {warnings.length === 0 && (
          <Text {...COMPACT_TEXT} variant="caption" color="textSecondary" align="center">
            {summary}
          </Text>
        )}
      </Column>
    </Column>
  );
}

const useStyles = createStyles((colors) => ({
  card: { borderRadius: radii.button, backgroundColor: colors.background },
  move: { paddingHorizontal: 14, paddingVertical: spacing.sm + 2 },
  position: { minWidth: 38 },
  fill: { flex: 1 },
  // Two lines are reserved, so that a warning does not move the wheel during a drag.
  warnings: { minHeight: 40 },
}));
