import type { Editor } from '@cuelight/domain';

interface EditorGuide {
  name: string;
  importSteps: string[];
}

export const EDITOR_GUIDES: Record<Editor, EditorGuide> = {
  premiere: {
    name: 'Premiere',
    importSteps: [
      'Choose File › Import and pick the .xml file.',
      'Open the new sequence. It holds your markers.',
      'Put your clip at the very start of that sequence.',
    ],
  },
  resolve: {
    name: 'Resolve',
    importSteps: [
      'Put your clip at the very start of a timeline with this frame rate and start timecode.',
      'In the Media Pool, right-click that timeline.',
      'Choose Timelines › Import › Timeline Markers from EDL and pick the .edl file.',
    ],
  },
  finalCut: {
    name: 'Final Cut',
    importSteps: [
      'Choose File › Import › XML and pick the .fcpxml file.',
      'Open the new project. Its gap clip holds your markers.',
      'Select your clip, move to the start and press Q to connect it.',
    ],
  },
};
