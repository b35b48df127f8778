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
  const start = item.originalStart;
  const details = [
    isRemoved ? 'Will be removed' : 'Stays',
    start !== null && formatDate(getLocalDate(start, format.timeZone), 'dayLabel'),
    shotCount > 0 && formatCount(shotCount, 'shot'),
  ];
  const action = isRemoved ? 'Keep' : 'Remove';
  const description = (
    <Column fills={!isNarrow}>
      <Text weight="semibold" isStruck={isRemoved}>
        {item.title}
      </Text>
      <Text variant="caption" color={isRemoved ? 'error' : 'textSecondary'}>
        {details.filter(Boolean).join(' · ')}
      </Text>
    </Column>
  );
  return (
    <>
      <Row gap="md" justify="space-between">
        <TimeBox
          time={start === null ? 'No time' : formatTime(start, format)}
          isStruck={isRemoved}
        />
        {!isNarrow && description}
        <Button
          label={action}
          accessibilityLabel={`${action} ${item.title}`}
          variant="text"
          isCompact
          onPress={() => onChange(item.id, !isRemoved)}
        />
      </Row>
      {isNarrow && description}
    </>
  );
}
