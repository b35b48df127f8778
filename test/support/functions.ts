import { BACKENDS, getServerUrl } from '../../dev/backend/addresses';

export function getFunctionUrl(name: string): string {
  return `${getServerUrl('functions', BACKENDS.test)}/${BACKENDS.test.projectId}/us-central1/${name}`;
}

/** The emulator has no scheduler. It serves a scheduled function over HTTP as `<name>-0`. */
export async function runScheduledFunction(name: string): Promise<void> {
  const response = await fetch(getFunctionUrl(`${name}-0`), { method: 'POST' });
  if (!response.ok) {
    throw new Error(`Function ${name} failed with ${response.status}: ${await response.text()}`);
  }
}
