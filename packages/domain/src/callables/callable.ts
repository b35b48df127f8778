import { z } from 'zod';

/** A callable function's name and schemas, which the app and the server both import. */
export interface Callable<Request = unknown, Response = unknown> {
  name: string;
  request: z.ZodType<Request>;
  response: z.ZodType<Response>;
  /** How long the app waits for the response. */
  timeoutMs?: number;
}

export function defineCallable<Request, Response>(
  callable: Callable<Request, Response>,
): Callable<Request, Response> {
  return callable;
}

export const emptySchema = z.object({});

/** The `details` of a refused call: `reason` is for code to branch on, `userMessage` is shown. */
export const refusalSchema = z.object({ reason: z.string(), userMessage: z.string() });
export type Refusal = z.infer<typeof refusalSchema>;
