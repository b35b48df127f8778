import { parseDuration } from '../language/durations';
import { parseLabelledValue } from '../language/fieldNames';
import { countWords, trimDecoration } from '../language/phrases';
import { getShare } from '../statistics';
import { isPlaceList } from './columnRoles';
import { addDetail, refineTitle } from './drafts';
import type { Draft } from './types';

const FIELD_SEPARATOR = /\t|\s?\|\s?|\s[·•]\s|\.{4,}/;
/** These separate fields only in a sheet that has one on most rows. */
const OCCASIONAL_SEPARATORS = [/\s[-–—]{1,2}\s/, /\s\/{1,2}\s/, /;\s/, /:\s/, /,\s(?=\p{Lu})/u];
const USUAL_SHARE = 0.6;

function splitFields(text: string, separator: RegExp): string[] {
  return text.split(separator).filter((field) => countWords(field) > 0);
}

/** Splits titles such as "Ceremony | Elm Lawn | 30 mins", and moves each field to its property. */
export function distributeFields(drafts: Draft[]): void {
  const separator = OCCASIONAL_SEPARATORS.find(
    (candidate) =>
      drafts.length > 2 &&
      getShare(drafts, ({ title }) => splitFields(trimDecoration(title), candidate).length > 1) >=
        USUAL_SHARE,
  );
  const rows = drafts.map((draft) => {
    const fields = splitFields(draft.title, FIELD_SEPARATOR).flatMap((field) =>
      separator ? splitFields(field, separator) : field,
    );
    const durations = fields.filter(
      (field) => parseDuration(trimDecoration(field)) !== null || parseDuration(field) !== null,
    );
    const [title = '', ...details] = fields.filter((field) => !durations.includes(field));
    return { draft, title, durations, details: details.map((field) => field.trim()) };
  });
  const locationIndex = [0, 1].find((index) => {
    const values = rows.flatMap(({ details }) => details[index] ?? []);
    return values.length >= rows.length * 0.4 && isPlaceList(values);
  });

  for (const { draft, title, durations, details } of rows) {
    const laterNotes = draft.notes.splice(0);
    draft.title = title;
    for (const duration of durations)
      addDetail(draft, parseDuration(duration) === null ? trimDecoration(duration) : duration);
    for (const [index, detail] of details.entries()) {
      const isLocation = index === locationIndex && !parseLabelledValue(detail);
      addDetail(draft, isLocation ? `@${detail}` : detail.replace(/^[-–—,]\s*/, ''));
    }
    draft.notes.push(...laterNotes);
    refineTitle(draft, { hasRemarks: true });
  }
}
