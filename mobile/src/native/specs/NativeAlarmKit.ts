import { TurboModuleRegistry, type TurboModule } from 'react-native';

export type SystemAlarm = {
  /** A lowercase UUID. */
  id: string;
  fireAt: number;
  /** True while the alarm rings or is snoozed. */
  isActive: boolean;
};

export interface Spec extends TurboModule {
  /** `granted`, `undetermined`, `denied`, or `unavailable` before iOS 26. */
  getAuthorization(): Promise<string>;
  requestAuthorization(): Promise<void>;
  getAlarms(): Promise<SystemAlarm[]>;
  scheduleAlarm(
    alarmId: string,
    title: string,
    fireAt: number,
    snoozeSeconds: number,
    isSilent: boolean,
  ): Promise<void>;
  cancelAlarm(alarmId: string): Promise<void>;
}

/** `null` on Android. */
export const nativeAlarmKit = TurboModuleRegistry.get<Spec>('CuelightAlarmKit');
