import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { codegenConfig } from '../../mobile/package.json';
import { findCaptures, listFiles, readText, runReactNative } from './mobileFiles';

const IOS_HEADER_PATH = 'build/generated/ios/ReactCodegen/CuelightSpecs/CuelightSpecs.h';
const JAVA_DIRECTORY = 'android/app/build/generated/source/codegen/java/com/facebook/fbreact/specs';

/** Runs codegen, and checks that the modules implement every generated method. */
export function checkCodegen(): string[] {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'cuelight-codegen-'));
  try {
    runReactNative('codegen', '--platform', 'all', '--outputPath', outputDirectory);
    return [
      ...checkIosModules(readText(path.join(outputDirectory, IOS_HEADER_PATH))),
      ...checkAndroidModules(path.join(outputDirectory, JAVA_DIRECTORY)),
    ];
  } finally {
    rmSync(outputDirectory, { recursive: true, force: true });
  }
}

function checkIosModules(header: string): string[] {
  const moduleSources = listFiles('ios', /Module\.mm$/).map(readText);
  const swiftSource = listFiles('ios', /Bridge\.swift$/)
    .map(readText)
    .join('\n');
  const swiftSelectors = findCaptures(swiftSource, /@objc\(([\w:]+)\)/g);

  return Object.entries(codegenConfig.ios.modulesProvider).flatMap(([moduleName, className]) => {
    const source = moduleSources.find((text) => text.includes(`@implementation ${className}\n`));
    if (source === undefined) {
      return [`No Objective-C++ file implements ${className}.`];
    }
    const protocolName = `${moduleName.replace('Cuelight', 'Native')}Spec`;
    const protocol = new RegExp(`@protocol ${protocolName} (.*?)@end`, 's').exec(header)?.[1];
    if (protocol === undefined) {
      return [`Codegen did not generate ${protocolName}.`];
    }
    const implemented = listMethodSignatures(source);
    const forwardedSelectors = findCaptures(source, /\[\w+Bridge ([^\]]+)\]/g).map((call) =>
      findCaptures(call, /(\w+:)/g).join(''),
    );
    return [
      ...listMethodSignatures(protocol)
        .filter((signature) => !implemented.includes(signature))
        .map((signature) => `${className} does not implement ${signature}.`),
      ...forwardedSelectors
        .filter((selector) => !swiftSelectors.includes(selector))
        .map((selector) => `${className} calls ${selector}, which no Swift bridge declares.`),
    ];
  });
}

function listMethodSignatures(source: string): string[] {
  return findCaptures(source, /- \(void\)([^;{]+)/g).map((text) => text.replace(/\s/g, ''));
}

function checkAndroidModules(javaDirectory: string): string[] {
  return listFiles('android', /Module\.kt$/).flatMap((file) => {
    const source = readText(file);
    const specName = `Native${path.basename(file, 'Module.kt')}Spec`;
    const spec = readText(path.join(javaDirectory, `${specName}.java`));
    const implemented = listMethodArities(source, /override fun (\w+)\(([^)]*)\)/g);
    return listMethodArities(spec, /abstract void (\w+)\(([^)]*)\)/g)
      .filter((method) => !implemented.includes(method))
      .map((method) => `${file} does not override ${method}.`);
  });
}

function listMethodArities(source: string, pattern: RegExp): string[] {
  return [...source.matchAll(pattern)].map(([, name, parameters = '']) => {
    const parameterCount = parameters.split(',').filter((text) => text.trim() !== '').length;
    return `${name} with ${parameterCount} parameters`;
  });
}
