import { Language, Parser, type Node } from 'web-tree-sitter';
import { listFiles, readText } from './mobileFiles';

type LanguageName = 'swift' | 'kotlin' | 'ruby';

export async function checkSyntax(): Promise<string[]> {
  const filesByLanguage: [LanguageName, string[]][] = [
    ['swift', listFiles('ios', /\.swift$/)],
    ['kotlin', listFiles('android', /\.kt$/)],
    ['ruby', ['ios/Podfile']],
  ];
  const problems: string[] = [];
  for (const [languageName, files] of filesByLanguage) {
    const parser = await createParser(languageName);
    for (const file of files) {
      const lineNumbers = findSyntaxErrors(parser, readText(file));
      problems.push(...lineNumbers.map((lineNumber) => `${file}:${lineNumber}: syntax error`));
    }
  }
  return problems;
}

export async function createParser(languageName: LanguageName): Promise<Parser> {
  await Parser.init();
  const grammarPath = require.resolve(`tree-sitter-wasms/out/tree-sitter-${languageName}.wasm`);
  return new Parser().setLanguage(await Language.load(grammarPath));
}

/** Returns the line number of each error. */
export function findSyntaxErrors(parser: Parser, source: string): number[] {
  const tree = parser.parse(source);
  if (!tree) {
    throw new Error('The parser has no language.');
  }
  return findErrorNodes(tree.rootNode).map((node) => node.startPosition.row + 1);
}

function findErrorNodes(node: Node | null): Node[] {
  if (!node?.hasError) {
    return [];
  }
  const nestedErrors = node.children.flatMap(findErrorNodes);
  return nestedErrors.length > 0 ? nestedErrors : [node];
}
