import escapeXml from 'escape-html';
import { FRAME_TIMINGS } from './frameRates';
import type { MarkerPlan } from './planMarkers';
import { formatTimecode } from './timecode';

/** The timeline runs on after the last marker, so that the marker is not on its edge. */
const TAIL_SECONDS = 10;

function countTimelineFrames({ markers, frameRate }: MarkerPlan): number {
  return (markers.at(-1)?.frameIndex ?? 0) + TAIL_SECONDS * FRAME_TIMINGS[frameRate].timebase;
}

/** FCPXML 1.9: a project with one gap, because a marker cannot be a child of the spine. */
export function buildFcpxml(plan: MarkerPlan): string {
  const { frameTicks, ticksPerSecond } = FRAME_TIMINGS[plan.frameRate];
  function formatFrames(frameCount: number): string {
    return frameCount === 0 ? '0s' : `${frameCount * frameTicks}/${ticksPerSecond}s`;
  }

  const title = escapeXml(plan.title);
  const frameDuration = formatFrames(1);
  const start = formatFrames(plan.startFrame);
  const duration = formatFrames(countTimelineFrames(plan));
  // A marker's time is in the gap's own timeline, which begins at the gap's `start`.
  const markers = plan.markers.map(
    ({ frameIndex, text }) =>
      `              <marker start="${formatFrames(plan.startFrame + frameIndex)}" duration="${frameDuration}" value="${escapeXml(text)}"/>\n`,
  );
  return `<?xml version="1.0" encoding="UTF-8"?>
<!DOCTYPE fcpxml>
<fcpxml version="1.9">
  <resources>
    <format id="r1" frameDuration="${frameDuration}" width="1920" height="1080"/>
  </resources>
  <library>
    <event name="${title}">
      <project name="${title} markers">
        <sequence format="r1" duration="${duration}" tcStart="${start}" tcFormat="${plan.isDropFrame ? 'DF' : 'NDF'}">
          <spine>
            <gap name="Notes" offset="${start}" start="${start}" duration="${duration}">
${markers.join('')}            </gap>
          </spine>
        </sequence>
      </project>
    </event>
  </library>
</fcpxml>
`;
}

/** xmeml 4: a sequence whose markers count frames from its first frame. */
export function buildXmeml(plan: MarkerPlan): string {
  const { timebase, frameTicks, ticksPerSecond } = FRAME_TIMINGS[plan.frameRate];
  const isNtsc = timebase * frameTicks !== ticksPerSecond;
  const rate = `<rate><timebase>${timebase}</timebase><ntsc>${isNtsc ? 'TRUE' : 'FALSE'}</ntsc></rate>`;
  const markers = plan.markers.map(
    ({ frameIndex, text }) =>
      `    <marker><name>${escapeXml(text)}</name><comment></comment><in>${frameIndex}</in><out>-1</out></marker>\n`,
  );
  return `<?xml version="1.0" encoding="UTF-8"?>
<!DOCTYPE xmeml>
<xmeml version="4">
  <sequence id="sequence-1">
    <name>${escapeXml(plan.title)} markers</name>
    <duration>${countTimelineFrames(plan)}</duration>
    ${rate}
    <timecode>
      ${rate}
      <string>${formatTimecode(plan.startFrame, plan)}</string>
      <frame>${plan.startFrame}</frame>
      <displayformat>${plan.isDropFrame ? 'DF' : 'NDF'}</displayformat>
    </timecode>
    <media>
      <video>
        <format>
          <samplecharacteristics>
            ${rate}
            <width>1920</width>
            <height>1080</height>
            <pixelaspectratio>square</pixelaspectratio>
          </samplecharacteristics>
        </format>
        <track/>
      </video>
    </media>
${markers.join('')}  </sequence>
</xmeml>
`;
}
