import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  /** Runs the task registered as `taskKey` with the data `{ taskId }`. */
  startTask(taskKey: string, taskId: string): void;
}

/** `null` on iOS. */
export const nativeHeadlessTask = TurboModuleRegistry.get<Spec>('CuelightHeadlessTask');
