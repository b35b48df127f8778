import { expect, it } from 'vitest';
import { removeLetterSpacing } from './letterSpacing';

function joinLetters(texts: string[], glyphText: string): string[] {
  const run = { left: 0, right: 100, size: 10, style: 'serif 10', confidence: 1 };
  const runs = texts.map((text, index) => ({ ...run, text, middle: index * 20 }));
  return removeLetterSpacing(runs, glyphText).map(({ text }) => text);
}

it('keeps the space between two words of a letter-spaced run', () => {
  expect(joinLetters(['L A S T D A N C E'], 'LAST DANCE')).toEqual(['LAST DANCE']);
});

it('does not take the spaces of an earlier run with the same letters', () => {
  expect(joinLetters(['B E G I N T O', 'I N T O'], 'BEGIN TO INTO')).toEqual(['BEGIN TO', 'INTO']);
});

it('removes every space of a run that the glyph text lacks', () => {
  expect(joinLetters(['V O W S'], '')).toEqual(['VOWS']);
});
