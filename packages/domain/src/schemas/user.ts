import { z } from 'zod';
import {
  countSchema,
  editableDocumentSchema,
  instantSchema,
  leadMinutesSchema,
  nameSchema,
} from './fields';

export const planTierSchema = z.enum(['none', 'mini', 'solo', 'co']);
export type PlanTier = z.infer<typeof planTierSchema>;

export const planPeriodSchema = z.enum(['month', 'year', 'none']);
export type PlanPeriod = z.infer<typeof planPeriodSchema>;

export const alarmStyleSchema = z.enum(['sound', 'vibrate']);
export type AlarmStyle = z.infer<typeof alarmStyleSchema>;

/** The fields of `users/{uid}` that the user can write. */
export const userPreferencesSchema = z.object({
  displayName: nameSchema,
  profession: nameSchema,
  defaultLeadMin: leadMinutesSchema,
  alarmStyle: alarmStyleSchema,
  isReminderMailEnabled: z.boolean(),
});
export type UserPreferences = z.infer<typeof userPreferencesSchema>;

export const DEFAULT_USER_PREFERENCES: UserPreferences = {
  displayName: '',
  profession: '',
  defaultLeadMin: 10,
  alarmStyle: 'sound',
  isReminderMailEnabled: true,
};

export const userSchema = editableDocumentSchema.extend({
  ...userPreferencesSchema.shape,
  planTier: planTierSchema,
  planPeriod: planPeriodSchema,
  planExpiresAt: instantSchema.nullable(),
  /** The next charge. `null` when the plan will not renew. */
  planRenewsAt: instantSchema.nullable(),
  /** The plan that starts at `planRenewsAt`. `null` unless it differs from the current one. */
  nextPlan: z
    .object({ tier: planTierSchema.exclude(['none']), period: planPeriodSchema.exclude(['none']) })
    .nullable()
    .default(null),
  /** The instant whose monthly anniversaries reset `periodUploadsUsed`. */
  periodAnchorAt: instantSchema.nullable(),
  periodResetAt: instantSchema.nullable(),
  periodUploadsUsed: countSchema,
  extraUploads: countSchema,
  eventCredits: countSchema,
  /** A UUID that ties store transactions to this account. */
  purchaseAccountToken: z.string(),
  calendarConnected: z.boolean(),
  calendarNeedsReconnect: z.boolean(),
  calendarSyncedAt: instantSchema.nullable(),
  createdAt: instantSchema,
});
export type User = z.infer<typeof userSchema>;

type UserIdentity = Pick<User, 'id' | 'purchaseAccountToken' | 'createdAt'>;

export function buildUser(fields: UserIdentity & Partial<User>): User {
  return {
    ...DEFAULT_USER_PREFERENCES,
    planTier: 'none',
    planPeriod: 'none',
    planExpiresAt: null,
    planRenewsAt: null,
    nextPlan: null,
    periodAnchorAt: null,
    periodResetAt: null,
    periodUploadsUsed: 0,
    extraUploads: 0,
    eventCredits: 0,
    calendarConnected: false,
    calendarNeedsReconnect: false,
    calendarSyncedAt: null,
    updatedAt: 0,
    ...fields,
  };
}
