import { z } from 'zod';

const requiredText = z.string().trim().min(1, 'Expected a value');
const httpsUrl = z.url({ protocol: /^https$/, error: 'Expected an https URL' });
const googleClientId = z
  .string()
  .endsWith('.apps.googleusercontent.com', 'Expected an OAuth client id');

const configurationSchema = z.object({
  firebase: z.object({ apiKey: requiredText, projectId: requiredText, appId: requiredText }),
  googleWebClientId: googleClientId,
  googleIosClientId: googleClientId,
  shareHost: z.hostname('Expected a host name without a scheme or path'),
  termsUrl: httpsUrl,
  privacyUrl: httpsUrl,
});

export type Configuration = z.infer<typeof configurationSchema>;

/** Validates the content of mobile/configuration.json. The error names every invalid setting. */
export function parseConfiguration(settings: unknown): Configuration {
  const result = configurationSchema.safeParse(settings);
  if (!result.success) {
    const problems = result.error.issues.map(
      (issue) => `${issue.path.join('.')}: ${issue.message}`,
    );
    throw new Error(
      ['mobile/configuration.json is invalid (see docs/phone.md).', ...problems].join('\n  '),
    );
  }
  return result.data;
}
