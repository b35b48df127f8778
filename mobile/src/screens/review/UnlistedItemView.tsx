import {
  formatCount,
  formatDate,
  formatTime,
  getLocalDate,
  type Review,
  type TimeFormat,
} from '@cuelight/domain';
import type { ReactElement } from 'react';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import { Button } from '../../ui/Button';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { TimeBox } from './TimeBox';

interface UnlistedItemViewProps {
  unlistedItem: Review['unlistedItems'][number];
  shotCount: number;
  format: TimeFormat;
  onChange(itemId: string, isRemoved: boolean): void;
}

export function UnlistedItemView({
  unlistedItem: { item, isRemoved },
  shotCount,
  format,
  onChange,
}: UnlistedItemViewProps): ReactElement {
  const isNarrow = useIsNarrowLayout();
  const Stack = isNarrow ? Column : Row;
  const start = item.originalStart;
  const details = [
    isRemoved ? 'Will be removed' : 'Stays',
    start !== null && formatDate(getLocalDate(start, format.timeZone), 'dayLabel'),
    shotCount > 0 && formatCount(shotCount, 'shot'),
  ];
  const action = isRemoved ? 'Keep' : 'Remove';
  return (
    <Stack gap={isNarrow ? 'xs' : 'md'} align={isNarrow ? 'flex-start' : 'center'}>
      <TimeBox time={start === null ? 'No time' : formatTime(start, format)} isStruck={isRemoved} />
      <Column fills={!isNarrow}>
        <Text weight="semibold" isStruck={isRemoved}>
          {item.title}
        </Text>
        <Text variant="caption" color={isRemoved ? 'error' : 'textSecondary'}>
          {details.filter(Boolean).join(' · ')}
        </Text>
      </Column>
      <Button
        label={action}
        accessibilityLabel={`${action} ${item.title}`}
        variant="text"
        isCompact
        onPress={() => onChange(item.id, !isRemoved)}
      />
    </Stack>
  );
}
