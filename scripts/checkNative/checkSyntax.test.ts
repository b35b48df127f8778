import { expect, it } from 'vitest';
import { createParser, findSyntaxErrors } from './checkSyntax';

it('reports an unclosed parenthesis in Swift', async () => {
  const source = 'func run() {\n  print("text"\n}\n';
  expect(findSyntaxErrors(await createParser('swift'), source)).not.toEqual([]);
});

it('reports an unclosed parenthesis in Kotlin', async () => {
  const source = 'fun run() {\n  println("text"\n}\n';
  expect(findSyntaxErrors(await createParser('kotlin'), source)).not.toEqual([]);
});
