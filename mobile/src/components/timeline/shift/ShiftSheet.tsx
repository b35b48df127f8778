import {
  clampShiftMinutes,
  formatCount,
  formatShiftDirection,
  getScopeTotal,
  isShifted,
  NO_SHIFT,
  previewShift,
  type ShiftScope,
} from '@cuelight/domain';
import { useEffect, useState, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { useDevice } from '../../../hooks/useRuntime';
import { useTimeFormat } from '../../../hooks/useTimeFormat';
import { getJobSchedule } from '../../../store/timeline/getJobSchedule';
import type { JobData } from '../../../sync/AccountState';
import { Button } from '../../../ui/Button';
import { Sheet } from '../../../ui/Sheet';
import { useToast } from '../../../ui/ToastProvider';
import { getScopeKey, ScopePicker } from './ScopePicker';
import { ShiftPreviewCard } from './ShiftPreviewCard';
import { ShiftWheel } from './ShiftWheel';
import type { ApplyShift } from './useApplyShift';

/** Below this window height, the sheet fits only with a three-step wheel. */
const COMPACT_HEIGHT = 760;

interface ShiftSheetProps {
  jobData: JobData;
  initialScope: ShiftScope;
  onApply: ApplyShift;
  /** Also called before `onApply`. */
  onClose(): void;
}

function describeEffect(jobData: JobData, itemCount: number, isOnline: boolean): string {
  if (itemCount === 0) return 'Every item here has a fixed time, so nothing moves.';
  const moves = `Moves ${formatCount(itemCount, 'item')} with alarms and leave times.`;
  const crewCount = jobData.job.memberIds.length - 1;
  if (crewCount === 0) return moves;
  return `${moves} ${isOnline ? `Updates ${crewCount} crew.` : 'Crew get it once you’re online.'}`;
}

function ShiftForm({
  jobData,
  initialScope,
  onApply,
}: Omit<ShiftSheetProps, 'onClose'>): ReactElement {
  const { job } = jobData;
  const { timedItems } = getJobSchedule(jobData);
  const format = useTimeFormat(job.timeZone);
  const isOnline = useDevice((state) => state.isOnline);
  const { height, fontScale } = useWindowDimensions();
  const [scope, setScope] = useState(initialScope);
  const currentTotal = getScopeTotal(job, timedItems, scope);
  const [total, setTotal] = useState(currentTotal);
  const preview = previewShift(job, timedItems, scope, total);
  const change = total - currentTotal;

  function changeScope(newScope: ShiftScope): void {
    setScope(newScope);
    setTotal(clampShiftMinutes(getScopeTotal(job, timedItems, newScope) + change));
  }

  return (
    <>
      <ScopePicker timedItems={timedItems} format={format} scope={scope} onChange={changeScope} />
      <ShiftWheel
        key={getScopeKey(scope)}
        minutes={total}
        isCompact={height / fontScale < COMPACT_HEIGHT}
        onChange={setTotal}
      />
      <ShiftPreviewCard
        preview={preview}
        format={format}
        summary={describeEffect(jobData, preview.moves.length, isOnline)}
      />
      <Button
        label={change === 0 ? 'Turn the wheel to shift' : `Shift ${formatShiftDirection(change)}`}
        isDisabled={change === 0 || preview.moves.length === 0}
        onPress={() => onApply(preview.shift, `Shifted ${formatShiftDirection(change)}`)}
      />
    </>
  );
}

export function ShiftSheet({ onApply, onClose, ...props }: ShiftSheetProps): ReactElement {
  const showToast = useToast();
  // The toast of an earlier shift would cover the preview's warnings.
  useEffect(() => showToast(null), [showToast]);

  const applyAndClose: ApplyShift = (shift, message) => {
    onClose();
    onApply(shift, message);
  };
  const resetButton = isShifted(props.jobData.job) && (
    <Button
      label="Reset"
      accessibilityLabel="Reset to the original times"
      variant="text"
      isCompact
      onPress={() => applyAndClose(NO_SHIFT, 'Back to the original times')}
    />
  );
  return (
    <Sheet title="Shift the day" action={resetButton} isScrollable={false} onClose={onClose}>
      <ShiftForm {...props} onApply={applyAndClose} />
    </Sheet>
  );
}
