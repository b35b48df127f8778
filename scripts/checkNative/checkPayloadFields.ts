import ts from 'typescript';
import { findCaptures, readText } from './mobileFiles';

export interface PayloadSources {
  typescript: string;
  swift: string;
  kotlin: string;
}

/** The payload's numbers are all instants. */
const PRIMITIVE_TYPES = {
  swift: { string: 'String', number: 'Date', boolean: 'Bool' },
  kotlin: { string: 'String', number: 'Long', boolean: 'Boolean' },
};

export function readPayloadSources(): PayloadSources {
  return {
    typescript: readText('../packages/domain/src/countdown/types.ts'),
    swift: readText('ios/Shared/CountdownSegment.swift'),
    kotlin: readText('android/app/src/main/java/app/cuelight/mobile/countdown/CountdownSegment.kt'),
  };
}

/** Compares each field's name, type and nullability in the three languages. */
export function checkPayloadFields(sources = readPayloadSources()): string[] {
  const sourceFile = ts.createSourceFile(
    'types.ts',
    sources.typescript,
    ts.ScriptTarget.Latest,
    true,
  );
  const interfaces = sourceFile.statements.filter(ts.isInterfaceDeclaration);
  return interfaces.flatMap((declaration) => {
    const name = declaration.name.text;
    const swiftBody = new RegExp(`struct ${name}:[^{]*\\{([^}]*)\\}`).exec(sources.swift)?.[1];
    const kotlinBody = new RegExp(`data class ${name}\\(([^)]*)\\)`).exec(sources.kotlin)?.[1];
    const kotlinDecoder = new RegExp(`=\\s+${name}\\(\\n(.*?)\\n {4}\\)`, 's').exec(
      sources.kotlin,
    )?.[1];
    const properties = declaration.members.filter(ts.isPropertySignature);
    return [
      ...compareFields(
        `Swift's ${name}`,
        properties.map((property) => formatField(property, 'swift')),
        findCaptures(swiftBody ?? '', /let (.+)/g),
      ),
      ...compareFields(
        `Kotlin's ${name}`,
        properties.map((property) => formatField(property, 'kotlin')),
        findCaptures(kotlinBody ?? '', /val (.+),/g),
      ),
      ...compareFields(
        `Kotlin's decoder of ${name}`,
        properties.map((property) => property.name.getText()),
        findCaptures(kotlinDecoder ?? '', /(\w+) = .*\("\1"\)/g),
      ),
    ];
  });
}

function compareFields(subject: string, expected: string[], actual: string[]): string[] {
  const missing = expected.filter((field) => !actual.includes(field));
  const unexpected = actual.filter((field) => !expected.includes(field));
  return [
    ...missing.map((field) => `${subject} lacks "${field}".`),
    ...unexpected.map((field) => `${subject} has the unexpected "${field}".`),
  ];
}

function formatField(property: ts.PropertySignature, language: 'swift' | 'kotlin'): string {
  const declaredType = property.type?.getText() ?? '';
  const isNullable = declaredType.endsWith(' | null') || property.questionToken !== undefined;
  const type = translateType(declaredType.replace(' | null', ''), language);
  return `${property.name.getText()}: ${type}${isNullable ? '?' : ''}`;
}

function translateType(type: string, language: 'swift' | 'kotlin'): string {
  if (type.endsWith('[]')) {
    const elementType = translateType(type.slice(0, -2), language);
    return language === 'swift' ? `[${elementType}]` : `List<${elementType}>`;
  }
  const primitiveTypes: Record<string, string> = PRIMITIVE_TYPES[language];
  const isLiteralUnion = type.startsWith("'");
  return primitiveTypes[isLiteralUnion ? 'string' : type] ?? type;
}
