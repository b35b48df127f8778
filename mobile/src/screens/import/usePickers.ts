import { useState } from 'react';
import { useSession } from '../../hooks/useSession';
import type { PickedFile } from '../../services/FileService';

export type PickerProblem = 'cameraDenied' | 'pickerFailed';

/** Each picker resolves to an empty list when it is cancelled or has a `problem`. */
interface Pickers {
  problem: PickerProblem | null;
  pickDocument(): Promise<PickedFile[]>;
  pickImages(maximumCount: number): Promise<PickedFile[]>;
  takePhoto(): Promise<PickedFile[]>;
}

export function usePickers(): Pickers {
  const { device, services } = useSession();
  const [problem, setProblem] = useState<PickerProblem | null>(null);

  async function runPicker(pickFiles: () => Promise<PickedFile[]>): Promise<PickedFile[]> {
    setProblem(null);
    try {
      return await pickFiles();
    } catch {
      setProblem('pickerFailed');
      return [];
    }
  }

  async function openCamera(): Promise<PickedFile[]> {
    if ((await device.requestPermission('camera')) === 'granted') return services.files.takePhoto();
    setProblem('cameraDenied');
    return [];
  }

  return {
    problem,
    pickDocument: () => runPicker(() => services.files.pickDocument()),
    pickImages: (maximumCount) => runPicker(() => services.files.pickImages(maximumCount)),
    takePhoto: () => runPicker(openCamera),
  };
}
