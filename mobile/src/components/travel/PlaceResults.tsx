import type { Place } from '@cuelight/domain';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import MapIcon from 'lucide-react-native/icons/map';
import MapPin from 'lucide-react-native/icons/map-pin';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { ListGroup } from '../../ui/ListGroup';
import { ListRow } from '../../ui/ListRow';
import { ErrorNotice, Notice } from '../../ui/Notice';
import { Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { useColors } from '../../ui/theme';
import type { PlaceSearch } from './usePlaceSearch';

interface PlaceResultsProps {
  search: PlaceSearch;
  maximumCount?: number;
  onChoose(place: Place): void;
}

function SearchProgress(): ReactElement {
  const colors = useColors();
  return (
    <Row role="status">
      <ActivityIndicator aria-hidden color={colors.textSecondary} />
      <Text variant="caption" color="textSecondary">
        Searching…
      </Text>
    </Row>
  );
}

function describePlace({ area, isApproximate }: Place): string {
  return [isApproximate && 'Town only', area].filter(Boolean).join(' · ');
}

/** Nothing is chosen for the user, because even a single match can be the wrong place. */
export function PlaceResults({
  search,
  maximumCount,
  onChoose,
}: PlaceResultsProps): ReactElement | null {
  switch (search.status) {
    case 'idle':
      return null;
    case 'loading':
      return <SearchProgress />;
    case 'offline':
      return (
        <Notice
          icon={CloudOff}
          message="Search needs signal. Your location and pasted coordinates work offline."
        />
      );
    case 'failed':
      return (
        <ErrorNotice
          message={search.message}
          action={{ label: 'Try again', onPress: search.retry }}
        />
      );
    case 'found':
      if (search.places.length === 0) {
        return (
          <Notice
            icon={SearchX}
            message="No match. Try the nearest town, or paste coordinates from your maps app."
          />
        );
      }
      return (
        <>
          <ListGroup>
            {search.places.slice(0, maximumCount).map((place, index) => (
              <ListRow
                key={index}
                icon={place.isApproximate ? MapIcon : MapPin}
                tone="travel"
                title={place.name}
                subtitle={describePlace(place)}
                onPress={() => onChoose(place)}
              />
            ))}
          </ListGroup>
          {maximumCount === undefined && search.places.length > 1 && (
            <Text variant="caption" color="textSecondary">
              Not listed? Add the state or country.
            </Text>
          )}
        </>
      );
  }
}
