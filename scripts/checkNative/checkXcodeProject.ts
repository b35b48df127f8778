import { existsSync } from 'node:fs';
import path from 'node:path';
import { findCaptures, listFiles, MOBILE_DIRECTORY, readText } from './mobileFiles';
import { readXcodeProject, type XcodeTarget } from './readXcodeProject';

export const PROJECT_PATH = 'ios/Cuelight.xcodeproj/project.pbxproj';
const MEMBER_PATTERN = /\.(swift|mm|storyboard|xcprivacy|wav|ttf)$/;

export function checkXcodeProject(projectText = readText(PROJECT_PATH)): string[] {
  const { filePaths, targets } = readXcodeProject(projectText);
  const app = targets.find(({ name }) => name === 'Cuelight');
  const widgets = targets.find(({ name }) => name === 'CuelightWidgets');
  if (!app || !widgets) {
    return ['Expected the targets Cuelight and CuelightWidgets.'];
  }

  const problems = filePaths
    .filter((filePath) => !filePath.startsWith('ios/Pods/') && !isPresent(filePath))
    .map((filePath) => `${filePath} is referenced but does not exist.`);
  if (!app.dependencyNames.includes(widgets.name)) {
    problems.push('Cuelight does not depend on CuelightWidgets.');
  }
  if (!app.filePaths.includes('CuelightWidgets.appex')) {
    problems.push('Cuelight does not embed CuelightWidgets.appex.');
  }
  return [...problems, ...[app, widgets].flatMap(checkTarget)];
}

function checkTarget(target: XcodeTarget): string[] {
  const problems = [`ios/${target.name}`, 'ios/Shared', 'assets/fonts']
    .flatMap((directory) => listFiles(directory, MEMBER_PATTERN))
    .filter((filePath) => !target.filePaths.includes(filePath))
    .map((filePath) => `${filePath} is not a member of ${target.name}.`);

  const storeSource = readText('ios/Shared/CountdownStore.swift');
  const [appGroupId] = findCaptures(storeSource, /appGroupId = "(.+)"/g);
  for (const settings of target.buildSettings) {
    const entitlementsPath = `ios/${String(settings.CODE_SIGN_ENTITLEMENTS)}`;
    if (!isPresent(entitlementsPath) || !readText(entitlementsPath).includes(`>${appGroupId}<`)) {
      problems.push(`${target.name} has no entitlement for the App Group ${appGroupId}.`);
    }
    if (!isPresent(`ios/${String(settings.INFOPLIST_FILE)}`)) {
      problems.push(`INFOPLIST_FILE of ${target.name} does not exist.`);
    }
  }
  return problems;
}

function isPresent(filePath: string): boolean {
  return existsSync(path.join(MOBILE_DIRECTORY, filePath));
}
