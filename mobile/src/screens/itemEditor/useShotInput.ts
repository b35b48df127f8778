import { findShotListProblem, parseShotList } from '@cuelight/domain';
import { useState } from 'react';

export interface ShotInput {
  text: string;
  errorMessage: string | null;
  setText(text: string): void;
  /** Empties the field and returns its shots, or shows the problem and returns `null`. */
  takeShots(text?: string): string[] | null;
}

/** The state of the "Add a shot" field. The form holds it, so that Save includes typed text. */
export function useShotInput(existingCount: number): ShotInput {
  const [state, setState] = useState({ text: '', errorMessage: null as string | null });
  return {
    ...state,
    setText: (text) => setState({ text, errorMessage: null }),
    takeShots(text = state.text) {
      const shots = parseShotList(text);
      const errorMessage = shots.length > 0 ? findShotListProblem(shots, existingCount) : null;
      setState({ text: errorMessage === null ? '' : text, errorMessage });
      return errorMessage === null ? shots : null;
    },
  };
}
