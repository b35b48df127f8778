import { parseDuration } from '../language/durations';
import { parseLabelledValue } from '../language/fieldNames';
import { getBullet, hasWord } from '../language/phrases';
import { isWrappedHeadline } from '../layout/wrapping';
import { splitWhere } from '../statistics';
import { addDetail, createDraft } from './drafts';
import type { ListLine } from './listLines';
import { continuesLine, type Margin } from './margins';
import type { Draft } from './types';

const GENERIC_TIME_LABEL = /^(?:time|when|start|from)/i;
const PART_OF_TIME = /\d|^[ap]\.?m/i;

function getTimeConfidence({ runs, timed, confidence }: ListLine): number {
  const timeRuns = runs.filter(
    (run) =>
      PART_OF_TIME.test(run.text) &&
      (timed?.time.text.includes(run.text) || run.text.includes(timed?.time.text ?? '')),
  );
  return runs.length === 1 ? confidence : Math.min(1, ...timeRuns.map((run) => run.confidence));
}

function canBeTitle(text: string): boolean {
  const field = parseLabelledValue(text)?.field;
  if (!hasWord(text) || parseDuration(text) !== null) return false;
  return field === undefined || field === 'title' || field === 'description';
}

/** A label of a time that also names the item, such as "Call time" or "Hora", or an empty string. */
function getTimeLabel(text: string): string {
  const { field, label = '' } = parseLabelledValue(text) ?? {};
  return field === 'start' && !GENERIC_TIME_LABEL.test(label) ? label : '';
}

/** Reads the line that has an item's time and the lines under it. */
export function readListItem(itemLine: ListLine, details: ListLine[], margin: Margin): Draft {
  const { timed } = itemLine;
  const isTimeAlone = timed?.position === 'alone';
  const endsWithTime =
    itemLine.spans.length === 1 && itemLine.text.endsWith(timed?.time.text ?? '');
  const draft = createDraft({
    time: timed?.time ?? null,
    sourceLines: [itemLine, ...details].map((line) => line.text),
    timeConfidence: getTimeConfidence(itemLine),
    titleConfidence: (isTimeAlone ? details[0] : itemLine)?.confidence ?? 1,
    middle: itemLine.middle,
  });
  const paragraphs = splitWhere([itemLine, ...details], (previous, next) => {
    if (previous === itemLine && endsWithTime) return true;
    if (isTimeAlone && previous !== itemLine && isWrappedHeadline(previous, next)) return false;
    return (previous === itemLine && isTimeAlone) || !continuesLine(previous, next, margin);
  }).map((lines) =>
    lines.map((line) => (line === itemLine ? (timed?.rest ?? '') : line.text)).join(' '),
  );

  for (const [index, text] of paragraphs.entries()) {
    const isTitle = index === 0 ? !isTimeAlone : draft.title === '' && canBeTitle(text);
    if (isTitle) draft.title = index === 0 ? text : text.slice(getBullet(text).length);
    else addDetail(draft, text);
  }
  const boilerplate = timed?.boilerplate ?? '';
  if (boilerplate && draft.title) draft.notes.push(boilerplate);
  draft.title ||= boilerplate || getTimeLabel(itemLine.text);
  return draft;
}
