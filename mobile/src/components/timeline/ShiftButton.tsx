import { findNextMovableItem, formatShift, MINUTE_MS } from '@cuelight/domain';
import History from 'lucide-react-native/icons/history';
import { useState, type ReactElement } from 'react';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import { useClockSelector } from '../../hooks/useNow';
import { getJobSchedule } from '../../store/timeline/getJobSchedule';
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
  const shiftMinutes = useClockSelector(
    MINUTE_MS,
    (now) => findNextMovableItem(timedItems, now)?.shiftMinutes ?? null,
  );
  if (shiftMinutes === null) return null;

  const shiftLabel = shiftMinutes === 0 ? null : formatShift(shiftMinutes);
  if (jobData.role === 'crew') {
    return shiftLabel && !isNarrow ? (
      <Chip icon={History} tone="primary" label={shiftLabel} />
    ) : null;
  }
  const accessibilityLabel = shiftLabel ? `Shift the day, now ${shiftLabel}` : 'Shift the day';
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
          initialScope={{ kind: 'job' }}
          onApply={applyShift}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
