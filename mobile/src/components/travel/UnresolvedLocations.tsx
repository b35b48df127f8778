import { formatCount, listUnresolvedLocations } from '@cuelight/domain';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useMemo, useState, type ReactElement } from 'react';
import type { JobData } from '../../sync/AccountState';
import { Notice } from '../../ui/Notice';
import { LocationReviewSheet } from './LocationReviewSheet';

/** Offers the owner the locations that have no position yet. Shows nothing when there are none. */
export function UnresolvedLocations({ jobData }: { jobData: JobData }): ReactElement | null {
  const { items, role } = jobData;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const locationCount = useMemo(() => listUnresolvedLocations(items).length, [items]);
  if (role !== 'owner' || locationCount === 0) return null;

  return (
    <>
      <Notice
        tone="travel"
        icon={MapPin}
        message={`${formatCount(locationCount, 'location')} to confirm for drive times.`}
        action={{ label: 'Confirm', onPress: () => setIsSheetOpen(true) }}
      />
      {isSheetOpen && (
        <LocationReviewSheet jobData={jobData} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}
