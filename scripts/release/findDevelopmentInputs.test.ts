import path from 'node:path';
import { describe, expect, it } from 'vitest';
import { findDevelopmentInputs } from './findDevelopmentInputs';
import { WORKSPACE_ROOT } from './workspaceRoot';

describe('findDevelopmentInputs', () => {
  it.each([
    'dev/fakes/createFakePush.ts',
    'test/support/index.ts',
    'packages/domain/src/a.test.ts',
  ])('reports %s', (inputPath) => {
    expect(findDevelopmentInputs([inputPath])).toEqual([inputPath]);
  });

  it('reports an absolute path relative to the workspace root', () => {
    expect(findDevelopmentInputs([path.join(WORKSPACE_ROOT, 'dev/testLogins.ts')])).toEqual([
      'dev/testLogins.ts',
    ]);
  });

  it.each(['mobile/src/App.tsx', 'node_modules/library/dev/index.js'])(
    'accepts %s',
    (inputPath) => {
      expect(findDevelopmentInputs([inputPath])).toEqual([]);
    },
  );
});
