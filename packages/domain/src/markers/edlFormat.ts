import type { Marker, MarkerPlan } from './planMarkers';
import { formatTimecode } from './timecode';

/** An event number has three digits. */
export const MAXIMUM_EDL_EVENT_COUNT = 999;

/** Resolve keeps one marker a frame. */
function mergeMarkersByFrame(markers: readonly Marker[]): Marker[] {
  const mergedMarkers: Marker[] = [];
  for (const { frameIndex, text } of markers) {
    const last = mergedMarkers.at(-1);
    if (last?.frameIndex === frameIndex) last.text += ` / ${text}`;
    else mergedMarkers.push({ frameIndex, text });
  }
  return mergedMarkers;
}

/** `|` separates the fields, and Resolve misreads a name that starts with a digit. */
function escapeName(text: string): string {
  const name = text.replaceAll('|', '/');
  return /^\d/.test(name) ? `Note: ${name}` : name;
}

function buildEdl(plan: MarkerPlan, markers: readonly Marker[]): string {
  const events = markers.map(({ frameIndex, text }, index) => {
    const frame = plan.startFrame + frameIndex;
    const range = `${formatTimecode(frame, plan)} ${formatTimecode(frame + 1, plan)}`;
    const eventNumber = String(index + 1).padStart(3, '0');
    return (
      `${eventNumber}  001      V     C        ${range} ${range}  \r\n` +
      ` |C:ResolveColorBlue |M:${escapeName(text)} |D:1\r\n\r\n`
    );
  });
  const title = plan.title.replaceAll('|', '/');
  const mode = plan.isDropFrame ? 'DROP FRAME' : 'NON-DROP FRAME';
  return `TITLE: ${title}\r\nFCM: ${mode}\r\n\r\n${events.join('')}`;
}

/** Returns as many marker EDLs as the events need, and at least one. */
export function buildEdls(plan: MarkerPlan): [string, ...string[]] {
  const markers = mergeMarkersByFrame(plan.markers);
  const edls: [string, ...string[]] = [buildEdl(plan, markers.splice(0, MAXIMUM_EDL_EVENT_COUNT))];
  while (markers.length > 0) edls.push(buildEdl(plan, markers.splice(0, MAXIMUM_EDL_EVENT_COUNT)));
  return edls;
}
