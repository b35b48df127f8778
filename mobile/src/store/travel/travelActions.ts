import {
  toItemLocationFields,
  type LocationValue,
  type RunSheetItem,
  type TravelLeg,
} from '@cuelight/domain';
import type { JobData } from '../../sync/AccountState';
import { buildUpdatePatch } from '../../sync/patches';
import type { SessionContext } from '../SessionContext';
import type { TravelStore } from './createTravelStore';

/** The owner's time is shared with the crew; a crew member's stays on their phone. `null` clears it. */
export async function setDriveMinutes(
  session: SessionContext & { travel: TravelStore },
  { job, role }: JobData,
  { itemId, itemTitle }: TravelLeg,
  minutes: number | null,
): Promise<void> {
  if (role === 'owner') {
    return session.write(`The drive time to “${itemTitle}”`, [
      buildUpdatePatch('items', job.id, itemId, { driveMinutes: minutes }),
    ]);
  }
  const { [itemId]: _previous, ...others } = session.travel.store.getState().crewTypedMinutes;
  session.travel.store.setState({
    crewTypedMinutes: minutes === null ? others : { ...others, [itemId]: minutes },
  });
}

/** Sets the position of `items`. Each keeps its own location text. */
export function resolveItemLocations(
  session: SessionContext,
  items: readonly RunSheetItem[],
  position: Omit<LocationValue, 'text'>,
): Promise<void> {
  const { location: _text, ...fields } = toItemLocationFields({ ...position, text: '' });
  return session.write(
    'Your change to a location',
    items.map((item) => buildUpdatePatch('items', item.jobId, item.id, fields)),
  );
}
