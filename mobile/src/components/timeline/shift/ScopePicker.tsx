import {
  findCurrentEventDay,
  findNextMovableItem,
  formatDate,
  formatTimeFromDate,
  getEventDays,
  isMovable,
  type ShiftScope,
  type TimedItem,
  type TimeFormat,
} from '@cuelight/domain';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useServices } from '../../../hooks/useRuntime';
import { IconButton } from '../../../ui/IconButton';
import { SegmentedControl } from '../../../ui/SegmentedControl';
import { Column, Row } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';

const SCOPE_SEGMENTS = [
  { value: 'job', label: 'Whole job' },
  { value: 'day', label: 'This day' },
  { value: 'from', label: 'From an item' },
] as const;

interface ScopeOption {
  scope: ShiftScope;
  label: string;
}

interface ScopePickerProps {
  /** Must hold a movable item. */
  timedItems: readonly TimedItem[];
  format: TimeFormat;
  scope: ShiftScope;
  onChange(scope: ShiftScope): void;
}

export function getScopeKey(scope: ShiftScope): string {
  if (scope.kind === 'job') return scope.kind;
  return scope.kind === 'day' ? scope.date : scope.itemId;
}

export function ScopePicker({
  timedItems,
  format,
  scope,
  onChange,
}: ScopePickerProps): ReactElement {
  const { clock } = useServices();
  const days = useMemo(() => getEventDays(timedItems, format.timeZone), [timedItems, format]);
  const options = useMemo((): ScopeOption[] => {
    if (scope.kind === 'job') return [];
    if (scope.kind === 'day') {
      return days.map(({ date }) => ({
        scope: { kind: 'day', date },
        label: formatDate(date, 'long'),
      }));
    }
    return timedItems.filter(isMovable).map(({ item, start }) => ({
      scope: { kind: 'from', itemId: item.id },
      label: `${formatTimeFromDate(start, null, format)} · ${item.title}`,
    }));
  }, [scope.kind, days, timedItems, format]);

  function selectKind(kind: ShiftScope['kind']): void {
    const day = findCurrentEventDay(days, clock.now());
    const nextItem = findNextMovableItem(timedItems, clock.now());
    if (kind === 'job') onChange({ kind });
    else if (kind === 'day' && day) onChange({ kind, date: day.date });
    else if (kind === 'from' && nextItem) onChange({ kind, itemId: nextItem.item.id });
  }

  const index = options.findIndex((option) => getScopeKey(option.scope) === getScopeKey(scope));
  const previous = options[index - 1];
  const next = options[index + 1];
  const noun = scope.kind === 'day' ? 'day' : 'item';
  return (
    <Column gap="xs">
      <SegmentedControl
        label="What to shift"
        segments={SCOPE_SEGMENTS}
        value={scope.kind}
        onChange={selectKind}
      />
      {options.length > 1 && (
        <Row>
          <IconButton
            icon={ChevronLeft}
            label={`Previous ${noun}`}
            variant="plain"
            isDisabled={!previous}
            onPress={() => previous && onChange(previous.scope)}
          />
          <Text
            aria-live="polite"
            weight="semibold"
            align="center"
            numberOfLines={1}
            maxFontSizeMultiplier={1.2}
            style={styles.label}
          >
            {options[index]?.label}
          </Text>
          <IconButton
            icon={ChevronRight}
            label={`Next ${noun}`}
            variant="plain"
            isDisabled={!next}
            onPress={() => next && onChange(next.scope)}
          />
        </Row>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ label: { flex: 1 } });
