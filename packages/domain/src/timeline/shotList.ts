import { LIMITS } from '../limits';

/** One write adds a whole pasted list, and the editor renders every entry. */
const MAXIMUM_SHOTS_PER_ITEM = 200;

/** A bullet, a list number or a checkbox. A number needs a following space: "2.8 wide" is a shot. */
const LIST_MARKER_PATTERN = /^(?:[•◦▪·☐☑✓✔]\s*|(?:[-–—*+]|\d{1,3}[.)]|\[[ xX]?\])(?:\s+|$))+/;

/** The shots in typed or pasted `text`, one for each line that is not blank. */
export function parseShotList(text: string): string[] {
  return text
    .split(/[\r\n\u2028\u2029]+/)
    .map((line) => line.trim().replace(LIST_MARKER_PATTERN, ''))
    .filter((line) => line !== '');
}

/** Why `shots` cannot be added to a checklist of `existingCount` entries, in the user's words. */
export function findShotListProblem(
  shots: readonly string[],
  existingCount: number,
): string | null {
  if (shots.some((shot) => shot.length > LIMITS.titleCharacters)) {
    return `Keep each shot to ${LIMITS.titleCharacters} characters, one on each line.`;
  }
  return existingCount + shots.length > MAXIMUM_SHOTS_PER_ITEM
    ? `An item holds up to ${MAXIMUM_SHOTS_PER_ITEM} shots.`
    : null;
}
