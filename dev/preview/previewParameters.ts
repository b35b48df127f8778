import { clockTimeSchema, getLocalDate } from '@cuelight/domain';
import moment from 'moment-timezone';
import { z } from 'zod';
import { CEREMONY_CLOCK_TIME, getClockInstant, SAMPLE_TIME_ZONE } from '../seeds/sampleTime';

export const SIGNED_OUT_LOGIN = 'none';

const permissionListSchema = z
  .string()
  .transform((text) => text.split(',').filter(Boolean))
  .pipe(z.array(z.enum(['notifications', 'exactAlarms', 'location', 'microphone', 'camera'])))
  .default([]);

const parametersSchema = z.object({
  /** A test login's name, a uid or `none`. Without it the previous session continues. */
  login: z.string().optional(),
  clock: z.string().optional(),
  zone: z.string().optional(),
  hours: z.enum(['12', '24']).default('24'),
  theme: z.enum(['system', 'light', 'dark']).default('system'),
  width: z.coerce.number().min(320).max(480).default(390),
  textScale: z.coerce.number().min(1).max(3).default(1),
  offline: z.stringbool().default(false),
  denied: permissionListSchema,
  undetermined: permissionListSchema,
  link: z.string().optional(),
});

export type PreviewParameters = z.infer<typeof parametersSchema>;

/** The logins of the sample wedding open during its ceremony, unless the query sets the clock. */
export function parsePreviewParameters(query: string): PreviewParameters {
  const parameters = parametersSchema.parse(Object.fromEntries(new URLSearchParams(query)));
  return parameters.login === 'wedding' || parameters.login === 'crew'
    ? { clock: CEREMONY_CLOCK_TIME, zone: SAMPLE_TIME_ZONE, ...parameters }
    : parameters;
}

/** Parses `now`, `HH:mm` (today) or an ISO 8601 time, which is in `timeZone` unless it has an offset. */
export function parseClock(text: string, timeZone: string, now: number): number {
  if (text === 'now') return now;
  if (clockTimeSchema.safeParse(text).success) {
    return getClockInstant(getLocalDate(now, timeZone), text, timeZone);
  }
  const time = moment.tz(text, moment.ISO_8601, true, timeZone);
  if (!time.isValid()) throw new RangeError(`clock "${text}" is not "now", HH:mm or ISO 8601`);
  return time.valueOf();
}
