import type { CrewMember, CrewSyncState } from '../schemas';

export interface CrewStatus {
  member: CrewMember;
  hasLatestTimes: boolean;
  /** When the member's phone last received new times, or `null` if it never has. */
  syncedAt: number | null;
}

/** A user who signed in by email has no name until they enter one. */
export function getMemberName({
  displayName,
  role,
}: Pick<CrewMember, 'displayName' | 'role'>): string {
  return displayName || (role === 'owner' ? 'The owner' : 'Crew member');
}

/** Lists the members other than the owner, in the order they joined. */
export function listCrewStatuses(
  crew: readonly CrewMember[],
  syncStates: readonly CrewSyncState[],
  scheduleHash: string,
): CrewStatus[] {
  const syncStatesById = new Map(syncStates.map((state) => [state.id, state]));
  return crew
    .filter(({ role }) => role === 'crew')
    .sort((first, second) => first.joinedAt - second.joinedAt)
    .map((member) => {
      const syncState = syncStatesById.get(member.userId);
      return {
        member,
        hasLatestTimes: syncState?.scheduleHash === scheduleHash,
        syncedAt: syncState?.syncedAt ?? null,
      };
    });
}
