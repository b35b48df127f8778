import { findNextMovableItem, formatShift, MINUTE_MS, type ShiftScope } from '@cuelight/domain';
import History from 'lucide-react-native/icons/history';
import { useState, type ReactElement } from 'react';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import { useClockSelector } from '../../hooks/useNow';
import { findTimedItem, getJobSchedule } from '../../store/timeline/getJobSchedule';
import type { JobData } from '../../sync/AccountState';
import { Button } from '../../ui/Button';
import { Chip } from '../../ui/Chip';
import { IconButton } from '../../ui/IconButton';
import { ShiftSheet } from './shift/ShiftSheet';
import { useApplyShift } from './shift/useApplyShift';

/** Shows how far the next item is shifted. For the owner it opens the shift sheet. */
export function ShiftButton({ jobData }: { jobData: JobData }): ReactElement | null {
  const { timedItems } = getJobSchedule(jobData);
  const applyShift = useApplyShift(jobData);
  const isNarrow = useIsNarrowLayout();
  const [isOpen, setIsOpen] = useState(false);
  const nextItemId = useClockSelector(
    MINUTE_MS,
    (now) => findNextMovableItem(timedItems, now)?.item.id ?? null,
  );
  const nextItem = nextItemId === null ? null : findTimedItem(jobData, nextItemId);
  if (!nextItem) return null;
  const { item, shiftMinutes } = nextItem;

  const shiftLabel = shiftMinutes === 0 ? null : formatShift(shiftMinutes);
  if (jobData.role === 'crew') {
    return shiftLabel && !isNarrow ? (
      <Chip icon={History} tone="primary" label={shiftLabel} />
    ) : null;
  }
  const accessibilityLabel = shiftLabel ? `Shift the day, now ${shiftLabel}` : 'Shift the day';
  // The wheel opens on the total that the button shows, so that the user does not add it twice.
  const initialScope: ShiftScope =
    shiftMinutes === jobData.job.shiftMinutes ? { kind: 'job' } : { kind: 'from', itemId: item.id };
  const openSheet = (): void => setIsOpen(true);
  return (
    <>
      {isNarrow ? (
        <IconButton icon={History} label={accessibilityLabel} color="primary" onPress={openSheet} />
      ) : (
        <Button
          label={shiftLabel ?? 'Shift'}
          accessibilityLabel={accessibilityLabel}
          icon={History}
          variant="soft"
          isCompact
          onPress={openSheet}
        />
      )}
      {isOpen && (
        <ShiftSheet
          jobData={jobData}
          initialScope={initialScope}
          onApply={applyShift}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
