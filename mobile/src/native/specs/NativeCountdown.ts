import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  /**
   * @param segmentsJson The JSON of `CountdownSegment[]`.
   * @param activityStartTimes When iOS 26 starts later Live Activities. Android ignores it.
   */
  show(segmentsJson: string, activityStartTimes: number[]): Promise<void>;
}

export const nativeCountdown = TurboModuleRegistry.getEnforcing<Spec>('CuelightCountdown');
