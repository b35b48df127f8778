/** Xcode and Gradle run this before a release build, which would otherwise fail only at launch. */
import settings from '../mobile/configuration.json';
import { parseConfiguration } from '../mobile/src/native/parseConfiguration';

try {
  parseConfiguration(settings);
} catch (error) {
  console.error(`error: ${error instanceof Error ? error.message : String(error)}`);
  process.exitCode = 1;
}
