import { getShare } from '../statistics';
import { findDay } from './days';
import { hasDigit, IN_BRACKETS } from './phrases';
import { findLeadingTime } from './times';
import { PLACE, TEAM } from './vocabulary';

/** What a column header or a label such as "Location:" says about its value. */
export type Field =
  | 'start'
  | 'end'
  | 'duration'
  | 'day'
  | 'title'
  /** The title when nothing else is, and otherwise a note. */
  | 'description'
  | 'location'
  | 'notes'
  | 'person'
  | 'index';

const LEADING_SYMBOLS = /^[^\p{L}\d]+/u;
const PUNCTUATION = /[^\p{L}\d#]+/gu;
const APOSTROPHE = /['’]/g;
const CAMEL_CASE_BOUNDARY = /(?<=\p{Ll})(?=\p{Lu}\p{Ll})/gu;
const FIELD_PATTERNS: [Field, RegExp][] = [
  [
    'duration',
    /^(?:(?:est|estimated|planned) )?(?:dur(?:ation|ée|ee)?|dauer|length|len|min(?:ute)?s?|run(?:ning)? ?time|t?rt|time (?:allowed|needed|allotted)|how long)\b/,
  ],
  ['day', /^(?:(?:start|event) )?(?:day|date|datum|jour|tag|fecha|día)(?: (?:day|date))?$/],
  [
    'end',
    /^(?:(?:time|est|planned) )?(?:(?:dt)?ends?|finish(?:es)?|to|until|till|out|off|stop|fin|ende|bis)(?: (?:(?:date (?:and )?)?time|at|stage))?$/,
  ],
  [
    'start',
    /^(?:(?:hit|air|new|revised|updated|approx|est|estimated|planned|scheduled|local|clock|set|call|show|cue|stage|date|day|start|start date) (?:and )?)?(?:times?|timings?|(?:dt)?starts?|begins?|from|when|hours?|hrs|clock|slot|timeslot|eta|est|local|tod|ko|kick ?off|in|on|heure|horaire|début|uhrzeit|zeit|beginn|von|hora|horario|ora|tijd)(?: (?:time|slot|at|in|air|of day|stage|end|finish|to|approx|local|24h?|[a-z]{1,3}t))?$/,
  ],
  ['index', /^(?:#|no|nr|num|number|ref|id|seq|order|(?:item|cue|q) (?:#|no|number))$/],
  [
    'location',
    /^(?:(?:event|session|meeting|function) )?(?:locations?|loc|where|venue|room|place|space|area|stage|site|address|hall|zone|lieu|ort|raum|lugar|sala|locatie)(?: (?:room|venue|location|area|address|name|space|position))?$/,
  ],
  [
    'notes',
    /(?:^| )(?:notes?|comments?|remarks?|info|information|instructions|nb|remarques?|hinweise?|notas)$/,
  ],
  [
    'title',
    /^(?:(?:the|key|agenda|schedule|programme|program|running) )?(?:events?|activity|activities|items?|what|whats|sessions?|segments?|actions?|function|title|tasks?|acts?|artists?|band|performer|performance|moments?|topic|subject|agenda|programme|program|schedule|element|happening|milestone|formality|plan|summary|slug|fixture|momento|activité|événement|déroulé|programm|programmpunkt|was|actividad|evento)(?: (?:happens|happening|is happening|on|name|title|description|details?|event|activity|item|action|task|topic|segment|session|act))?$/,
  ],
  [
    'description',
    /^(?:(?:scene|set|shot|cue) (?:and )?)?(?:description|desc|details?|content|synopsis|scene|shot|cue|set|name)$/,
  ],
  [
    'person',
    /^(?:who|lead|owner|responsible|responsibility|speakers?|presenters?|contact|crew|cast|character|actor|role|people|person|vendors?|suppliers?|staff|team|assigne[de]|qui|wer)\b/,
  ],
];
const LONGEST_NAME = 40;
const BRACKETED = /\([^)]*\)/g;
const LABELLED_VALUE = /^(?<label>[\p{L} ]{2,20}?) ?(?::-?|\t|\s[-–—]\s)\s*(?<value>\S.*)$/u;
const LOCATION_MARKER = /^(?:📍|@)\s*(?<value>\S.*)$/u;

export function classifyFieldName(name: string): Field | null {
  if (name.length > LONGEST_NAME) return null;
  const words = name
    .replace(CAMEL_CASE_BOUNDARY, ' ')
    .toLowerCase()
    .replace(BRACKETED, ' ')
    .replace(APOSTROPHE, '')
    .replace(PUNCTUATION, ' ')
    .trim();
  const field = FIELD_PATTERNS.find(([, pattern]) => pattern.test(words))?.[0];
  // "Lugar / Place" names its column twice.
  const slashIndex = name.indexOf('/');
  return field ?? (slashIndex > 0 ? classifyFieldName(name.slice(0, slashIndex)) : null);
}

export interface LabelledValue {
  field: Field;
  label: string;
  value: string;
}

/** Reads a text such as "Location: Ballroom". */
export function parseLabelledValue(text: string): LabelledValue | null {
  const place = LOCATION_MARKER.exec(text)?.groups?.value;
  if (place) return { field: 'location', label: '', value: place };
  const { label = '', value } =
    LABELLED_VALUE.exec(text.replace(IN_BRACKETS, '$1').replace(LEADING_SYMBOLS, ''))?.groups ?? {};
  const field = label ? classifyFieldName(label) : null;
  return field && value ? { field, label, value } : null;
}

const CLOCK_DIGITS = /\d[:.]\d\d|\d ?[ap]m\b|^tb[acd]$|^\d{4}$/i;
const TIME_COLUMN = /^(?:time|start|heure|uhrzeit|zeit|tijd)/i;
const CAST_COLUMN = /^(?:character|role)$/i;

/** True when `cells` name the columns of a schedule, or of a call sheet's cast list. */
export function isHeaderRow(cells: string[]): boolean {
  const names = cells.filter((cell) => cell !== '');
  if (
    names.length < 2 ||
    names.some((name) => CLOCK_DIGITS.test(name) && name.length < 20 && !PLACE.test(name))
  ) {
    return false;
  }
  const fields = names.map(classifyFieldName);
  const knownCount = fields.filter((field) => field !== null).length;
  if (fields.includes('start') && (knownCount > 1 || TIME_COLUMN.test(names[0] ?? ''))) {
    return fields.length > 2 || !names[0]?.endsWith(':');
  }
  const hasTitle =
    fields.includes('title') || (fields.includes('description') && fields.includes('day'));
  return isCastListHeader(names) || (hasTitle && knownCount >= 3);
}

/** True for the row above a table's first time, where two known names show that it is a header. */
export function mayBeHeaderRow(cells: string[]): boolean {
  const names = cells.filter((cell) => cell !== '');
  const knownCount = names.filter(classifyFieldName).length;
  return knownCount >= 2 && !names.some((name) => hasDigit(name) || name.endsWith(':'));
}

/** A call sheet's cast list gives several times for each person. It is not the schedule. */
export function isCastListHeader(names: string[]): boolean {
  return (
    names.length > 3 &&
    names.some((name) => CAST_COLUMN.test(name)) &&
    !names.some((name) => TIME_COLUMN.test(name))
  );
}

/** True for the headers of parallel columns in a timetable: rooms, days or teams. */
export function areTrackNames(names: string[]): boolean {
  const trackShare = getShare(
    names,
    (name) =>
      (PLACE.test(name) && classifyFieldName(name) !== 'start') ||
      TEAM.test(name) ||
      findDay(name) !== null,
  );
  return names.length > 1 && trackShare >= 0.5 && !names.some(findLeadingTime);
}
