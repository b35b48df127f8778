import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

// Writes the licence of each direct dependency of the app, for the Licences screen.

const WORKSPACE_DIRECTORIES = ['mobile', 'packages/domain'];
const OUTPUT_PATH = 'mobile/src/screens/settings/libraryLicences.json';

interface Manifest {
  license?: string;
  dependencies: Record<string, string>;
}

function readManifest(directory: string): Manifest {
  return JSON.parse(readFileSync(path.join(directory, 'package.json'), 'utf8')) as Manifest;
}

function readLicence(
  name: string,
  workspaceDirectory: string,
): { name: string; licence: string; text: string } {
  const nestedDirectory = path.join(workspaceDirectory, 'node_modules', name);
  const directory = existsSync(nestedDirectory) ? nestedDirectory : path.join('node_modules', name);
  const licence = readManifest(directory).license ?? 'Open source';
  const fileName = readdirSync(directory).find((entry) => /^licen[cs]e/i.test(entry));
  const text = fileName
    ? readFileSync(path.join(directory, fileName), 'utf8')
    : `Licensed under ${licence}.`;
  // Joins hard-wrapped lines, so that the text wraps at the phone's width.
  return { name, licence, text: text.trim().replace(/(?<=\S)[ \t]*\r?\n[ \t]*(?=\S)/g, ' ') };
}

const licencesByName = new Map(
  WORKSPACE_DIRECTORIES.flatMap((directory) =>
    Object.keys(readManifest(directory).dependencies)
      .filter((name) => !name.startsWith('@cuelight/'))
      .map((name) => [name, readLicence(name, directory)] as const),
  ),
);
const licences = [...licencesByName.values()].sort((first, second) =>
  first.name.localeCompare(second.name),
);
writeFileSync(OUTPUT_PATH, `${JSON.stringify(licences, null, 2)}\n`);
