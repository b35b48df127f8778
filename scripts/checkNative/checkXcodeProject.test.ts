import { expect, it } from 'vitest';
import { checkXcodeProject, PROJECT_PATH } from './checkXcodeProject';
import { readText } from './mobileFiles';

function checkAfterEdit(pattern: string | RegExp, replacement: string): string[] {
  return checkXcodeProject(readText(PROJECT_PATH).replace(pattern, replacement));
}

it('reports a reference to a file that does not exist', () => {
  expect(checkAfterEdit('path = Palette.swift', 'path = Missing.swift')).toContain(
    'ios/Shared/Missing.swift is referenced but does not exist.',
  );
});

it('reports a source file that its target does not compile', () => {
  expect(checkAfterEdit(/\w+ \/\* ActivityCard.swift in Sources \*\/,/, '')).toEqual([
    'ios/CuelightWidgets/ActivityCard.swift is not a member of CuelightWidgets.',
  ]);
});

it('reports a widget extension that the app does not embed', () => {
  expect(checkAfterEdit(/\w+ \/\* Embed Foundation Extensions \*\/,/, '')).toEqual([
    'Cuelight does not embed CuelightWidgets.appex.',
  ]);
});
