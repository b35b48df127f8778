import { expect, it } from 'vitest';
import { checkPayloadFields, readPayloadSources, type PayloadSources } from './checkPayloadFields';

function checkAfterEdit(language: keyof PayloadSources, from: string, to: string): string[] {
  const sources = readPayloadSources();
  return checkPayloadFields({ ...sources, [language]: sources[language].replace(from, to) });
}

it('reports a TypeScript field that the native types lack', () => {
  expect(checkAfterEdit('typescript', 'jobId: string;', 'jobId: string; venue: string;')).toEqual([
    `Swift's CountdownSegment lacks "venue: String".`,
    `Kotlin's CountdownSegment lacks "venue: String".`,
    `Kotlin's decoder of CountdownSegment lacks "venue".`,
  ]);
});

it('reports a nullable field that Swift requires', () => {
  expect(checkAfterEdit('swift', 'CountdownCurrentItem?', 'CountdownCurrentItem')).toContain(
    `Swift's CountdownSegment lacks "current: CountdownCurrentItem?".`,
  );
});

it('reports a misspelled JSON key in the Kotlin decoder', () => {
  expect(checkAfterEdit('kotlin', '"jobTitle"', '"jobtitle"')).toEqual([
    `Kotlin's decoder of CountdownSegment lacks "jobTitle".`,
  ]);
});
