import path from 'node:path';
import { findCaptures, listFiles, readText } from './mobileFiles';

const SOURCE_DIRECTORY = 'android/app/src/main';
const APPCOMPAT_PREFIX = '/abc_';

export function checkAndroidResources(): string[] {
  return [...checkResourceReferences(), ...checkManifestClasses(), ...checkChannelIds()];
}

function checkResourceReferences(): string[] {
  const resources = new Set(listFiles(`${SOURCE_DIRECTORY}/res`, /./).flatMap(listResources));
  const referencePattern = /(?:(?<![\w.])R\.|["> ]@)([a-z]+[./]\w+)/g;
  return listFiles(SOURCE_DIRECTORY, /\.(kt|xml)$/).flatMap((file) =>
    findCaptures(readText(file).replace(/<!--.*?-->/gs, ''), referencePattern)
      .filter((reference) => !reference.includes(APPCOMPAT_PREFIX))
      .filter((reference) => !resources.has(reference.replace('.', '/')))
      .map((reference) => `${file} refers to the missing resource ${reference}.`),
  );
}

/** Returns the resources that `file` defines, as `type/name`. */
function listResources(file: string): string[] {
  const type = path.basename(path.dirname(file)).replace(/-.*/, '');
  const text = file.endsWith('.xml') ? readText(file) : '';
  if (type === 'values') {
    return [...text.matchAll(/<(\w+) name="(\w+)"/g)].map(([, tag, name]) => `${tag}/${name}`);
  }
  return [`${type}/${path.parse(file).name}`, ...findCaptures(text, /@\+(id\/\w+)/g)];
}

function checkManifestClasses(): string[] {
  const classNames = listFiles(SOURCE_DIRECTORY, /\.kt$/).flatMap((file) => {
    const source = readText(file);
    const [subpackage] = findCaptures(source, /^package app\.cuelight\.mobile(.*)$/gm);
    return findCaptures(source, /^class (\w+)/gm).map((name) => `${subpackage}.${name}`);
  });
  const manifest = readText(`${SOURCE_DIRECTORY}/AndroidManifest.xml`);
  return findCaptures(manifest, /android:name="(\.[\w.]+)"/g)
    .filter((name) => !classNames.includes(name))
    .map((name) => `AndroidManifest.xml refers to the missing class ${name}.`);
}

/** Android drops a notification whose channel does not exist, and reports no error. */
function checkChannelIds(): string[] {
  const adapterSource = readText('src/native/push/alarmNotification.ts');
  const [channelIds] = findCaptures(adapterSource, /CHANNEL_IDS = \{([^}]+)\}/g);
  if (channelIds === undefined) {
    return ['alarmNotification.ts does not declare CHANNEL_IDS.'];
  }
  const source = readText(`${SOURCE_DIRECTORY}/java/app/cuelight/mobile/NotificationChannels.kt`);
  return findCaptures(channelIds, /'([^']+)'/g)
    .filter((id) => !source.includes(`_ID = "${id}"`))
    .map((id) => `NotificationChannels.kt does not create the channel "${id}".`);
}
