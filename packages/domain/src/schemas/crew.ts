import { z } from 'zod';
import { LIMITS } from '../limits';
import { editableDocumentSchema, idSchema, instantSchema, nameSchema } from './fields';

/** `jobs/{jobId}/crew/{uid}`. The owner has one, with role `owner`, while the job has a link. */
export const crewMemberSchema = z.object({
  id: idSchema,
  jobId: idSchema,
  userId: idSchema,
  displayName: nameSchema,
  profession: nameSchema,
  role: z.enum(['owner', 'crew']),
  joinedAt: instantSchema,
});
export type CrewMember = z.infer<typeof crewMemberSchema>;

/** `jobs/{jobId}/crewSyncStates/{uid}`: the one document of a job that a crew member writes. */
export const crewSyncStateSchema = editableDocumentSchema.extend({
  tickedEntryIds: z.array(z.string()).max(LIMITS.ticksPerCrewMember),
  /** A hash of the effective times that this member's phone last received. */
  scheduleHash: z.string().max(64),
  syncedAt: instantSchema,
});
export type CrewSyncState = z.infer<typeof crewSyncStateSchema>;
