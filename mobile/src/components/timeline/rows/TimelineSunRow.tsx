import type { SunRow } from '@cuelight/domain';
import { radii, spacing } from '@cuelight/theme';
import Sun from 'lucide-react-native/icons/sun';
import Sunset from 'lucide-react-native/icons/sunset';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '../../../ui/Icon';
import { Row } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { createStyles } from '../../../ui/theme';
import { RowFrame, RowTime } from './RowFrame';

const SUN_EVENTS = {
  goldenHour: { title: 'Golden hour', icon: Sun },
  sunset: { title: 'Sunset', icon: Sunset },
};

export function TimelineSunRow({ row }: { row: SunRow }): ReactElement {
  const styles = useStyles();
  const { title, icon } = SUN_EVENTS[row.event.kind];
  const endLabel = row.endLabel && `until ${row.endLabel}`;
  return (
    <View
      accessible
      role="group"
      aria-label={[title, row.startLabel, row.dayLabel, endLabel].filter(Boolean).join(', ')}
    >
      <RowFrame
        marker="sun"
        time={<RowTime label={row.startLabel} color="warning" dayLabel={row.dayLabel} />}
      >
        <Row justify="space-between" wraps style={styles.card}>
          <Row style={styles.title}>
            <Icon source={icon} size={18} color="warning" />
            <Text weight="semibold" color="warning" style={styles.title}>
              {title}
            </Text>
          </Row>
          {endLabel && (
            <Text variant="caption" color="warning" isTabular>
              {endLabel}
            </Text>
          )}
        </Row>
      </RowFrame>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  card: {
    rowGap: 0,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.md - 1,
    borderRadius: radii.button,
    backgroundColor: colors.warningContainer,
  },
  title: { flexShrink: 1 },
}));
