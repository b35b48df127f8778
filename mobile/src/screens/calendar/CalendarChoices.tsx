import { MAXIMUM_SELECTED_CALENDARS, type Calendar } from '@cuelight/domain';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { CheckMark } from '../../ui/CheckMark';
import { ListGroup } from '../../ui/ListGroup';
import { ListRow } from '../../ui/ListRow';
import { Text } from '../../ui/Text';
import { useColors } from '../../ui/theme';

interface CalendarChoicesProps {
  calendars: Calendar[];
  /** The calendar whose change is being saved. */
  changingId: string | null;
  isDisabled: boolean;
  onChange(changedId: string, selectedIds: string[]): void;
}

export function CalendarChoices({
  calendars,
  changingId,
  isDisabled,
  onChange,
}: CalendarChoicesProps): ReactElement {
  const colors = useColors();
  const selectedIds = calendars.filter(({ isSelected }) => isSelected).map(({ id }) => id);
  const isAtLimit = selectedIds.length >= MAXIMUM_SELECTED_CALENDARS;
  return (
    <>
      <ListGroup>
        {calendars.map(({ id, name, isPrimary, isSelected }) => (
          <ListRow
            key={id}
            role="checkbox"
            aria-checked={isSelected}
            title={name}
            subtitle={isPrimary ? 'Main calendar' : undefined}
            disabled={id !== changingId && (isDisabled || (isAtLimit && !isSelected))}
            leading={<CheckMark isChecked={id === changingId ? !isSelected : isSelected} />}
            trailing={
              id === changingId ? <ActivityIndicator aria-hidden color={colors.primary} /> : null
            }
            onPress={() =>
              onChange(
                id,
                isSelected
                  ? selectedIds.filter((selectedId) => selectedId !== id)
                  : [...selectedIds, id],
              )
            }
          />
        ))}
      </ListGroup>
      <Text variant="caption" color="textSecondary">
        {isAtLimit && `You can sync up to ${MAXIMUM_SELECTED_CALENDARS} calendars. `}
        Unticking a calendar removes its upcoming jobs, except those you’ve worked on.
      </Text>
    </>
  );
}
