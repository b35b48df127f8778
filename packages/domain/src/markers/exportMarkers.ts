import { buildEdls } from './edlFormat';
import { buildFileStem } from './markerText';
import { planMarkers, type Editor, type MarkerOptions, type MarkerPlan } from './planMarkers';
import { buildFcpxml, buildXmeml } from './xmlFormats';

export interface MarkerFile {
  fileName: string;
  content: string;
}

export interface MarkerExport
  extends MarkerFile, Pick<MarkerPlan, 'skippedCount' | 'outOfRangeCount'> {
  /** The markers after an EDL's 999th event, in further files. Empty for the other formats. */
  additionalFiles: MarkerFile[];
}

interface MarkerFormat {
  extension: string;
  buildContents(plan: MarkerPlan): [string, ...string[]];
}

const FORMATS: Record<Editor, MarkerFormat> = {
  finalCut: { extension: 'fcpxml', buildContents: (plan) => [buildFcpxml(plan)] },
  resolve: { extension: 'edl', buildContents: buildEdls },
  premiere: { extension: 'xml', buildContents: (plan) => [buildXmeml(plan)] },
};

/** Builds the file that `editor` imports. Throws a `RangeError` that names an invalid option. */
export function exportMarkers(options: MarkerOptions): MarkerExport {
  const plan = planMarkers(options);
  const { extension, buildContents } = FORMATS[options.editor];
  const [firstContent, ...additionalContents] = buildContents(plan);
  const fileCount = additionalContents.length + 1;

  function buildFile(content: string, fileNumber: number): MarkerFile {
    const suffix = fileCount > 1 ? ` ${fileNumber} of ${fileCount}` : '';
    return { fileName: `${buildFileStem(plan.title)}${suffix}.${extension}`, content };
  }

  return {
    ...buildFile(firstContent, 1),
    skippedCount: plan.skippedCount,
    outOfRangeCount: plan.outOfRangeCount,
    additionalFiles: additionalContents.map((content, index) => buildFile(content, index + 2)),
  };
}
