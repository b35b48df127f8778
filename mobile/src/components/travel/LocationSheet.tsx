import { formatCoordinates, LIMITS, parseCoordinates, type Coordinates } from '@cuelight/domain';
import Building from 'lucide-react-native/icons/building-2';
import MapPin from 'lucide-react-native/icons/map-pin';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { ListGroup } from '../../ui/ListGroup';
import { ListRow } from '../../ui/ListRow';
import { Sheet } from '../../ui/Sheet';
import { Column } from '../../ui/Stack';
import { TextField } from '../../ui/TextField';
import { useHasLargeText } from '../../ui/useHasLargeText';
import { CurrentLocationRow } from './CurrentLocationRow';
import {
  AT_VENUE_CHOICE,
  buildCoordinatesChoice,
  buildPlaceChoice,
  type LocationChoice,
} from './locationChoices';
import { PlaceResults } from './PlaceResults';
import { usePlaceSearch } from './usePlaceSearch';

/** The sheet fits its content, so without a minimum the field would move as the results change. */
const MINIMUM_HEIGHT_RATIO = 0.7;

interface LocationSearchProps {
  initialQuery: string;
  near: Coordinates | null;
  canBeAtVenue: boolean;
  /** The parent must close the sheet in response. */
  onChoose(choice: LocationChoice): void;
}

function LocationSearch({
  initialQuery,
  near,
  canBeAtVenue,
  onChoose,
}: LocationSearchProps): ReactElement {
  const { height } = useWindowDimensions();
  const hasLargeText = useHasLargeText();
  const [query, setQuery] = useState(initialQuery);
  const pastedCoordinates = parseCoordinates(query);
  const searchText = pastedCoordinates ? '' : query.slice(0, LIMITS.addressCharacters);
  const search = usePlaceSearch(searchText, near);

  return (
    <Column gap="md" style={{ minHeight: height * MINIMUM_HEIGHT_RATIO }}>
      <TextField
        label="Address, town or coordinates"
        isLabelHidden
        placeholder={hasLargeText ? 'Address or town' : 'Address, town or coordinates'}
        icon={Search}
        value={query}
        onChangeText={setQuery}
        autoCorrect={false}
        returnKeyType="search"
        clearButtonMode="while-editing"
      />
      <PlaceResults
        search={search}
        onChoose={(place) => onChoose(buildPlaceChoice(place, query))}
      />
      <ListGroup>
        {pastedCoordinates && (
          <ListRow
            icon={MapPin}
            tone="travel"
            title="Use these coordinates"
            subtitle={formatCoordinates(pastedCoordinates)}
            onPress={() => onChoose(buildCoordinatesChoice(pastedCoordinates))}
          />
        )}
        <CurrentLocationRow
          onLocate={(coordinates) => onChoose(buildCoordinatesChoice(coordinates))}
        />
        {canBeAtVenue && (
          <ListRow
            icon={Building}
            title="At the venue"
            subtitle="A room or spot at the job’s venue"
            onPress={() => onChoose(AT_VENUE_CHOICE)}
          />
        )}
      </ListGroup>
    </Column>
  );
}

export function LocationSheet({
  onClose,
  ...props
}: LocationSearchProps & { onClose(): void }): ReactElement {
  return (
    <Sheet title="Set location" onClose={onClose}>
      <LocationSearch {...props} />
    </Sheet>
  );
}
