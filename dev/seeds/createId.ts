import { randomBytes } from 'node:crypto';

export function createId(): string {
  return randomBytes(10).toString('hex');
}
