import {
  EMPTY_LOCATION,
  formatCount,
  getVenueLocation,
  isLikelyAddress,
  listUnresolvedLocations,
  type Coordinates,
  type UnresolvedLocation,
} from '@cuelight/domain';
import { spacing } from '@cuelight/theme';
import { useNavigation } from '@react-navigation/native';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useState, type ReactElement } from 'react';
import { useSession } from '../../hooks/useSession';
import { resolveItemLocations } from '../../store/travel/travelActions';
import type { JobData } from '../../sync/AccountState';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { Sheet } from '../../ui/Sheet';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { createStyles } from '../../ui/theme';
import { useToast } from '../../ui/ToastProvider';
import { AT_VENUE_CHOICE, buildPlaceChoice, type LocationChoice } from './locationChoices';
import { LocationSheet } from './LocationSheet';
import { PlaceResults } from './PlaceResults';
import { usePlaceSearch } from './usePlaceSearch';

/** The next ones appear as these are resolved, which also bounds the geocoding requests. */
const VISIBLE_LOCATION_COUNT = 8;
const SUGGESTION_COUNT = 2;

interface LocationEntryProps {
  location: UnresolvedLocation;
  near: Coordinates | null;
  onChoose(choice: LocationChoice): void;
  onSearch(): void;
}

/** "Ceremony" or "Ceremony and 2 more". */
function summarizeNames([firstName = '', ...otherNames]: string[]): string {
  return otherNames.length === 0 ? firstName : `${firstName} and ${otherNames.length} more`;
}

function LocationEntry({ location, near, onChoose, onSearch }: LocationEntryProps): ReactElement {
  const { text, items } = location;
  const search = usePlaceSearch(isLikelyAddress(text) ? text : '', near);
  const styles = useStyles();
  return (
    <Column gap="sm" style={styles.entry}>
      <Column>
        <Text variant="headline">{text}</Text>
        <Text variant="caption" color="textSecondary">
          {summarizeNames(items.map(({ title }) => title))}
        </Text>
      </Column>
      <PlaceResults
        search={search}
        maximumCount={SUGGESTION_COUNT}
        onChoose={(place) => onChoose(buildPlaceChoice(place, text))}
      />
      <Row wraps>
        <Button
          isCompact
          variant="soft"
          label="At the venue"
          accessibilityLabel={`At the venue, ${text}`}
          onPress={() => onChoose(AT_VENUE_CHOICE)}
        />
        <Button
          isCompact
          variant="outline"
          label="Set location"
          accessibilityLabel={`Set location, ${text}`}
          onPress={onSearch}
        />
      </Row>
    </Column>
  );
}

interface LocationReviewSheetProps {
  jobData: JobData;
  onClose(): void;
}

/** Asks once about each distinct location that is not on the map. */
export function LocationReviewSheet({ jobData, onClose }: LocationReviewSheetProps): ReactElement {
  const session = useSession();
  const navigation = useNavigation();
  const showToast = useToast();
  const [searchedLocation, setSearchedLocation] = useState<UnresolvedLocation | null>(null);
  const locations = listUnresolvedLocations(jobData.items);
  const near = getVenueLocation(jobData.job).coordinates;

  function resolveLocations(resolved: UnresolvedLocation[], choice: LocationChoice): void {
    const items = resolved.flatMap((location) => location.items);
    void resolveItemLocations(session, items, choice);
    setSearchedLocation(null);
    if (resolved.length === locations.length) {
      const undo = (): void => void resolveItemLocations(session, items, EMPTY_LOCATION);
      onClose();
      showToast({ message: 'All locations are set.', actions: [{ label: 'Undo', onPress: undo }] });
    }
  }

  function editVenue(): void {
    onClose();
    navigation.navigate('JobForm', { jobId: jobData.job.id });
  }

  if (searchedLocation) {
    return (
      <LocationSheet
        initialQuery={searchedLocation.text}
        near={near}
        canBeAtVenue
        onChoose={(choice) => resolveLocations([searchedLocation], choice)}
        onClose={() => setSearchedLocation(null)}
      />
    );
  }

  const namedLocations = locations.filter(({ text }) => !isLikelyAddress(text));
  const hiddenCount = locations.length - VISIBLE_LOCATION_COUNT;
  return (
    <Sheet title="Where are these?" onClose={onClose}>
      <Text color="textSecondary">
        Anything away from the venue gets a drive time and a leave alarm.
      </Text>
      {near === null && (
        <Notice
          tone="warning"
          icon={MapPinOff}
          message="The venue isn’t on the map yet, so drives to it have no estimate."
          action={{ label: 'Set venue', onPress: editVenue }}
        />
      )}
      {locations.slice(0, VISIBLE_LOCATION_COUNT).map((location) => (
        <LocationEntry
          key={location.text}
          location={location}
          near={near}
          onChoose={(choice) => resolveLocations([location], choice)}
          onSearch={() => setSearchedLocation(location)}
        />
      ))}
      {hiddenCount > 0 && (
        <Text color="textSecondary">{`And ${formatCount(hiddenCount, 'more location')}.`}</Text>
      )}
      {namedLocations.length > 1 && (
        <Button
          variant="outline"
          label={
            namedLocations.length === locations.length
              ? 'All are at the venue'
              : `${summarizeNames(namedLocations.map(({ text }) => text))} are at the venue`
          }
          onPress={() => resolveLocations(namedLocations, AT_VENUE_CHOICE)}
        />
      )}
    </Sheet>
  );
}

const useStyles = createStyles((colors) => ({
  entry: { paddingTop: spacing.md, borderTopWidth: 1, borderTopColor: colors.border },
}));
