import type {
  AlarmOverride,
  ChecklistEntry,
  ClientDetails,
  CrewMember,
  CrewSyncState,
  FieldNote,
  Job,
  JobSummary,
  RunSheetItem,
  Upload,
  User,
} from '@cuelight/domain';
import type { ListenerStatus } from './listenerPool';
import type { SyncIssue } from './syncIssues';

/** Each list omits deleted documents, and keeps its identity until one of its documents changes. */
export interface JobData {
  job: Job;
  role: 'owner' | 'crew';
  /** False until the items have reached this phone. */
  isLoaded: boolean;
  /** Always `null` for crew. */
  clientDetails: ClientDetails | null;
  /** Ordered by `sortKey`. */
  items: RunSheetItem[];
  /** Ordered by `sortKey`. It includes the entries of deleted items. */
  checklistEntries: ChecklistEntry[];
  alarmOverrides: AlarmOverride[];
  crew: CrewMember[];
  crewSyncStates: CrewSyncState[];
}

/** The last server state with the pending writes applied on top. */
export interface AccountDocuments {
  /** `null` until the first sync. */
  user: User | null;
  /** Unfinished, recently finished and open jobs, by id. */
  jobs: Record<string, JobData>;
  /** The user's own notes, ordered by `capturedAt`. They outlive access to their job. */
  notesByJobId: Record<string, FieldNote[]>;
  /** The uploads that await review. */
  uploads: Upload[];
  formerJobs: JobSummary[];
}

export interface AccountState extends AccountDocuments {
  /** False while an empty `jobs` could mean that nothing has been received yet. */
  hasLoadedJobs: boolean;
  /** Opened jobs that the server reported as deleted or no longer shared. */
  missingJobIds: string[];
  listenerStatus: ListenerStatus;
  /** When `listenerStatus` was last known to be `live`. */
  lastSyncedAt: number | null;
  /** Writes that the server does not have, refused notes included. */
  pendingWriteCount: number;
  refusedWriteCount: number;
  issues: SyncIssue[];
}

/** A refused note does not count, because it is sent again only on request. */
export function hasUnsentWrites(state: AccountState): boolean {
  return state.pendingWriteCount > state.refusedWriteCount;
}
