import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';
import { dependencies } from '../../mobile/package.json';
import { MOBILE_DIRECTORY, runReactNative } from './mobileFiles';

const platformsSchema = z.object({ ios: z.unknown(), android: z.unknown() });
const configSchema = z.object({
  project: platformsSchema,
  dependencies: z.record(z.string(), z.object({ platforms: platformsSchema })),
});

/** Checks that the CLI finds both projects and links every dependency that has native code. */
export function checkAutolinking(): string[] {
  const config = configSchema.parse(JSON.parse(runReactNative('config')));
  const libraryNames = Object.keys(dependencies).filter((name) => name !== 'react-native');

  return (['ios', 'android'] as const).flatMap((platform) => {
    if (!config.project[platform]) {
      return [`The React Native CLI does not find the ${platform} project.`];
    }
    return libraryNames
      .filter((name) => hasNativeCode(name, platform))
      .filter((name) => !config.dependencies[name]?.platforms[platform])
      .map((name) => `${name} is not autolinked on ${platform}.`);
  });
}

function hasNativeCode(packageName: string, platform: 'ios' | 'android'): boolean {
  const directory = ['node_modules', '../node_modules']
    .map((parent) => path.join(MOBILE_DIRECTORY, parent, packageName))
    .find(existsSync);
  const entryNames = directory === undefined ? [] : readdirSync(directory);
  return platform === 'ios'
    ? entryNames.some((name) => name.endsWith('.podspec'))
    : entryNames.includes('android');
}
