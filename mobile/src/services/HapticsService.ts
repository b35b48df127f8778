export type HapticKind = 'selection' | 'impact' | 'success' | 'warning';

export interface HapticsService {
  trigger(kind: HapticKind): void;
}
