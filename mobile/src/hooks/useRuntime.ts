import { createContext, useContext } from 'react';
import { useStore } from 'zustand';
import type { Services } from '../services/Services';
import type { DeviceState } from '../store/createDeviceStore';
import type { Runtime } from '../store/startRuntime';

export const RuntimeContext = createContext<Runtime | null>(null);

export function useRuntime(): Runtime {
  const runtime = useContext(RuntimeContext);
  if (!runtime) throw new Error('useRuntime was called outside RuntimeContext');
  return runtime;
}

export function useServices(): Services {
  return useRuntime().services;
}

export function useDevice<Selection>(select: (state: DeviceState) => Selection): Selection {
  return useStore(useRuntime().device.store, select);
}
