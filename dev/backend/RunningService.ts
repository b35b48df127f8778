export interface RunningService {
  stop(): Promise<void>;
}

export type ServiceStarter = () => Promise<RunningService>;

/** Starts services in order, and stops them in reverse order, also when one fails to start. */
export async function startServices(starters: ServiceStarter[]): Promise<RunningService> {
  const services: RunningService[] = [];

  async function stop(): Promise<void> {
    for (const service of services.splice(0).reverse()) await service.stop();
  }

  try {
    for (const startService of starters) services.push(await startService());
  } catch (error) {
    await stop();
    throw error;
  }
  return { stop };
}
