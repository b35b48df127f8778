import { formatTime, formatTimeZoneCity, MINUTE_MS, searchTimeZones } from '@cuelight/domain';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useNow } from '../../hooks/useNow';
import { useTimeFormat } from '../../hooks/useTimeFormat';
import { CheckMark } from '../../ui/CheckMark';
import { ListGroup } from '../../ui/ListGroup';
import { ListRow } from '../../ui/ListRow';
import { Sheet } from '../../ui/Sheet';
import { Column } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { TextField } from '../../ui/TextField';

const MAXIMUM_RESULT_COUNT = 20;

interface TimeZoneSheetProps {
  value: string;
  onChange(timeZone: string): void;
  onClose(): void;
}

function TimeZoneSearch({ value, onChange, onClose }: TimeZoneSheetProps): ReactElement {
  const phoneFormat = useTimeFormat();
  const now = useNow(MINUTE_MS);
  const [query, setQuery] = useState('');
  const timeZones =
    query.trim() === ''
      ? [...new Set([value, phoneFormat.timeZone])]
      : searchTimeZones(query).slice(0, MAXIMUM_RESULT_COUNT);

  function describeTimeZone(timeZone: string): string {
    const region = timeZone === phoneFormat.timeZone ? 'This phone' : timeZone.split('/')[0];
    return `${region} · ${formatTime(now, { ...phoneFormat, timeZone })} now`;
  }

  return (
    <Column gap="md" style={styles.content}>
      <TextField
        label="Search time zones"
        isLabelHidden
        icon={Search}
        placeholder="Search for a city"
        value={query}
        onChangeText={setQuery}
        autoCorrect={false}
        returnKeyType="search"
      />
      {timeZones.length === 0 ? (
        <Text color="textSecondary" align="center">
          No time zone has that name. Try the nearest capital or big city.
        </Text>
      ) : (
        <ListGroup>
          {timeZones.map((timeZone) => (
            <ListRow
              key={timeZone}
              role="radio"
              aria-checked={timeZone === value}
              title={formatTimeZoneCity(timeZone)}
              subtitle={describeTimeZone(timeZone)}
              trailing={<CheckMark shape="radio" isChecked={timeZone === value} />}
              onPress={() => {
                onChange(timeZone);
                onClose();
              }}
            />
          ))}
        </ListGroup>
      )}
    </Column>
  );
}

export function TimeZoneSheet(props: TimeZoneSheetProps): ReactElement {
  return (
    <Sheet title="Time zone of the venue" onClose={props.onClose}>
      <TimeZoneSearch {...props} />
    </Sheet>
  );
}

// A constant height keeps the search field still while the results change.
const styles = StyleSheet.create({ content: { minHeight: 280 } });
