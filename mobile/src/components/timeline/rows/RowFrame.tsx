import { radii, spacing, type ColorName } from '@cuelight/theme';
import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useDevice } from '../../../hooks/useRuntime';
import { SCREEN_MARGIN } from '../../../ui/Screen';
import { Text } from '../../../ui/Text';
import { createStyles } from '../../../ui/theme';

/** Times scale less than titles, so that a title keeps most of a narrow screen. */
const MAXIMUM_TIME_SCALE = 1.5;
const TIME_COLUMN_WIDTH = { twentyFourHour: 52, twelveHour: 72 };
/** At a font scale of 1. In less, long words break, so the time goes above the content. */
const MINIMUM_CONTENT_WIDTH = 140;
const RAIL_WIDTH = 30;
const MARKER_SIZE = 12;
const MARKER_TOP = 19;

export type Marker = 'past' | 'current' | 'upcoming' | 'untimed' | 'sun';

interface RowFrameProps {
  time?: ReactNode;
  /** Without one, the rail is dashed, as for a drive. */
  marker?: Marker;
  children: ReactNode;
}

/** The three columns that every row shares: its time, the rail and its content. */
export function RowFrame({ time, marker, children }: RowFrameProps): ReactElement {
  const styles = useStyles();
  const uses24HourClock = useDevice((state) => state.uses24HourClock);
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const scale = Math.min(fontScale, MAXIMUM_TIME_SCALE);
  const width = TIME_COLUMN_WIDTH[uses24HourClock ? 'twentyFourHour' : 'twelveHour'] * scale;
  const contentWidth = windowWidth - 2 * SCREEN_MARGIN - RAIL_WIDTH - width;
  const hasTimeColumn = contentWidth / fontScale >= MINIMUM_CONTENT_WIDTH;
  return (
    <View style={styles.frame}>
      {hasTimeColumn && <View style={[styles.time, { width }]}>{time}</View>}
      <View style={styles.rail}>
        {marker ? (
          <>
            <View style={styles.line} />
            <View style={[styles.marker, styles[marker]]} />
          </>
        ) : (
          <View style={styles.dashes}>
            {[0, 1, 2, 3, 4].map((index) => (
              <View key={index} style={styles.dash} />
            ))}
          </View>
        )}
      </View>
      <View style={styles.content}>
        {!hasTimeColumn && time && <View style={styles.timeAbove}>{time}</View>}
        {children}
      </View>
    </View>
  );
}

interface RowTimeProps {
  label: string;
  color: ColorName;
  originalLabel?: string | null;
  dayLabel: string | null;
}

export function RowTime({ label, color, originalLabel, dayLabel }: RowTimeProps): ReactElement {
  const uses24HourClock = useDevice((state) => state.uses24HourClock);
  const shared = {
    align: 'right',
    isTabular: true,
    maxFontSizeMultiplier: MAXIMUM_TIME_SCALE,
  } as const;
  return (
    <>
      <Text {...shared} variant={uses24HourClock ? 'headline' : 'body'} weight="bold" color={color}>
        {label}
      </Text>
      {originalLabel && (
        <Text {...shared} variant="caption" color="textSecondary" isStruck>
          {originalLabel}
        </Text>
      )}
      {dayLabel && (
        <Text {...shared} variant="tiny" color="textSecondary">
          {dayLabel}
        </Text>
      )}
    </>
  );
}

const useStyles = createStyles((colors) => ({
  frame: { flexDirection: 'row', paddingHorizontal: SCREEN_MARGIN },
  time: { alignItems: 'flex-end', paddingTop: 14 },
  timeAbove: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
    paddingTop: spacing.sm,
    paddingLeft: spacing.md,
  },
  rail: { width: RAIL_WIDTH, alignItems: 'center' },
  line: { position: 'absolute', top: 0, bottom: 0, width: 2, backgroundColor: colors.border },
  dashes: { flex: 1, justifyContent: 'space-evenly' },
  dash: { width: 2, height: 5, borderRadius: 1, backgroundColor: colors.travel },
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    marginTop: MARKER_TOP,
    borderRadius: radii.pill,
  },
  past: { backgroundColor: colors.textSecondary },
  current: { backgroundColor: colors.primary, boxShadow: `0 0 0 4px ${colors.primaryContainer}` },
  upcoming: {
    borderWidth: 2,
    borderColor: colors.textSecondary,
    backgroundColor: colors.background,
  },
  untimed: { backgroundColor: colors.border },
  sun: { backgroundColor: colors.sun },
  content: { flex: 1, paddingVertical: spacing.xs - 1 },
}));
