/** The path of every Firestore collection that clients read. */
export const COLLECTION_PATHS = {
  users: (): string => 'users',
  notes: (uid: string): string => `users/${uid}/notes`,
  alarmOverrides: (uid: string): string => `users/${uid}/alarmOverrides`,
  uploads: (uid: string): string => `users/${uid}/uploads`,
  purchases: (uid: string): string => `users/${uid}/purchases`,
  formerJobs: (uid: string): string => `users/${uid}/formerJobs`,
  jobs: (): string => 'jobs',
  clientDetails: (jobId: string): string => `jobs/${jobId}/private`,
  items: (jobId: string): string => `jobs/${jobId}/items`,
  checklistEntries: (jobId: string): string => `jobs/${jobId}/checklistEntries`,
  crew: (jobId: string): string => `jobs/${jobId}/crew`,
  crewSyncStates: (jobId: string): string => `jobs/${jobId}/crewSyncStates`,
} as const;
