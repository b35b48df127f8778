import {
  formatCoordinates,
  parseCoordinates,
  type Coordinates,
  type LocationValue,
} from '@cuelight/domain';
import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinCheck from 'lucide-react-native/icons/map-pin-check';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../ui/IconButton';
import { TextField } from '../../ui/TextField';
import { applyLocationChoice, type LocationChoice } from './locationChoices';
import { LocationSheet } from './LocationSheet';
import { usePlaceSearch } from './usePlaceSearch';

const STATUS_HINTS: Record<LocationValue['status'], string> = {
  exact: 'On the map.',
  approximate: 'Town only. Drive times are to the centre of town.',
  atVenue: 'At the venue.',
  unresolved: 'Tap the pin to put it on the map for drive times.',
};

interface LocationFieldProps {
  label: string;
  value: LocationValue;
  onChange(value: LocationValue): void;
  /** Search results near it come first. */
  near?: Coordinates | null;
  canBeAtVenue?: boolean;
  /** Receives the zone of a position that the user has just chosen. */
  onSuggestTimeZone?(timeZone: string): void;
  placeholder?: string;
  errorMessage?: string | null;
}

export function LocationField({
  value,
  onChange,
  near = null,
  canBeAtVenue = false,
  onSuggestTimeZone,
  ...fieldProps
}: LocationFieldProps): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const lastResolvedValue = useRef(value);

  // Pasted coordinates and the current location have no zone until the server supplies it.
  const [zoneQuery, setZoneQuery] = useState('');
  const zoneSearch = usePlaceSearch(onSuggestTimeZone ? zoneQuery : '', null);
  const foundZone = zoneSearch.status === 'found' ? zoneSearch.places[0]?.timeZone : null;
  useEffect(() => {
    if (!foundZone) return;
    setZoneQuery('');
    onSuggestTimeZone?.(foundZone);
  }, [foundZone, onSuggestTimeZone]);

  function chooseLocation(choice: LocationChoice): void {
    const { coordinates, timeZone } = choice;
    onChange(applyLocationChoice(value, choice));
    if (timeZone) onSuggestTimeZone?.(timeZone);
    setZoneQuery(coordinates && !timeZone ? formatCoordinates(coordinates) : '');
    setIsSheetOpen(false);
  }

  /** New text drops the position, which would give a leave time to the wrong place. */
  function changeText(text: string): void {
    if (value.status !== 'unresolved') lastResolvedValue.current = value;
    const coordinates = parseCoordinates(text);
    setZoneQuery(coordinates ? formatCoordinates(coordinates) : '');
    if (coordinates) {
      const isLink = text.includes('://');
      onChange({
        text: isLink ? formatCoordinates(coordinates) : text,
        coordinates,
        status: 'exact',
      });
    } else if (text.trim() === lastResolvedValue.current.text.trim()) {
      onChange({ ...lastResolvedValue.current, text });
    } else {
      onChange({ text, coordinates: null, status: 'unresolved' });
    }
  }

  const isResolved = value.status !== 'unresolved';
  return (
    <>
      <TextField
        {...fieldProps}
        value={value.text}
        onChangeText={changeText}
        hint={isResolved || value.text ? STATUS_HINTS[value.status] : undefined}
        autoCorrect={false}
        trailing={
          <View style={styles.pin}>
            <IconButton
              icon={isResolved ? MapPinCheck : MapPin}
              label="Find on the map"
              variant="plain"
              color="primary"
              onPress={() => setIsSheetOpen(true)}
            />
          </View>
        }
      />
      {isSheetOpen && (
        <LocationSheet
          initialQuery={value.text}
          near={near}
          canBeAtVenue={canBeAtVenue}
          onChoose={chooseLocation}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ pin: { marginRight: -10, marginLeft: -8 } });
