import { MINUTE_MS, type TravelLeg } from '@cuelight/domain';
import Car from 'lucide-react-native/icons/car';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import { useNow } from '../../hooks/useNow';
import { useDevice } from '../../hooks/useRuntime';
import { useTimeFormat } from '../../hooks/useTimeFormat';
import type { JobData } from '../../sync/AccountState';
import { Chip } from '../../ui/Chip';
import { Icon } from '../../ui/Icon';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import { formatDriveLabel, listLegCaveats } from './describeLeg';
import { DriveSheet } from './DriveSheet';
import { useDirections } from './useDirections';

interface DriveChipProps {
  jobData: JobData;
  leg: TravelLeg;
}

/** The leave time for `leg`. A tap opens directions; the pencil opens the drive time. */
export function DriveChip({ jobData, leg }: DriveChipProps): ReactElement {
  const { drive, itemId, itemTitle } = leg;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isNarrow = useIsNarrowLayout();
  const now = useNow(MINUTE_MS);
  const format = useTimeFormat(jobData.job.timeZone);
  const isOnline = useDevice((state) => state.isOnline);
  const isLocationAllowed = useDevice((state) => state.permissions.location === 'granted');
  const isAlarmOff = jobData.alarmOverrides.some(({ id, isOff }) => id === itemId && isOff);
  const openDirections = useDirections(leg.destination);
  const openSheet = (): void => setIsSheetOpen(true);
  const caveats = listLegCaveats(leg, { now, isOnline, isLocationAllowed, isAlarmOff });
  const label = drive ? formatDriveLabel(drive, format, { now, isNarrow }) : 'Add drive time';
  const isDue = drive !== null && drive.leaveAt <= now;

  return (
    <Column>
      <Row style={styles.controls}>
        <Touchable
          aria-label={`${label}, ${drive && openDirections ? 'directions ' : ''}to ${itemTitle}`}
          onPress={(drive && openDirections) ?? openSheet}
          style={styles.chip}
        >
          <Chip
            icon={isNarrow ? undefined : Car}
            label={label}
            tone={isDue ? 'warning' : 'travel'}
          />
        </Touchable>
        {drive && (
          <Touchable
            aria-label={`Change drive time to ${itemTitle}`}
            onPress={openSheet}
            style={styles.edit}
          >
            <Icon source={Pencil} size={15} color="textSecondary" />
          </Touchable>
        )}
      </Row>
      {caveats.length > 0 && (
        <Text
          variant="caption"
          color="textSecondary"
          maxFontSizeMultiplier={1.5}
          style={styles.caveats}
        >
          {caveats.join(' · ')}
        </Text>
      )}
      {isSheetOpen && (
        <DriveSheet jobData={jobData} leg={leg} onClose={() => setIsSheetOpen(false)} />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  controls: { gap: 0 },
  chip: { flexShrink: 1, alignItems: 'flex-start', paddingVertical: 6 },
  edit: { alignItems: 'center' },
  caveats: { marginTop: -4, marginBottom: 6 },
});
