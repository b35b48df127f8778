import { readFileSync } from 'node:fs';
import path from 'node:path';

export function readRunSheetFixture(name: string): { name: string; bytes: Buffer } {
  return { name, bytes: readFileSync(path.resolve('packages/parser/fixtures', name)) };
}
