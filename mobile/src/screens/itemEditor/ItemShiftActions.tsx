import {
  formatShiftDirection,
  formatShiftWarning,
  getStartsNowTotal,
  HOUR_MS,
  MINUTE_MS,
  previewShift,
  type ShiftScope,
  type TimedItem,
} from '@cuelight/domain';
import { useNavigation } from '@react-navigation/native';
import History from 'lucide-react-native/icons/history';
import Play from 'lucide-react-native/icons/play';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ShiftSheet } from '../../components/timeline/shift/ShiftSheet';
import { useApplyShift, type ApplyShift } from '../../components/timeline/shift/useApplyShift';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import { useNow } from '../../hooks/useNow';
import { useTimeFormat } from '../../hooks/useTimeFormat';
import { getJobSchedule } from '../../store/timeline/getJobSchedule';
import type { JobData } from '../../sync/AccountState';
import { Button } from '../../ui/Button';
import { useConfirm } from '../../ui/ConfirmProvider';
import { Row } from '../../ui/Stack';

/** Further from the item's start than this, a tap on "Starts now" is more likely a mistake. */
const STARTS_NOW_WINDOW_MS = 6 * HOUR_MS;

interface ItemShiftActionsProps {
  jobData: JobData;
  /** Must not be fixed. */
  timedItem: TimedItem;
  isDisabled: boolean;
}

/** Shifts this item and the following ones, then returns to the previous screen. */
export function ItemShiftActions({
  jobData,
  timedItem,
  isDisabled,
}: ItemShiftActionsProps): ReactElement {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const applyShift = useApplyShift(jobData);
  const { job } = jobData;
  const format = useTimeFormat(job.timeZone);
  const now = useNow(MINUTE_MS);
  // Without their icons, the two buttons fit on one line.
  const hasIcons = !useIsNarrowLayout();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const scope: ShiftScope = { kind: 'from', itemId: timedItem.item.id };
  const isNear = Math.abs(now - timedItem.start) <= STARTS_NOW_WINDOW_MS;
  const startsNowTotal = isNear ? getStartsNowTotal(timedItem, now) : null;

  const applyAndLeave: ApplyShift = (shift, message) => {
    navigation.goBack();
    applyShift(shift, message);
  };

  async function startNow(total: number): Promise<void> {
    const { shift, warnings } = previewShift(job, getJobSchedule(jobData).timedItems, scope, total);
    const change = formatShiftDirection(total - timedItem.shiftMinutes);
    const isConfirmed =
      warnings.length === 0 ||
      (await confirm({
        title: `Shift ${change}?`,
        message: warnings.map((warning) => `${formatShiftWarning(warning, format)}.`).join('\n'),
        confirmLabel: 'Shift anyway',
      }));
    if (isConfirmed) applyAndLeave(shift, `Shifted ${change}`);
  }

  return (
    <Row wraps>
      {startsNowTotal !== null && (
        <Button
          label="Starts now"
          icon={hasIcons ? Play : undefined}
          variant="soft"
          isCompact
          isDisabled={isDisabled}
          onPress={() => void startNow(startsNowTotal)}
          style={styles.button}
        />
      )}
      <Button
        label="Shift from here"
        isCompact
        isDisabled={isDisabled}
        icon={hasIcons ? History : undefined}
        variant="soft"
        onPress={() => setIsSheetOpen(true)}
        style={styles.button}
      />
      {isSheetOpen && (
        <ShiftSheet
          jobData={jobData}
          initialScope={scope}
          onApply={applyAndLeave}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
