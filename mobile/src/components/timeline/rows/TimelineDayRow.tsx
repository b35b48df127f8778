import { formatTimeZoneCity, type DayRow } from '@cuelight/domain';
import { spacing } from '@cuelight/theme';
import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useDevice } from '../../../hooks/useRuntime';
import type { JobData } from '../../../sync/AccountState';
import { IconButton } from '../../../ui/IconButton';
import { SCREEN_MARGIN } from '../../../ui/Screen';
import { Row } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { createStyles } from '../../../ui/theme';

export const DAY_ROW_HEIGHT = 44;

export function TimelineDayRow({ row, jobData }: { row: DayRow; jobData: JobData }): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const { job, role } = jobData;
  const isOtherZone = useDevice((state) => state.timeZone !== job.timeZone);
  return (
    <Row style={styles.row}>
      <Row fills wraps justify="space-between" style={styles.labels}>
        <Text role="heading" variant="overline" color="textSecondary" maxFontSizeMultiplier={1.3}>
          {row.title}
        </Text>
        {isOtherZone && (
          <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={1.3}>
            {formatTimeZoneCity(job.timeZone)} time
          </Text>
        )}
      </Row>
      {role === 'owner' && (
        <IconButton
          icon={Plus}
          label={`Add an item on ${row.title}`}
          variant="plain"
          color="primary"
          onPress={() => navigation.navigate('ItemEditor', { jobId: job.id, date: row.date })}
        />
      )}
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  row: {
    minHeight: DAY_ROW_HEIGHT,
    gap: spacing.xs,
    paddingHorizontal: SCREEN_MARGIN,
    backgroundColor: colors.background,
  },
  labels: { rowGap: 0 },
}));
