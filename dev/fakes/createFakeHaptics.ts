import type { HapticKind, HapticsService } from '../../mobile/src/services/HapticsService';

export interface FakeHaptics extends HapticsService {
  triggeredKinds: readonly HapticKind[];
}

export function createFakeHaptics(): FakeHaptics {
  const triggeredKinds: HapticKind[] = [];
  return { triggeredKinds, trigger: (kind) => void triggeredKinds.push(kind) };
}
